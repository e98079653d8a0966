import { baseApi, defineList, defineMutation } from "./baseApi";

export const {
  useGetPayoutPreviewQuery,
  useGetCashSheetQuery,
  useCompletePayoutsMutation,
  useReturnPayoutMutation,
  useListPayoutBatchesInfiniteQuery,
  useGetPayoutBatchQuery,
  useCreatePayoutBatchMutation,
  useClosePayoutBatchMutation,
} = baseApi.injectEndpoints({
  endpoints(build) {
    const defineCycleQuery = (url) =>
      build.query({
        query: (cycle_ids) => ({ method: "post", url, data: { cycle_ids } }),
        providesTags: ["Payments", "Farmers"],
      });
    return {
      getPayoutPreview: defineCycleQuery("/payouts/preview"),
      getCashSheet: defineCycleQuery("/payouts/cash-sheet"),
      completePayouts: defineMutation(
        build,
        (data) => ({ method: "post", url: "/payouts", data }),
        ["Payments"],
      ),
      returnPayout: defineMutation(
        build,
        (receiptId) => ({ method: "delete", url: `/receipts/${receiptId}/payout` }),
        ["Payments"],
      ),
      listPayoutBatches: defineList(build, () => ({ url: "/payout-batches" }), ["Payments"]),
      getPayoutBatch: build.query({
        query: (id) => ({ url: `/payout-batches/${id}` }),
        providesTags: ["Payments"],
      }),
      createPayoutBatch: defineMutation(
        build,
        (data) => ({ method: "post", url: "/payout-batches", data }),
        ["Payments"],
      ),
      closePayoutBatch: defineMutation(
        build,
        ({ id, action, ...data }) => ({
          method: "post",
          url: `/payout-batches/${id}/${action}`,
          data,
        }),
        ["Payments"],
      ),
    };
  },
});
