// Stored form: "<key id>:<base64 of the 12-byte IV, the 16-byte tag and the ciphertext>". The
// farmer's id is the additional authenticated data, so a value copied to another farmer is invalid.
import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";

const ALGORITHM = "aes-256-gcm";
const IV_BYTES = 12;
const TAG_BYTES = 16;

export function getKeyId(key) {
  return createHash("sha256").update(key).digest("hex").slice(0, 8);
}

export function encryptBankAccount([key], farmerId, bankAccount) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(Buffer.from(farmerId));
  const ciphertext = Buffer.concat([cipher.update(bankAccount, "utf8"), cipher.final()]);
  return `${getKeyId(key)}:${Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString("base64")}`;
}

function decryptBytes(key, farmerId, bytes) {
  const iv = bytes.subarray(0, IV_BYTES);
  const tag = bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES);
  const ciphertext = bytes.subarray(IV_BYTES + TAG_BYTES);
  const decipher = createDecipheriv(ALGORITHM, key, iv, { authTagLength: TAG_BYTES })
    .setAAD(Buffer.from(farmerId))
    .setAuthTag(tag);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
}

export function decryptBankAccount(encryptionKeys, farmerId, storedValue) {
  const [keyId, payload] = storedValue.split(":");
  const key = encryptionKeys.find((candidate) => getKeyId(candidate) === keyId);
  if (!key) {
    throw new Error(`ENCRYPTION_KEYS lacks key ${keyId}, which encrypts stored bank accounts`);
  }
  try {
    return decryptBytes(key, farmerId, Buffer.from(payload, "base64")).toString();
  } catch (error) {
    throw new Error(`ENCRYPTION_KEYS cannot decrypt the bank account of farmer ${farmerId}`, {
      cause: error,
    });
  }
}
