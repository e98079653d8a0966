import { XLSX_MEDIA_TYPE } from "@doodhbahi/domain/imports/limits";
import { baseApi, defineMutation } from "./baseApi";

// The timeout includes sending the file, which can be 5 MB on a slow network.
const UPLOAD_TIMEOUT_MS = 120_000;

function buildUploadRequest(url, { name, bytes }, params) {
  const headers = { "Content-Type": /\.xlsx$/i.test(name) ? XLSX_MEDIA_TYPE : "text/csv" };
  return { method: "post", url, params, headers, data: bytes, timeout: UPLOAD_TIMEOUT_MS };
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
