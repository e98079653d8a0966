import { randomUUID } from "node:crypto";
import {
  buildCollection,
  buildRateChart,
  createCollection,
  createFarmer,
  createRateChart,
  readBody,
} from "../fixtures.js";
import { buildForRecord } from "./fixture.js";
import {
  ADMIN,
  ADMIN_AND_OPERATOR,
  ADMIN_AND_PROCESSOR,
  ALL_BUT_PROCESSOR,
  ALL_ROLES,
} from "./roles.js";

const REPORT_NAMES = ["production", "quality", "payments", "rejections", "operations"];
const CORRECTION = { litres: "11.0", fat: "4.3", snf: "8.7", reason: "Typing error" };

function buildFilters({ site }) {
  return { from: "2026-06-01", to: "2026-06-30", site_id: site.id, shift: "morning" };
}

function buildHistoryFilters(fixture) {
  return { ...buildFilters(fixture), farmer_id: fixture.farmer.id, status: "paid" };
}

/** The chart is for buffalo milk, so that it leaves the price of the fixture's cow milk alone. */
function buildChartValues({ site }) {
  return buildRateChart({ site_id: site.id, milk_type: "buffalo" });
}

function createChart(fixture) {
  return createRateChart(fixture.admin, buildChartValues(fixture));
}

async function buildCollectionBody({ admin, site, chart }) {
  return buildCollection(await createFarmer(admin, site), {
    litres: "10.0",
    clr: "28.5",
    water_pct: "0.0",
    milk_type: "cow",
    chart_id: chart.id,
    created_at: "2026-06-05T01:00:00.000Z",
    is_override: false,
  });
}

async function createUnpaidCollection({ admin, clients, site }) {
  return createCollection(clients.operator, await createFarmer(admin, site));
}

async function buildUpdateOperation(fixture) {
  const { id, created_at } = await createUnpaidCollection(fixture);
  return {
    id,
    operation: "update",
    operation_id: randomUUID(),
    performed_at: created_at,
    ...CORRECTION,
  };
}

function buildOverrideRequest(error_code, operation) {
  return { id: randomUUID(), error_code, operations: [operation], note: "Second can" };
}

async function buildDuplicateRequest(fixture) {
  const collection = await buildCollectionBody(fixture);
  await readBody(fixture.admin.post("/collections", collection));
  return buildOverrideRequest("duplicate_collection", { ...collection, id: randomUUID() });
}

async function createOverrideRequest(fixture) {
  const body = await buildDuplicateRequest(fixture);
  return readBody(fixture.clients.operator.post("/override-requests", body));
}

export const COLLECTION_ROWS = [
  { route: "GET /rate-charts", roles: ADMIN_AND_OPERATOR, build: () => ({ query: { limit: 50 } }) },
  {
    route: "POST /rate-charts",
    roles: ADMIN,
    build: (fixture) => ({ body: buildChartValues(fixture) }),
  },
  {
    route: "GET /rate-charts/:id",
    roles: ALL_BUT_PROCESSOR,
    build: buildForRecord(({ chart }) => chart),
  },
  {
    route: "PATCH /rate-charts/:id",
    roles: ADMIN,
    build: async (fixture) => ({
      id: (await createChart(fixture)).id,
      body: buildChartValues(fixture),
    }),
  },
  { route: "DELETE /rate-charts/:id", roles: ADMIN, build: buildForRecord(createChart) },
  {
    route: "POST /rate-charts/impact",
    roles: ADMIN,
    build: ({ site, chart }) => ({
      body: buildRateChart({ site_id: site.id, replaces_id: chart.id }),
    }),
  },
  {
    route: "POST /imports/rate-chart",
    roles: ADMIN,
    build: () => ({ file: "FAT/SNF,8.4,8.5,8.6\n4.0,40,41,42\n4.1,41,42,43\n4.2,42,43,44\n" }),
  },
  {
    route: "POST /collections",
    roles: ADMIN_AND_OPERATOR,
    // An offline phone may have priced with the chart of its site's former parent.
    organisationWideFields: ["chart_id"],
    build: async (fixture) => ({ body: await buildCollectionBody(fixture) }),
  },
  {
    route: "POST /collections/batch",
    variant: "create",
    roles: ADMIN_AND_OPERATOR,
    organisationWideFields: ["items.0.chart_id"],
    build: async (fixture) => ({ body: { items: [await buildCollectionBody(fixture)] } }),
  },
  {
    route: "POST /collections/batch",
    variant: "update",
    roles: ADMIN_AND_OPERATOR,
    idFields: ["items.0.id"],
    build: async (fixture) => ({ body: { items: [await buildUpdateOperation(fixture)] } }),
  },
  {
    route: "PATCH /collections/:id",
    roles: ADMIN_AND_OPERATOR,
    build: buildForRecord(createUnpaidCollection, { body: CORRECTION }),
  },
  {
    route: "POST /collections/:id/void",
    roles: ADMIN_AND_OPERATOR,
    build: buildForRecord(createUnpaidCollection, { body: { reason: "Wrong can" } }),
  },
  {
    route: "GET /collections",
    roles: ALL_ROLES,
    build: (fixture) => ({ query: { ...buildHistoryFilters(fixture), limit: 50 } }),
  },
  {
    route: "GET /collections",
    variant: "CSV",
    roles: ALL_ROLES,
    build: (fixture) => ({ query: { ...buildHistoryFilters(fixture), format: "csv" } }),
  },
  {
    route: "GET /collections/totals",
    roles: ALL_ROLES,
    build: (fixture) => ({ query: buildHistoryFilters(fixture) }),
  },
  {
    route: "GET /collections/:id",
    roles: ALL_ROLES,
    build: buildForRecord(({ collection }) => collection),
  },
  {
    route: "POST /override-requests",
    variant: "create",
    roles: ADMIN_AND_OPERATOR,
    organisationWideFields: ["operations.0.chart_id"],
    build: async (fixture) => ({ body: await buildDuplicateRequest(fixture) }),
  },
  {
    route: "POST /override-requests",
    variant: "update",
    roles: ADMIN_AND_OPERATOR,
    idFields: ["operations.0.id"],
    build: async (fixture) => ({
      body: buildOverrideRequest("correction_expired", await buildUpdateOperation(fixture)),
    }),
  },
  {
    route: "GET /override-requests",
    roles: ADMIN_AND_OPERATOR,
    async build(fixture) {
      await createOverrideRequest(fixture);
      return { query: { limit: 50, status: "open" } };
    },
  },
  {
    route: "GET /override-requests/:id",
    roles: ADMIN_AND_OPERATOR,
    build: buildForRecord(createOverrideRequest),
  },
  {
    route: "POST /override-requests/:id/approve",
    roles: ADMIN,
    build: buildForRecord(createOverrideRequest, {
      body: { resolution: "keep_both", note: "Checked" },
    }),
  },
  {
    route: "POST /override-requests/:id/decline",
    roles: ADMIN,
    build: buildForRecord(createOverrideRequest, { body: { note: "Same can" } }),
  },
  {
    route: "GET /dashboard",
    roles: ADMIN_AND_PROCESSOR,
    build: (fixture) => ({ query: { ...buildFilters(fixture), site_type: "vlcc" } }),
  },
  ...REPORT_NAMES.map((reportName) => ({
    route: `GET /reports/${reportName}`,
    roles: ADMIN_AND_PROCESSOR,
    build: (fixture) => ({
      query: { ...buildFilters(fixture), group_by: "site", format: "json", limit: 50 },
    }),
  })),
  {
    route: "GET /planning",
    roles: ADMIN_AND_PROCESSOR,
    build: ({ site }) => ({ query: { site_id: site.id } }),
  },
];
