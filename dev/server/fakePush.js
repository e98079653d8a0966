import { createPushGateway } from "@doodhbahi/server/src/gateways/push.js";

/** Records each push in `sentMessages` instead of delivering it. */
export function createFakePushGateway(pool) {
  const sentMessages = [];
  return {
    ...createPushGateway(pool, async (message) => sentMessages.push(message)),
    sentMessages,
  };
}
