import { runInTransaction } from "../../db/transaction.js";
import {
  ApiError,
  createFieldError,
  mapConstraintError,
  requireRecord,
} from "../../http/errors.js";
import { assertRole } from "../../http/scope.js";
import { diffFields } from "../audit/diff.js";
import { getFarmerInScope } from "../farmers/access.js";
import { insertNotifications, markNotificationsRead } from "../notifications/queries.js";
import { selectAdminIds, selectOperatorIds } from "../notifications/recipients.js";
import { getSiteInScope } from "../sites/access.js";
import { selectUser } from "../users/queries.js";
import * as queries from "./queries.js";

const MAX_NOTIFICATION_TEXT_LENGTH = 140;

export async function getThread(db, scope, threadId) {
  const { is_visible, ...thread } = requireRecord(
    await queries.selectThread(db, scope, threadId),
    "thread",
    threadId,
  );
  if (!is_visible)
    throw new ApiError(403, "forbidden", `thread ${threadId} is outside the caller's scope`);
  return thread;
}

/** Staff reach a farmer through the farmer's thread with their site, and each other directly. */
async function resolveUserThread(db, scope, userId) {
  assertRole(scope, "admin", "operator", "processor");
  const user = await selectUser(db, userId);
  requireRecord(user?.org_id === scope.orgId, "user", userId);
  if (user.farmer_id) {
    assertRole(scope, "admin", "operator");
    const { site_id } = await getFarmerInScope(db, scope, user.farmer_id);
    return { user_id: userId, site_id };
  }
  if (userId === scope.userId)
    throw createFieldError("user_id", "invalid", "must not be the caller");
  const [user_id, peer_id] = [userId, scope.userId].sort();
  return { user_id, peer_id };
}

/** Returns the caller's thread with `site_id` or `user_id`, creating it if needed. */
export async function openThread({ pool }, scope, { site_id, user_id }) {
  if (site_id) await getSiteInScope(pool, scope, site_id);
  const parties = site_id
    ? { user_id: scope.userId, site_id }
    : await resolveUserThread(pool, scope, user_id);
  return getThread(pool, scope, await queries.upsertThread(pool, scope, parties));
}

/** A site's messages notify its operators and the admins who wrote; without operators, all admins. */
async function listRecipientIds(db, scope, thread) {
  if (thread.peer_id) return [thread.user_id, thread.peer_id];
  const operatorIds = (await selectOperatorIds(db, scope, [thread.site_id])).filter(
    (id) => id !== thread.user_id,
  );
  const senderIds = await queries.selectSenderIds(db, scope, thread.id);
  const adminIds = (await selectAdminIds(db, scope)).filter(
    (id) => operatorIds.length === 0 || senderIds.includes(id),
  );
  return [...new Set([thread.user_id, ...operatorIds, ...adminIds])];
}

async function notifyOfMessage(client, scope, thread, { sender_name, body }) {
  const params = { sender_name, text: [...body].slice(0, MAX_NOTIFICATION_TEXT_LENGTH).join("") };
  const recipientIds = await listRecipientIds(client, scope, thread);
  await insertNotifications(
    client,
    scope,
    recipientIds
      .filter((id) => id !== scope.userId)
      .map((user_id) => ({ user_id, event: "new_message", record_id: thread.id, params })),
  );
}

/** `values.id` is an idempotency key. */
export function sendMessage({ pool, clock }, scope, values) {
  const createConflictError = () =>
    new ApiError(409, "id_conflict", `id ${values.id} belongs to another message`);

  return runInTransaction(pool, async (client) => {
    await queries.lockThread(client, scope, values.thread_id);
    const thread = await getThread(client, scope, values.thread_id);
    const stored = await queries.selectMessage(client, scope, values.id);
    const sent = { ...values, sender_id: scope.userId };
    if (stored && diffFields(stored, sent, ["thread_id", "sender_id", "body"]))
      throw createConflictError();
    if (stored) return { message: stored, isReplay: true };

    // The thread's lock does not exclude a concurrent use of the id in another thread.
    await mapConstraintError(
      queries.insertMessage(client, scope, values, clock.now()),
      "messages_pkey",
      createConflictError,
    );
    const message = await queries.selectMessage(client, scope, values.id);
    await queries.upsertThreadRead(client, scope, thread.id, message.sequence_number);
    await notifyOfMessage(client, scope, thread, message);
    return { message, isReplay: false };
  });
}

/** The thread's notifications stay unread while it has a message after `sequenceNumber`. */
export async function markThreadRead({ pool }, scope, threadId, sequenceNumber) {
  const { message_count } = await getThread(pool, scope, threadId);
  await queries.upsertThreadRead(pool, scope, threadId, Math.min(sequenceNumber, message_count));
  if (sequenceNumber >= message_count) await markNotificationsRead(pool, scope, threadId);
}
