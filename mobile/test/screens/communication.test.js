import { randomUUID } from "node:crypto";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { pollInboxes } from "../../store/inboxPolling";
import {
  createCollection,
  createDairy,
  createFarmerClient,
  createPhone,
  fillFields,
  getCurrentShift,
  openApp,
  press,
  readBody,
  server,
} from "../support/screens";

async function openFarmerApp() {
  const { admin, farmer } = await createDairy(server);
  const collection = await createCollection(admin, farmer, getCurrentShift(admin));
  return { admin, farmer, collection, ...(await openApp(await createFarmerClient(admin, farmer))) };
}

test("the farmer's home is read aloud", async () => {
  const { adapters } = await openFarmerApp();
  jest.spyOn(adapters.speech, "speak");

  await press("Read aloud");

  expect(adapters.speech.speak.mock.lastCall[0]).toContain(
    "10 litres, ₹420.00. Earned, not paid yet: ₹420.00",
  );
});

test("Something is wrong sends the entry to the site", async () => {
  const { admin } = await openFarmerApp();

  await press("10 L", "Something is wrong", "Send");

  await waitFor(async () =>
    expect((await admin.get("/threads")).body.items[0].last_message).toContain(
      "10 L · Fat 4.2 · SNF 8.6 · ₹420.00",
    ),
  );
});

test("sending again after a lost reply does not duplicate the message", async () => {
  const { admin, proxy } = await openFarmerApp();
  await press("Messages", "Message my center");
  await fillFields({ Message: "Is feed in stock?" });
  proxy.getFault = ({ url }) => (url === "/messages" ? "lost_reply" : "none");
  await press("Send");
  await screen.findByText(/^Not sent/);

  proxy.getFault = () => "none";
  await press("Send");

  await waitFor(() => expect(screen.getByLabelText("Message")).toHaveDisplayValue(""));
  expect((await admin.get("/threads")).body.items).toMatchObject([{ message_count: 1 }]);
});

test("a new message appears in an open thread", async () => {
  const { admin, farmer } = await openFarmerApp();
  await press("Messages", "Message my center");
  await screen.findByLabelText("Send");

  const thread = await readBody(admin.post("/threads", { user_id: farmer.user_id }));
  await admin.post("/messages", {
    id: randomUUID(),
    thread_id: thread.id,
    body: "Feed has arrived",
  });

  expect(await screen.findByText("Feed has arrived")).toBeOnTheScreen();
});

test("tapping a notification opens its record", async () => {
  const { adapters, collection } = await openFarmerApp();
  await screen.findByText("10 L");

  await act(async () =>
    adapters.notifications.tapNotification({
      data: { record_type: "collection", record_id: collection.id },
    }),
  );

  expect(await screen.findByText("1 · Test Farmer")).toBeOnTheScreen();
});

test("overlapping polls show one event once", async () => {
  const { admin, farmer } = await createDairy(server);
  const { adapters } = await createPhone(await createFarmerClient(admin, farmer));
  await adapters.storage.setItem("settings", JSON.stringify({ areNotificationsEnabled: true }));
  await pollInboxes(adapters);
  await createCollection(admin, farmer);

  await Promise.all([pollInboxes(adapters), pollInboxes(adapters)]);

  expect(adapters.notifications.shownNotifications).toHaveLength(1);
});

test("an article opens only http and https links", async () => {
  await openApp((await createDairy(server)).admin);
  await press("More", "Training", "Write an article");
  await fillFields({
    Title: "A list of links",
    Text: "[Call](tel:100)\n\n[Read](https://dairy.example)",
  });

  await press("Save", "A list of links", "Call", "Read");

  expect(Linking.openURL.mock.calls).toEqual([["https://dairy.example"]]);
});
