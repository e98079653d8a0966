import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { DEV_ENVIRONMENT } from "../../dev/server/environment.js";
import {
  decryptBankAccount,
  encryptBankAccount,
} from "../src/modules/encryption/bankAccountCipher.js";
import { createTestServer } from "./support/createTestServer.js";
import { closeAfterTest, startProcessForTest } from "./support/deployment.js";
import {
  createClient,
  createCollection,
  createDairy,
  createFarmer,
  createFinalisedCycle,
  readBody,
} from "./support/fixtures.js";
import { server } from "./support/testServer.js";

const REENCRYPT_PATH = fileURLToPath(new URL("../src/reencrypt.js", import.meta.url));
const BANK_ACCOUNT = "501002345678";
const OLD_KEY = DEV_ENVIRONMENT.ENCRYPTION_KEYS;
const NEW_KEY = randomBytes(32).toString("base64");

/** Stores BANK_ACCOUNT under OLD_KEY twice: in a farmer and in a bank file. */
async function storeBankAccount(testServer) {
  const { admin, site } = await createDairy(testServer);
  const farmer = await createFarmer(admin, site, {
    bank_account: BANK_ACCOUNT,
    bank_branch_code: "SBIN0001234",
  });
  await createCollection(admin, farmer);
  const { cycle } = await createFinalisedCycle(admin, site);
  const batch = await readBody(admin.post("/payout-batches", { cycle_ids: [cycle.id] }));
  return { databaseUrl: testServer.config.databaseUrl, admin, farmer, batch };
}

/** Returns the farmer's and the bank file's account number from a process with `ENCRYPTION_KEYS`. */
async function readBankAccounts(t, { databaseUrl, admin, farmer, batch }, ENCRYPTION_KEYS) {
  const client = createClient(
    await startProcessForTest(t, databaseUrl, { ENCRYPTION_KEYS }),
    admin,
  );
  const { body } = await client.get(`/farmers/${farmer.id}`);
  const { text } = await client.get(`/payout-batches/${batch.id}/file`);
  return [body.bank_account, text.match(/\b\d{12}\b/)?.[0]];
}

/** Runs the command and returns the count of values that it re-encrypted. */
async function runReencrypt({ databaseUrl }, ENCRYPTION_KEYS) {
  const env = { ...DEV_ENVIRONMENT, DATABASE_URL: databaseUrl, ENCRYPTION_KEYS };
  const { stdout } = await promisify(execFile)(process.execPath, [REENCRYPT_PATH], { env });
  return JSON.parse(stdout).updated_count;
}

const stored = await storeBankAccount(server);

describe("the cipher", () => {
  const keys = [randomBytes(32)];
  const farmerId = randomUUID();
  const storedValue = encryptBankAccount(keys, farmerId, BANK_ACCOUNT);

  test("gives the same account number a different stored value each time", () => {
    assert.notEqual(encryptBankAccount(keys, farmerId, BANK_ACCOUNT), storedValue);
  });

  test("refuses a value that was copied from another farmer", () => {
    assert.throws(() => decryptBankAccount(keys, randomUUID(), storedValue), /cannot decrypt/);
  });

  test("refuses a value with any byte changed", () => {
    const [keyId, payload] = storedValue.split(":");
    for (const byteIndex of Buffer.from(payload, "base64").keys()) {
      const bytes = Buffer.from(payload, "base64");
      bytes[byteIndex] ^= 1;

      assert.throws(
        () => decryptBankAccount(keys, farmerId, `${keyId}:${bytes.toString("base64")}`),
        /cannot decrypt/,
      );
    }
  });
});

describe("the server", () => {
  test("decrypts with a key that is not the first", async (t) => {
    const bankAccounts = await readBankAccounts(t, stored, `${NEW_KEY}, ${OLD_KEY}`);

    assert.deepEqual(bankAccounts, [BANK_ACCOUNT, BANK_ACCOUNT]);
  });

  test("refuses to start without the key of a stored value", async (t) => {
    await assert.rejects(
      startProcessForTest(t, stored.databaseUrl, { ENCRYPTION_KEYS: NEW_KEY }),
      /exited with code 1: .*ENCRYPTION_KEYS lacks key/,
    );
  });
});

describe("the reencrypt command", () => {
  test("makes every value readable without the old key", async (t) => {
    const rotated = await storeBankAccount(await closeAfterTest(t, createTestServer()));

    const updatedCount = await runReencrypt(rotated, `${NEW_KEY},${OLD_KEY}`);

    assert.equal(updatedCount, 2);
    assert.deepEqual(await readBankAccounts(t, rotated, NEW_KEY), [BANK_ACCOUNT, BANK_ACCOUNT]);
  });

  test("skips values that already use the first key", async () => {
    assert.equal(await runReencrypt(stored, `${OLD_KEY},${NEW_KEY}`), 0);
  });

  test("fails without the key of a stored value", async () => {
    await assert.rejects(runReencrypt(stored, NEW_KEY), {
      code: 1,
      stdout: /ENCRYPTION_KEYS lacks key/,
    });
  });
});
