import assert from "node:assert/strict";
import { test } from "node:test";
import { createUser, getWrongCode, sendConcurrently } from "./support/accountFixtures.js";
import { createAdmin, createClient, generateEmail, requestEmailCode } from "./support/fixtures.js";
import { server } from "./support/testServer.js";

const anonymousClient = createClient(server);
const admin = await createAdmin(server);

async function requestStaffCode() {
  const { id, email } = await createUser(admin);
  return { id, email, code: await requestEmailCode(server, email) };
}

function postCode(email, code) {
  return anonymousClient.post("/auth/otp/verify", { email, code });
}

test("signs staff in with an emailed code", async () => {
  const { id, email, code } = await requestStaffCode();

  const { body } = await postCode(email, code);

  const account = await createClient(server, body.sessions[0]).get("/me");
  assert.equal(account.body.user.id, id);
});

test("accepts a code typed in Devanagari digits", async () => {
  const { email, code } = await requestStaffCode();

  const { status } = await postCode(
    email,
    code.replace(/\d/g, (digit) => "०१२३४५६७८९"[digit]),
  );

  assert.equal(status, 200);
});

test("accepts a code once, also among concurrent attempts", async () => {
  const { email, code } = await requestStaffCode();

  const statuses = await sendConcurrently(4, () => postCode(email, code));

  assert.deepEqual(statuses, [200, 401, 401, 401]);
});

test("accepts a code after 4 wrong attempts", async () => {
  const { email, code } = await requestStaffCode();
  await sendConcurrently(4, () => postCode(email, getWrongCode(code)));

  assert.equal((await postCode(email, code)).status, 200);
});

test("voids a code after 5 wrong attempts", async () => {
  const { email, code } = await requestStaffCode();
  await sendConcurrently(5, () => postCode(email, getWrongCode(code)));

  const { status, body } = await postCode(email, code);

  assert.deepEqual([status, body.error.code], [401, "invalid_code"]);
});

test("accepts a new code after a voided one", async () => {
  const { email, code } = await requestStaffCode();
  await sendConcurrently(5, () => postCode(email, getWrongCode(code)));

  const { status } = await postCode(email, await requestEmailCode(server, email));

  assert.equal(status, 200);
});

for (const [time, expectedStatus] of [
  ["10:04:59", 200],
  ["10:05:00", 401],
]) {
  test(`answers a code from 10:00:00 with ${expectedStatus} at ${time}`, async (t) => {
    t.after(() => server.clock.setTime(null));
    const { email } = await createUser(admin);
    server.clock.setTime("2026-06-05T10:00:00Z");
    const code = await requestEmailCode(server, email);

    server.clock.setTime(`2026-06-05T${time}Z`);

    assert.equal((await postCode(email, code)).status, expectedStatus);
  });
}

test("a code does not open a deactivated account", async () => {
  const { id, email, code } = await requestStaffCode();
  await admin.patch(`/users/${id}`, { active: false });

  const { status, body } = await postCode(email, code);

  assert.deepEqual([status, body.error.code], [401, "no_account"]);
});

test("answers a code request with an empty 202, whether or not the account exists", async () => {
  for (const email of [(await createUser(admin)).email, generateEmail()]) {
    const { status, text } = await anonymousClient.post("/auth/otp/request", { email });

    assert.deepEqual([status, text], [202, "{}"]);
  }
});

test("answers a wrong code alike, whether or not the account exists", async () => {
  const { email, code } = await requestStaffCode();

  const knownResponse = await postCode(email, getWrongCode(code));
  const unknownResponse = await postCode(generateEmail(), code);

  assert.equal(knownResponse.text, unknownResponse.text);
});

test("throttles the sixth code request of an account, however its email is written", async () => {
  const email = generateEmail();
  await sendConcurrently(5, () => anonymousClient.post("/auth/otp/request", { email }));

  const { status, body } = await anonymousClient.post("/auth/otp/request", {
    email: ` ${email.toUpperCase()}`,
  });

  assert.deepEqual(
    [status, body.error.message],
    [429, "Exceeded the limit of 5 attempts in 900 s"],
  );
});

test("throttles the 21st code request of a day", async () => {
  const email = generateEmail();
  for (let quarterHourIndex = 0; quarterHourIndex < 4; quarterHourIndex += 1) {
    await sendConcurrently(5, () => anonymousClient.post("/auth/otp/request", { email }));
    await server.pool.query("UPDATE rate_limits SET expire = expire - 900000");
  }

  const { status, body } = await anonymousClient.post("/auth/otp/request", { email });

  assert.deepEqual(
    [status, body.error.message],
    [429, "Exceeded the limit of 20 attempts in 86400 s"],
  );
});

test("lets 100 accounts request a code from one IP address", async () => {
  const statuses = await sendConcurrently(100, () =>
    anonymousClient.post("/auth/otp/request", { email: generateEmail() }),
  );

  assert.deepEqual(new Set(statuses), new Set([202]));
});
