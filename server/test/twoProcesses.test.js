// Throttling and revocation across two production processes that share one database.
import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import {
  createUser,
  generatePhone,
  getWrongCode,
  issueLoginCode,
  postLogin,
  sendConcurrently,
  signIn,
} from "./support/accountFixtures.js";
import {
  createClient,
  createDairy,
  createFarmer,
  createFarmerClient,
  createSite,
  generateEmail,
  readBody,
  TEST_PASSWORD,
} from "./support/fixtures.js";
import { startSmtpServer } from "./support/loopbackServers.js";
import { startServerProcess } from "./support/serverProcess.js";
import { server } from "./support/testServer.js";

const smtpServer = await startSmtpServer();
const startProcess = () =>
  startServerProcess(server.config.databaseUrl, { SMTP_URL: smtpServer.url });
const processes = await Promise.all([startProcess(), startProcess()]);
const [firstProcess, secondProcess] = processes;
after(async () => {
  await Promise.all(processes.map(({ stop }) => stop()));
  smtpServer.close();
});

const dairy = await createDairy(server);
const { site } = dairy;
const admin = createClient(firstProcess, dairy.admin);

function getProcess(requestIndex) {
  return processes[requestIndex % 2];
}

async function issueCodeToNewFarmer() {
  const farmer = await createFarmer(admin, site, { phone: generatePhone() });
  return { phone: farmer.phone, code: await issueLoginCode(admin, farmer) };
}

function postCode(serverProcess, body) {
  return createClient(serverProcess).post("/auth/otp/verify", body);
}

/** Returns the status of reading the site on the second process, where it succeeded before. */
async function getStatusAfterChange(session, sendChange) {
  const client = createClient(secondProcess, session);
  await readBody(client.get(`/sites/${site.id}`));
  await readBody(sendChange());
  return (await client.get(`/sites/${site.id}`)).status;
}

describe("the processes together", () => {
  test("accept 5 code requests for an account", async () => {
    const email = generateEmail();

    const statuses = await sendConcurrently(8, (index) =>
      createClient(getProcess(index)).post("/auth/otp/request", { email }),
    );

    assert.deepEqual(statuses, [202, 202, 202, 202, 202, 429, 429, 429]);
  });

  test("check 10 wrong passwords for an account", async () => {
    const { email } = await createUser(admin);

    const statuses = await sendConcurrently(12, (index) =>
      postLogin(getProcess(index), email, "wrong-password"),
    );

    assert.deepEqual(statuses, [...Array(10).fill(401), 429, 429]);
  });

  test("void a code after 5 wrong attempts", async () => {
    const { phone, code } = await issueCodeToNewFarmer();

    await sendConcurrently(5, (index) =>
      postCode(getProcess(index), { phone, code: getWrongCode(code) }),
    );

    assert.equal((await postCode(secondProcess, { phone, code })).status, 401);
  });

  test("accept a code once", async () => {
    const body = await issueCodeToNewFarmer();

    const statuses = await sendConcurrently(4, (index) => postCode(getProcess(index), body));

    assert.deepEqual(statuses, [200, 401, 401, 401]);
  });
});

describe("an operator's next request to another process", () => {
  async function signInOperator() {
    return signIn(firstProcess, await createUser(admin, { site_ids: [site.id] }));
  }

  test("gets 401 after signing out", async () => {
    const operator = await signInOperator();

    assert.equal(await getStatusAfterChange(operator, () => operator.post("/auth/logout")), 401);
  });

  test("gets 401 after a password change in another session", async () => {
    const operator = await signInOperator();
    const otherSession = await signIn(firstProcess, operator.user);
    const change = { current_password: TEST_PASSWORD, password: "new-password-2" };

    const status = await getStatusAfterChange(operator, () =>
      otherSession.post("/auth/password/change", change),
    );

    assert.equal(status, 401);
  });

  for (const [changes, expectedStatus] of [
    [{ active: false }, 401],
    [{ password: "new-password-2" }, 401],
    [{ phone: "+919712345678" }, 401],
    [{ email: "changed@dairy.example" }, 401],
    [{ site_ids: [] }, 403],
    [{ name: "Renamed Operator" }, 200],
  ]) {
    test(`gets ${expectedStatus} after an admin sets ${JSON.stringify(changes)}`, async () => {
      const operator = await signInOperator();

      const status = await getStatusAfterChange(operator, () =>
        admin.patch(`/users/${operator.user.id}`, changes),
      );

      assert.equal(status, expectedStatus);
    });
  }

  test("has the rights of a new role", async () => {
    const operator = createClient(secondProcess, await signInOperator());
    await readBody(operator.get("/farmers"));

    await admin.patch(`/users/${operator.user.id}`, { role: "processor" });

    assert.equal((await operator.get("/farmers")).status, 403);
  });
});

describe("a farmer's next request to another process", () => {
  async function getStatusAfterFarmerChange(changes) {
    const farmer = await createFarmer(admin, site, { phone: generatePhone() });
    const session = await createFarmerClient(dairy.admin, farmer);
    return getStatusAfterChange(session, () => admin.patch(`/farmers/${farmer.id}`, changes));
  }

  for (const [changes, expectedStatus] of [
    [{ active: false }, 401],
    [{ phone: "+919712345678" }, 401],
    [{ phone: null }, 401],
    [{ village: "Sonpur" }, 200],
  ]) {
    test(`gets ${expectedStatus} after staff set ${JSON.stringify(changes)}`, async () => {
      assert.equal(await getStatusAfterFarmerChange(changes), expectedStatus);
    });
  }

  test("gets 403 for the former site after a move", async () => {
    const newSite = await createSite(admin);

    assert.equal(await getStatusAfterFarmerChange({ site_id: newSite.id }), 403);
  });
});
