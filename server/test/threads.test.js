import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createAdmin,
  createFarmer,
  createFarmerClient,
  createSite,
  createStaffClient,
  readBody,
} from "./support/fixtures.js";
import { pickColumns, readAllItems } from "./support/lists.js";
import { server } from "./support/testServer.js";
import { buildMessage, createFarmerThread, openThread, sendMessage } from "./support/threads.js";

// Tests that change this thread or list the staff create their own dairy.
const dairy = await createFarmerThread(server);
await sendMessage(dairy.farmerClient, dairy.thread);

/** Returns the status of each route that takes the id of `thread`. */
async function listAccessStatuses(client, thread) {
  const responses = await Promise.all([
    client.get(`/threads/${thread.id}`),
    client.get("/messages", { thread_id: thread.id }),
    client.post("/messages", buildMessage(thread)),
    client.post(`/threads/${thread.id}/read`, { sequence_number: 1 }),
  ]);
  return responses.map(({ status }) => status);
}

const OUTSIDERS = [
  [
    "another farmer of the site",
    403,
    await createFarmerClient(dairy.admin, await createFarmer(dairy.admin, dairy.site)),
  ],
  [
    "another site's operator",
    403,
    await createStaffClient(dairy.admin, "operator", [await createSite(dairy.admin)]),
  ],
  ["the site's processor", 403, await createStaffClient(dairy.admin, "processor", [dairy.site])],
  ["a processor of all sites", 403, await createStaffClient(dairy.admin, "processor")],
  ["another organisation's admin", 404, await createAdmin(server)],
];

for (const [name, expectedStatus, client] of OUTSIDERS) {
  test(`refuses a farmer's thread to ${name}`, async () => {
    assert.deepEqual(await listAccessStatuses(client, dairy.thread), Array(4).fill(expectedStatus));
  });

  test(`neither lists nor counts a farmer's thread for ${name}`, async () => {
    const { count } = await readBody(client.get("/messages/unread-count"));

    assert.deepEqual([await readAllItems(client, "/threads"), count], [[], 0]);
  });
}

for (const [name, client, expectedTitle] of [
  ["the farmer", dairy.farmerClient, "Rampur"],
  ["the site's operator", dairy.operator, "Test Farmer"],
  ["an admin", dairy.admin, "Test Farmer"],
]) {
  test(`lists a farmer's thread for ${name} under the other party's name`, async () => {
    assert.deepEqual(pickColumns(await readAllItems(client, "/threads"), "title", "last_message"), [
      [expectedTitle, "My fat looks wrong"],
    ]);
  });
}

test("opens the farmer's site thread when staff write to a farmer", async () => {
  const thread = await openThread(dairy.operator, { user_id: dairy.farmer.user_id });

  assert.equal(thread.id, dairy.thread.id);
});

for (const [name, client, parties] of [
  ["a farmer with a user", dairy.farmerClient, { user_id: dairy.admin.user.id }],
  [
    "a farmer with another site",
    dairy.farmerClient,
    { site_id: (await createSite(dairy.admin)).id },
  ],
  [
    "a processor with a farmer",
    await createStaffClient(dairy.admin, "processor"),
    { user_id: dairy.farmer.user_id },
  ],
]) {
  test(`refuses to open a thread of ${name}`, async () => {
    assert.equal((await client.post("/threads", parties)).status, 403);
  });
}

test("refuses a thread with oneself", async () => {
  const { status, body } = await dairy.admin.post("/threads", { user_id: dairy.admin.user.id });

  assert.deepEqual([status, body.error.fields], [400, { user_id: "invalid" }]);
});

test("gives two staff users one thread when both open it at once", async () => {
  const [first, second] = await Promise.all([
    openThread(dairy.admin, { user_id: dairy.operator.user.id }),
    openThread(dairy.operator, { user_id: dairy.admin.user.id }),
  ]);

  assert.equal(first.id, second.id);
});

test("refuses a thread between two other staff users to an admin", async () => {
  const processor = await createStaffClient(dairy.admin, "processor");

  const thread = await openThread(processor, { user_id: dairy.operator.user.id });

  assert.deepEqual(await listAccessStatuses(dairy.admin, thread), [403, 403, 403, 403]);
});

test("delivers a processor's message to the site's operator", async () => {
  const { admin, site, operator } = await createFarmerThread(server);
  const processor = await createStaffClient(admin, "processor");

  await sendMessage(processor, await openThread(processor, { site_id: site.id }));

  assert.deepEqual(pickColumns(await readAllItems(operator, "/threads"), "title", "unread_count"), [
    ["Test processor", 1],
  ]);
});

test("pages through threads by their latest message", async () => {
  const { admin, operator, thread } = await createFarmerThread(server);
  await sendMessage(operator, thread, "First");
  await sendMessage(operator, await openThread(operator, { user_id: admin.user.id }), "Second");
  await sendMessage(operator, thread, "Third");

  const threads = await readAllItems(operator, "/threads", { limit: 1 });

  assert.deepEqual(pickColumns(threads, "last_message"), [["Third"], ["Second"]]);
});

test("deletes a user whose only thread is empty, on either side of it", async () => {
  const admin = await createAdmin(server);
  const statuses = [];
  for (const side of ["user_id", "peer_id"]) {
    const { user } = await createStaffClient(admin, "processor");
    const thread = await openThread(await createStaffClient(admin, "processor"), {
      user_id: user.id,
    });
    statuses.push((await admin.delete(`/users/${thread[side]}`)).status);
  }

  assert.deepEqual(statuses, [204, 204]);
});

test("lists the other active staff as contacts, without their details", async () => {
  const { admin, operator } = await createFarmerThread(server);
  const { user } = await createStaffClient(admin, "processor");
  await readBody(admin.patch(`/users/${user.id}`, { active: false }));

  assert.deepEqual(await readAllItems(operator, "/contacts", { limit: 1 }), [
    { id: admin.user.id, name: "Test Admin", role: "admin" },
  ]);
});
