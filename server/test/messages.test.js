import assert from "node:assert/strict";
import { test } from "node:test";
import { readBody } from "./support/fixtures.js";
import { pickColumns, readAllItems, readNotifications } from "./support/lists.js";
import { server } from "./support/testServer.js";
import { buildMessage, createFarmerThread, openThread, sendMessage } from "./support/threads.js";

/** Creates a farmer's thread in which the farmer has sent `bodies`. */
async function createThreadWith(...bodies) {
  const dairy = await createFarmerThread(server);
  for (const body of bodies) await sendMessage(dairy.farmerClient, dairy.thread, body);
  return dairy;
}

async function readUnreadCount(client) {
  return (await readBody(client.get("/messages/unread-count"))).count;
}

function markRead(client, thread, sequence_number) {
  return readBody(client.post(`/threads/${thread.id}/read`, { sequence_number }));
}

async function readMessageNotifications(client, ...fields) {
  return pickColumns(await readNotifications(client, "new_message"), ...fields);
}

test("pages through a thread newest first", async () => {
  const { operator, thread } = await createThreadWith("One", "Two");
  await sendMessage(operator, thread, "Three");

  const messages = await readAllItems(operator, "/messages", { thread_id: thread.id, limit: 2 });

  assert.deepEqual(pickColumns(messages, "sender_name", "body"), [
    ["Test operator", "Three"],
    ["Test Farmer", "Two"],
    ["Test Farmer", "One"],
  ]);
});

test("numbers concurrent messages without gaps", async () => {
  const { admin, operator, farmerClient, thread } = await createThreadWith();

  const messages = await Promise.all(
    [admin, operator, farmerClient, farmerClient].map((client) => sendMessage(client, thread)),
  );

  assert.deepEqual(messages.map((message) => message.sequence_number).sort(), [1, 2, 3, 4]);
});

test("stores concurrent retries of a message once", async () => {
  const { farmerClient, thread } = await createThreadWith();
  const message = buildMessage(thread);

  const responses = await Promise.all([1, 2, 3].map(() => farmerClient.post("/messages", message)));

  assert.deepEqual(responses.map(({ status, body }) => [status, body.sequence_number]).sort(), [
    [200, 1],
    [200, 1],
    [201, 1],
  ]);
});

test("notifies once of a retried message", async () => {
  const { operator, farmerClient, thread } = await createThreadWith();
  const message = buildMessage(thread, "Hello");

  await farmerClient.post("/messages", message);
  await farmerClient.post("/messages", message);

  assert.deepEqual(await readMessageNotifications(operator, "title", "body", "record_id"), [
    ["Message from Test Farmer", "Hello", thread.id],
  ]);
});

test("refuses the id of another sender's message", async () => {
  const { operator, farmerClient, thread } = await createThreadWith();
  const { id } = await sendMessage(operator, thread);

  const { status, body } = await farmerClient.post("/messages", { ...buildMessage(thread), id });

  assert.deepEqual([status, body.error.code], [409, "id_conflict"]);
});

test("refuses a stored id with another body", async () => {
  const { operator, thread } = await createThreadWith();
  const { id } = await sendMessage(operator, thread, "Feed has arrived");

  const { status, body } = await operator.post("/messages", {
    ...buildMessage(thread, "No feed"),
    id,
  });

  assert.deepEqual([status, body.error.code], [409, "id_conflict"]);
});

test("refuses one of two concurrent uses of an id in different threads", async () => {
  const { admin, operator, thread } = await createThreadWith();
  const otherThread = await openThread(operator, { user_id: admin.user.id });
  const message = buildMessage(thread);

  const responses = await Promise.all([
    operator.post("/messages", message),
    operator.post("/messages", { ...message, thread_id: otherThread.id }),
  ]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
});

for (const [name, text, expectedStatus] of [
  ["2,000 characters", "क".repeat(2000), 201],
  ["2,001 characters", "क".repeat(2001), 400],
  ["only spaces", "  ", 400],
]) {
  test(`responds ${expectedStatus} to a message of ${name}`, async () => {
    const { farmerClient, thread } = await createThreadWith();

    const { status } = await farmerClient.post("/messages", buildMessage(thread, text));

    assert.equal(status, expectedStatus);
  });
}

test("counts messages as unread for everyone but their sender", async () => {
  const { admin, operator, farmerClient } = await createThreadWith("One", "Two");

  const counts = await Promise.all([admin, operator, farmerClient].map(readUnreadCount));

  assert.deepEqual(counts, [2, 2, 0]);
});

test("keeps a separate read position for each user", async () => {
  const { admin, operator, thread } = await createThreadWith("One", "Two", "Three");

  await markRead(operator, thread, 2);

  assert.deepEqual(await Promise.all([admin, operator].map(readUnreadCount)), [3, 1]);
});

test("never moves a read position back", async () => {
  const { operator, thread } = await createThreadWith("One", "Two");
  await markRead(operator, thread, 2);

  await markRead(operator, thread, 1);

  assert.equal(await readUnreadCount(operator), 0);
});

test("does not mark future messages as read", async () => {
  const { operator, farmerClient, thread } = await createThreadWith("One");
  await markRead(operator, thread, 99);

  await sendMessage(farmerClient, thread);

  assert.equal(await readUnreadCount(operator), 1);
});

test("marks a thread's notifications as read with its last message", async () => {
  const { operator, thread } = await createThreadWith("One", "Two");

  await markRead(operator, thread, 2);

  assert.deepEqual(await readMessageNotifications(operator, "read"), [[true], [true]]);
});

test("leaves the notification of an unread message unread", async () => {
  const { operator, thread } = await createThreadWith("One", "Two");

  await markRead(operator, thread, 1);

  const [newest] = await readMessageNotifications(operator, "body", "read");
  assert.deepEqual(newest, ["Two", false]);
});

test("notifies the farmer of a reply but not of their own message", async () => {
  const { operator, farmerClient, thread } = await createThreadWith("Question");

  await sendMessage(operator, thread, "Answer");

  assert.deepEqual(await readMessageNotifications(farmerClient, "body"), [["Answer"]]);
});

test("notifies an admin only after they have written in a site's thread", async () => {
  const { admin, farmerClient, thread } = await createThreadWith("Before");
  await sendMessage(admin, thread);

  await sendMessage(farmerClient, thread, "After");

  assert.deepEqual(await readMessageNotifications(admin, "body"), [["After"]]);
});

test("notifies the admins if the site has no active operator", async () => {
  const { admin, operator, farmerClient, thread } = await createThreadWith();
  await readBody(admin.patch(`/users/${operator.user.id}`, { active: false }));

  await sendMessage(farmerClient, thread, "Hello");

  assert.deepEqual(await readMessageNotifications(admin, "body"), [["Hello"]]);
});

test("shortens a notification without splitting a surrogate pair", async () => {
  const { operator } = await createThreadWith(`a${"🐄".repeat(200)}`);

  assert.deepEqual(await readMessageNotifications(operator, "body"), [[`a${"🐄".repeat(139)}`]]);
});
