import * as Notifications from "expo-notifications";
import { createNotificationsAdapter } from "../../adapters/notifications";
import { testOnPlatform } from "./support/platforms";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATA = { id: "1", record_type: "receipt", record_id: "2" };

let notifications;
beforeEach(() => {
  jest.clearAllMocks();
  notifications = createNotificationsAdapter();
});

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

function emitTap(data) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener(buildResponse(data));
}

async function showNotification(data) {
  await notifications.show({ id: "1", title: "Paid", body: "₹420.00", data });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

describe("permission", () => {
  test.each([true, false])("reports a stored permission of %s", async (granted) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted });

    expect(await notifications.hasPermission()).toBe(granted);
  });

  test.each([true, false])("reports the answer %s to the prompt", async (granted) => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted });

    expect(await notifications.requestPermission("Alerts")).toBe(granted);
  });

  testOnPlatform("android", "creates the channel before it prompts", async () => {
    await notifications.requestPermission("Alerts");

    const [channelCallIndex] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptCallIndex] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallIndex).toBeLessThan(promptCallIndex);
  });
});

describe("push token", () => {
  test("resolves to the device's token", async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: "android", data: "token" });

    expect(await notifications.getPushToken()).toBe("token");
  });

  test("resolves to null in a build without push credentials", async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error("No FirebaseApp"));

    expect(await notifications.getPushToken()).toBeNull();
  });
});

describe("showing", () => {
  test("shows a banner while the app is in the foreground", async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  test("shows the text with the default sound", async () => {
    const { content } = await showNotification(DATA);

    expect(content).toEqual({ title: "Paid", body: "₹420.00", sound: true, data: DATA });
  });

  test("omits null values from the data", async () => {
    const { content } = await showNotification({ record_type: "planning", record_id: null });

    expect(content.data).toStrictEqual({ record_type: "planning" });
  });

  testOnPlatform("android", "shows at once in the app's channel", async () => {
    expect((await showNotification(DATA)).trigger).toEqual({ channelId: "default" });
  });

  testOnPlatform("ios", "shows at once", async () => {
    expect((await showNotification(DATA)).trigger).toBeNull();
  });
});

describe("taps", () => {
  test("reports the tap that opened the app", () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse(DATA));
    const handleTap = jest.fn();

    notifications.subscribeToTaps(handleTap);

    expect(handleTap.mock.calls).toEqual([[DATA]]);
  });

  test.each([
    [DATA, DATA],
    [null, {}],
  ])("reports a later tap with the data %j", (data, expectedData) => {
    const handleTap = jest.fn();
    notifications.subscribeToTaps(handleTap);

    emitTap(data);

    expect(handleTap.mock.calls).toEqual([[expectedData]]);
  });

  test("clears a handled tap", () => {
    notifications.subscribeToTaps(() => true);

    emitTap(DATA);

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test("keeps an unhandled tap for the next subscriber", () => {
    notifications.subscribeToTaps(() => false);

    emitTap(DATA);

    expect(Notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
  });

  test("removes its listener on unsubscribing", () => {
    const remove = jest.fn();
    Notifications.addNotificationResponseReceivedListener.mockReturnValueOnce({ remove });
    const unsubscribe = notifications.subscribeToTaps(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
