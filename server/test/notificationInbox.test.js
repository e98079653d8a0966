import assert from "node:assert/strict";
import { test } from "node:test";
import { createCollection, readBody } from "./support/fixtures.js";
import { createFarmerWithEmptyInbox, uploadDailyCollections } from "./support/inbox.js";
import { readAllItems } from "./support/lists.js";
import { server } from "./support/testServer.js";

async function createInbox(notificationCount) {
  const dairy = await createFarmerWithEmptyInbox(server);
  const collectionIds = await uploadDailyCollections(dairy, notificationCount);
  const { items } = await readBody(dairy.farmerClient.get("/notifications"));
  return { ...dairy, collectionIds, newestPath: `/notifications/${items[0].id}` };
}

async function readUnreadCount(client) {
  return (await readBody(client.get("/notifications/unread-count"))).count;
}

test("pages through the notifications of one batch, newest first", async () => {
  const { farmerClient, collectionIds } = await createInbox(20);

  const notifications = await readAllItems(farmerClient, "/notifications", { limit: 3 });

  assert.deepEqual(
    notifications.map(({ record_id }) => record_id),
    collectionIds.toReversed(),
  );
});

test("marks one notification as read", async () => {
  const { farmerClient, newestPath } = await createInbox(3);

  const { body } = await farmerClient.patch(newestPath, { read: true });

  assert.deepEqual([body.read, await readUnreadCount(farmerClient)], [true, 2]);
});

test("marks all notifications as read", async () => {
  const { farmerClient } = await createInbox(3);

  await farmerClient.post("/notifications/read");

  assert.equal(await readUnreadCount(farmerClient), 0);
});

test("leaves another user's inbox unread", async () => {
  const { admin, farmerClient } = await createInbox(3);

  await readBody(admin.post("/notifications/read"));

  assert.equal(await readUnreadCount(farmerClient), 3);
});

test("hides a farmer's notification even from an admin", async () => {
  const { admin, newestPath } = await createInbox(1);

  const { status } = await admin.patch(newestPath, { read: true });

  assert.equal(status, 404);
});

test("stops counting at 100 unread notifications", async () => {
  const { farmerClient } = await createInbox(101);

  assert.equal(await readUnreadCount(farmerClient), 100);
});

test("formats a stored notification for the recipient's current language", async () => {
  const { admin, farmer, farmerClient } = await createFarmerWithEmptyInbox(server);
  await createCollection(admin, farmer);

  await readBody(farmerClient.patch("/me", { language: "hi" }));

  const [notification] = await readAllItems(farmerClient, "/notifications");
  assert.match(notification.title, /5 जून/);
});
