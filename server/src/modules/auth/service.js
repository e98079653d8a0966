import { runInTransaction } from "../../db/transaction.js";
import { ApiError, createFieldError } from "../../http/errors.js";
import { insertAuditEvents } from "../audit/queries.js";
import { getOrganisation } from "../organisations/service.js";
import {
  hasCurrentPasswordHash,
  insertUser,
  selectActiveUserIds,
  selectCredentials,
  selectUser,
  updatePasswordHash,
} from "../users/queries.js";
import { mapDuplicateEmailError } from "../users/service.js";
import { consumeCode } from "./codes.js";
import { hashPassword, verifyPassword } from "./passwords.js";
import { deleteUserCredentials } from "./queries.js";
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
  const userId = await mapDuplicateEmailError(insertUser(context.pool, user));
  return startSession(context, userId);
}

export async function signInWithPassword(context, { email, password }) {
  const credentials = await selectCredentials(context.pool, email);
  if (await verifyPassword(credentials?.password_hash, password)) {
    const session = await startSession(context, credentials.id);
    // A password change during the verification ended only the sessions that existed by then.
    if (await hasCurrentPasswordHash(context.pool, credentials)) return session;
  }
  throw new ApiError(401, "invalid_credentials", "email or password is wrong");
}

/** Consumes `code` and returns the ids of the accounts that it opens. */
async function findUserIdsByCode(context, destination, code) {
  const { user_id } = await consumeCode(context, destination, code);
  const userIds = await selectActiveUserIds(context.pool, destination, user_id);
  // The caller has proven that they own `destination`, so this reveals nothing about others.
  if (userIds.length === 0)
    throw new ApiError(401, "no_account", "No active account has this phone or email");
  return userIds;
}

export async function signInWithCode(context, destination, code) {
  const userIds = await findUserIdsByCode(context, destination, code);
  return Promise.all(userIds.map((userId) => startSession(context, userId)));
}

async function replacePassword({ pool }, userId, password, keptSessionId) {
  const passwordHash = await hashPassword(password);
  await runInTransaction(pool, async (client) => {
    await updatePasswordHash(client, userId, passwordHash);
    await deleteUserCredentials(client, userId, keptSessionId);
    const { org_id, name } = await selectUser(client, userId);
    if (!org_id) return;
    await insertAuditEvents(client, { orgId: org_id, userId }, [
      { record_type: "user", record_id: userId, record_name: name, action: "password_changed" },
    ]);
  });
}

export async function resetPassword(context, { email, code, password }) {
  const [userId] = await findUserIdsByCode(context, email, code);
  await replacePassword(context, userId, password);
  return startSession(context, userId);
}

export async function changePassword(context, scope, { current_password, password }) {
  const { email } = await selectUser(context.pool, scope.userId);
  const credentials = await selectCredentials(context.pool, email);
  if (!(await verifyPassword(credentials?.password_hash, current_password))) {
    throw createFieldError("current_password", "wrong_password", "is wrong");
  }
  await replacePassword(context, scope.userId, password, scope.sessionId);
}
