import { baseApi, defineList } from "./baseApi";

export const {
  useListReceiptsInfiniteQuery,
  useGetReceiptTotalsQuery,
  useGetReceiptQuery,
  useLazyGetCycleReceiptsQuery,
  useGetPayChangeQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listReceipts: defineList(build, (params) => ({ url: "/receipts", params }), ["Payments"]),
    getReceiptTotals: build.query({
      query: (params) => ({ url: "/receipts/totals", params }),
      providesTags: ["Payments"],
    }),
    getReceipt: build.query({
      query: (id) => ({ url: `/receipts/${id}` }),
      providesTags: ["Payments"],
    }),
    getCycleReceipts: build.query({
      query: (cycle_id) => ({
        url: "/receipts",
        params: { cycle_id, include: "collections", limit: 50 },
        allPages: true,
      }),
      keepUnusedDataFor: 0,
    }),
    getPayChange: build.query({ query: (id) => ({ url: `/receipts/${id}/pay-change` }) }),
  }),
});
