import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { repriceMarkedSites } from "../src/modules/repricing/service.js";
import {
  buildCollection,
  createCollection,
  createCycle,
  createDairy,
  createFarmer,
  createFinalisedCycle,
  createRateChart,
  createSite,
  readBody,
} from "./support/fixtures.js";
import {
  buildCells,
  buildUpdate,
  issueReceipt,
  readCollection,
  readRefusal,
  readUnpaidAmounts,
  uploadBatch,
} from "./support/paymentFixtures.js";
import { server } from "./support/testServer.js";

const UNPRICED_CELLS = [{ ...buildCells("50.00")[0], fat_from: "4.5" }];

function replaceChart(admin, chart, changes) {
  return readBody(admin.patch(`/rate-charts/${chart.id}`, changes));
}

function createBackdatedChart(admin, values) {
  return createRateChart(admin, {
    effective_from: "2026-06-05",
    cells: buildCells("50.00"),
    ...values,
  });
}

describe("a backdated chart", () => {
  test("reprices unpaid entries from its effective_from", async () => {
    const { admin, farmer } = await createDairy(server);
    await createCollection(admin, farmer, { date: "2026-06-04" });
    await createCollection(admin, farmer, { date: "2026-06-05" });

    await createBackdatedChart(admin);

    assert.deepEqual(await readUnpaidAmounts(admin), ["420.00", "500.00"]);
  });

  test("leaves a paid entry unchanged", async () => {
    const { admin, site, farmer } = await createDairy(server);
    const collection = await createCollection(admin, farmer);
    await createFinalisedCycle(admin, site);

    await createBackdatedChart(admin);

    assert.equal((await readCollection(admin, collection)).amount, "420.00");
  });

  test("leaves a rejected entry rejected", async () => {
    const { admin, farmer } = await createDairy(server);
    const collection = await createCollection(admin, farmer, { water_pct: "6.0" });

    await createBackdatedChart(admin, { max_water_pct: "10.0" });

    assert.equal((await readCollection(admin, collection)).status, "rejected");
  });

  for (const [name, chartValues] of [
    ["would reject", { min_fat: "4.5" }],
    ["cannot price", { cells: UNPRICED_CELLS }],
  ]) {
    test(`skips an entry that it ${name}`, async () => {
      const { admin, farmer } = await createDairy(server);
      await createCollection(admin, farmer);

      await createBackdatedChart(admin, chartValues);

      assert.deepEqual(await readUnpaidAmounts(admin), ["420.00"]);
    });
  }

  test("reprices only its own site", async () => {
    const { admin, site, farmer } = await createDairy(server);
    await createCollection(admin, farmer, { litres: "2" });
    await createCollection(admin, await createFarmer(admin, await createSite(admin)));

    await createBackdatedChart(admin, { site_id: site.id });

    assert.deepEqual(await readUnpaidAmounts(admin), ["100.00", "420.00"]);
  });

  test("returns entries to the earlier chart when it is deleted", async () => {
    const { admin, farmer } = await createDairy(server);
    const chart = await createBackdatedChart(admin);
    await createCollection(admin, farmer);

    await readBody(admin.delete(`/rate-charts/${chart.id}`));

    assert.deepEqual(await readUnpaidAmounts(admin), ["420.00"]);
  });

  test("returns entries to the earlier chart when its effective_from moves past them", async () => {
    const { admin, farmer } = await createDairy(server);
    const chart = await createBackdatedChart(admin);
    await createCollection(admin, farmer);

    await replaceChart(admin, chart, { effective_from: "2026-06-06" });

    assert.deepEqual(await readUnpaidAmounts(admin), ["420.00"]);
  });
});

// A change of parent only marks the site, and the test server runs no background job.
describe("a stale price after a change of parent site", () => {
  async function createStalePrice() {
    const { admin, site, farmer } = await createDairy(server);
    const parent = await createSite(admin);
    await createBackdatedChart(admin, { site_id: parent.id });
    await createCollection(admin, farmer);
    await readBody(admin.patch(`/sites/${site.id}`, { parent_id: parent.id }));
    return { admin, site };
  }

  test("is repriced by the job", async () => {
    const { admin } = await createStalePrice();

    await repriceMarkedSites(server.pool, { timeLimitMs: Infinity });

    assert.deepEqual(await readUnpaidAmounts(admin), ["500.00"]);
  });

  test("is repriced by a preview", async () => {
    const { admin, site } = await createStalePrice();
    const cycle = await createCycle(admin, site);

    const { body } = await admin.get(`/cycles/${cycle.id}/preview`);

    assert.equal(body.net, "500.00");
  });

  test("is repriced before a cycle is finalised", async () => {
    const { admin, site } = await createStalePrice();

    assert.equal((await issueReceipt(admin, site)).gross, "500.00");
  });
});

describe("an upload with an outdated chart_id", () => {
  test("gets the current chart's price", async () => {
    const { admin, farmer, chart } = await createDairy(server);
    const currentChart = await replaceChart(admin, chart, { cells: buildCells("50.00") });

    const { amount, chart_id } = await createCollection(admin, farmer, { chart_id: chart.id });

    assert.deepEqual([amount, chart_id], ["500.00", currentChart.id]);
  });

  for (const [name, changes] of [
    ["the current chart rejects it", { min_fat: "4.5" }],
    ["the current chart cannot price it", { cells: UNPRICED_CELLS }],
    ["no chart is in force", { effective_from: "2026-07-01" }],
  ]) {
    test(`is refused as chart_changed if ${name}`, async () => {
      const { admin, farmer, chart } = await createDairy(server);
      await replaceChart(admin, chart, changes);

      const request = admin.post("/collections", buildCollection(farmer, { chart_id: chart.id }));

      assert.deepEqual(await readRefusal(request), [409, "chart_changed"]);
    });
  }

  test("gets the phone's price with an admin's is_override", async () => {
    const { admin, farmer, chart } = await createDairy(server);
    await replaceChart(admin, chart, { min_fat: "4.5" });

    await createCollection(admin, farmer, { chart_id: chart.id, is_override: true });

    assert.deepEqual(await readUnpaidAmounts(admin), ["420.00"]);
  });

  test("stays rejected if the phone auto-rejected it", async () => {
    const { admin, farmer, chart } = await createDairy(server);
    await replaceChart(admin, chart, { max_water_pct: "10.0" });

    const { status } = await createCollection(admin, farmer, {
      chart_id: chart.id,
      water_pct: "6.0",
      reject_reason: "high_water",
    });

    assert.equal(status, "rejected");
  });
});

test("an edit of litres keeps the rate of an entry that repricing skipped", async () => {
  const { admin, farmer } = await createDairy(server);
  const collection = await createCollection(admin, farmer);
  await createBackdatedChart(admin, { min_fat: "4.5" });

  await uploadBatch(admin, [buildUpdate(collection, { litres: "11" })]);

  assert.deepEqual(await readUnpaidAmounts(admin), ["462.00"]);
});
