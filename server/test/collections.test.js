import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import {
  buildCollection,
  createCollection,
  createDairy,
  createFarmer,
  createFinalisedCycle,
  createSite,
  readBody,
} from "./support/fixtures.js";
import {
  createDairyWithOperator,
  moveFarmer,
  readFieldErrors,
  readRefusal,
  readUnpaidAmounts,
  setTimeForTest,
  uploadBatch,
} from "./support/paymentFixtures.js";
import { server } from "./support/testServer.js";

test("prices a collection and ignores the client's amount", async () => {
  const { admin, farmer } = await createDairy(server);

  const { status, body } = await admin.post(
    "/collections",
    buildCollection(farmer, { amount: "9999.00" }),
  );

  assert.equal(status, 201);
  assert.deepEqual(
    [body.litres, body.rate, body.amount, body.status],
    ["10.000", "42.00", "420.00", "accepted"],
  );
});

test("stores milk below min_fat as rejected", async () => {
  const { admin, farmer } = await createDairy(server);

  const collection = await createCollection(admin, farmer, { fat: "2.5" });

  assert.deepEqual([collection.status, collection.amount], ["rejected", "0.00"]);
});

test("refuses values that no cell prices", async () => {
  const { admin, farmer } = await createDairy(server);

  const { status, body } = await admin.post(
    "/collections",
    buildCollection(farmer, { fat: "9.0" }),
  );

  assert.deepEqual([status, body.error.code], [422, "no_rate"]);
});

test("refuses a milk type without a chart", async () => {
  const { admin, site } = await createDairy(server);
  const farmer = await createFarmer(admin, site, { milk_type: "mixed" });

  const { status, body } = await admin.post("/collections", buildCollection(farmer));

  assert.deepEqual([status, body.error.code], [422, "no_rate_chart"]);
});

test("names the field that exceeds an input limit", async () => {
  const { admin, farmer } = await createDairy(server);

  const { status, body } = await admin.post(
    "/collections",
    buildCollection(farmer, { litres: 201 }),
  );

  assert.deepEqual([status, body.error.fields], [400, { litres: "out_of_range" }]);
});

test("ignores the client's rate, status, org_id and operator_id", async () => {
  const { admin, operator, farmer } = await createDairyWithOperator(server);
  const claims = { rate: "99", status: "paid", org_id: randomUUID(), operator_id: admin.user.id };

  const { rate, status, org_id, operator_id } = await createCollection(operator, farmer, claims);

  assert.deepEqual(
    [rate, status, org_id, operator_id],
    ["42.00", "accepted", admin.organisation.id, operator.user.id],
  );
});

for (const [name, values, expectedAmount] of [
  ["rounds fat before it selects the cell", { fat: "4.45" }, "450.00"],
  ["rounds litres to three decimals before it prices them", { litres: "1.0005" }, "42.04"],
  ["rounds litres before it checks the input limit", { litres: "0.0995" }, "4.20"],
  ["reads Devanagari digits", { litres: "१२.५" }, "525.00"],
  ["reads a decimal comma", { litres: "12,5" }, "525.00"],
  ["accepts water_pct at the chart's limit", { water_pct: "5.0" }, "420.00"],
]) {
  test(name, async () => {
    const { admin, farmer } = await createDairy(server);

    const collection = await createCollection(admin, farmer, values);

    assert.equal(collection.amount, expectedAmount);
  });
}

for (const [name, values, expectedReason] of [
  ["rejects milk below min_snf", { snf: "7.4" }, "low_snf"],
  ["rejects milk above max_water_pct", { water_pct: "5.1" }, "high_water"],
  [
    "stores a manual rejection without fat and SNF",
    { fat: "", snf: null, reject_reason: "sour" },
    "sour",
  ],
]) {
  test(name, async () => {
    const { admin, farmer } = await createDairy(server);

    const { status, reject_reason, amount } = await createCollection(admin, farmer, values);

    assert.deepEqual([status, reject_reason, amount], ["rejected", expectedReason, "0.00"]);
  });
}

test("requires fat without a reject_reason", async () => {
  const { admin, farmer } = await createDairy(server);

  const request = admin.post("/collections", buildCollection(farmer, { fat: null }));

  assert.deepEqual(await readFieldErrors(request), [400, { fat: "required" }]);
});

test("accepts dates up to tomorrow in the organisation's time zone", async (context) => {
  const { admin, farmer } = await createDairy(server);
  setTimeForTest(context, server, "2026-06-11T05:00:00+05:30");

  const outcomes = await uploadBatch(admin, [
    buildCollection(farmer, { date: "2026-06-12" }),
    buildCollection(farmer, { date: "2026-06-13" }),
  ]);

  assert.deepEqual(outcomes, ["accepted", "invalid_input"]);
});

test("refuses an inactive farmer", async () => {
  const { admin, farmer } = await createDairy(server);
  await readBody(admin.patch(`/farmers/${farmer.id}`, { active: false }));

  assert.deepEqual(await uploadBatch(admin, [buildCollection(farmer)]), ["farmer_inactive"]);
});

test("refuses an inactive site", async () => {
  const { admin, site, farmer } = await createDairy(server);
  await readBody(admin.patch(`/sites/${site.id}`, { active: false }));

  assert.deepEqual(await uploadBatch(admin, [buildCollection(farmer)]), ["site_inactive"]);
});

test("accepts a late upload from the site that the farmer has left", async () => {
  const { admin, operator, farmer } = await createDairyWithOperator(server);
  await moveFarmer(admin, farmer, await createSite(admin));

  assert.deepEqual(await uploadBatch(operator, [buildCollection(farmer)]), ["accepted"]);
});

describe("a second entry for one shift", () => {
  test("is refused", async () => {
    const { admin, farmer } = await createDairy(server);
    await createCollection(admin, farmer);

    const request = admin.post("/collections", buildCollection(farmer));

    assert.deepEqual(await readRefusal(request), [409, "duplicate_collection"]);
  });

  test("is refused after the first is paid", async () => {
    const { admin, site, farmer } = await createDairy(server);
    await createCollection(admin, farmer);
    await createFinalisedCycle(admin, site);

    const request = admin.post("/collections", buildCollection(farmer));

    assert.deepEqual(await readRefusal(request), [409, "duplicate_collection"]);
  });

  test("is refused when a moved farmer's two sites upload simultaneously", async () => {
    const { admin, farmer } = await createDairy(server);
    const movedFarmer = await moveFarmer(admin, farmer, await createSite(admin));

    const outcomes = await Promise.all([
      uploadBatch(admin, [buildCollection(farmer)]),
      uploadBatch(admin, [buildCollection(movedFarmer)]),
    ]);

    assert.deepEqual(outcomes.flat().sort(), ["accepted", "duplicate_collection"]);
  });

  test("is accepted after a rejected first", async () => {
    const { admin, farmer } = await createDairy(server);
    await createCollection(admin, farmer, { reject_reason: "sour" });

    assert.deepEqual(await uploadBatch(admin, [buildCollection(farmer)]), ["accepted"]);
  });

  test("is stored if the chart rejects it", async () => {
    const { admin, farmer } = await createDairy(server);
    await createCollection(admin, farmer);

    const { status } = await createCollection(admin, farmer, { fat: "2.5" });

    assert.equal(status, "rejected");
  });

  test("is accepted with an admin's is_override", async () => {
    const { admin, farmer } = await createDairy(server);
    await createCollection(admin, farmer);

    await createCollection(admin, farmer, { litres: "5", is_override: true });

    assert.deepEqual(await readUnpaidAmounts(admin), ["210.00", "420.00"]);
  });

  test("is refused with an operator's is_override", async () => {
    const { operator, farmer } = await createDairyWithOperator(server);
    await createCollection(operator, farmer);

    const request = operator.post("/collections", buildCollection(farmer, { is_override: true }));

    assert.deepEqual(await readRefusal(request), [403, "forbidden"]);
  });
});
