import assert from "node:assert/strict";
import { test } from "node:test";
import { createUser, generatePhone, issueLoginCode } from "./support/accountFixtures.js";
import {
  createAdmin,
  createCollection,
  createDairy,
  createFarmer,
  createFinalisedCycle,
  createStaffClient,
  TEST_PASSWORD,
} from "./support/fixtures.js";
import { server } from "./support/testServer.js";

async function listEvents(admin, query) {
  return (await admin.get("/audit-events", query)).body.items;
}

function describeEvent({ record_type, action }) {
  return `${record_type} ${action}`;
}

test("lists changes to charts, users, collections and cycles, newest first", async () => {
  const { admin, site, farmer } = await createDairy(server);
  await createUser(admin);
  const { id } = await createCollection(admin, farmer);
  await admin.patch(`/collections/${id}`, { litres: "11", reason: "Typing error" });
  await createFinalisedCycle(admin, site);

  const events = await listEvents(admin);

  assert.deepEqual(events.map(describeEvent), [
    "cycle finalised",
    "cycle created",
    "collection updated",
    "user created",
    "rate_chart created",
  ]);
});

test("records only the changed fields of a user", async () => {
  const admin = await createAdmin(server);
  const user = await createUser(admin);

  await admin.patch(`/users/${user.id}`, { name: user.name, role: "processor" });

  const [{ old_values, new_values }] = await listEvents(admin);
  assert.deepEqual([old_values, new_values], [{ role: "operator" }, { role: "processor" }]);
});

test("records a password change without values", async () => {
  const admin = await createAdmin(server);

  await admin.post("/auth/password/change", {
    current_password: TEST_PASSWORD,
    password: "new-password-2",
  });

  const [{ action, old_values, new_values }] = await listEvents(admin);
  assert.deepEqual([action, old_values, new_values], ["password_changed", null, null]);
});

test("records a change of bank details with masked account numbers", async () => {
  const { admin, site } = await createDairy(server);
  const farmer = await createFarmer(admin, site, { bank_account: "501002345678" });

  await admin.patch(`/farmers/${farmer.id}`, { bank_account: "501002349999" });

  const [{ action, old_values, new_values }] = await listEvents(admin);
  assert.deepEqual(
    [action, old_values.bank_account, new_values.bank_account],
    ["bank_changed", "••••5678", "••••9999"],
  );
});

test("records a change of a farmer's milk type", async () => {
  const { admin, farmer } = await createDairy(server);

  await admin.patch(`/farmers/${farmer.id}`, { milk_type: "buffalo" });

  const [{ old_values, new_values }] = await listEvents(admin);
  assert.deepEqual([old_values, new_values], [{ milk_type: "cow" }, { milk_type: "buffalo" }]);
});

test("records who issued a sign-in code to whom", async () => {
  const { admin, site } = await createDairy(server);
  const operator = await createStaffClient(admin, "operator", [site]);

  await issueLoginCode(operator, await createFarmer(admin, site, { phone: generatePhone() }));

  const [{ action, user_name, record_name }] = await listEvents(admin);
  assert.deepEqual(
    [action, user_name, record_name],
    ["code_issued", "Test operator", "Test Farmer"],
  );
});

test("keeps the name of a deleted farmer", async () => {
  const { admin, farmer } = await createDairy(server);

  await admin.delete(`/farmers/${farmer.id}`);

  const [{ action, record_name }] = await listEvents(admin);
  assert.deepEqual([action, record_name], ["deleted", "Test Farmer"]);
});

test("records nothing for a save without changes", async () => {
  const { admin, farmer } = await createDairy(server);

  await admin.patch(`/farmers/${farmer.id}`, farmer);

  assert.deepEqual(await listEvents(admin, { record_type: "farmer" }), []);
});

test("records nothing for a refused change", async () => {
  const admin = await createAdmin(server);

  await admin.patch(`/users/${admin.user.id}`, { active: false });

  assert.deepEqual(await listEvents(admin), []);
});

test("continues a filtered list after a cursor", async () => {
  const { admin } = await createDairy(server);
  await admin.delete(`/users/${(await createUser(admin)).id}`);
  const { body } = await admin.get("/audit-events", { record_type: "user", limit: 1 });

  const events = await listEvents(admin, { record_type: "user", cursor: body.next_cursor });

  assert.deepEqual(events.map(describeEvent), ["user created"]);
});
