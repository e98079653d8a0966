import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  buildCollection,
  createCollection,
  createFarmer,
  createSite,
  readBody,
} from "./support/fixtures.js";
import { pickColumns, readAllItems } from "./support/lists.js";
import {
  applyOverride,
  buildOverrideRequest,
  buildUpdate,
  buildVoid,
  createDairyWithOperator,
  issueReceipt,
  moveFarmer,
  postApproval,
  readCollection,
  readFieldErrors,
  readRefusal,
  readUnpaidAmounts,
  requestOverride,
} from "./support/paymentFixtures.js";
import { server } from "./support/testServer.js";

/** Stores 10 L, and builds a second entry of 5 L for the same shift. */
async function createDuplicate() {
  const dairy = await createDairyWithOperator(server);
  const first = await createCollection(dairy.operator, dairy.farmer);
  return { ...dairy, first, second: buildCollection(dairy.farmer, { litres: "5" }) };
}

describe("an approved duplicate", () => {
  test("is added with keep_both", async () => {
    const dairy = await createDuplicate();

    await applyOverride(dairy, [dairy.second], { resolution: "keep_both" });

    assert.deepEqual(await readUnpaidAmounts(dairy.admin), ["210.00", "420.00"]);
  });

  test("voids the first entry with replace", async () => {
    const dairy = await createDuplicate();

    await applyOverride(dairy, [dairy.second], { resolution: "replace" });

    assert.deepEqual(await readUnpaidAmounts(dairy.admin), ["210.00"]);
  });

  test("replaces an entry at the farmer's former site", async () => {
    const { admin, farmer } = await createDuplicate();
    const movedFarmer = await moveFarmer(admin, farmer, await createSite(admin));
    const request = await requestOverride(admin, [buildCollection(movedFarmer, { litres: "5" })]);

    await readBody(postApproval(admin, request, { resolution: "replace" }));

    assert.deepEqual(await readUnpaidAmounts(admin), ["210.00"]);
  });

  test("requires a resolution", async () => {
    const { admin, operator, second } = await createDuplicate();
    const request = await requestOverride(operator, [second]);

    const errors = await readFieldErrors(postApproval(admin, request));

    assert.deepEqual(errors, [400, { resolution: "required" }]);
    assert.deepEqual(await readUnpaidAmounts(admin), ["420.00"]);
  });

  test("belongs to the operator who sent it", async () => {
    const dairy = await createDuplicate();
    await applyOverride(dairy, [dairy.second], { resolution: "keep_both" });

    const { operator_id } = await readCollection(dairy.admin, dairy.second);

    assert.equal(operator_id, dairy.operator.user.id);
  });

  test("includes the edits that were queued behind it", async () => {
    const dairy = await createDuplicate();
    const operations = [dairy.second, buildUpdate(dairy.second, { litres: "6" })];

    await applyOverride(dairy, operations, { resolution: "replace" });

    assert.deepEqual(await readUnpaidAmounts(dairy.admin), ["252.00"]);
  });

  test("replaces nothing if a queued void removes it", async () => {
    const dairy = await createDuplicate();

    await applyOverride(dairy, [dairy.second, buildVoid(dairy.second)], { resolution: "replace" });

    assert.deepEqual(await readUnpaidAmounts(dairy.admin), ["420.00"]);
  });

  test("does not replace its own replacement when it is requested again", async () => {
    const dairy = await createDuplicate();
    const third = buildCollection(dairy.farmer, { litres: "7" });
    await applyOverride(dairy, [dairy.second], { resolution: "replace" });
    await applyOverride(dairy, [third], { resolution: "replace" });

    await applyOverride(dairy, [dairy.second], { resolution: "replace" });

    assert.deepEqual(await readUnpaidAmounts(dairy.admin), ["294.00"]);
  });
});

describe("an approval", () => {
  test("pays a chart_changed entry by the phone's chart", async () => {
    const dairy = await createDairyWithOperator(server);
    const { admin, site, farmer, chart } = dairy;
    await readBody(admin.patch(`/rate-charts/${chart.id}`, { min_fat: "4.5" }));

    await applyOverride(dairy, [buildCollection(farmer, { chart_id: chart.id })], {
      errorCode: "chart_changed",
    });

    assert.equal((await issueReceipt(admin, site)).gross, "420.00");
  });

  test("accepts the milk of a farmer who was deactivated", async () => {
    const dairy = await createDairyWithOperator(server);
    await readBody(dairy.admin.patch(`/farmers/${dairy.farmer.id}`, { active: false }));

    await applyOverride(dairy, [buildCollection(dairy.farmer)], { errorCode: "farmer_inactive" });

    assert.deepEqual(await readUnpaidAmounts(dairy.admin), ["420.00"]);
  });

  test("edits one of two kept entries without a resolution", async () => {
    const dairy = await createDuplicate();
    await applyOverride(dairy, [dairy.second], { resolution: "keep_both" });

    await applyOverride(dairy, [buildUpdate(dairy.first, { litres: "11" })], {
      errorCode: "correction_expired",
    });

    assert.deepEqual(await readUnpaidAmounts(dairy.admin), ["210.00", "462.00"]);
  });

  test("changes nothing when it is repeated", async () => {
    const dairy = await createDuplicate();
    const request = await applyOverride(dairy, [dairy.second], { resolution: "keep_both" });

    await readBody(postApproval(dairy.admin, request, { resolution: "replace" }));

    assert.deepEqual(await readUnpaidAmounts(dairy.admin), ["210.00", "420.00"]);
  });

  test("is refused after a decline", async () => {
    const { admin, operator, second } = await createDuplicate();
    const request = await requestOverride(operator, [second]);
    await readBody(admin.post(`/override-requests/${request.id}/decline`));

    const approval = postApproval(admin, request, { resolution: "keep_both" });

    assert.deepEqual(await readRefusal(approval), [409, "request_decided"]);
  });
});

describe("a request", () => {
  test("stores no collection when it is declined", async () => {
    const { admin, operator, second } = await createDuplicate();
    const request = await requestOverride(operator, [second]);

    await readBody(admin.post(`/override-requests/${request.id}/decline`));

    assert.deepEqual(await readUnpaidAmounts(admin), ["420.00"]);
  });

  test("is stored once when it is sent twice", async () => {
    const { admin, operator, second } = await createDuplicate();
    const request = buildOverrideRequest([second]);
    await readBody(operator.post("/override-requests", request));

    await readBody(operator.post("/override-requests", request));

    assert.equal((await readAllItems(admin, "/override-requests")).length, 1);
  });

  test("shows the shift's stored collections", async () => {
    const { admin, operator, first, second } = await createDuplicate();
    const request = await requestOverride(operator, [second]);

    const { body } = await admin.get(`/override-requests/${request.id}`);

    assert.deepEqual(pickColumns(body.collections, "id", "amount"), [[first.id, "420.00"]]);
  });

  test("cannot reuse the id of another site's collection", async () => {
    const { admin, operator, farmer } = await createDairyWithOperator(server);
    const otherFarmer = await createFarmer(admin, await createSite(admin));
    const { id } = await createCollection(admin, otherFarmer);
    const request = buildOverrideRequest([buildCollection(farmer, { id }), buildVoid({ id })]);

    const refusal = await readRefusal(operator.post("/override-requests", request));

    assert.deepEqual(refusal, [403, "forbidden"]);
  });

  test("leaves the open list when it is decided", async () => {
    const dairy = await createDuplicate();
    const openRequest = await requestOverride(dairy.operator, [buildCollection(dairy.farmer)]);
    await applyOverride(dairy, [dairy.second], { resolution: "keep_both" });

    const requests = await readAllItems(dairy.admin, "/override-requests", { status: "open" });

    assert.deepEqual(pickColumns(requests, "id"), [[openRequest.id]]);
  });
});
