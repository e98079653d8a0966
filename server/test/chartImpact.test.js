import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildRateChart,
  createCollection,
  createDairy,
  createFarmer,
  createFinalisedCycle,
  createRateChart,
  createSite,
  readBody,
} from "./support/fixtures.js";
import { server } from "./support/testServer.js";

// 05:00 on 14 June in the organisation's time zone.
server.clock.setTime("2026-06-13T23:30:00Z");

const [LOW_FAT_CELL, HIGH_FAT_CELL] = buildRateChart().cells;

/** By default the new chart pays 40.10 instead of 42.00, and 48.00 instead of 45.00. */
function getImpact(admin, values) {
  const cells = [
    { ...LOW_FAT_CELL, rate: "40.10" },
    { ...HIGH_FAT_CELL, rate: "48.00" },
  ];
  return readBody(admin.post("/rate-charts/impact", buildRateChart({ cells, ...values })));
}

test("gives the change in total cost and average rate", async () => {
  const { admin, farmer } = await createDairy(server);
  await createCollection(admin, farmer, { litres: "1.150" });
  await createCollection(admin, farmer, { shift: "evening", fat: "4.6" });

  const impact = await getImpact(admin);

  assert.deepEqual(
    [impact.old_amount, impact.new_amount, impact.change],
    ["498.30", "526.12", "27.82"],
  );
  assert.deepEqual([impact.old_average_rate, impact.new_average_rate], ["44.69", "47.19"]);
});

test("lists the farmers who gain and lose most first", async () => {
  const { admin, site } = await createDairy(server);
  for (const [code, litres, fat] of [
    ["A", "3", "4.6"],
    ["B", "10", "4.6"],
    ["C", "5", "4.2"],
    ["D", "20", "4.2"],
  ]) {
    await createCollection(admin, await createFarmer(admin, site, { code }), { litres, fat });
  }

  const { gaining_farmers, losing_farmers } = await getImpact(admin);

  const formatChange = ({ farmer_code, change }) => `${farmer_code} ${change}`;
  assert.deepEqual(gaining_farmers.map(formatChange), ["B 30.00", "A 9.00"]);
  assert.deepEqual(losing_farmers.map(formatChange), ["D -38.00", "C -9.50"]);
});

test("lists an entry that the chart would reject", async () => {
  const { admin, farmer } = await createDairy(server);
  const { id } = await createCollection(admin, farmer, { water_pct: "3" });

  const { rejected_count, unaccepted_collections } = await getImpact(admin, { max_water_pct: "2" });

  const [listed] = unaccepted_collections;
  assert.deepEqual([rejected_count, listed.id, listed.reject_reason], [1, id, "high_water"]);
});

test("leaves an entry that the chart cannot price out of the change", async () => {
  const { admin, farmer } = await createDairy(server);
  await createCollection(admin, farmer);

  const impact = await getImpact(admin, { cells: [HIGH_FAT_CELL] });

  assert.deepEqual([impact.unpriced_count, impact.rejected_count, impact.change], [1, 0, "0.00"]);
});

test("replays the 10 days that end today in the organisation's time zone", async () => {
  const { admin, farmer } = await createDairy(server);
  for (const date of ["2026-06-04", "2026-06-05", "2026-06-14", "2026-06-15"]) {
    await createCollection(admin, farmer, { date });
  }

  const { from, to, collection_count } = await getImpact(admin);

  assert.deepEqual([from, to, collection_count], ["2026-06-05", "2026-06-14", 2]);
});

test("replays paid milk but not rejected milk", async () => {
  const { admin, site, farmer } = await createDairy(server);
  await createCollection(admin, farmer);
  await createCollection(admin, farmer, { shift: "evening", fat: "2.5" });
  await createFinalisedCycle(admin, site);

  const { collection_count, change } = await getImpact(admin);

  assert.deepEqual([collection_count, change], [1, "-19.00"]);
});

test("has no average rate without milk of the chart's type", async () => {
  const { admin, farmer } = await createDairy(server);
  await createCollection(admin, farmer);

  const impact = await getImpact(admin, { milk_type: "buffalo" });

  assert.deepEqual([impact.collection_count, impact.new_average_rate], [0, null]);
});

test("a site's chart replays no milk of another site", async () => {
  const { admin, farmer } = await createDairy(server);
  await createCollection(admin, farmer);

  const impact = await getImpact(admin, { site_id: (await createSite(admin)).id });

  assert.equal(impact.collection_count, 0);
});

test("skips a site that has its own chart, unless that chart is being replaced", async () => {
  const { admin, site, farmer } = await createDairy(server);
  const siteChart = await createRateChart(admin, { site_id: site.id });
  await createCollection(admin, farmer);

  const addition = await getImpact(admin);
  const replacement = await getImpact(admin, { replaces_id: siteChart.id });

  assert.deepEqual([addition.collection_count, replacement.collection_count], [0, 1]);
});

test("reprices nothing", async () => {
  const { admin, farmer } = await createDairy(server);
  const { id } = await createCollection(admin, farmer);

  await getImpact(admin);

  assert.equal((await readBody(admin.get(`/collections/${id}`))).amount, "420.00");
});
