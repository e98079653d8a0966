import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createAdmin,
  createDairy,
  createFarmer,
  createFarmerClient,
  createSite,
  createStaffClient,
} from "./support/fixtures.js";
import { server } from "./support/testServer.js";

const { admin, site } = await createDairy(server);
const operator = await createStaffClient(admin, "operator", [site]);

/** Returns the farmer as the operator sees them. */
function createFarmerWithAccount(values) {
  return createFarmer(operator, site, { bank_account: "001002345678", ...values });
}

async function getBankAccount(client, farmer) {
  return (await client.get(`/farmers/${farmer.id}`)).body.bank_account;
}

async function listNotifications(farmer) {
  const farmerClient = await createFarmerClient(admin, farmer);
  return (await farmerClient.get("/notifications")).body.items;
}

test("shows the full account number to an admin only", async () => {
  const farmer = await createFarmerWithAccount();
  const clients = [admin, operator, await createFarmerClient(admin, farmer)];

  const bankAccounts = await Promise.all(clients.map((client) => getBankAccount(client, farmer)));

  assert.deepEqual(bankAccounts, ["001002345678", "••••5678", "••••5678"]);
});

test("masks the account number in an admin's list", async () => {
  const farmer = await createFarmerWithAccount();

  const { body } = await admin.get("/farmers", { search: farmer.code });

  assert.equal(body.items[0].bank_account, "••••5678");
});

test("forbids caching a response", async () => {
  const farmer = await createFarmerWithAccount();

  const { headers } = await admin.get(`/farmers/${farmer.id}`);

  assert.equal(headers["cache-control"], "no-store");
});

test("normalises a typed account number", async () => {
  const farmer = await createFarmerWithAccount({ bank_account: "००१० 0234-5678" });

  assert.equal(await getBankAccount(admin, farmer), "001002345678");
});

test("refuses an invalid account number without quoting it", async () => {
  const farmer = await createFarmerWithAccount();

  const { body } = await operator.patch(`/farmers/${farmer.id}`, { bank_account: "5.01002E+11" });

  assert.equal(body.error.message, "bank_account: must be 6 to 34 digits or letters");
});

test("saving a form with the masked number keeps the stored one", async () => {
  const farmer = await createFarmerWithAccount();

  const { body } = await operator.patch(`/farmers/${farmer.id}`, { ...farmer, village: "Sonpur" });

  assert.deepEqual([body.village, await getBankAccount(admin, farmer)], ["Sonpur", "001002345678"]);
});

test("a blank account number removes the stored one", async () => {
  const farmer = await createFarmerWithAccount();

  await operator.patch(`/farmers/${farmer.id}`, { bank_account: "" });

  assert.equal(await getBankAccount(admin, farmer), null);
});

for (const changes of [
  { bank_account: "999999995678" },
  { bank_account: null },
  { bank_holder: "Another Holder" },
  { bank_branch_code: "SBIN0001234" },
]) {
  test(`alerts the farmer to ${JSON.stringify(changes)}`, async () => {
    const farmer = await createFarmerWithAccount();

    await operator.patch(`/farmers/${farmer.id}`, changes);

    assert.deepEqual(
      (await listNotifications(farmer)).map(({ kind }) => kind),
      ["alert"],
    );
  });
}

test("sends no alert when the same account number is entered again", async () => {
  const farmer = await createFarmerWithAccount();

  await operator.patch(`/farmers/${farmer.id}`, { bank_account: "001002345678" });

  assert.deepEqual(await listNotifications(farmer), []);
});

test("requires an IFSC as the branch code when the currency is INR", async () => {
  const farmer = await createFarmerWithAccount();

  const { body } = await operator.patch(`/farmers/${farmer.id}`, { bank_branch_code: "SBIN1234" });

  assert.deepEqual(body.error.fields, { bank_branch_code: "invalid_ifsc" });
});

test("accepts any branch code in another currency", async () => {
  const kenyanAdmin = await createAdmin(server, { currency: "KES" });

  const farmer = await createFarmer(kenyanAdmin, await createSite(kenyanAdmin), {
    bank_branch_code: "01100",
  });

  assert.equal(farmer.bank_branch_code, "01100");
});
