import assert from "node:assert/strict";
import { test } from "node:test";
import { createWebhookPushGateway } from "../src/gateways/push.js";
import { createLogger } from "../src/logger.js";
import { sendPendingPushes } from "../src/modules/notifications/service.js";
import { createTestServer } from "./support/createTestServer.js";
import { createAdmin, createCollection, createFarmerClient, readBody } from "./support/fixtures.js";
import { createFarmerWithEmptyInbox, uploadDailyCollections } from "./support/inbox.js";
import { pickColumns, readAllItems } from "./support/lists.js";
import { startUnresponsiveServer, startWebhookServer } from "./support/loopbackServers.js";
import { server } from "./support/testServer.js";
import { waitUntil } from "./support/waitUntil.js";

async function createFarmerWithToken() {
  const dairy = await createFarmerWithEmptyInbox(server);
  await readBody(dairy.farmerClient.post("/push-token", { token: "first-phone" }));
  return dairy;
}

async function addSecondPhone({ admin, farmer }) {
  const secondClient = await createFarmerClient(admin, farmer);
  await readBody(secondClient.post("/push-token", { token: "second-phone" }));
}

/** Runs the push job and returns what it sent. */
async function flushOutbox() {
  await sendPendingPushes(server);
  return server.gateways.push.sentMessages.splice(0);
}

function flushOutboxToWebhook(pushWebhookUrl) {
  return sendPendingPushes({
    ...server,
    gateways: { push: createWebhookPushGateway(server.pool, { pushWebhookUrl }) },
    logger: createLogger({ level: "silent" }),
  });
}

test("pushes the text and ids of the inbox row", async () => {
  const { admin, farmer, farmerClient } = await createFarmerWithToken();
  const collection = await createCollection(admin, farmer);
  const [{ id }] = await readAllItems(farmerClient, "/notifications");

  assert.deepEqual(await flushOutbox(), [
    {
      tokens: ["first-phone"],
      title: "Milk recorded: 5 Jun, morning",
      body: "10 L, fat 4.2, SNF 8.6: ₹420.00",
      data: { id, user_id: farmer.user_id, record_type: "collection", record_id: collection.id },
    },
  ]);
});

test("pushes each notification once when several jobs run concurrently", async () => {
  const collectionIds = await uploadDailyCollections(await createFarmerWithToken(), 50);

  const pushes = (await Promise.all([flushOutbox(), flushOutbox(), flushOutbox()])).flat();

  assert.deepEqual(pushes.map(({ data }) => data.record_id).sort(), collectionIds.sort());
});

test("pushes to every device of the user", async () => {
  const dairy = await createFarmerWithToken();
  await addSecondPhone(dairy);
  await uploadDailyCollections(dairy, 1);

  const [{ tokens }] = await flushOutbox();

  assert.deepEqual(tokens.sort(), ["first-phone", "second-phone"]);
});

test("replaces the token of a device that registers again", async () => {
  const dairy = await createFarmerWithToken();
  await dairy.farmerClient.post("/push-token", { token: "renewed" });
  await uploadDailyCollections(dairy, 1);

  assert.deepEqual(pickColumns(await flushOutbox(), "tokens"), [[["renewed"]]]);
});

test("sends a pending push only to the devices that are still signed in", async () => {
  const dairy = await createFarmerWithToken();
  await addSecondPhone(dairy);
  await uploadDailyCollections(dairy, 1);

  await dairy.farmerClient.post("/auth/logout");

  assert.deepEqual(pickColumns(await flushOutbox(), "tokens"), [[["second-phone"]]]);
});

test("pushes nothing after the device withdraws its token", async () => {
  const dairy = await createFarmerWithToken();
  await dairy.farmerClient.delete("/push-token");
  await uploadDailyCollections(dairy, 1);

  assert.deepEqual(await flushOutbox(), []);
});

test("pushes nothing to a deactivated farmer", async () => {
  const dairy = await createFarmerWithToken();
  await uploadDailyCollections(dairy, 1);
  await dairy.admin.patch(`/farmers/${dairy.farmer.id}`, { active: false });

  assert.deepEqual(await flushOutbox(), []);
});

test("does not push a notification that the user has already read", async () => {
  const dairy = await createFarmerWithToken();
  await uploadDailyCollections(dairy, 1);
  await dairy.farmerClient.post("/notifications/read");

  assert.deepEqual(await flushOutbox(), []);
});

test("keeps the inbox row of a failed push", async (context) => {
  const webhook = await startWebhookServer({ status: 500 });
  context.after(webhook.close);
  const dairy = await createFarmerWithToken();
  const [collectionId] = await uploadDailyCollections(dairy, 1);

  await flushOutboxToWebhook(webhook.url);

  const notifications = await readAllItems(dairy.farmerClient, "/notifications");
  assert.deepEqual(pickColumns(notifications, "record_id", "read"), [[collectionId, false]]);
});

test("tries each push once although the webhook fails", async (context) => {
  const webhook = await startWebhookServer({ status: 500 });
  context.after(webhook.close);
  await uploadDailyCollections(await createFarmerWithToken(), 10);

  await flushOutboxToWebhook(webhook.url);
  await flushOutboxToWebhook(webhook.url);

  assert.equal(webhook.requests.length, 10);
});

test("saves a collection while the webhook does not respond", async (context) => {
  const webhook = await startUnresponsiveServer();
  context.after(webhook.close);
  const dairy = await createFarmerWithToken();
  await uploadDailyCollections(dairy, 20);
  const flush = flushOutboxToWebhook(`http://${webhook.host}`);
  await waitUntil(() => webhook.sockets.size > 0);

  const collection = await Promise.race([createCollection(dairy.admin, dairy.farmer), flush]);

  webhook.close();
  await flush;
  assert.equal(collection.status, "accepted");
});

test("tells the app to poll if the server has no push gateway", async (context) => {
  const pollingServer = await createTestServer({ gateways: { push: null } });
  context.after(() => pollingServer.close());
  const admin = await createAdmin(pollingServer);

  const { body } = await admin.post("/push-token", { token: "first-phone" });

  assert.deepEqual(body, { push_enabled: false });
});
