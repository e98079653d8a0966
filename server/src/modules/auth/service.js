import { ApiError, mapConstraintError } from "../../http/errors.js";
import { getOrganisation } from "../organisations/service.js";
import { insertUser, selectCredentials, selectUser } from "../users/queries.js";
import { consumeCode } from "./codes.js";
import { hashPassword, verifyPassword } from "./passwords.js";
import { createSessionToken } from "./sessions.js";

/** Returns `{ user, organisation }`; `organisation` is null until a new admin creates one. */
export async function getAccount(context, userId) {
  const user = await selectUser(context.pool, userId);
  return { user, organisation: user.org_id && (await getOrganisation(context, user.org_id)) };
}

/** Returns `{ token, user, organisation }` for a new session. */
export async function startSession(context, userId) {
  const account = await getAccount(context, userId);
  return { token: await createSessionToken(context, account.user), ...account };
}

export async function registerAdmin(context, { name, email, password, code, language }) {
  await consumeCode(context, email, code);
  const user = {
    role: "admin",
    name,
    email,
    language,
    password_hash: await hashPassword(password),
  };
  const userId = await mapConstraintError(
    insertUser(context.pool, user),
    "users_email_key",
    () => new ApiError(409, "duplicate_email", "email already has an account"),
  );
  return startSession(context, userId);
}

export async function signInWithPassword(context, { email, password }) {
  const credentials = await selectCredentials(context.pool, email);
  if (!(await verifyPassword(credentials?.password_hash, password))) {
    throw new ApiError(401, "invalid_credentials", "email or password is wrong");
  }
  return startSession(context, credentials.id);
}
