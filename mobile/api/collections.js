// Collections are written through the sync queue only; see store/sync.
import { baseApi, defineList, defineMutation } from "./baseApi";

export const {
  useListCollectionsInfiniteQuery,
  useGetCollectionTotalsQuery,
  useGetCollectionQuery,
  useListOverrideRequestsInfiniteQuery,
  useGetOverrideRequestQuery,
  useCreateOverrideRequestMutation,
  useDecideOverrideRequestMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listCollections: defineList(build, (params) => ({ url: "/collections", params }), [
      "Collections",
    ]),
    getCollectionTotals: build.query({
      query: (params) => ({ url: "/collections/totals", params }),
      providesTags: ["Collections"],
    }),
    getCollection: build.query({
      query: (id) => ({ url: `/collections/${id}` }),
      providesTags: ["Collections"],
    }),
    listOverrideRequests: defineList(build, (params) => ({ url: "/override-requests", params }), [
      "Overrides",
    ]),
    getOverrideRequest: build.query({
      query: (id) => ({ url: `/override-requests/${id}` }),
      providesTags: ["Overrides"],
    }),
    createOverrideRequest: defineMutation(
      build,
      (data) => ({ method: "post", url: "/override-requests", data }),
      ["Overrides"],
    ),
    decideOverrideRequest: defineMutation(
      build,
      ({ id, action, ...data }) => ({
        method: "post",
        url: `/override-requests/${id}/${action}`,
        data,
        changesCounterData: true,
      }),
      ["Overrides", "Collections", "Payments"],
    ),
  }),
});
