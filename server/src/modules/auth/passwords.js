import argon2 from "argon2";

// Of OWASP's equivalent Argon2id settings, this is the one above 32 MiB. glibc returns a block of
// that size to the system, whereas it would keep a smaller one resident in each worker thread.
const HASH_OPTIONS = { memoryCost: 46 * 1024, timeCost: 1, parallelism: 1 };

export function hashPassword(password) {
  return argon2.hash(password, HASH_OPTIONS);
}

/** Takes as long without a `passwordHash`, so timing does not reveal whether an account exists. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return argon2.verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
