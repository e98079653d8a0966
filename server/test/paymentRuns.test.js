import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import {
  buildCollection,
  createAdmin,
  createCollection,
  createCycle,
  createDairy,
  createFarmer,
  createFinalisedCycle,
  createRateChart,
  createSite,
  readBody,
} from "./support/fixtures.js";
import { pickColumns, readAllItems } from "./support/lists.js";
import { requestOverride, THIRD_WINDOW } from "./support/paymentFixtures.js";
import { server } from "./support/testServer.js";

const WINDOW = { type: "d10", start: "2026-06-01" };

/** Creates a site whose only farmer is owed 420.00 in WINDOW. */
async function createSiteWithMilk(admin, name) {
  const site = await createSite(admin, { name });
  await createCollection(admin, await createFarmer(admin, site));
  return site;
}

async function createTwoSites() {
  const admin = await createAdmin(server);
  await createRateChart(admin);
  return {
    admin,
    siteA: await createSiteWithMilk(admin, "A"),
    siteB: await createSiteWithMilk(admin, "B"),
  };
}

function previewRun(admin, query) {
  return readAllItems(admin, "/payment-runs/preview", { ...WINDOW, ...query });
}

/** Returns, per site, its error code or "finalised". */
async function finaliseRun(admin, sites) {
  const { items } = await readBody(admin.post("/payment-runs/finalise", { ...WINDOW, sites }));
  return items.map(({ error }) => error?.code ?? "finalised");
}

async function readReceipts(admin) {
  return pickColumns(await readAllItems(admin, "/receipts"), "site_name", "net").sort();
}

describe("the preview of a run", () => {
  test("gives each site's status and net over several pages", async () => {
    const { admin, siteB } = await createTwoSites();
    await createFinalisedCycle(admin, siteB);
    await createCycle(admin, await createSiteWithMilk(admin, "C"), { type: "d15" });
    await createSite(admin, { name: "D" });

    const items = await previewRun(admin, { limit: 3 });

    assert.deepEqual(pickColumns(items, "site_name", "status", "net"), [
      ["A", "ready", "420.00"],
      ["B", "finalised", "420.00"],
      ["C", "overlap", "0.00"],
      ["D", "empty", "0.00"],
    ]);
  });

  test("gives each site's warnings", async () => {
    const { admin, farmer } = await createDairy(server);
    await requestOverride(admin, [buildCollection(farmer)]);
    await createSite(admin, { name: "Plant", type: "plant" });

    assert.deepEqual(pickColumns(await previewRun(admin), "site_name", "warnings"), [
      ["Plant", []],
      ["Rampur", ["not_synced", "open_override_requests"]],
    ]);
  });

  test("includes the arrears that the window would pay", async () => {
    const { admin, site, farmer } = await createDairy(server);
    await createFinalisedCycle(admin, site, { type: "d15" });
    await createCollection(admin, farmer, { date: "2026-06-18" });

    const [{ net }] = await previewRun(admin, THIRD_WINDOW);

    assert.equal(net, "420.00");
  });

  test("creates no cycle", async () => {
    const { admin } = await createTwoSites();

    await previewRun(admin);

    assert.deepEqual(await readAllItems(admin, "/cycles"), []);
  });
});

describe("finalising a run", () => {
  test("issues the receipts of the listed sites only", async () => {
    const { admin, siteA } = await createTwoSites();

    await finaliseRun(admin, [{ site_id: siteA.id, expected_net: "420.00" }]);

    assert.deepEqual(await readReceipts(admin), [["A", "420.00"]]);
  });

  test("uses the site's existing draft", async () => {
    const { admin, siteA } = await createTwoSites();
    const draft = await createCycle(admin, siteA);

    await finaliseRun(admin, [{ site_id: siteA.id }]);

    const cycles = await readAllItems(admin, "/cycles");
    assert.deepEqual(pickColumns(cycles, "id", "status"), [[draft.id, "finalised"]]);
  });

  test("continues after refused sites", async () => {
    const { admin, siteA, siteB } = await createTwoSites();
    const siteC = await createSiteWithMilk(admin, "C");
    await createCycle(admin, siteB, { type: "monthly" });

    const outcomes = await finaliseRun(admin, [
      { site_id: siteA.id, expected_net: "1.00" },
      { site_id: siteB.id },
      { site_id: randomUUID() },
      { site_id: siteC.id },
    ]);

    assert.deepEqual(outcomes, ["preview_outdated", "cycle_overlap", "not_found", "finalised"]);
  });

  test("continues after a database error at one site", async (context) => {
    const { admin, siteA, siteB } = await createTwoSites();
    context.mock.method(server.logger, "error", () => {});
    await server.pool.query(`ALTER TABLE receipts ADD CHECK (site_id <> '${siteA.id}')`);

    const outcomes = await finaliseRun(admin, [{ site_id: siteA.id }, { site_id: siteB.id }]);

    assert.deepEqual(outcomes, ["server_error", "finalised"]);
  });

  test("leaves no draft at a refused site", async () => {
    const { admin, siteA } = await createTwoSites();

    await finaliseRun(admin, [{ site_id: siteA.id, expected_net: "1.00" }]);

    assert.deepEqual(await readAllItems(admin, "/cycles"), []);
  });

  test("resumes without paying a finalised site again", async () => {
    const { admin, siteA, siteB } = await createTwoSites();
    const sites = [siteA, siteB].map(({ id }) => ({ site_id: id, expected_net: "420.00" }));
    await finaliseRun(admin, sites.slice(0, 1));

    assert.deepEqual(await finaliseRun(admin, sites), ["finalised", "finalised"]);
    assert.deepEqual(await readReceipts(admin), [
      ["A", "420.00"],
      ["B", "420.00"],
    ]);
  });
});
