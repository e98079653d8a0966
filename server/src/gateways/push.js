import { selectPushTokens, upsertPushToken } from "../modules/notifications/queries.js";
import { postToWebhook } from "./webhook.js";

/** @param deliver receives `{ tokens, title, body, data }` for the devices of one user */
export function createPushGateway(pool, deliver) {
  return {
    registerToken: (userId, token, sessionId) =>
      upsertPushToken(pool, { userId, token, sessionId }),
    async send(userId, title, body, data) {
      const tokens = await selectPushTokens(pool, userId);
      if (tokens.length > 0) await deliver({ tokens, title, body, data });
    },
  };
}

/** Returns null without PUSH_WEBHOOK_URL; the app then polls the inbox. */
export function createWebhookPushGateway(pool, { pushWebhookUrl }) {
  return pushWebhookUrl
    ? createPushGateway(pool, (payload) => postToWebhook(pushWebhookUrl, payload))
    : null;
}
