import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  createUser,
  getWrongCode,
  postLogin,
  sendConcurrently,
  signIn,
} from "./support/accountFixtures.js";
import { startBlockingTransaction } from "./support/blockingTransaction.js";
import {
  createAdmin,
  createClient,
  generateEmail,
  requestEmailCode,
  TEST_PASSWORD,
} from "./support/fixtures.js";
import { server } from "./support/testServer.js";

const NEW_PASSWORD = "new-password-2";

const admin = await createAdmin(server);

function failLogins(count, { email }) {
  return sendConcurrently(count, () => postLogin(server, email, "wrong-password"));
}

/** Returns the statuses of signing in with the old and with the new password. */
async function getLoginStatuses({ email }) {
  const oldResponse = await postLogin(server, email, TEST_PASSWORD);
  const newResponse = await postLogin(server, email, NEW_PASSWORD);
  return { old: oldResponse.status, new: newResponse.status };
}

function postReset(email, code) {
  return createClient(server).post("/auth/password/reset", { email, code, password: NEW_PASSWORD });
}

async function resetPassword({ email }) {
  return postReset(email, await requestEmailCode(server, email));
}

function changePassword(client, current_password = TEST_PASSWORD) {
  return client.post("/auth/password/change", { current_password, password: NEW_PASSWORD });
}

describe("signing in", () => {
  test("ignores the case of the email", async () => {
    const user = await createUser(admin);

    const { body } = await postLogin(server, user.email.toUpperCase());

    assert.equal(body.user.id, user.id);
  });

  test("answers a wrong password, an unknown email and an inactive account alike", async () => {
    const inactiveUser = await createUser(admin, { active: false });

    const responses = [
      await postLogin(server, admin.user.email, "wrong-password"),
      await postLogin(server, generateEmail()),
      await postLogin(server, inactiveUser.email),
    ];

    const expectedError = { code: "invalid_credentials", message: "email or password is wrong" };
    for (const { status, body } of responses)
      assert.deepEqual([status, body.error], [401, expectedError]);
  });

  test("is throttled after 10 failures, even with the right password", async () => {
    const user = await createUser(admin);
    await failLogins(10, user);

    const { status, body } = await postLogin(server, user.email);

    assert.deepEqual([status, body.error.code], [429, "throttled"]);
  });

  test("is throttled for an unknown email too", async () => {
    const statuses = await failLogins(11, { email: generateEmail() });

    assert.deepEqual(statuses.slice(-2), [401, 429]);
  });

  test("is not throttled by the failures of another account", async () => {
    await failLogins(11, await createUser(admin));

    assert.equal((await postLogin(server, admin.user.email)).status, 200);
  });

  test("resets the count of failures", async () => {
    const user = await createUser(admin);
    await failLogins(9, user);

    await signIn(server, user);

    assert.deepEqual(await failLogins(2, user), [401, 401]);
  });

  test("fails when the password changes during its verification", async () => {
    const user = await createUser(admin);
    const passwordChange = await startBlockingTransaction(
      server.pool,
      "UPDATE users SET password_hash = NULL WHERE id = $1",
      [user.id],
    );

    const [{ status }] = await Promise.all([
      postLogin(server, user.email),
      passwordChange.waitForBlockedQuery().finally(passwordChange.commit),
    ]);

    assert.equal(status, 401);
  });
});

describe("a password reset", () => {
  test("replaces the password", async () => {
    const user = await createUser(admin);

    await resetPassword(user);

    assert.deepEqual(await getLoginStatuses(user), { old: 401, new: 200 });
  });

  test("with a wrong code keeps the password", async () => {
    const user = await createUser(admin);

    await postReset(user.email, getWrongCode(await requestEmailCode(server, user.email)));

    assert.deepEqual(await getLoginStatuses(user), { old: 200, new: 401 });
  });

  test("ends the existing sessions", async () => {
    const client = await signIn(server, await createUser(admin));

    await resetPassword(client.user);

    assert.equal((await client.get("/me")).status, 401);
  });

  test("lifts the throttle on signing in", async () => {
    const user = await createUser(admin);
    await failLogins(10, user);

    await resetPassword(user);

    assert.equal((await postLogin(server, user.email, NEW_PASSWORD)).status, 200);
  });
});

describe("a password change", () => {
  test("replaces the password", async () => {
    const user = await createUser(admin);

    await changePassword(await signIn(server, user));

    assert.deepEqual(await getLoginStatuses(user), { old: 401, new: 200 });
  });

  test("ends every session except the caller's", async () => {
    const user = await createUser(admin);
    const [caller, otherClient] = [await signIn(server, user), await signIn(server, user)];

    await changePassword(caller);

    assert.deepEqual(
      [(await caller.get("/me")).status, (await otherClient.get("/me")).status],
      [200, 401],
    );
  });

  test("reports a wrong current password as a field error, which does not sign the app out", async () => {
    const client = await signIn(server, await createUser(admin));

    const { status, body } = await changePassword(client, "wrong-password");

    assert.deepEqual([status, body.error.fields], [400, { current_password: "wrong_password" }]);
  });

  test("is throttled after 10 wrong current passwords", async () => {
    const client = await signIn(server, await createUser(admin));
    await sendConcurrently(10, () => changePassword(client, "wrong-password"));

    assert.equal((await changePassword(client)).status, 429);
  });
});
