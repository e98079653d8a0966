import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  createAdmin,
  createCollection,
  createDairy,
  createFarmer,
  createSite,
  createStaffClient,
} from "./support/fixtures.js";
import { startBlockingTransaction } from "./support/blockingTransaction.js";
import { server } from "./support/testServer.js";

/** Plant → Cooler → Village, and a separate Outpost. */
async function createNetwork() {
  const admin = await createAdmin(server);
  const plant = await createSite(admin, { name: "Plant", code: "P1", type: "plant" });
  const cooler = await createSite(admin, {
    name: "Cooler",
    code: "B1",
    type: "bmc",
    parent_id: plant.id,
  });
  const village = await createSite(admin, { name: "Village", code: "V1", parent_id: cooler.id });
  const outpost = await createSite(admin, { name: "Outpost", code: "V2" });
  return { admin, plant, cooler, village, outpost };
}

async function listNames(client, query) {
  const { body } = await client.get("/sites", query);
  return body.items.map(({ name }) => name);
}

const network = await createNetwork();

describe("saving a site", () => {
  const { admin, plant, village } = network;

  test("refuses a code that differs from another only in case", async () => {
    const { status, body } = await admin.post("/sites", { type: "vlcc", code: "v1", name: "New" });

    assert.deepEqual([status, body.error.code], [409, "duplicate_code"]);
  });

  test("accepts a code that another organisation uses", async () => {
    const site = await createSite(await createAdmin(server), { code: "V1" });

    assert.equal(site.code, "V1");
  });

  test("rounds coordinates to 6 decimals", async () => {
    const site = await createSite(await createAdmin(server), { lat: 22.5564445, lng: "-७२,९५" });

    assert.deepEqual([site.lat, site.lng], ["22.556445", "-72.950000"]);
  });

  test("clears a position with blank coordinates", async () => {
    const owner = await createAdmin(server);
    const site = await createSite(owner, { lat: 22.5, lng: 72.9 });

    const { body } = await owner.patch(`/sites/${site.id}`, { lat: "", lng: "" });

    assert.deepEqual([body.name, body.lat, body.lng], ["Rampur", null, null]);
  });

  test("refuses a latitude without a longitude", async () => {
    const { body } = await admin.patch(`/sites/${plant.id}`, { lat: 22.5 });

    assert.deepEqual(body.error.fields, { lng: "incomplete_position" });
  });

  test("refuses a latitude above 90", async () => {
    const { body } = await admin.patch(`/sites/${plant.id}`, { lat: 90.1, lng: 72.9 });

    assert.deepEqual(body.error.fields, { lat: "out_of_range" });
  });

  test("refuses the site itself or a descendant as its parent", async () => {
    for (const parent of [plant, village]) {
      const { body } = await admin.patch(`/sites/${plant.id}`, { parent_id: parent.id });

      assert.deepEqual(body.error.fields, { parent_id: "parent_loop" });
    }
  });

  test("refuses one of two concurrent changes that together form a loop", async () => {
    const owner = await createAdmin(server);
    const [firstSite, secondSite] = [await createSite(owner), await createSite(owner)];

    const responses = await Promise.all([
      owner.patch(`/sites/${firstSite.id}`, { parent_id: secondSite.id }),
      owner.patch(`/sites/${secondSite.id}`, { parent_id: firstSite.id }),
    ]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400]);
  });
});

describe("the list of sites", () => {
  const { admin, cooler } = network;

  test("filters by type", async () => {
    assert.deepEqual(await listNames(admin, { type: "vlcc" }), ["Outpost", "Village"]);
  });

  for (const [search, expectedNames] of [
    ["OOL", ["Cooler"]],
    ["v2", ["Outpost"]],
    ["%", []],
  ]) {
    test(`finds ${JSON.stringify(expectedNames)} for the search "${search}"`, async () => {
      assert.deepEqual(await listNames(admin, { search }), expectedNames);
    });
  }

  test("continues after a cursor", async () => {
    const { body } = await admin.get("/sites", { limit: 2 });

    assert.deepEqual(await listNames(admin, { cursor: body.next_cursor }), ["Plant", "Village"]);
  });

  test("gives an operator their sites without descendants", async () => {
    assert.deepEqual(await listNames(await createStaffClient(admin, "operator", [cooler])), [
      "Cooler",
    ]);
  });

  test("is empty for an operator without sites", async () => {
    assert.deepEqual(await listNames(await createStaffClient(admin, "operator")), []);
  });

  test("gives a processor their sites with descendants", async () => {
    const processor = await createStaffClient(admin, "processor", [cooler]);

    assert.deepEqual(await listNames(processor), ["Cooler", "Village"]);
  });

  test("is complete for a processor without sites", async () => {
    const processor = await createStaffClient(admin, "processor");

    assert.deepEqual(await listNames(processor), ["Cooler", "Outpost", "Plant", "Village"]);
  });
});

describe("deleting a site", () => {
  async function assertDeletionRefused(admin, site) {
    const { status, body } = await admin.delete(`/sites/${site.id}`);
    assert.deepEqual([status, body.error.code], [409, "site_in_use"]);
  }

  test("is refused while it has a child site", async () => {
    await assertDeletionRefused(network.admin, network.cooler);
  });

  test("is refused while it has a farmer", async () => {
    const { admin, site } = await createDairy(server);

    await assertDeletionRefused(admin, site);
  });

  test("is refused while it has a collection", async () => {
    const { admin, site, farmer } = await createDairy(server);
    await createCollection(admin, farmer);
    await admin.patch(`/farmers/${farmer.id}`, { site_id: (await createSite(admin)).id });

    await assertDeletionRefused(admin, site);
  });

  test("removes it from its operators", async () => {
    const { admin, village, outpost } = await createNetwork();
    const operator = await createStaffClient(admin, "operator", [village, outpost]);

    await admin.delete(`/sites/${outpost.id}`);

    assert.deepEqual((await operator.get("/me")).body.user.site_ids, [village.id]);
  });

  test("does not give every site to a processor who had only that one", async () => {
    const { admin, outpost } = await createNetwork();
    const processor = await createStaffClient(admin, "processor", [outpost]);

    await admin.delete(`/sites/${outpost.id}`);

    assert.deepEqual(await listNames(processor), []);
  });

  test("gives a concurrent registration of a farmer 404", async () => {
    const { admin, outpost } = await createNetwork();
    const deletion = await startBlockingTransaction(
      server.pool,
      "DELETE FROM sites WHERE id = $1",
      [outpost.id],
    );

    const [{ status }] = await Promise.all([
      admin.post("/farmers", {
        site_id: outpost.id,
        code: "1",
        name: "Test Farmer",
        milk_type: "cow",
      }),
      deletion.waitForBlockedQuery().finally(deletion.commit),
    ]);

    assert.equal(status, 404);
  });
});

test("a site's summary has today's accepted litres of the site and its descendants", async (t) => {
  t.after(() => server.clock.setTime(null));
  // 05:00 on 11 June in Asia/Kolkata.
  server.clock.setTime("2026-06-10T23:30:00Z");
  const { admin, site, farmer } = await createDairy(server);
  const childFarmer = await createFarmer(admin, await createSite(admin, { parent_id: site.id }));
  await createCollection(admin, farmer, { date: "2026-06-10" });
  await createCollection(admin, farmer, { date: "2026-06-11", fat: "2.5" });
  await createCollection(admin, farmer, { date: "2026-06-11", litres: "10.25" });
  await createCollection(admin, childFarmer, { date: "2026-06-11", litres: "2.5" });

  const { body } = await admin.get(`/sites/${site.id}/summary`);

  assert.deepEqual(body, {
    date: "2026-06-11",
    litres: "12.750",
    collection_count: 2,
    farmer_count: 2,
  });
});
