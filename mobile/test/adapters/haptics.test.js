import * as Haptics from "expo-haptics";
import { haptics } from "../../adapters/haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

test.each([
  ["signalSuccess", "success"],
  ["signalError", "error"],
])("%s plays the %s pattern", async (methodName, feedbackType) => {
  Haptics.notificationAsync.mockResolvedValue();

  await haptics[methodName]();

  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(feedbackType);
});

test("resolves on a phone that cannot vibrate", async () => {
  Haptics.notificationAsync.mockRejectedValue(new Error("No vibrator"));

  await expect(haptics.signalSuccess()).resolves.toBeUndefined();
});
