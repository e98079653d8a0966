import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  buildRateChart,
  createAdmin,
  createCollection,
  createDairy,
  createFarmer,
  createFarmerClient,
  createRateChart,
  createSite,
  createStaffClient,
  readBody,
} from "./support/fixtures.js";
import { pickColumns, readAllItems } from "./support/lists.js";
import { buildCells, readFieldErrors, readRefusal } from "./support/paymentFixtures.js";
import { server } from "./support/testServer.js";

const [CELL] = buildCells("42.00");

describe("saving a chart", () => {
  for (const [name, cells, expectedFields] of [
    [
      "overlapping cells",
      [CELL, { ...CELL, fat_from: "4.9", fat_to: "6.0" }],
      { cells: "overlapping_cells" },
    ],
    ["an inverted band", [{ ...CELL, fat_to: "3.5" }], { "cells.0": "inverted_band" }],
    ["a rate of 0", [{ ...CELL, rate: "0" }], { "cells.0.rate": "out_of_range" }],
    [
      "a rate with three decimals",
      [{ ...CELL, rate: "42.005" }],
      { "cells.0.rate": "invalid_money" },
    ],
    ["a fat bound above 15.1", [{ ...CELL, fat_to: "15.2" }], { "cells.0.fat_to": "out_of_range" }],
  ]) {
    test(`refuses ${name}`, async () => {
      const admin = await createAdmin(server);

      const request = admin.post("/rate-charts", buildRateChart({ cells }));

      assert.deepEqual(await readFieldErrors(request), [400, expectedFields]);
    });
  }

  test("refuses more than 10,100 cells", async () => {
    const admin = await createAdmin(server);

    const request = admin.post("/rate-charts", buildRateChart({ cells: Array(10_101).fill(CELL) }));

    assert.deepEqual(await readFieldErrors(request), [400, { cells: "too_many" }]);
  });

  test("allows upper bounds that price the input limits", async () => {
    const { admin, farmer } = await createDairy(server);
    await createRateChart(admin, { cells: [{ ...CELL, fat_to: "15.1", snf_to: "12.1" }] });

    const { amount } = await createCollection(admin, farmer, { fat: "15.0", snf: "12.0" });

    assert.equal(amount, "420.00");
  });
});

describe("editing a chart", () => {
  test("lists only the replacement", async () => {
    const { admin, chart } = await createDairy(server);

    const replacement = await readBody(admin.patch(`/rate-charts/${chart.id}`, { name: "June" }));

    assert.notEqual(replacement.id, chart.id);
    assert.deepEqual(pickColumns(await readAllItems(admin, "/rate-charts"), "id", "name"), [
      [replacement.id, "June"],
    ]);
  });

  test("keeps the cells and site that the edit omits", async () => {
    const { admin, site } = await createDairy(server);
    const chart = await createRateChart(admin, { site_id: site.id, cells: [CELL] });

    const { body } = await admin.patch(`/rate-charts/${chart.id}`, { name: "June" });

    assert.deepEqual([body.site_id, body.cells], [site.id, [CELL]]);
  });

  test("leaves the old chart readable and unchanged", async () => {
    const { admin, chart } = await createDairy(server);
    await readBody(admin.patch(`/rate-charts/${chart.id}`, { cells: buildCells("50.00") }));

    const { body } = await admin.get(`/rate-charts/${chart.id}`);

    assert.deepEqual({ ...body, archived_at: null }, chart);
  });

  test("is refused once the chart is archived", async () => {
    const { admin, chart } = await createDairy(server);
    await readBody(admin.delete(`/rate-charts/${chart.id}`));

    const request = admin.patch(`/rate-charts/${chart.id}`, { name: "June" });

    assert.deepEqual(await readRefusal(request), [409, "chart_archived"]);
  });
});

describe("a site's chart", () => {
  async function readRateAt(admin, site) {
    return (await createCollection(admin, await createFarmer(admin, site))).rate;
  }

  test("prices the site's descendants", async () => {
    const { admin, site } = await createDairy(server);
    const child = await createSite(admin, { parent_id: site.id });
    const grandchild = await createSite(admin, { parent_id: child.id });

    await createRateChart(admin, { site_id: site.id, cells: buildCells("50.00") });

    assert.equal(await readRateAt(admin, grandchild), "50.00");
  });

  test("does not price the site's parent", async () => {
    const { admin, site } = await createDairy(server);
    const child = await createSite(admin, { parent_id: site.id });

    await createRateChart(admin, { site_id: child.id, cells: buildCells("50.00") });

    assert.equal(await readRateAt(admin, site), "42.00");
  });

  test("takes precedence over a later chart of an ancestor", async () => {
    const { admin, site } = await createDairy(server);
    const child = await createSite(admin, { parent_id: site.id });
    await createRateChart(admin, { site_id: child.id, cells: buildCells("50.00") });

    await createRateChart(admin, { site_id: site.id, effective_from: "2026-06-01" });

    assert.equal(await readRateAt(admin, child), "50.00");
  });

  test("does not price dates before its effective_from", async () => {
    const { admin, site } = await createDairy(server);

    await createRateChart(admin, {
      site_id: site.id,
      effective_from: "2026-06-06",
      cells: buildCells("50.00"),
    });

    assert.equal(await readRateAt(admin, site), "42.00");
  });

  test("is listed only for operators whose sites it prices", async () => {
    const { admin, site } = await createDairy(server);
    const child = await createSite(admin, { parent_id: site.id });
    const operator = await createStaffClient(admin, "operator", [child]);
    await createRateChart(admin, { name: "Parent", site_id: site.id });
    await createRateChart(admin, { name: "Other", site_id: (await createSite(admin)).id });

    const charts = await readAllItems(operator, "/rate-charts", { limit: 1 });

    assert.deepEqual(charts.map(({ name }) => name).sort(), ["Cow rates", "Parent"]);
  });
});

describe("a farmer", () => {
  test("reads the chart that prices their milk", async () => {
    const { admin, farmer, chart } = await createDairy(server);
    const farmerClient = await createFarmerClient(admin, farmer);

    assert.deepEqual(await readBody(farmerClient.get(`/rate-charts/${chart.id}`)), chart);
  });

  test("cannot read the chart of another milk type", async () => {
    const { admin, farmer } = await createDairy(server);
    const { id } = await createRateChart(admin, { milk_type: "buffalo" });
    const farmerClient = await createFarmerClient(admin, farmer);

    assert.deepEqual(await readRefusal(farmerClient.get(`/rate-charts/${id}`)), [403, "forbidden"]);
  });
});
