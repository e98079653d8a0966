import { baseApi, buildSaveRequest, defineMutation } from "./baseApi";

const REPRICED_TAGS = ["RateCharts", "Collections"];

export const {
  useGetAllRateChartsQuery,
  useGetRateChartQuery,
  useGetChartImpactQuery,
  useSaveRateChartMutation,
  useDeleteRateChartMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAllRateCharts: build.query({
      query: () => ({ url: "/rate-charts", allPages: true }),
      providesTags: ["RateCharts"],
    }),
    getRateChart: build.query({ query: (id) => ({ url: `/rate-charts/${id}` }) }),
    getChartImpact: build.query({
      query: (data) => ({ method: "post", url: "/rate-charts/impact", data }),
      keepUnusedDataFor: 0,
    }),
    saveRateChart: defineMutation(
      build,
      (chart) => ({ ...buildSaveRequest("/rate-charts", chart), changesCounterData: true }),
      REPRICED_TAGS,
    ),
    deleteRateChart: defineMutation(
      build,
      (id) => ({ method: "delete", url: `/rate-charts/${id}`, changesCounterData: true }),
      REPRICED_TAGS,
    ),
  }),
});
