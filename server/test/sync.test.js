import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { findRateChart } from "@doodhbahi/domain/pricing";
import {
  buildCollection,
  createCollection,
  createDairy,
  createFarmer,
  createRateChart,
  createSite,
  readBody,
} from "./support/fixtures.js";
import { pickColumns } from "./support/lists.js";
import {
  buildVoid,
  createDairyWithOperator,
  setTimeForTest,
  uploadBatch,
} from "./support/paymentFixtures.js";
import { server } from "./support/testServer.js";

const NOW = "2026-06-11T05:00:00+05:30";

function syncSite(client, site, body) {
  return readBody(client.post(`/sites/${site.id}/sync`, body));
}

async function readLastSync(admin, site) {
  return (await readBody(admin.get(`/sites/${site.id}`))).last_synced_at;
}

function uploadDates(client, farmer, dates) {
  return uploadBatch(
    client,
    dates.map((date) => buildCollection(farmer, { date })),
  );
}

describe("the snapshot", () => {
  test("lists the site's farmers in code order", async () => {
    const { admin, operator, site } = await createDairyWithOperator(server);
    await createFarmer(admin, site, { code: "10" });
    await createFarmer(admin, site, { code: "002" });
    await createFarmer(admin, await createSite(admin), { code: "3" });

    const { farmers } = await syncSite(operator, site);

    assert.deepEqual(pickColumns(farmers, "code").flat(), ["1", "002", "10"]);
  });

  test("holds no bank details", async () => {
    const { admin, site } = await createDairy(server);
    await createFarmer(admin, site, { bank_account: "000123456789012345" });

    assert.doesNotMatch(JSON.stringify(await syncSite(admin, site)), /bank|123456789012345/);
  });

  test("holds the current, future and inherited charts only", async (context) => {
    const { admin, site: parent, chart } = await createDairy(server);
    setTimeForTest(context, server, NOW);
    const site = await createSite(admin, { parent_id: parent.id });
    const futureChart = await createRateChart(admin, { effective_from: "2026-07-01" });
    const inheritedChart = await createRateChart(admin, { site_id: parent.id });
    await createRateChart(admin, { site_id: (await createSite(admin)).id });
    await readBody(admin.delete(`/rate-charts/${(await createRateChart(admin)).id}`));

    const { charts } = await syncSite(admin, site);

    assert.deepEqual(
      charts.map(({ id }) => id).sort(),
      [chart.id, futureChart.id, inheritedChart.id].sort(),
    );
  });

  test("lets the phone select the chart that the server uses", async () => {
    const { admin, site: parent } = await createDairy(server);
    const site = await createSite(admin, { parent_id: parent.id });
    await createRateChart(admin, { site_id: parent.id });
    await createRateChart(admin, { site_id: parent.id });
    const { date, chart_id } = await createCollection(admin, await createFarmer(admin, site));

    const { charts, site_path } = await syncSite(admin, site);

    assert.equal(
      findRateChart(charts, { milkType: "cow", date, sitePath: site_path }).id,
      chart_id,
    );
  });

  test("holds the collections from yesterday to tomorrow", async (context) => {
    const { admin, site, farmer } = await createDairy(server);
    setTimeForTest(context, server, NOW);
    await uploadDates(admin, farmer, ["2026-06-09", "2026-06-10", "2026-06-12"]);

    const { collections } = await syncSite(admin, site);

    assert.deepEqual(collections.map(({ date }) => date).sort(), ["2026-06-10", "2026-06-12"]);
  });

  test("adds the collections of a requested date", async (context) => {
    const { admin, site, farmer } = await createDairy(server);
    setTimeForTest(context, server, NOW);
    await uploadDates(admin, farmer, ["2026-06-01", "2026-06-02"]);

    const { collections } = await syncSite(admin, site, { date: "2026-06-02" });

    assert.deepEqual(pickColumns(collections, "date"), [["2026-06-02"]]);
  });

  test("omits voided collections", async () => {
    const { admin, site, farmer } = await createDairy(server);
    const collection = await createCollection(admin, farmer);
    await uploadBatch(admin, [buildVoid(collection)]);

    const { collections } = await syncSite(admin, site, { date: collection.date });

    assert.deepEqual(collections, []);
  });

  test("marks a shift as regular from half of the site's recent days", async (context) => {
    const { admin, site, farmer } = await createDairy(server);
    setTimeForTest(context, server, NOW);
    await uploadDates(admin, farmer, ["2026-06-08", "2026-06-09"]);
    await uploadDates(admin, await createFarmer(admin, site, { code: "2" }), ["2026-06-10"]);

    const { farmers } = await syncSite(admin, site);

    assert.deepEqual(pickColumns(farmers, "code", "regular_shifts"), [
      ["1", ["morning"]],
      ["2", []],
    ]);
  });
});

describe("last_synced_at", () => {
  test("is set by an operator's snapshot", async (context) => {
    const { admin, operator, site } = await createDairyWithOperator(server);
    setTimeForTest(context, server, NOW);

    await syncSite(operator, site);

    assert.equal(await readLastSync(admin, site), "2026-06-10T23:30:00.000Z");
  });

  test("is advanced by an upload", async (context) => {
    const { admin, operator, site, farmer } = await createDairyWithOperator(server);
    setTimeForTest(context, server, "2026-06-10T23:28:00Z");
    await syncSite(operator, site);
    setTimeForTest(context, server, NOW);

    await createCollection(operator, farmer);

    assert.equal(await readLastSync(admin, site), "2026-06-10T23:30:00.000Z");
  });

  test("is not set by an admin who does not collect at the site", async () => {
    const { admin, site } = await createDairy(server);

    await syncSite(admin, site);

    assert.equal(await readLastSync(admin, site), null);
  });
});
