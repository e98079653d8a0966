// PROPERTY_RUN_COUNT raises the number of arbitrary requests per route.
import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { createAdmin } from "./support/fixtures.js";
import { getError, listFields, replaceField } from "./support/routeTable/fields.js";
import {
  buildRequest,
  createRouteFixture,
  getRowName,
  ROUTE_TABLE,
  sendRequest,
} from "./support/routeTable/index.js";
import {
  getUnusualValueArbitrary,
  listInvalidValueArbitraries,
} from "./support/routeTable/values.js";
import { server } from "./support/testServer.js";

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 8);
const BYTES_PER_MEGABYTE = 1024 * 1024;

const fixture = await createRouteFixture(await createAdmin(server));

/** Every route that takes `limit` also takes `cursor`. */
function listInputFields(request) {
  const cursorFields = request.query?.limit ? [{ keys: ["query", "cursor"], name: "cursor" }] : [];
  return [...listFields(request), ...cursorFields];
}

/** The error of a batch item names fields relative to the item. */
function getReportedName({ name }) {
  return name.replace(/^items\.0\.?/, "") || "body";
}

async function assertFieldRefused(request, field, value) {
  const response = await sendRequest(replaceField(request, field.keys, value));

  const error = getError(response);
  const description = `${field.name} = ${JSON.stringify(value).slice(0, 60)} got ${response.status} ${JSON.stringify(error)}`;
  assert.equal(error?.code, "invalid_input", description);
  assert.ok(getReportedName(field) in error.fields, description);
}

function getBodyLimitMegabytes({ route, file }) {
  if (file) return 5;
  return route.includes(" /rate-charts") ? 4 : 1;
}

function defineFieldTests(row, sampleRequest, seed) {
  const fields = listInputFields(sampleRequest);

  test("names each field that has an invalid value", async () => {
    const cases = fields.flatMap((field) =>
      listInvalidValueArbitraries(field).map((arbitrary) =>
        arbitrary.map((value) => [field, value]),
      ),
    );
    const [sampledCases] = fc.sample(fc.tuple(...cases), { seed, numRuns: 1 });

    for (const [field, value] of sampledCases)
      await assertFieldRefused(sampleRequest, field, value);
  });

  test("answers unusual values without a server error", async () => {
    const changeArbitrary = fc
      .constantFrom(...fields)
      .chain((field) => getUnusualValueArbitrary(field).map((value) => [field.keys, value]));
    let request = await buildRequest(row, fixture);

    const property = fc.asyncProperty(changeArbitrary, async ([keys, value]) => {
      const response = await sendRequest(replaceField(request, keys, value));
      assert.ok(response.status < 500, `got status ${response.status}`);
      if (response.ok) request = await buildRequest(row, fixture);
    });
    await fc.assert(property, { seed, numRuns: RUN_COUNT });
  });
}

function defineBodySizeTest(request) {
  test("names the limit that an oversized body exceeds", async () => {
    const limitMegabytes = getBodyLimitMegabytes(request);
    const padding = " ".repeat(limitMegabytes * BYTES_PER_MEGABYTE);
    const content = request.file ? { file: request.file + padding } : { body: { padding } };

    const { status, body } = await sendRequest({ ...request, ...content });

    assert.deepEqual(
      [status, body.error.message],
      [413, `body exceeds the limit of ${limitMegabytes} MB`],
    );
  });
}

function defineMalformedJsonTest(request) {
  test("refuses a JSON body that is malformed or not an object", async () => {
    for (const text of ['{"name": ', "null", "[]", "\0"]) {
      const { status, body } = await sendRequest({ ...request, body: text }).type("json");

      assert.deepEqual([text, status, body.error?.fields], [text, 400, { body: "invalid" }]);
    }
  });
}

const sampleRequests = [];
for (const row of ROUTE_TABLE) sampleRequests.push(await buildRequest(row, fixture));

for (const [rowIndex, row] of ROUTE_TABLE.entries()) {
  const request = sampleRequests[rowIndex];
  describe(getRowName(row), () => {
    if (listFields(request).length > 0) defineFieldTests(row, request, rowIndex);
    if (request.body || request.file) defineBodySizeTest(request);
    if (request.body) defineMalformedJsonTest(request);
  });
}

test("names the page size limit", async () => {
  const { body } = await fixture.admin.get("/sites", { limit: 201 });

  assert.match(body.error.message, /^limit: .*200$/);
});

test("refuses a path id with malformed percent-encoding", async () => {
  const { status, body } = await fixture.admin.get("/sites/%E0%A4");

  assert.deepEqual([status, body.error.fields], [400, { id: "invalid" }]);
});

test("refuses a body that does not match its Content-Encoding", async () => {
  const { status, body } = await fixture.admin.post("/sites", {}).set("Content-Encoding", "gzip");

  assert.deepEqual([status, body.error.fields], [400, { body: "invalid" }]);
});

test("answers an unknown route with a JSON 404", async () => {
  const { status, body } = await fixture.admin.get("/tankers");

  assert.deepEqual([status, body.error.code], [404, "not_found"]);
});
