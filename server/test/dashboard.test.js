import assert from "node:assert/strict";
import { test } from "node:test";
import { createFinalisedCycle, createStaffClient, readBody } from "./support/fixtures.js";
import { createNetworkWithMilk, SAMPLE_RANGE } from "./support/network.js";
import { server } from "./support/testServer.js";

// Tests that change data create their own network.
const network = await createNetworkWithMilk(server);

function readDashboard(filters, client = network.admin) {
  return readBody(client.get("/dashboard", { ...SAMPLE_RANGE, ...filters }));
}

test("returns every card of the range", async () => {
  const { trend, previous, ...cards } = await readDashboard();

  assert.deepEqual(cards, {
    total_litres: "40.000",
    average_fat: "4.33",
    average_snf: "8.65",
    rejection_count: 2,
    amount_payable: "1728.00",
    active_site_count: 4,
    expected_site_count: 3,
    reported_site_count: 3,
    reporting_date: "2026-06-07",
  });
});

test("weights the averages by litres", async () => {
  const dashboard = await readDashboard({ site_id: network.rampur.id });

  assert.deepEqual([dashboard.average_fat, dashboard.average_snf], ["4.40", "8.60"]);
});

test("has no averages without milk", async () => {
  const dashboard = await readDashboard({ from: "2026-06-06", to: "2026-06-06" });

  assert.deepEqual(
    [dashboard.total_litres, dashboard.average_fat, dashboard.average_snf],
    ["0.000", null, null],
  );
});

test("includes days without milk in the trend", async () => {
  const { trend } = await readDashboard();

  assert.deepEqual(trend, [
    { date: "2026-06-05", litres: "20.000" },
    { date: "2026-06-06", litres: "0.000" },
    { date: "2026-06-07", litres: "20.000" },
  ]);
});

test("compares with the preceding period of the same length", async () => {
  const { previous } = await readDashboard({ from: "2026-06-07", to: "2026-06-08" });

  assert.deepEqual(previous, {
    from: "2026-06-05",
    to: "2026-06-06",
    total_litres: "20.000",
    average_fat: "4.45",
    average_snf: "8.70",
    rejection_count: 0,
    amount_payable: "888.00",
  });
});

test("includes a site's descendants in the site filter", async () => {
  const dashboard = await readDashboard({ site_id: network.cooler.id });

  assert.deepEqual([dashboard.total_litres, dashboard.active_site_count], ["30.000", 2]);
});

test("filters by site type", async () => {
  const dashboard = await readDashboard({ site_type: "vlcc" });

  assert.deepEqual([dashboard.amount_payable, dashboard.active_site_count], ["888.00", 2]);
});

test("returns nothing for a site type that no site has", async () => {
  const dashboard = await readDashboard({ site_type: "chilling" });

  assert.deepEqual([dashboard.total_litres, dashboard.active_site_count], ["0.000", 0]);
});

test("filters by shift", async () => {
  const dashboard = await readDashboard({ shift: "evening" });

  assert.deepEqual([dashboard.total_litres, dashboard.rejection_count], ["10.000", 1]);
});

test("counts the sites that reported on the last day of the range", async () => {
  const dashboard = await readDashboard({ to: "2026-06-05" });

  assert.deepEqual([dashboard.reported_site_count, dashboard.expected_site_count], [2, 3]);
});

test("reports on today, in the organisation's zone, if the range ends later", async (context) => {
  context.after(() => server.clock.setTime(null));
  server.clock.setTime("2026-06-07T05:00:00+05:30");
  const { admin } = await createNetworkWithMilk(server);

  const dashboard = await readDashboard({ to: "2026-06-30" }, admin);

  assert.equal(dashboard.reporting_date, "2026-06-07");
});

test("limits a processor to their sites and descendants", async () => {
  const processor = await createStaffClient(network.admin, "processor", [network.cooler]);

  const dashboard = await readDashboard({}, processor);

  assert.deepEqual([dashboard.total_litres, dashboard.active_site_count], ["30.000", 2]);
});

test("keeps paid milk in the litres but not in the amount payable", async () => {
  const { admin, rampur } = await createNetworkWithMilk(server);
  await createFinalisedCycle(admin, rampur);

  const dashboard = await readDashboard({}, admin);

  assert.deepEqual([dashboard.total_litres, dashboard.amount_payable], ["40.000", "1290.00"]);
});

test("keeps the milk of a deactivated site but does not count the site", async () => {
  const { admin, sonpur } = await createNetworkWithMilk(server);
  await admin.patch(`/sites/${sonpur.id}`, { active: false });

  const dashboard = await readDashboard({}, admin);

  assert.deepEqual([dashboard.total_litres, dashboard.active_site_count], ["40.000", 3]);
});

test("accepts a range of 400 days", async () => {
  const { trend } = await readDashboard({ from: "2025-01-01", to: "2026-02-04" });

  assert.equal(trend.length, 400);
});

test("names the limit for a range of 401 days", async () => {
  const range = { from: "2025-01-01", to: "2026-02-05" };

  const { status, body } = await network.admin.get("/dashboard", range);

  assert.deepEqual([status, body.error.message], [400, "to: must be within the limit of 400 days"]);
});

test("refuses a range that ends before it starts", async () => {
  const range = { from: "2026-06-07", to: "2026-06-05" };

  const { status, body } = await network.admin.get("/dashboard", range);

  assert.deepEqual([status, body.error.fields], [400, { to: "invalid" }]);
});
