import { baseApi, defineList } from "./baseApi";

export const { useGetDashboardQuery, useListReportInfiniteQuery, useGetPlanQuery } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      getDashboard: build.query({
        query: (params) => ({ url: "/dashboard", params }),
        providesTags: ["Collections", "Sites"],
      }),
      listReport: defineList(
        build,
        ({ name, ...params }) => ({ url: `/reports/${name}`, params }),
        ["Collections", "Payments"],
      ),
      getPlan: build.query({
        query: (params) => ({ url: "/planning", params }),
        providesTags: ["Collections", "Sites"],
      }),
    }),
  });
