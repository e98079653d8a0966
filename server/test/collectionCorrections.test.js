import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  createCollection,
  createDairy,
  createFinalisedCycle,
  readBody,
} from "./support/fixtures.js";
import { readAllItems } from "./support/lists.js";
import {
  buildUpdate,
  buildVoid,
  createDairyWithOperator,
  readFieldErrors,
  readRefusal,
  setTimeForTest,
  uploadBatch,
} from "./support/paymentFixtures.js";
import { server } from "./support/testServer.js";

const RECORDED_AT = "2026-06-05T01:00:00Z";

function patchCollection(client, { id }, values) {
  return client.patch(`/collections/${id}`, { reason: "Typing error", ...values });
}

describe("an edit", () => {
  test("prices the collection again", async () => {
    const { operator, farmer } = await createDairyWithOperator(server);
    const collection = await createCollection(operator, farmer);

    const { body } = await patchCollection(operator, collection, { fat: "4.6" });

    assert.deepEqual([body.rate, body.amount], ["45.00", "450.00"]);
  });

  test("requires a reason", async () => {
    const { admin, farmer } = await createDairy(server);
    const collection = await createCollection(admin, farmer);

    const request = patchCollection(admin, collection, { litres: "11", reason: " " });

    assert.deepEqual(await readFieldErrors(request), [400, { reason: "required" }]);
  });

  test("keeps the old values in the audit log", async () => {
    const { admin, farmer } = await createDairy(server);
    const collection = await createCollection(admin, farmer);
    await patchCollection(admin, collection, { litres: "11" });

    const [event] = await readAllItems(admin, "/audit-events", { record_type: "collection" });

    assert.deepEqual(
      [event.old_values.litres, event.new_values.litres, event.reason],
      ["10.000", "11.000", "Typing error"],
    );
  });

  test("keeps the milk type after the farmer's type changed", async () => {
    const { admin, farmer } = await createDairy(server);
    const collection = await createCollection(admin, farmer);
    await readBody(admin.patch(`/farmers/${farmer.id}`, { milk_type: "buffalo" }));

    const { body } = await patchCollection(admin, collection, { litres: "11" });

    assert.deepEqual([body.milk_type, body.amount], ["cow", "462.00"]);
  });

  test("accepts an auto-rejected collection whose fat is corrected", async () => {
    const { admin, farmer } = await createDairy(server);
    const collection = await createCollection(admin, farmer, { fat: "2.4" });

    const { body } = await patchCollection(admin, collection, { fat: "4.2" });

    assert.deepEqual([body.status, body.reject_reason, body.amount], ["accepted", null, "420.00"]);
  });

  test("cannot turn a rejected collection into a second accepted one", async () => {
    const { admin, farmer } = await createDairy(server);
    const rejected = await createCollection(admin, farmer, { fat: "2.4" });
    await createCollection(admin, farmer);

    const request = patchCollection(admin, rejected, { fat: "4.2" });

    assert.deepEqual(await readRefusal(request), [409, "duplicate_collection"]);
  });

  test("cannot clear a rejection without fat", async () => {
    const { admin, farmer } = await createDairy(server);
    const rejected = await createCollection(admin, farmer, { fat: null, reject_reason: "sour" });

    const request = patchCollection(admin, rejected, { reject_reason: null });

    assert.deepEqual(await readFieldErrors(request), [400, { fat: "required" }]);
  });

  test("is refused for a voided collection", async () => {
    const { admin, farmer } = await createDairy(server);
    const collection = await createCollection(admin, farmer);
    await readBody(admin.post(`/collections/${collection.id}/void`, { reason: "Wrong farmer" }));

    const request = patchCollection(admin, collection, { litres: "11" });

    assert.deepEqual(await readRefusal(request), [409, "collection_voided"]);
  });
});

describe("a collection on a receipt", () => {
  test("cannot be edited", async () => {
    const { admin, site, farmer } = await createDairy(server);
    const collection = await createCollection(admin, farmer);
    await createFinalisedCycle(admin, site);

    const request = patchCollection(admin, collection, { litres: "11", is_override: true });

    assert.deepEqual(await readRefusal(request), [409, "collection_paid"]);
  });

  test("cannot be voided", async () => {
    const { admin, site, farmer } = await createDairy(server);
    const { id } = await createCollection(admin, farmer);
    await createFinalisedCycle(admin, site);

    const request = admin.post(`/collections/${id}/void`, { reason: "Wrong farmer" });

    assert.deepEqual(await readRefusal(request), [409, "collection_paid"]);
  });

  test("cannot be edited if it is listed as rejected", async () => {
    const { admin, site, farmer } = await createDairy(server);
    await createCollection(admin, farmer);
    const rejected = await createCollection(admin, farmer, { shift: "evening", fat: "2.4" });
    await createFinalisedCycle(admin, site);

    const request = patchCollection(admin, rejected, { fat: "4.2" });

    assert.deepEqual(await readRefusal(request), [409, "collection_paid"]);
  });
});

describe("an operator's correction", () => {
  test("is refused for another user's collection", async () => {
    const { admin, operator, farmer } = await createDairyWithOperator(server);
    const collection = await createCollection(admin, farmer);

    const request = patchCollection(operator, collection, { litres: "11" });

    assert.deepEqual(await readRefusal(request), [403, "not_own_collection"]);
  });

  test("is refused after 24 hours", async (context) => {
    const { operator, farmer } = await createDairyWithOperator(server);
    setTimeForTest(context, server, "2026-06-06T01:00:01Z");
    const collection = await createCollection(operator, farmer, { created_at: RECORDED_AT });

    const request = patchCollection(operator, collection, { litres: "11" });

    assert.deepEqual(await readRefusal(request), [403, "correction_expired"]);
  });

  test("is judged by performed_at when it uploads days later", async (context) => {
    const { operator, farmer } = await createDairyWithOperator(server);
    setTimeForTest(context, server, "2026-06-09T00:00:00Z");
    const collection = await createCollection(operator, farmer, { created_at: RECORDED_AT });

    const outcomes = await uploadBatch(operator, [
      buildUpdate(collection, { litres: "11", performed_at: "2026-06-06T01:00:00Z" }),
      buildVoid(collection, { performed_at: "2026-06-06T01:00:01Z" }),
    ]);

    assert.deepEqual(outcomes, ["accepted", "correction_expired"]);
  });

  test("gains no time from a phone clock that is ahead", async (context) => {
    const { operator, farmer } = await createDairyWithOperator(server);
    setTimeForTest(context, server, RECORDED_AT);
    const collection = await createCollection(operator, farmer, {
      created_at: "2030-01-01T00:00:00Z",
    });
    setTimeForTest(context, server, "2026-06-07T00:00:00Z");

    const request = patchCollection(operator, collection, { litres: "11" });

    assert.deepEqual(await readRefusal(request), [403, "correction_expired"]);
  });
});

test("an admin corrects an operator's collection after 24 hours", async (context) => {
  const { admin, operator, farmer } = await createDairyWithOperator(server);
  setTimeForTest(context, server, "2026-06-09T00:00:00Z");
  const collection = await createCollection(operator, farmer, { created_at: RECORDED_AT });

  const { body } = await patchCollection(admin, collection, { litres: "11" });

  assert.deepEqual([body.amount, body.operator_id], ["462.00", operator.user.id]);
});
