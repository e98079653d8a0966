import { createApi } from "@reduxjs/toolkit/query/react";
import { saveToCache } from "../store/offlineCache";
import { requestSync } from "../store/sync/requestSync";
import { fetchAllPages } from "./httpClient";

/**
 * Sends the axios `request`. Three more options are read here:
 * - `allPages` resolves to the items of every page of a list;
 * - `cacheKey` also stores the result in the offline cache;
 * - `changesCounterData` refreshes what the collection screen keeps offline.
 */
async function sendRequest(
  { allPages, cacheKey, changesCounterData, ...request },
  { dispatch, extra: { http } },
) {
  try {
    const data = await (allPages
      ? fetchAllPages(http, request.url, request.params)
      : http.request(request));
    if (cacheKey) dispatch(saveToCache({ [cacheKey]: data }));
    if (changesCounterData) dispatch(requestSync({ refresh: true }));
    return { data };
  } catch (error) {
    return { error };
  }
}

export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: [
    "Collections",
    "Farmers",
    "Messages",
    "Notifications",
    "Overrides",
    "Payments",
    "RateCharts",
    "Sites",
    "Training",
    "Users",
  ],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Defines an endless list. `getRequest(argument)` returns its `{ url, params }`. */
export function defineList(build, getRequest, providesTags) {
  return build.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage) => lastPage.next_cursor,
    },
    query({ queryArg, pageParam }) {
      const { url, params } = getRequest(queryArg);
      return { url, params: { ...params, cursor: pageParam } };
    },
    providesTags,
  });
}

/** Defines a mutation that invalidates `tags` only if it succeeds. */
export function defineMutation(build, query, tags = []) {
  return build.mutation({ query, invalidatesTags: (_result, error) => (error ? [] : tags) });
}

/** Returns a PATCH of the record if it has an `id`, and otherwise a POST. */
export function buildSaveRequest(url, { id, ...data }) {
  return id ? { method: "patch", url: `${url}/${id}`, data } : { method: "post", url, data };
}
