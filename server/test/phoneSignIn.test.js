import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { createFakeCodeDeliveryGateway } from "../../dev/server/fakeCodeDelivery.js";
import { upsertCode } from "../src/modules/auth/queries.js";
import {
  createUser,
  generatePhone,
  issueLoginCode,
  requestPhoneCode,
} from "./support/accountFixtures.js";
import { createTestServer } from "./support/createTestServer.js";
import { createClient, createDairy, createFarmer, readSentCode } from "./support/fixtures.js";
import { server } from "./support/testServer.js";

const serverWithoutSms = await createTestServer({
  gateways: { codeDelivery: createFakeCodeDeliveryGateway({ isSmsEnabled: false }) },
});
after(() => serverWithoutSms.close());

const { admin, site } = await createDairy(server);

function createFarmerWithPhone(values) {
  return createFarmer(admin, site, { phone: generatePhone(), ...values });
}

/** Returns the names of the accounts that `code` opens, or the error code. */
async function verifyCode(phone, code, targetServer = server) {
  const { body } = await createClient(targetServer).post("/auth/otp/verify", { phone, code });
  return body.error?.code ?? body.sessions.map(({ user }) => user.name);
}

describe("a code delivered by SMS", () => {
  test("opens every active account with the number, in any organisation", async () => {
    const { phone } = await createFarmerWithPhone({ name: "Farmer A" });
    const otherDairy = await createDairy(server);
    await createFarmer(otherDairy.admin, otherDairy.site, { name: "Farmer B", phone });
    await createFarmerWithPhone({ name: "Inactive Farmer", phone, active: false });
    await createUser(admin, { name: "Operator", phone });

    const names = await verifyCode(phone, await requestPhoneCode(server, phone));

    assert.deepEqual(names, ["Farmer A", "Farmer B", "Operator"]);
  });

  test("is accepted with the number typed without its country code", async () => {
    await createFarmerWithPhone({ phone: "+919712345678" });
    const code = await requestPhoneCode(server, "+919712345678");

    assert.deepEqual(await verifyCode("097123 45678", code), ["Test Farmer"]);
  });

  test("is not sent to a number without an account", async () => {
    const unknownPhone = generatePhone();
    const { status } = await createClient(server).post("/auth/otp/request", {
      phone: unknownPhone,
    });

    await requestPhoneCode(server, (await createFarmerWithPhone()).phone);

    assert.deepEqual([status, await readSentCode(server, unknownPhone)], [202, undefined]);
  });

  test("does not void a code issued in person", async () => {
    const farmer = await createFarmerWithPhone();
    const code = await issueLoginCode(admin, farmer);

    await requestPhoneCode(server, farmer.phone);

    assert.deepEqual(await verifyCode(farmer.phone, code), ["Test Farmer"]);
  });
});

describe("a code issued in person", () => {
  test("opens only that farmer's account on a shared number", async () => {
    const farmer = await createFarmerWithPhone({ name: "Farmer A" });
    await createFarmerWithPhone({ name: "Farmer B", phone: farmer.phone });
    await createUser(admin, { role: "admin", phone: farmer.phone });

    const names = await verifyCode(farmer.phone, await issueLoginCode(admin, farmer));

    assert.deepEqual(names, ["Farmer A"]);
  });

  test("opens no other account when it happens to equal the number's SMS code", async () => {
    const { phone, user_id } = await createFarmerWithPhone({ name: "Farmer A" });
    await createUser(admin, { role: "admin", phone });
    const code = await requestPhoneCode(server, phone);
    const { rows } = await server.pool.query("SELECT * FROM sign_in_codes WHERE destination = $1", [
      phone,
    ]);

    await upsertCode(server.pool, {
      destination: phone,
      userId: user_id,
      codeHmac: rows[0].code_hmac,
      expiresAt: rows[0].expires_at,
    });

    assert.deepEqual(
      [await verifyCode(phone, code), await verifyCode(phone, code)],
      [["Farmer A"], "invalid_code"],
    );
  });

  test("is void after the farmer's phone changes", async () => {
    const farmer = await createFarmerWithPhone();
    const code = await issueLoginCode(admin, farmer);

    await admin.patch(`/farmers/${farmer.id}`, { phone: generatePhone() });

    assert.equal(await verifyCode(farmer.phone, code), "invalid_code");
  });

  test("is refused for a farmer without a phone", async () => {
    const farmer = await createFarmer(admin, site);

    const { status, body } = await admin.post(`/farmers/${farmer.id}/login-code`);

    assert.deepEqual([status, body.error.code], [409, "phone_required"]);
  });

  test("is refused for an inactive farmer", async () => {
    const farmer = await createFarmerWithPhone({ active: false });

    const { status, body } = await admin.post(`/farmers/${farmer.id}/login-code`);

    assert.deepEqual([status, body.error.code], [409, "farmer_inactive"]);
  });
});

describe("without an SMS gateway", () => {
  test("the sign-in options say so", async () => {
    const { body } = await createClient(serverWithoutSms).get("/auth/options");

    assert.deepEqual(body, { sms_enabled: false });
  });

  test("requesting a code does not void the one issued in person", async () => {
    const dairy = await createDairy(serverWithoutSms);
    const farmer = await createFarmer(dairy.admin, dairy.site, { phone: generatePhone() });
    const code = await issueLoginCode(dairy.admin, farmer);

    await createClient(serverWithoutSms).post("/auth/otp/request", { phone: farmer.phone });

    assert.deepEqual(await verifyCode(farmer.phone, code, serverWithoutSms), ["Test Farmer"]);
  });
});
