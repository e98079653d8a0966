import assert from "node:assert/strict";
import { test } from "node:test";
import { addDaysToDate } from "@doodhbahi/domain/dates";
import { sendDueDigests } from "../src/modules/notifications/digest.js";
import {
  buildCollection,
  createCollection,
  createFarmer,
  createSite,
  createStaffClient,
  readBody,
} from "./support/fixtures.js";
import { pickColumns, readNotifications } from "./support/lists.js";
import { createNetwork } from "./support/network.js";
import { server } from "./support/testServer.js";

server.clock.setTime("2026-06-05T06:00:00+05:30");

function uploadCollections(admin, farmer, count, buildValues) {
  const items = Array.from({ length: count }, (_, index) =>
    buildCollection(farmer, buildValues(index)),
  );
  return readBody(admin.post("/collections/batch", { items }));
}

/** Records a collection on each of the `dayCount` days before 5 June. */
function addHistory(admin, farmer, { dayCount = 4, shift = "morning" } = {}) {
  return uploadCollections(admin, farmer, dayCount, (index) => ({
    date: addDaysToDate("2026-06-04", -index),
    shift,
  }));
}

/** Runs the digest job at `localTime` on 5 June and returns the bodies of the client's digests. */
async function readDigestsAt(localTime, client) {
  server.clock.setTime(`2026-06-05T${localTime}:00+05:30`);
  await sendDueDigests(server);
  return (await readNotifications(client, "shift_digest")).map(({ body }) => body);
}

test("names a regular site that sent nothing", async () => {
  const { admin, farmers } = await createNetwork(server);
  await addHistory(admin, farmers.a);

  await readDigestsAt("11:00", admin);

  assert.deepEqual(
    pickColumns(await readNotifications(admin, "shift_digest"), "title", "body", "record_type"),
    [["Shift report: 5 Jun, morning", "Nothing received from: Rampur", "planning"]],
  );
});

test("waits until the shift is over in the organisation's zone", async () => {
  const { admin, farmers } = await createNetwork(server);
  await addHistory(admin, farmers.a);

  assert.deepEqual(await readDigestsAt("10:59", admin), []);
});

test("sends nothing if every regular site reported", async () => {
  const { admin, farmers } = await createNetwork(server);
  await addHistory(admin, farmers.a);
  await createCollection(admin, farmers.a);

  assert.deepEqual(await readDigestsAt("11:00", admin), []);
});

test("ignores a site that reported on only 3 of the last 7 days", async () => {
  const { admin, farmers } = await createNetwork(server);
  await addHistory(admin, farmers.a, { dayCount: 3 });

  assert.deepEqual(await readDigestsAt("11:00", admin), []);
});

test("sends one digest per shift however often the job runs", async () => {
  const { admin, farmers } = await createNetwork(server);
  await addHistory(admin, farmers.a);
  await addHistory(admin, farmers.c, { shift: "evening" });

  for (const localTime of ["11:00", "11:01", "21:00"]) await readDigestsAt(localTime, admin);

  assert.deepEqual(await readDigestsAt("23:59", admin), [
    "Nothing received from: Sonpur",
    "Nothing received from: Rampur",
  ]);
});

for (const [rejectedCount, totalCount, expectedBodies] of [
  [3, 30, ["Many rejections at: Rampur"]],
  [3, 31, []],
  [2, 2, []],
]) {
  const verb = expectedBodies.length > 0 ? "reports" : "ignores";
  test(`${verb} ${rejectedCount} rejections among ${totalCount} collections`, async () => {
    const { admin, farmers } = await createNetwork(server);
    await uploadCollections(admin, farmers.a, totalCount, (index) =>
      index < rejectedCount ? { reject_reason: "sour" } : { is_override: true },
    );

    assert.deepEqual(await readDigestsAt("11:00", admin), expectedBodies);
  });
}

test("tells a processor only of their sites and descendants", async () => {
  const { admin, cooler, farmers } = await createNetwork(server);
  const processor = await createStaffClient(admin, "processor", [cooler]);
  await addHistory(admin, farmers.a);
  await addHistory(admin, farmers.c);

  assert.deepEqual(await readDigestsAt("11:00", processor), ["Nothing received from: Rampur"]);
});

test("sends no digest to an operator", async () => {
  const { admin, rampur, farmers } = await createNetwork(server);
  const operator = await createStaffClient(admin, "operator", [rampur]);
  await addHistory(admin, farmers.a);

  assert.deepEqual(await readDigestsAt("11:00", operator), []);
});

test("names five sites and counts the rest", async () => {
  const { admin } = await createNetwork(server);
  for (const name of "ABCDEFG")
    await addHistory(admin, await createFarmer(admin, await createSite(admin, { name })));

  assert.deepEqual(await readDigestsAt("11:00", admin), [
    "Nothing received from: A, B, C, D, E and 2 more",
  ]);
});
