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
  buildUpdate,
  buildVoid,
  createDairyWithOperator,
  readRefusal,
  readUnpaidAmounts,
  uploadBatch,
} from "./support/paymentFixtures.js";
import { server } from "./support/testServer.js";

describe("a batch", () => {
  test("applies its items in order", async () => {
    const { admin, farmer } = await createDairy(server);
    const stored = await createCollection(admin, farmer);

    const outcomes = await uploadBatch(admin, [
      buildCollection(farmer),
      buildVoid(stored),
      buildCollection(farmer),
    ]);

    assert.deepEqual(outcomes, ["duplicate_collection", "voided", "accepted"]);
  });

  test("corrects a collection that it created", async () => {
    const { admin, farmer } = await createDairy(server);
    const collection = buildCollection(farmer);

    await uploadBatch(admin, [collection, buildUpdate(collection, { litres: "11" })]);

    assert.deepEqual(await readUnpaidAmounts(admin), ["462.00"]);
  });

  test("refuses a duplicate of one of its own items", async () => {
    const { admin, farmer } = await createDairy(server);

    const outcomes = await uploadBatch(admin, [buildCollection(farmer), buildCollection(farmer)]);

    assert.deepEqual(outcomes, ["accepted", "duplicate_collection"]);
  });

  test("stores a repeated item once", async () => {
    const { admin, farmer } = await createDairy(server);
    const collection = buildCollection(farmer);

    assert.deepEqual(await uploadBatch(admin, [collection, collection]), ["accepted", "accepted"]);
    assert.deepEqual(await readUnpaidAmounts(admin), ["420.00"]);
  });

  test("continues after invalid and refused items", async () => {
    const { admin, farmer } = await createDairy(server);

    const outcomes = await uploadBatch(admin, [
      null,
      buildCollection(farmer, { fat: "9.0" }),
      buildVoid({ id: randomUUID() }),
      buildCollection(farmer),
    ]);

    assert.deepEqual(outcomes, ["invalid_input", "no_rate", "not_found", "accepted"]);
  });

  test("names the id of an invalid item", async () => {
    const { admin, farmer } = await createDairy(server);
    const item = buildCollection(farmer, { litres: "201" });

    const { body } = await admin.post("/collections/batch", { items: [item] });

    assert.deepEqual([body.items[0].id, body.items[0].error.code], [item.id, "invalid_input"]);
  });

  test("saves nothing of a refused item", async () => {
    const { admin, farmer } = await createDairy(server);
    const collection = buildCollection(farmer);
    await uploadBatch(admin, [{ ...collection, fat: "9.0" }]);

    const { status } = await admin.post("/collections", collection);

    assert.equal(status, 201);
  });

  test("refuses only the items of another operator's site", async () => {
    const { admin, operator, farmer } = await createDairyWithOperator(server);
    const otherFarmer = await createFarmer(admin, await createSite(admin));

    const outcomes = await uploadBatch(operator, [
      buildCollection(otherFarmer),
      buildCollection(farmer),
    ]);

    assert.deepEqual(outcomes, ["forbidden", "accepted"]);
  });

  test("moves a shift's acceptance from one collection to another", async () => {
    const { admin, farmer } = await createDairy(server);
    const rejected = await createCollection(admin, farmer, { reject_reason: "sour" });
    const accepted = await createCollection(admin, farmer);

    await uploadBatch(admin, [
      buildUpdate(rejected, { litres: "5" }),
      buildUpdate(accepted, { reject_reason: "sour" }),
      buildUpdate(rejected, { reject_reason: null }),
    ]);

    assert.deepEqual(await readUnpaidAmounts(admin), ["210.00"]);
  });

  test("is refused above 500 items", async () => {
    const { admin, farmer } = await createDairy(server);
    const items = Array(501).fill(buildCollection(farmer));

    const { status, body } = await admin.post("/collections/batch", { items });

    assert.equal(status, 400);
    assert.match(body.error.message, /items.*500/);
  });
});

describe("a replayed uuid", () => {
  async function createUploadedCollection() {
    const dairy = await createDairy(server);
    const upload = buildCollection(dairy.farmer);
    await readBody(dairy.admin.post("/collections", upload));
    return { ...dairy, upload };
  }

  test("returns the edited row", async () => {
    const { admin, upload } = await createUploadedCollection();
    await uploadBatch(admin, [buildUpdate(upload, { litres: "11" })]);

    const { status, body } = await admin.post("/collections", upload);

    assert.deepEqual([status, body.amount], [200, "462.00"]);
  });

  test("returns the voided row", async () => {
    const { admin, upload } = await createUploadedCollection();
    await uploadBatch(admin, [buildVoid(upload)]);

    const { status, body } = await admin.post("/collections", upload);

    assert.deepEqual([status, body.status], [200, "voided"]);
  });

  test("returns the paid row", async () => {
    const { admin, site, upload } = await createUploadedCollection();
    await createFinalisedCycle(admin, site);

    const { status, body } = await admin.post("/collections", upload);

    assert.deepEqual([status, body.status], [200, "paid"]);
  });

  test("returns the body of the first response", async () => {
    const { admin, farmer } = await createDairy(server);
    const upload = buildCollection(farmer, { clr: 28, created_at: "2026-06-05T06:00:00+05:30" });
    const firstBody = await readBody(admin.post("/collections", upload));

    assert.deepEqual(await readBody(admin.post("/collections", upload)), firstBody);
  });

  test("skips the rules that a new entry would now fail", async () => {
    const { admin, farmer, chart, upload } = await createUploadedCollection();
    await readBody(admin.delete(`/rate-charts/${chart.id}`));
    await readBody(admin.patch(`/farmers/${farmer.id}`, { active: false }));

    const { status, body } = await admin.post("/collections", upload);

    assert.deepEqual([status, body.amount], [200, "420.00"]);
  });

  test("is refused for another farmer, date or shift", async () => {
    const { admin, site, upload } = await createUploadedCollection();
    const otherFarmer = await createFarmer(admin, site);

    for (const change of [
      { farmer_id: otherFarmer.id },
      { date: "2026-06-06" },
      { shift: "evening" },
    ]) {
      const request = admin.post("/collections", { ...upload, ...change });
      assert.deepEqual(await readRefusal(request), [409, "id_conflict"]);
    }
  });

  test("creates one row from simultaneous requests", async () => {
    const { admin, farmer } = await createDairy(server);
    const upload = buildCollection(farmer);

    const responses = await Promise.all([
      admin.post("/collections", upload),
      admin.post("/collections", upload),
    ]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 201]);
  });
});

describe("a replayed operation_id", () => {
  test("does not overwrite a later edit", async () => {
    const { admin, farmer } = await createDairy(server);
    const collection = await createCollection(admin, farmer);
    const firstUpdate = buildUpdate(collection, { litres: "11" });
    await uploadBatch(admin, [firstUpdate, buildUpdate(collection, { litres: "12" })]);

    await uploadBatch(admin, [firstUpdate]);

    assert.deepEqual(await readUnpaidAmounts(admin), ["504.00"]);
  });

  test("succeeds after the collection is paid", async () => {
    const { admin, site, farmer } = await createDairy(server);
    const update = buildUpdate(await createCollection(admin, farmer), { litres: "11" });
    await uploadBatch(admin, [update]);
    await createFinalisedCycle(admin, site);

    assert.deepEqual(await uploadBatch(admin, [update]), ["paid"]);
  });

  test("succeeds for a void", async () => {
    const { admin, farmer } = await createDairy(server);
    const voidOperation = buildVoid(await createCollection(admin, farmer));
    await uploadBatch(admin, [voidOperation]);

    assert.deepEqual(await uploadBatch(admin, [voidOperation]), ["voided"]);
  });
});
