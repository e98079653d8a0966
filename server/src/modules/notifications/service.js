import { claimPendingPushes } from "./queries.js";
import { renderNotification } from "./render.js";

// Each push briefly takes a database connection, so this stays below the pool size.
const PUSH_CONCURRENCY = 8;

async function sendPush({ gateways, logger }, row) {
  try {
    const { id, user_id, title, body, record_type, record_id } = renderNotification(row, row);
    await gateways.push?.send(user_id, title, body, { id, user_id, record_type, record_id });
  } catch (error) {
    logger.warn({ err: error, notification_id: row.id }, "Push failed");
  }
}

/** Empties the outbox. A push is tried once: a retry could show it twice, and the inbox has it. */
export async function sendPendingPushes(context, signal) {
  let rows;
  do {
    rows = await claimPendingPushes(context.pool, PUSH_CONCURRENCY);
    await Promise.all(rows.filter((row) => !row.read).map((row) => sendPush(context, row)));
  } while (rows.length === PUSH_CONCURRENCY && !signal?.aborted);
}
