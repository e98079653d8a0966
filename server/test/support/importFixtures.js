import { XLSX_MEDIA_TYPE } from "@doodhbahi/domain/imports/limits";

/** A string is sent as CSV and a Buffer as XLSX. */
function postFile(client, path, file) {
  return client
    .post(path)
    .type(typeof file === "string" ? "text/csv" : XLSX_MEDIA_TYPE)
    .send(file);
}

export function postChartFile(client, file) {
  return postFile(client, "/imports/rate-chart", file);
}

export function postFarmerFile(client, site, file, query) {
  return postFile(client, "/imports/farmers", file).query({ site_id: site.id, ...query });
}
