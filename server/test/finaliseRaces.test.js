import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout } from "node:timers/promises";
import { sumField } from "@doodhbahi/domain/decimals";
import fc from "fast-check";
import {
  buildCollection,
  createAdmin,
  createCollection,
  createCycle,
  createFarmer,
  createRateChart,
  createSite,
  createStaffClient,
  readBody,
} from "./support/fixtures.js";
import { readAllItems } from "./support/lists.js";
import {
  applyOverride,
  buildUpdate,
  buildVoid,
  createLedgerEntry,
  issueReceipt,
  SECOND_WINDOW,
  uploadBatch,
} from "./support/paymentFixtures.js";
import { server } from "./support/testServer.js";

const RACE_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 20);
const MAX_DELAY_MS = 25;

/** The writes that race against finalise. Each resolves to the amount that it leaves payable. */
const WRITES = {
  async upload({ operator, farmer }) {
    return (await createCollection(operator, farmer, { date: "2026-06-06", litres: "1" })).amount;
  },
  async retriedBatch({ operator, farmer }) {
    const items = [buildCollection(farmer, { date: "2026-06-01", shift: "evening", litres: "2" })];
    const outcomes = await Promise.all([
      uploadBatch(operator, items),
      uploadBatch(operator, items),
    ]);
    // The replay returns the stored row, which is paid if finalise ran between the two requests.
    const [creationOutcome, replayOutcome] = outcomes.flat().sort();
    assert.equal(creationOutcome, "accepted");
    assert.match(replayOutcome, /^(accepted|paid)$/);
    return "84.00";
  },
  async update({ operator, stored }) {
    const [outcome] = await uploadBatch(operator, [buildUpdate(stored.updated, { litres: "14" })]);
    return { accepted: "588.00", collection_paid: "420.00" }[outcome];
  },
  async void({ operator, stored }) {
    const [outcome] = await uploadBatch(operator, [buildVoid(stored.voided)]);
    return { voided: "0.00", collection_paid: "420.00" }[outcome];
  },
  async approvedUpdate(race) {
    const update = buildUpdate(race.stored.overridden, { litres: "18" });
    await applyOverride(race, [update], { errorCode: "correction_expired" });
    return "756.00";
  },
  async approvedReplacement(race) {
    const duplicate = buildCollection(race.farmer, {
      date: race.stored.replaced.date,
      litres: "26",
    });
    await applyOverride(race, [duplicate], { resolution: "replace" });
    return "1092.00";
  },
  async advance({ operator, farmer }) {
    await createLedgerEntry(operator, farmer, { amount: "100.01" });
    return "-100.01";
  },
  async bonus({ admin, farmer }) {
    await createLedgerEntry(admin, farmer, { kind: "bonus", amount: "7.10" });
    return "7.10";
  },
  async feedDeletion({ operator, stored }) {
    const { status } = await operator.delete(`/ledger-entries/${stored.feed.id}`);
    return { 204: "0.00", 409: "-50.00" }[status];
  },
};

/** Creates a site with a draft cycle and the records that WRITES change. */
async function prepareRace(admin) {
  const site = await createSite(admin);
  const farmer = await createFarmer(admin, site);
  const operator = await createStaffClient(admin, "operator", [site]);
  const stored = {
    updated: await createCollection(operator, farmer, { date: "2026-06-01" }),
    voided: await createCollection(operator, farmer, { date: "2026-06-02" }),
    overridden: await createCollection(operator, farmer, { date: "2026-06-03" }),
    replaced: await createCollection(operator, farmer, { date: "2026-06-04" }),
    // Lets the next cycle recover any debt that misses the first.
    nextWindow: await createCollection(operator, farmer, { date: "2026-06-11" }),
    feed: await createLedgerEntry(operator, farmer, { kind: "feed", amount: "50" }),
  };
  return { admin, operator, site, farmer, stored, cycle: await createCycle(admin, site) };
}

/** Starts each write and finalise after its delay, and returns the total that the farmer is owed. */
async function runRace(race, delaysMs) {
  const writes = Object.entries(WRITES).map(async ([name, write]) => {
    await setTimeout(delaysMs[name]);
    return { amount: await write(race) };
  });
  const finalisation = setTimeout(delaysMs.finalise).then(() =>
    readBody(race.admin.post(`/cycles/${race.cycle.id}/finalise`)),
  );
  const [results] = await Promise.all([Promise.all(writes), finalisation]);
  return sumField([...results, race.stored.nextWindow], "amount");
}

async function assertPaidExactlyOnce({ admin, farmer }, expectedNet) {
  const farmer_id = farmer.id;
  const receipts = await readAllItems(admin, "/receipts", { farmer_id, include: "collections" });
  for (const { gross, collections } of receipts)
    assert.equal(gross, sumField(collections, "amount"));
  assert.deepEqual(
    await readAllItems(admin, "/collections", { farmer_id, status: "accepted" }),
    [],
  );
  assert.equal(sumField(receipts, "net"), expectedNet);
}

test(`a cycle or the next pays each write exactly once in ${RACE_COUNT} races`, async (context) => {
  const admin = await createAdmin(server);
  await createRateChart(admin);
  const delayArbitrary = fc.noBias(fc.nat(MAX_DELAY_MS));
  const delaysArbitrary = fc.record(
    Object.fromEntries([...Object.keys(WRITES), "finalise"].map((name) => [name, delayArbitrary])),
  );
  const nextCycleNets = new Set();

  const property = fc.asyncProperty(delaysArbitrary, async (delaysMs) => {
    const race = await prepareRace(admin);
    const expectedNet = await runRace(race, delaysMs);
    nextCycleNets.add((await issueReceipt(admin, race.site, SECOND_WINDOW)).net);
    await assertPaidExactlyOnce(race, expectedNet);
  });

  await fc.assert(property, { seed: 1, numRuns: RACE_COUNT, endOnFailure: true });
  context.diagnostic(`${nextCycleNets.size} distinct splits between the two cycles`);
});
