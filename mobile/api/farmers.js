import { cacheKeys } from "../store/offlineCache";
import { baseApi, buildSaveRequest, defineList, defineMutation } from "./baseApi";

export const {
  useListFarmersInfiniteQuery,
  useLazyGetAllFarmersQuery,
  useGetFarmerQuery,
  useLazyGetFarmerQuery,
  useGetFarmerHomeQuery,
  useGetNextFarmerCodeQuery,
  useSaveFarmerMutation,
  useDeleteFarmerMutation,
  useIssueLoginCodeMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listFarmers: defineList(build, (params) => ({ url: "/farmers", params }), ["Farmers"]),
    getAllFarmers: build.query({
      query: (params) => ({ url: "/farmers", params, allPages: true }),
    }),
    // An admin receives the full account number, which must not stay in memory after the screen.
    getFarmer: build.query({
      query: (id) => ({ url: `/farmers/${id}` }),
      providesTags: ["Farmers"],
      keepUnusedDataFor: 0,
    }),
    getFarmerHome: build.query({
      query: (id) => ({ url: `/farmers/${id}/summary`, cacheKey: cacheKeys.farmerHome }),
      providesTags: ["Collections", "Payments"],
    }),
    getNextFarmerCode: build.query({
      query: (siteId) => ({ url: `/sites/${siteId}/next-farmer-code` }),
      keepUnusedDataFor: 0,
    }),
    saveFarmer: defineMutation(
      build,
      (farmer) => ({ ...buildSaveRequest("/farmers", farmer), changesCounterData: true }),
      ["Farmers"],
    ),
    deleteFarmer: defineMutation(
      build,
      (id) => ({ method: "delete", url: `/farmers/${id}`, changesCounterData: true }),
      ["Farmers"],
    ),
    issueLoginCode: defineMutation(build, (id) => ({
      method: "post",
      url: `/farmers/${id}/login-code`,
    })),
  }),
});
