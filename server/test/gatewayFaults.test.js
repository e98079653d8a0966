// The production process with an SMTP server and webhooks that hang or fail.
import assert from "node:assert/strict";
import { test } from "node:test";
import { generatePhone, sendConcurrently } from "./support/accountFixtures.js";
import { closeAfterTest, startProcessForTest, waitForLogEntry } from "./support/deployment.js";
import {
  createClient,
  createCollection,
  createDairy,
  createFarmer,
  createFarmerClient,
  generateEmail,
} from "./support/fixtures.js";
import { startResettingServer, startUnresponsiveServer } from "./support/loopbackServers.js";
import { server } from "./support/testServer.js";
import { waitUntil } from "./support/waitUntil.js";

// More than the pool's 10 connections, so deliveries that held one would block other requests.
const DELIVERY_COUNT = 12;

const { admin, site } = await createDairy(server);

/** Starts a process whose SMTP server and webhooks are all `peerPromise`'s server. */
async function startProcessWithPeer(t, peerPromise) {
  const peer = await closeAfterTest(t, peerPromise);
  const serverProcess = await startProcessForTest(t, server.config.databaseUrl, {
    SMTP_URL: `smtp://${peer.host}`,
    SMS_WEBHOOK_URL: `http://${peer.host}/sms`,
    PUSH_WEBHOOK_URL: `http://${peer.host}/push`,
  });
  return { peer, serverProcess, client: createClient(serverProcess, admin) };
}

async function createFarmerWithDevice() {
  const farmer = await createFarmer(admin, site);
  const farmerClient = await createFarmerClient(admin, farmer);
  await farmerClient.post("/push-token", { token: "device-token" });
  return { farmer, farmerClient };
}

const CODE_CHANNELS = {
  "SMTP server": async () => ({ email: generateEmail() }),
  "SMS webhook": async () => ({
    phone: (await createFarmer(admin, site, { phone: generatePhone() })).phone,
  }),
};

for (const [channelName, createRecipient] of Object.entries(CODE_CHANNELS)) {
  test(`serves requests while deliveries wait for an unresponsive ${channelName}`, async (t) => {
    const { peer, client } = await startProcessWithPeer(t, startUnresponsiveServer());
    await sendConcurrently(DELIVERY_COUNT, async () =>
      client.post("/auth/otp/request", await createRecipient()),
    );
    await waitUntil(() => peer.sockets.size === DELIVERY_COUNT);

    const collection = await createCollection(client, await createFarmer(client, site));

    assert.deepEqual([collection.status, peer.sockets.size], ["accepted", DELIVERY_COUNT]);
  });

  test(`logs a failure of the ${channelName} and keeps serving`, async (t) => {
    const { serverProcess, client } = await startProcessWithPeer(t, startResettingServer());

    const { status } = await client.post("/auth/otp/request", await createRecipient());

    await waitForLogEntry(serverProcess, "Code delivery failed");
    assert.deepEqual([status, (await client.get("/health")).status], [202, 200]);
  });
}

test("keeps a notification in the inbox when the push webhook fails", async (t) => {
  const { serverProcess, client } = await startProcessWithPeer(t, startResettingServer());
  const { farmer, farmerClient } = await createFarmerWithDevice();

  await createCollection(client, farmer);

  const { notification_id } = await waitForLogEntry(serverProcess, "Push failed");
  assert.equal((await farmerClient.get("/notifications")).body.items[0].id, notification_id);
});

test("records collections while a push waits for an unresponsive webhook", async (t) => {
  const { peer, client } = await startProcessWithPeer(t, startUnresponsiveServer());
  const { farmer } = await createFarmerWithDevice();
  await createCollection(client, farmer);
  const pushSocket = await waitUntil(() => [...peer.sockets][0]);

  const collection = await createCollection(client, farmer, { shift: "evening" });

  assert.deepEqual([collection.status, pushSocket.destroyed], ["accepted", false]);
});
