import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  buildCollection,
  createCollection,
  createRateChart,
  readBody,
} from "./support/fixtures.js";
import { pickColumns, readAllItems } from "./support/lists.js";
import {
  applyOverride,
  buildCells,
  buildUpdate,
  buildVoid,
  createDairyWithOperator,
  issueReceipt,
  postApproval,
  readRefusal,
  requestOverride,
  SECOND_WINDOW,
  uploadBatch,
} from "./support/paymentFixtures.js";
import { server } from "./support/testServer.js";

/** Pays one collection of 10 L at 42.00. The receipt also lists a rejected evening collection. */
async function createPaidCollection() {
  const dairy = await createDairyWithOperator(server);
  const { admin, operator, site, farmer } = dairy;
  const paid = await createCollection(operator, farmer);
  const rejected = await createCollection(operator, farmer, { shift: "evening", fat: "2.4" });
  return { ...dairy, paid, rejected, receipt: await issueReceipt(admin, site) };
}

function approveCorrections(dairy, ...operations) {
  return applyOverride(dairy, operations, { errorCode: "collection_paid" });
}

/** Returns the `[kind, amount]` of each ledger entry, sorted as text. */
async function readLedger({ admin }) {
  return pickColumns(await readAllItems(admin, "/ledger-entries"), "kind", "amount").sort();
}

for (const [name, values, expectedLedger] of [
  ["more litres become an addition", { litres: "12" }, [["bonus", "84.00"]]],
  ["fewer litres become a deduction", { litres: "9" }, [["other", "42.00"]]],
  ["a rejection recovers the whole amount", { fat: "2.4" }, [["other", "420.00"]]],
  ["a correction with the same amount adds no ledger entry", { fat: "4.3" }, []],
]) {
  test(name, async () => {
    const dairy = await createPaidCollection();

    await approveCorrections(dairy, buildUpdate(dairy.paid, values));

    assert.deepEqual(await readLedger(dairy), expectedLedger);
  });
}

test("a correction leaves the receipt unchanged", async () => {
  const dairy = await createPaidCollection();
  const readReceipt = () => readBody(dairy.admin.get(`/receipts/${dairy.receipt.id}`));
  const issuedReceipt = await readReceipt();

  await approveCorrections(dairy, buildUpdate(dairy.paid, { litres: "12" }));

  assert.deepEqual(await readReceipt(), issuedReceipt);
});

test("the next cycle pays only the difference", async () => {
  const dairy = await createPaidCollection();
  await approveCorrections(dairy, buildUpdate(dairy.paid, { litres: "12" }));

  const { gross, additions, net } = await issueReceipt(dairy.admin, dairy.site, SECOND_WINDOW);

  assert.deepEqual([gross, additions, net], ["0.00", "84.00", "84.00"]);
});

test("a correction uses the receipt's chart after a backdated one is added", async () => {
  const dairy = await createPaidCollection();
  await createRateChart(dairy.admin, { effective_from: "2026-06-01", cells: buildCells("50.00") });

  await approveCorrections(dairy, buildUpdate(dairy.paid, { litres: "11" }));

  assert.deepEqual(await readLedger(dairy), [["bonus", "42.00"]]);
});

test("several corrections in one request become one ledger entry", async () => {
  const dairy = await createPaidCollection();

  await approveCorrections(
    dairy,
    buildUpdate(dairy.paid, { litres: "12" }),
    buildUpdate(dairy.paid, { fat: "4.6" }),
  );

  assert.deepEqual(await readLedger(dairy), [["bonus", "120.00"]]);
});

describe("a later request on the same paid collection", () => {
  test("builds on the earlier correction", async () => {
    const dairy = await createPaidCollection();
    await approveCorrections(dairy, buildUpdate(dairy.paid, { litres: "12" }));

    await approveCorrections(dairy, buildUpdate(dairy.paid, { fat: "4.6" }));

    assert.deepEqual(await readLedger(dairy), [
      ["bonus", "36.00"],
      ["bonus", "84.00"],
    ]);
  });

  test("adds nothing for the same values", async () => {
    const dairy = await createPaidCollection();
    await approveCorrections(dairy, buildUpdate(dairy.paid, { litres: "12" }));

    await approveCorrections(dairy, buildUpdate(dairy.paid, { litres: "12" }));

    assert.deepEqual(await readLedger(dairy), [["bonus", "84.00"]]);
  });

  test("adds nothing when both are approved simultaneously", async () => {
    const dairy = await createPaidCollection();
    const approveTwelveLitres = () =>
      approveCorrections(dairy, buildUpdate(dairy.paid, { litres: "12" }));

    await Promise.all([approveTwelveLitres(), approveTwelveLitres()]);

    assert.deepEqual(await readLedger(dairy), [["bonus", "84.00"]]);
  });

  test("skips an operation_id that was already applied", async () => {
    const dairy = await createPaidCollection();
    const firstUpdate = buildUpdate(dairy.paid, { litres: "12" });
    await approveCorrections(dairy, firstUpdate, buildUpdate(dairy.paid, { litres: "11" }));

    await approveCorrections(dairy, firstUpdate);

    assert.deepEqual(await readLedger(dairy), [["bonus", "42.00"]]);
  });

  test("recovers an earlier addition too when it voids", async () => {
    const dairy = await createPaidCollection();
    await approveCorrections(dairy, buildUpdate(dairy.paid, { litres: "12" }));
    await issueReceipt(dairy.admin, dairy.site, SECOND_WINDOW);

    await approveCorrections(dairy, buildVoid(dairy.paid));

    assert.deepEqual(await readLedger(dairy), [
      ["bonus", "84.00"],
      ["other", "504.00"],
    ]);
  });

  test("is refused after a void", async () => {
    const dairy = await createPaidCollection();
    await approveCorrections(dairy, buildVoid(dairy.paid));
    const request = await requestOverride(
      dairy.operator,
      [buildUpdate(dairy.paid, { litres: "12" })],
      "collection_paid",
    );

    const refusal = await readRefusal(postApproval(dairy.admin, request));

    assert.deepEqual(refusal, [409, "collection_voided"]);
  });
});

describe("a duplicate of a paid collection", () => {
  function approveDuplicate(dairy, litres, resolution) {
    return applyOverride(dairy, [buildCollection(dairy.farmer, { litres })], { resolution });
  }

  async function readNextPayment({ admin, site }) {
    const { arrears, deductions, net } = await issueReceipt(admin, site, SECOND_WINDOW);
    return { arrears, deductions, net };
  }

  test("is paid in full with keep_both", async () => {
    const dairy = await createPaidCollection();

    await approveDuplicate(dairy, "12", "keep_both");

    assert.deepEqual(await readNextPayment(dairy), {
      arrears: "504.00",
      deductions: "0.00",
      net: "504.00",
    });
  });

  test("pays the difference with replace", async () => {
    const dairy = await createPaidCollection();

    await approveDuplicate(dairy, "12", "replace");

    assert.deepEqual(await readNextPayment(dairy), {
      arrears: "504.00",
      deductions: "420.00",
      net: "84.00",
    });
  });

  test("recovers the paid amount once over two replacements", async () => {
    const dairy = await createPaidCollection();
    await approveDuplicate(dairy, "12", "replace");

    await approveDuplicate(dairy, "13", "replace");

    assert.deepEqual(await readNextPayment(dairy), {
      arrears: "546.00",
      deductions: "420.00",
      net: "126.00",
    });
  });
});

describe("a receipt's rejected collection that is corrected to accepted", () => {
  test("is paid as an addition", async () => {
    const dairy = await createPaidCollection();

    await approveCorrections(dairy, buildUpdate(dairy.rejected, { fat: "4.2" }));

    assert.deepEqual(await readLedger(dairy), [["bonus", "420.00"]]);
  });

  test("counts as the farmer's entry for the shift", async () => {
    const dairy = await createPaidCollection();
    await approveCorrections(dairy, buildUpdate(dairy.rejected, { fat: "4.2" }));

    const outcomes = await uploadBatch(dairy.operator, [
      buildCollection(dairy.farmer, { shift: "evening" }),
    ]);

    assert.deepEqual(outcomes, ["duplicate_collection"]);
  });
});
