import { baseApi, defineList, defineMutation } from "./baseApi";

const DRAFT_TAGS = ["Payments", "Collections", "Overrides", "Farmers"];

export const {
  useListCyclesInfiniteQuery,
  useGetUnpaidCyclesQuery,
  useGetCycleQuery,
  useGetCyclePreviewQuery,
  useGetCycleReviewQuery,
  useCreateCycleMutation,
  useDeleteCycleMutation,
  useFinaliseCycleMutation,
  useGetPaymentRunQuery,
  useFinaliseSitesMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listCycles: defineList(build, (params) => ({ url: "/cycles", params }), ["Payments"]),
    getUnpaidCycles: build.query({
      query: () => ({ url: "/cycles", params: { payout_status: "pending" }, allPages: true }),
      providesTags: ["Payments"],
    }),
    getCycle: build.query({
      query: (id) => ({ url: `/cycles/${id}` }),
      providesTags: ["Payments"],
    }),
    getCyclePreview: build.query({
      query: (id) => ({ url: `/cycles/${id}/preview` }),
      providesTags: DRAFT_TAGS,
    }),
    getCycleReview: build.query({
      query: (id) => ({ url: `/cycles/${id}/review` }),
      providesTags: DRAFT_TAGS,
    }),
    createCycle: defineMutation(build, (data) => ({ method: "post", url: "/cycles", data }), [
      "Payments",
    ]),
    deleteCycle: defineMutation(build, (id) => ({ method: "delete", url: `/cycles/${id}` }), [
      "Payments",
    ]),
    // Also invalidates after a failure, so that preview_outdated loads the new preview.
    finaliseCycle: build.mutation({
      query: ({ id, ...data }) => ({
        method: "post",
        url: `/cycles/${id}/finalise`,
        data,
        changesCounterData: true,
      }),
      invalidatesTags: ["Payments", "Collections"],
    }),
    getPaymentRun: build.query({
      query: (params) => ({ url: "/payment-runs/preview", params, allPages: true }),
      providesTags: ["Payments"],
    }),
    finaliseSites: defineMutation(build, (data) => ({
      method: "post",
      url: "/payment-runs/finalise",
      data,
    })),
  }),
});
