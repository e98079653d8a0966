import { screen, waitFor } from "@testing-library/react-native";
import {
  createCollection,
  createDairy,
  createFarmerClient,
  createPhone,
  press,
  renderApp,
  returnToApp,
  server,
} from "../support/screens";

const EXPECTED_BODY = "10 L, fat 4.2, SNF 8.6: ₹420.00";

/** Saves a collection while the farmer's app is open, and waits until the app has polled it. */
async function saveCollectionForOpenApp(notificationOptions) {
  const { admin, farmer } = await createDairy(server);
  const phone = await createPhone(await createFarmerClient(admin, farmer));
  const notifications = Object.assign(phone.adapters.notifications, notificationOptions);
  const getStoredValue = (name) =>
    phone.adapters.storage.values.get(`inbox/${farmer.user_id}/${name}`);
  renderApp(phone);
  await waitFor(() => expect(getStoredValue("isPushActive")).toBeDefined());
  const previousSeenIds = getStoredValue("seenIds");

  await createCollection(admin, farmer);
  await returnToApp();
  // The poll and the unread count are separate requests, which finish in either order.
  await waitFor(() => expect(getStoredValue("seenIds")).not.toBe(previousSeenIds));
  await waitFor(() =>
    expect(screen.getByLabelText("Notifications")).toHaveAccessibilityValue({ text: "2" }),
  );
  return { admin, farmer, notifications };
}

test("with a push gateway, the push shows litres and amount and polling adds nothing", async () => {
  const { admin, farmer, notifications } = await saveCollectionForOpenApp({
    pushToken: "device-token",
  });

  await waitFor(async () => {
    const pushes = (await admin.get("/test/sent-messages/push")).body.filter(
      ({ data }) => data.user_id === farmer.user_id,
    );
    expect(pushes).toMatchObject([{ tokens: ["device-token"], body: EXPECTED_BODY }]);
  });
  expect(notifications.shownNotifications).toEqual([]);
});

test("without a push token, polling raises one local notification", async () => {
  const { notifications } = await saveCollectionForOpenApp({ pushToken: null });

  expect(notifications.shownNotifications).toMatchObject([{ body: EXPECTED_BODY }]);
});

test("with permission denied, the notice is in the inbox only", async () => {
  const { notifications } = await saveCollectionForOpenApp({ isPermitted: false });

  await press("Notifications");

  expect(await screen.findByText(EXPECTED_BODY, { exact: false })).toBeOnTheScreen();
  expect(notifications.shownNotifications).toEqual([]);
});
