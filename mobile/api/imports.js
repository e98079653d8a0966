import { XLSX_MEDIA_TYPE } from "@doodhbahi/domain/imports/limits";
import { baseApi, defineMutation } from "./baseApi";

function buildUploadRequest(url, { name, bytes }, params) {
  const headers = { "Content-Type": /\.xlsx$/i.test(name) ? XLSX_MEDIA_TYPE : "text/csv" };
  return { method: "post", url, params, headers, data: bytes };
}

export const {
  useImportRateChartMutation,
  useCheckFarmerImportMutation,
  useImportFarmersMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    importRateChart: defineMutation(build, (file) =>
      buildUploadRequest("/imports/rate-chart", file),
    ),
    checkFarmerImport: defineMutation(build, ({ file, ...params }) =>
      buildUploadRequest("/imports/farmers", file, { ...params, dry_run: true }),
    ),
    importFarmers: defineMutation(
      build,
      ({ file, ...params }) => ({
        ...buildUploadRequest("/imports/farmers", file, params),
        changesCounterData: true,
      }),
      ["Farmers"],
    ),
  }),
});
