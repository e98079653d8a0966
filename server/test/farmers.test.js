import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { sendConcurrently } from "./support/accountFixtures.js";
import {
  createAdmin,
  createCollection,
  createFarmer,
  createFarmerClient,
  createRateChart,
  createSite,
} from "./support/fixtures.js";
import { server } from "./support/testServer.js";

const admin = await createAdmin(server, { default_language: "hi" });
await createRateChart(admin);

function postFarmer(site, values) {
  return admin.post("/farmers", {
    site_id: site.id,
    code: "1",
    name: "Test Farmer",
    milk_type: "cow",
    ...values,
  });
}

async function createSiteWithCodes(codes) {
  const site = await createSite(admin);
  for (const code of codes) await createFarmer(admin, site, { code });
  return site;
}

async function createFarmerAtNewSite(values) {
  return createFarmer(admin, await createSite(admin), values);
}

async function listCodes(site, query) {
  const { body } = await admin.get("/farmers", { site_id: site.id, ...query });
  return body.items.map(({ code }) => code);
}

describe("a farmer's code", () => {
  for (const [storedCode, newCode] of [
    ["7", "007"],
    ["7", "७"],
    ["A1", " a1 "],
  ]) {
    test(`"${newCode}" duplicates "${storedCode}" and saves nothing`, async () => {
      const site = await createSiteWithCodes([storedCode]);

      const { status, body } = await postFarmer(site, { code: newCode });

      assert.deepEqual(
        [status, body.error.code, await listCodes(site)],
        [409, "duplicate_code", [storedCode]],
      );
    });
  }

  test("may repeat at another site", async () => {
    await createSiteWithCodes(["7"]);

    assert.equal((await postFarmer(await createSite(admin), { code: "7" })).status, 201);
  });

  test("goes to one of several concurrent registrations", async () => {
    const site = await createSite(admin);

    assert.deepEqual(await sendConcurrently(3, () => postFarmer(site)), [201, 409, 409]);
  });

  test("blocks a move to a site that uses it", async () => {
    const site = await createSiteWithCodes(["7"]);
    const farmer = await createFarmerAtNewSite({ code: "07" });

    const { body } = await admin.patch(`/farmers/${farmer.id}`, { site_id: site.id });

    assert.equal(body.error.code, "duplicate_code");
  });

  for (const [codes, expectedCode] of [
    [[], "1"],
    [["9", "010", "B99"], "11"],
  ]) {
    test(`is suggested as ${expectedCode} after ${JSON.stringify(codes)}`, async () => {
      const site = await createSiteWithCodes(codes);

      const { body } = await admin.get(`/sites/${site.id}/next-farmer-code`);

      assert.equal(body.code, expectedCode);
    });
  }
});

describe("saving a farmer", () => {
  test("defaults to the organisation's language", async () => {
    assert.equal((await createFarmerAtNewSite()).language, "hi");
  });

  test("stores the phone in E.164 form", async () => {
    const farmer = await createFarmerAtNewSite({ phone: "०९७१२३ ४५६७८" });

    assert.equal(farmer.phone, "+919712345678");
  });

  test("refuses a phone outside the country's numbering plan", async () => {
    const { body } = await postFarmer(await createSite(admin), { phone: "12345678" });

    assert.deepEqual(body.error.fields, { phone: "invalid_phone" });
  });

  test("keeps absent fields and clears blank ones", async () => {
    const farmer = await createFarmerAtNewSite({ phone: "9712345678", village: "Sonpur" });

    const { body } = await admin.patch(`/farmers/${farmer.id}`, { village: " " });

    assert.deepEqual(body, { ...farmer, village: null });
  });

  test("renames the farmer's user", async () => {
    const farmer = await createFarmerAtNewSite();
    const farmerClient = await createFarmerClient(admin, farmer);

    await admin.patch(`/farmers/${farmer.id}`, { name: "Renamed Farmer" });

    assert.equal((await farmerClient.get("/me")).body.user.name, "Renamed Farmer");
  });

  test("at another site leaves them their earlier collections", async () => {
    const farmer = await createFarmerAtNewSite();
    const farmerClient = await createFarmerClient(admin, farmer);
    const collection = await createCollection(admin, farmer);

    await admin.patch(`/farmers/${farmer.id}`, { site_id: (await createSite(admin)).id });

    const { body } = await farmerClient.get("/collections");
    assert.deepEqual(
      body.items.map(({ id }) => id),
      [collection.id],
    );
  });
});

describe("the list of farmers", () => {
  test("sorts numeric codes as numbers across pages", async () => {
    const site = await createSiteWithCodes(["100", "9", "010", "2"]);

    const { body } = await admin.get("/farmers", { site_id: site.id, limit: 2 });

    assert.deepEqual(
      [body.items.map(({ code }) => code), await listCodes(site, { cursor: body.next_cursor })],
      [
        ["2", "9"],
        ["010", "100"],
      ],
    );
  });

  test("searches by the start of a code, without leading zeros", async () => {
    const site = await createSiteWithCodes(["7", "17", "71"]);

    assert.deepEqual(await listCodes(site, { search: "007" }), ["7", "71"]);
  });

  test("searches by part of a name, in any case and script", async () => {
    const site = await createSiteWithCodes(["1"]);
    await createFarmer(admin, site, { code: "2", name: "नया किसान" });

    assert.deepEqual(
      [await listCodes(site, { search: "FARM" }), await listCodes(site, { search: "किसा" })],
      [["1"], ["2"]],
    );
  });
});

describe("deleting a farmer", () => {
  async function assertDeletionRefused(farmer) {
    const { status, body } = await admin.delete(`/farmers/${farmer.id}`);
    assert.deepEqual([status, body.error.code], [409, "farmer_has_records"]);
  }

  test("frees the code", async () => {
    const site = await createSite(admin);
    const farmer = await createFarmer(admin, site, { code: "1" });

    await admin.delete(`/farmers/${farmer.id}`);

    assert.equal((await postFarmer(site, { code: "1" })).status, 201);
  });

  test("ends their sessions", async () => {
    const farmer = await createFarmerAtNewSite();
    const farmerClient = await createFarmerClient(admin, farmer);

    await admin.delete(`/farmers/${farmer.id}`);

    assert.equal((await farmerClient.get("/me")).status, 401);
  });

  test("is refused after a collection", async () => {
    const farmer = await createFarmerAtNewSite();
    await createCollection(admin, farmer);

    await assertDeletionRefused(farmer);
  });

  test("is refused after an advance", async () => {
    const farmer = await createFarmerAtNewSite();
    await admin.post("/ledger-entries", {
      farmer_id: farmer.id,
      kind: "advance",
      amount: "500",
      date: "2026-06-05",
    });

    await assertDeletionRefused(farmer);
  });
});
