import { decryptBankAccount, encryptBankAccount, getKeyId } from "./bankAccountCipher.js";
import {
  ENCRYPTED_TABLES,
  replaceEncryptedValues,
  selectSamplePerKey,
  selectValuesUnderOtherKeys,
} from "./queries.js";

const REENCRYPTION_BATCH_SIZE = 1000;

/** @throws {Error} if a stored value needs a key that `config.encryptionKeys` lacks */
export async function verifyEncryptionKeys({ pool, config }) {
  for (const table of ENCRYPTED_TABLES) {
    for (const { farmer_id, bank_account_enc } of await selectSamplePerKey(pool, table)) {
      decryptBankAccount(config.encryptionKeys, farmer_id, bank_account_enc);
    }
  }
}

/** Re-encrypts every value under the first key and returns their count. Safe to interrupt. */
export async function reencryptBankAccounts({ pool, config: { encryptionKeys } }) {
  const keyId = getKeyId(encryptionKeys[0]);
  const addNewValue = (row) => {
    const bankAccount = decryptBankAccount(encryptionKeys, row.farmer_id, row.old_value);
    return { ...row, new_value: encryptBankAccount(encryptionKeys, row.farmer_id, bankAccount) };
  };

  let updatedCount = 0;
  for (const table of ENCRYPTED_TABLES) {
    let rows;
    do {
      rows = await selectValuesUnderOtherKeys(pool, table, keyId, REENCRYPTION_BATCH_SIZE);
      updatedCount += await replaceEncryptedValues(pool, table, rows.map(addNewValue));
    } while (rows.length > 0);
  }
  return updatedCount;
}
