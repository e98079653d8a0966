import argon2 from "argon2";

// OWASP's Argon2id parameters: 19 MiB, 2 iterations, 1 lane.
const HASH_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export function hashPassword(password) {
  return argon2.hash(password, HASH_OPTIONS);
}

/** Takes as long without a `passwordHash`, so timing does not reveal whether an account exists. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return argon2.verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
