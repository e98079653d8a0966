// A valid request for every route. The access and invalid input tests derive their cases from it.
//
// A row has `route` (the method and path pattern) and `roles` (those that may send the request, or
// null if it needs no session). It may also have:
// - variant: distinguishes several rows of one route.
// - build(fixture, role): creates the records that the request consumes, and returns
//   `{ id?, query?, body?, file?, client? }`. `id` fills the path, `file` is a CSV body, and
//   `client` replaces the fixture's client of that role.
// - idFields: fields that reference a record although their name does not end in _id.
// - organisationWideFields: id fields that may reference any record of the caller's organisation.
import { ACCOUNT_ROWS } from "./accountRows.js";
import { COLLECTION_ROWS } from "./collectionRows.js";
import { COMMUNICATION_ROWS } from "./communicationRows.js";
import { PAYMENT_ROWS } from "./paymentRows.js";
import { SITE_ROWS } from "./siteRows.js";

export { createRouteFixture } from "./fixture.js";

export const ROUTE_TABLE = [
  ...ACCOUNT_ROWS,
  ...SITE_ROWS,
  ...COLLECTION_ROWS,
  ...PAYMENT_ROWS,
  ...COMMUNICATION_ROWS,
];

export function getRowName({ route, variant }) {
  return variant ? `${route} (${variant})` : route;
}

export async function buildRequest(row, fixture, role = "admin") {
  return { route: row.route, client: fixture.clients[role], ...(await row.build?.(fixture, role)) };
}

export function sendRequest({ route, client, id, query = {}, body, file }) {
  const [method, pathPattern] = route.split(" ");
  const path = pathPattern.replace(":id", () => encodeURIComponent(id));
  const request = client[method.toLowerCase()](path).query(query);
  return file === undefined ? request.send(body) : request.type("text/csv").send(file);
}
