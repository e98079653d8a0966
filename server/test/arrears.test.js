import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  createCollection,
  createDairy,
  createFinalisedCycle,
  createSite,
  readBody,
} from "./support/fixtures.js";
import { pickColumns } from "./support/lists.js";
import {
  issueReceipt,
  moveFarmer,
  SECOND_WINDOW,
  THIRD_WINDOW,
} from "./support/paymentFixtures.js";
import { server } from "./support/testServer.js";

describe("an entry for the 9th that uploads after 1–10 is finalised", () => {
  function uploadLateEntry(admin, farmer) {
    return createCollection(admin, farmer, { date: "2026-06-09", litres: "5" });
  }

  test("leaves the first receipt unchanged", async () => {
    const { admin, site, farmer } = await createDairy(server);
    await createCollection(admin, farmer);
    const { id } = await issueReceipt(admin, site);
    const issuedReceipt = await readBody(admin.get(`/receipts/${id}`));

    await uploadLateEntry(admin, farmer);
    await issueReceipt(admin, site, SECOND_WINDOW);

    assert.deepEqual(await readBody(admin.get(`/receipts/${id}`)), issuedReceipt);
  });

  test("is paid by 11–20 as an arrears line under its true date", async () => {
    const { admin, site, farmer } = await createDairy(server);
    await createFinalisedCycle(admin, site);
    await uploadLateEntry(admin, farmer);
    await createCollection(admin, farmer, { date: "2026-06-11" });

    const { id } = await issueReceipt(admin, site, SECOND_WINDOW);

    const { gross, arrears, collections } = await readBody(admin.get(`/receipts/${id}`));
    assert.deepEqual([gross, arrears], ["630.00", "210.00"]);
    assert.deepEqual(pickColumns(collections, "date", "is_arrears"), [
      ["2026-06-09", true],
      ["2026-06-11", false],
    ]);
  });

  test("is not paid again by 21–end", async () => {
    const { admin, site, farmer } = await createDairy(server);
    await createFinalisedCycle(admin, site);
    await uploadLateEntry(admin, farmer);
    await createFinalisedCycle(admin, site, SECOND_WINDOW);

    const { receipts } = await createFinalisedCycle(admin, site, THIRD_WINDOW);

    assert.deepEqual(receipts, []);
  });
});

test("21–end pays 16–20 as arrears after 1–15 is finalised", async () => {
  const { admin, site, farmer } = await createDairy(server);
  await createCollection(admin, farmer, { date: "2026-06-16" });
  await createCollection(admin, farmer, { date: "2026-06-20" });
  await createFinalisedCycle(admin, site, { type: "d15" });

  const { gross, arrears } = await issueReceipt(admin, site, THIRD_WINDOW);

  assert.deepEqual([gross, arrears], ["840.00", "840.00"]);
});

test("the next month pays 16–20 if 21–end was finalised before 1–15", async () => {
  const { admin, site, farmer } = await createDairy(server);
  await createCollection(admin, farmer, { date: "2026-06-18" });
  await createFinalisedCycle(admin, site, THIRD_WINDOW);
  await createFinalisedCycle(admin, site, { type: "d15" });

  const { arrears } = await issueReceipt(admin, site, { start: "2026-07-01" });

  assert.equal(arrears, "420.00");
});

test("a skipped window keeps its entries for its own cycle", async () => {
  const { admin, site, farmer } = await createDairy(server);
  await createCollection(admin, farmer);
  await createFinalisedCycle(admin, site, SECOND_WINDOW);

  const { gross, arrears } = await issueReceipt(admin, site);

  assert.deepEqual([gross, arrears], ["420.00", "0.00"]);
});

test("a site pays the arrears of a farmer who has moved and is inactive", async () => {
  const { admin, site, farmer } = await createDairy(server);
  await createFinalisedCycle(admin, site);
  await createCollection(admin, farmer);
  await moveFarmer(admin, farmer, await createSite(admin));
  await readBody(admin.patch(`/farmers/${farmer.id}`, { active: false }));

  const { arrears } = await issueReceipt(admin, site, SECOND_WINDOW);

  assert.equal(arrears, "420.00");
});
