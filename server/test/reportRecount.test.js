import assert from "node:assert/strict";
import { test } from "node:test";
import { SHIFTS } from "@doodhbahi/domain/constants";
import fc from "fast-check";
import { REPORTS } from "../src/modules/reports/definitions.js";
import {
  COMMAND_DATES,
  commandArbitrary,
  createFlatRateChart,
  runCommand,
} from "./support/dairyCommands.js";
import { createCollection, readBody } from "./support/fixtures.js";
import { createNetwork } from "./support/network.js";
import { recountDashboard, recountHistoryTotals, recountReports } from "./support/recount.js";
import { server } from "./support/testServer.js";

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 6);

const filtersArbitrary = fc.record({
  from: fc.constantFrom(...COMMAND_DATES.slice(0, 2)),
  to: fc.constantFrom(...COMMAND_DATES.slice(1)),
  shift: fc.constantFrom(undefined, ...SHIFTS),
  site_type: fc.constantFrom(undefined, "vlcc", "bmc"),
});

async function createState() {
  const { admin, farmers, ...sites } = await createNetwork(server);
  await createFlatRateChart(admin, { rate: "40.10" });
  const { id } = await createCollection(admin, farmers.a, { date: COMMAND_DATES[0] });
  return {
    admin,
    sites: Object.values(sites),
    farmers: Object.values(farmers),
    collectionIds: [id],
  };
}

async function selectStoredRows({ sites }, { from, to, shift, site_type }) {
  const siteIds = sites.filter(({ type }) => !site_type || type === site_type).map(({ id }) => id);
  const collections = await server.pool.query(
    `SELECT * FROM collections
     WHERE site_id = ANY($1) AND date BETWEEN $2 AND $3 AND shift = coalesce($4, shift)
       AND status <> 'voided'`,
    [siteIds, from, to, shift],
  );
  const receipts = await server.pool.query(
    `SELECT site_id, farmer_id, additions, deductions, payout_status,
            (SELECT coalesce(sum(amount), 0) FROM collections
             WHERE cycle_id = r.cycle_id AND farmer_id = r.farmer_id) AS paid_amount
     FROM receipts r
     WHERE site_id = ANY($1) AND cycle_id IN (SELECT id FROM cycles WHERE "end" >= $2 AND start <= $3)`,
    [siteIds, from, to],
  );
  const dates = COMMAND_DATES.filter((date) => from <= date && date <= to);
  return { collections: collections.rows, receipts: receipts.rows, dates, siteIds };
}

/** Returns every report and grouping in the shape of recountReports. */
async function readReports(admin, filters) {
  const reports = {};
  for (const [reportName, groupings] of Object.entries(REPORTS)) {
    reports[reportName] = {};
    for (const group_by of Object.keys(groupings)) {
      const { items, totals } = await readBody(
        admin.get(`/reports/${reportName}`, { ...filters, group_by }),
      );
      const groups = items.map(({ key, name, code, last_synced_at, ...figures }) => [key, figures]);
      reports[reportName][group_by] = { totals, groups: Object.fromEntries(groups) };
    }
  }
  return reports;
}

async function assertFiguresEqualRecount(state, filters) {
  const stored = await selectStoredRows(state, filters);

  const dashboard = await readBody(state.admin.get("/dashboard", filters));
  assert.deepEqual(dashboard, { ...dashboard, ...recountDashboard(stored) });
  assert.deepEqual(await readReports(state.admin, filters), recountReports(stored));
}

async function assertHistoryTotalsEqualRecount(state, range) {
  const stored = await selectStoredRows(state, range);
  for (const status of ["accepted", "paid", "rejected"]) {
    const totals = await readBody(state.admin.get("/collections/totals", { status }));
    assert.deepEqual(totals, recountHistoryTotals(stored, status));
  }
}

test("every figure equals a recount from the collections after any sequence of changes", async () => {
  const wholeRange = { from: COMMAND_DATES[0], to: COMMAND_DATES.at(-1) };
  const commandsArbitrary = fc.noBias(fc.array(commandArbitrary, { maxLength: 80, size: "max" }));

  await fc.assert(
    fc.asyncProperty(commandsArbitrary, filtersArbitrary, async (commands, filters) => {
      const state = await createState();
      for (const command of commands) await runCommand(state, command);

      await assertFiguresEqualRecount(state, wholeRange);
      await assertFiguresEqualRecount(state, filters);
      await assertHistoryTotalsEqualRecount(state, wholeRange);
    }),
    { seed: 1, numRuns: RUN_COUNT },
  );
});
