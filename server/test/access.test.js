import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { createApp } from "../src/app.js";
import { createAdmin, createClient } from "./support/fixtures.js";
import { getError, listFields, replaceField } from "./support/routeTable/fields.js";
import {
  buildRequest,
  createRouteFixture,
  getRowName,
  ROUTE_TABLE,
  sendRequest,
} from "./support/routeTable/index.js";
import { ALL_ROLES } from "./support/routeTable/roles.js";
import { server } from "./support/testServer.js";

const ID_FIELD_PATTERN = /(?<!operation)_id$|_ids\.\d+$/;
// A batch route refuses an item inside a 200 response.
const OUT_OF_SCOPE_PATTERN = /^(403 forbidden|404 not_found|200 forbidden|200 not_found)$/;

// With a running clock, a refused request could still update its session's last use.
server.clock.setTime("2026-06-15T04:00:00Z");

const fixture = await createRouteFixture(await createAdmin(server));

/** Records outside the scope of the fixture's users with `roles`. */
const FOREIGN_SCOPES = [
  {
    name: "another organisation",
    roles: ALL_ROLES,
    fixture: await createRouteFixture(await createAdmin(server)),
  },
  {
    name: "another site",
    roles: ["operator", "processor", "farmer"],
    fixture: await createRouteFixture(fixture.admin),
  },
  { name: "another farmer", roles: ["farmer"], fixture: fixture.otherFarmerFixture },
];

const { rows: tables } = await server.pool.query(
  "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits'",
);

/** Any committed write changes a table's row count or the transaction ids (xmin) of its rows. */
async function selectTableVersions() {
  const queries = tables.map(
    ({ tablename }) =>
      `SELECT '${tablename}' AS name, count(*), sum(xmin::text::bigint) FROM ${tablename}`,
  );
  const text = `${queries.join(" UNION ALL ")} ORDER BY name`;
  return (await server.pool.query({ name: "selectTableVersions", text })).rows;
}

/** `expectedPattern` matches the status and the error code. */
async function assertRefusedWithoutChange(request, expectedPattern, description) {
  const expectedVersions = await selectTableVersions();

  const response = await sendRequest(request);

  const outcome = `${response.status} ${getError(response)?.code}`;
  assert.match(outcome, expectedPattern, `${description} got ${outcome}`);
  assert.deepEqual(await selectTableVersions(), expectedVersions);
}

/** Lists the fields of `request` whose ids the users of `foreignFixture` do not share. */
function listIdFields({ idFields = [], organisationWideFields = [] }, request, foreignFixture) {
  const isIdField = ({ keys, name }) =>
    keys[0] === "id" || ID_FIELD_PATTERN.test(name) || idFields.includes(name);
  const isShared = ({ name, value }) =>
    (foreignFixture.admin === fixture.admin && organisationWideFields.includes(name)) ||
    (foreignFixture.site === fixture.site &&
      [fixture.site.id, fixture.chart.id, fixture.cycle.id].includes(value));
  return listFields(request).filter((field) => isIdField(field) && !isShared(field));
}

/** Sends the foreign request as the caller, then the caller's request with each foreign id. */
async function assertForeignIdsRefused(row, role, foreignFixture) {
  const request = await buildRequest(row, fixture, role);
  const foreignRequest = await buildRequest(row, foreignFixture, role);

  const copiedRequest = { ...foreignRequest, client: request.client };
  await assertRefusedWithoutChange(copiedRequest, OUT_OF_SCOPE_PATTERN, `${role} with every id`);
  for (const { keys, name, value } of listIdFields(row, foreignRequest, foreignFixture)) {
    const mixedRequest = replaceField(request, keys, value);
    await assertRefusedWithoutChange(mixedRequest, OUT_OF_SCOPE_PATTERN, `${role} with ${name}`);
  }
}

function listIdentifiers({ admin, site, chart, cycle, farmer, collection, receipt }) {
  const records = [admin.organisation, admin.user, site, chart, cycle, farmer, collection, receipt];
  return [...records.map(({ id }) => id), farmer.user_id, farmer.code];
}

/** Reads a list without its optional id filters, after the foreign scope has filled its own. */
async function assertForeignRecordsOmitted(row, role, foreignFixture) {
  await buildRequest(row, foreignFixture, role);
  const request = await buildRequest(row, fixture, role);
  const { site_id, farmer_id, cycle_id, ...query } = request.query ?? {};
  const ownIdentifiers = listIdentifiers(fixture);

  const { status, text } = await sendRequest({ ...request, query });

  const leakedIdentifiers = listIdentifiers(foreignFixture).filter(
    (identifier) => text.includes(identifier) && !ownIdentifiers.includes(identifier),
  );
  assert.deepEqual(
    { role, status, leakedIdentifiers },
    { role, status: 200, leakedIdentifiers: [] },
  );
}

function defineScopeTests(row, sampleRequest) {
  for (const scope of FOREIGN_SCOPES) {
    const roles = scope.roles.filter((role) => row.roles.includes(role));
    if (roles.length === 0) continue;

    if (listIdFields(row, sampleRequest, scope.fixture).length > 0) {
      test(`refuses the ids of ${scope.name}`, async () => {
        for (const role of roles) await assertForeignIdsRefused(row, role, scope.fixture);
      });
    }
    if (row.route.startsWith("GET") && !sampleRequest.id) {
      test(`omits the records of ${scope.name}`, async () => {
        for (const role of roles) await assertForeignRecordsOmitted(row, role, scope.fixture);
      });
    }
  }
}

function defineRoleTests(row, sampleRequest) {
  test("refuses a request without a token", async () => {
    const request = { ...sampleRequest, client: createClient(server) };
    await assertRefusedWithoutChange(request, /^401 unauthenticated$/, "no token");
  });

  for (const role of ALL_ROLES) {
    if (row.roles.includes(role)) {
      test(`allows the ${role}`, async () => {
        await assertAllowed(await buildRequest(row, fixture, role));
      });
    } else {
      test(`refuses the ${role}`, async () => {
        const request = { ...sampleRequest, client: fixture.clients[role] };
        await assertRefusedWithoutChange(request, /^403 forbidden$/, role);
      });
    }
  }
}

async function assertAllowed(request) {
  const response = await sendRequest(request);

  assert.deepEqual([response.ok, getError(response)], [true, undefined]);
}

const sampleRequests = new Map();
for (const row of ROUTE_TABLE) sampleRequests.set(row, await buildRequest(row, fixture));

test("the route table has a row for every route of the app", () => {
  const appRoutes = createApp(server)
    .router.stack.flatMap(({ route }) => route ?? [])
    .flatMap(({ methods, path }) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );

  assert.deepEqual([...new Set(ROUTE_TABLE.map(({ route }) => route))].sort(), appRoutes.sort());
});

for (const [row, sampleRequest] of sampleRequests) {
  describe(getRowName(row), () => {
    if (row.roles) {
      defineRoleTests(row, sampleRequest);
      defineScopeTests(row, sampleRequest);
    } else {
      test("allows a request without a token", async () => {
        await assertAllowed({ ...sampleRequest, client: createClient(server) });
      });
    }
  });
}
