// Sends every kind of secret through the production process, in valid and invalid requests.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";
import { createUser, issueLoginCode, postLogin, signIn } from "./support/accountFixtures.js";
import {
  createClient,
  createCollection,
  createDairy,
  createFarmer,
  createFinalisedCycle,
  readBody,
  TEST_PASSWORD,
} from "./support/fixtures.js";
import { startSmtpServer, startWebhookServer } from "./support/loopbackServers.js";
import { startServerProcess } from "./support/serverProcess.js";
import { server } from "./support/testServer.js";
import { waitUntil } from "./support/waitUntil.js";

const PHONE = "+919712345678";
const BANK_ACCOUNTS = { first: "501002345678", second: "602003456789", refused: "703004567890" };
const PASSWORDS = { first: TEST_PASSWORD, second: "changed-password", wrong: "mistyped-password" };

async function sendBankAccounts(admin, site) {
  const farmer = await createFarmer(admin, site, {
    phone: PHONE,
    bank_account: BANK_ACCOUNTS.first,
    bank_branch_code: "SBIN0001234",
  });
  const farmerPath = `/farmers/${farmer.id}`;
  await readBody(admin.patch(farmerPath, { bank_account: BANK_ACCOUNTS.second }));
  await admin.patch(farmerPath, { code: "1", bank_account: BANK_ACCOUNTS.refused });
  await admin.patch(farmerPath, `{"bank_account": x${BANK_ACCOUNTS.refused}}`).type("json");
  await admin.get("/farmers", { search: BANK_ACCOUNTS.second });

  await createCollection(admin, farmer);
  const { cycle } = await createFinalisedCycle(admin, site);
  const batch = await readBody(admin.post("/payout-batches", { cycle_ids: [cycle.id] }));
  await readBody(admin.get(`/payout-batches/${batch.id}/file`));
  return farmer;
}

/** Returns the token of the operator who signed in. */
async function sendPasswords(admin) {
  const operator = await signIn(admin.server, await createUser(admin));
  await postLogin(admin.server, operator.user.email, PASSWORDS.wrong);
  await postLogin(admin.server, PASSWORDS.wrong, PASSWORDS.wrong);
  await readBody(
    operator.post("/auth/password/change", {
      current_password: PASSWORDS.first,
      password: PASSWORDS.second,
    }),
  );
  return operator.token;
}

/** Returns one used code, and one unused code of each channel. */
async function sendCodes(admin, farmer, smtpServer, smsWebhook) {
  const usedCode = await issueLoginCode(admin, farmer);
  await readBody(admin.post("/auth/otp/verify", { phone: PHONE, code: usedCode }));
  await admin.post("/auth/otp/request", { email: admin.user.email });
  await admin.post("/auth/otp/request", { phone: PHONE });
  const texts = [
    await waitUntil(() => smtpServer.messages[0]?.content.split("\r\n\r\n")[1]),
    await waitUntil(() => smsWebhook.requests[0]?.body.text),
  ];
  return [
    usedCode,
    await issueLoginCode(admin, farmer),
    ...texts.map((text) => text.match(/\d{6}/)[0]),
  ];
}

const { databaseUrl } = server.config;
const smtpServer = await startSmtpServer();
const smsWebhook = await startWebhookServer();
const serverProcess = await startServerProcess(databaseUrl, {
  SMTP_URL: smtpServer.url,
  SMS_WEBHOOK_URL: smsWebhook.url,
});
const dairy = await createDairy(server);
const admin = createClient(serverProcess, dairy.admin);

const farmer = await sendBankAccounts(admin, dairy.site);
const tokens = [admin.token, await sendPasswords(admin)];
const codes = await sendCodes(admin, farmer, smtpServer, smsWebhook);
await serverProcess.stop();
smtpServer.close();
smsWebhook.close();

const SECRET_PATTERNS = {
  "account number": new RegExp(Object.values(BANK_ACCOUNTS).join("|")),
  password: new RegExp(Object.values(PASSWORDS).join("|")),
  // Six digits can occur by chance inside an id or a timestamp.
  code: new RegExp(`(?<!\\.)\\b(${codes.join("|")})\\b`),
  token: new RegExp(tokens.map((token) => token.split(".").at(-1)).join("|")),
};

const OUTPUTS = [
  {
    name: "a database dump",
    text: execFileSync("pg_dump", [databaseUrl], { encoding: "utf8" }),
    expectedText: "••••6789",
  },
  { name: "the log", text: serverProcess.logLines.join("\n"), expectedText: "/auth/otp/verify" },
];

for (const { name, text, expectedText } of OUTPUTS) {
  test(`${name} covers the requests`, () => {
    assert.ok(text.includes(expectedText));
  });

  for (const [secretName, pattern] of Object.entries(SECRET_PATTERNS)) {
    test(`${name} holds no ${secretName}`, () => {
      assert.equal(text.match(pattern)?.[0], undefined);
    });
  }
}
