// Stored form: base64 of the 12-byte IV, the 16-byte tag and the ciphertext. The farmer's id is
// the additional authenticated data, so a value copied to another farmer does not decrypt.
import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

const ALGORITHM = "aes-256-gcm";
const IV_BYTES = 12;
const TAG_BYTES = 16;

export function encryptBankAccount(encryptionKeys, farmerId, bankAccount) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, encryptionKeys[0], iv).setAAD(Buffer.from(farmerId));
  const ciphertext = Buffer.concat([cipher.update(bankAccount, "utf8"), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString("base64");
}

export function decryptBankAccount(encryptionKeys, farmerId, storedValue) {
  const bytes = Buffer.from(storedValue, "base64");
  for (const key of encryptionKeys) {
    const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, IV_BYTES), {
      authTagLength: TAG_BYTES,
    })
      .setAAD(Buffer.from(farmerId))
      .setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
    try {
      return Buffer.concat([
        decipher.update(bytes.subarray(IV_BYTES + TAG_BYTES)),
        decipher.final(),
      ]).toString();
    } catch {
      // Authentication failed under this key; try the next one.
    }
  }
  throw new Error(`No key in ENCRYPTION_KEYS decrypts the bank account of farmer ${farmerId}`);
}
