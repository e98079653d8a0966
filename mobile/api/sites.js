import { cacheKeys } from "../store/offlineCache";
import { baseApi, buildSaveRequest, defineMutation } from "./baseApi";

export const {
  useGetAllSitesQuery,
  useGetSiteSummaryQuery,
  useSaveSiteMutation,
  useDeleteSiteMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAllSites: build.query({
      query: () => ({ url: "/sites", allPages: true, cacheKey: cacheKeys.sites }),
      providesTags: ["Sites"],
    }),
    getSiteSummary: build.query({ query: (id) => ({ url: `/sites/${id}/summary` }) }),
    saveSite: defineMutation(
      build,
      (site) => ({ ...buildSaveRequest("/sites", site), changesCounterData: true }),
      ["Sites"],
    ),
    deleteSite: defineMutation(build, (id) => ({ method: "delete", url: `/sites/${id}` }), [
      "Sites",
      "Users",
    ]),
  }),
});
