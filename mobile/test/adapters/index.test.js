import { isRunningInExpoGo } from "expo";
import { createFakeAdapters } from "../../../dev/app/fakeAdapters";
import { createDevAdapters } from "../../../dev/app/phoneAdapters";
import { createAdapters } from "../../adapters";

// jest-expo provides the native side of the other libraries.
jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn() }));
jest.mock("@sentry/react-native", () => ({}));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("react-native-maps", () => ({}));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: jest.fn() }));
jest.mock("expo-constants", () => ({
  expoConfig: { version: "1.2.3", hostUri: "192.0.2.1:8081" },
}));

const API_URL = "https://api.example.com";

function listMethodPaths(adapters) {
  return Object.entries(adapters)
    .filter(([, adapter]) => adapter && typeof adapter === "object")
    .flatMap(([name, adapter]) => Object.keys(adapter).map((key) => `${name}.${key}`));
}

test("has a fake for every adapter", () => {
  const names = Object.keys(createAdapters({ apiUrl: API_URL })).sort();

  expect(Object.keys(createFakeAdapters(API_URL)).sort()).toEqual(names);
});

test("has a fake for every method of an adapter", () => {
  const methodPaths = listMethodPaths(createAdapters({ apiUrl: API_URL }));

  expect(listMethodPaths(createFakeAdapters(API_URL))).toEqual(expect.arrayContaining(methodPaths));
});

describe("the development app on a phone", () => {
  test("uses the API on the machine that served the bundle", () => {
    expect(createDevAdapters({ apiPort: "3000" }).apiUrl).toBe("http://192.0.2.1:3000");
  });

  test("uses the fake hardware box in Expo Go", () => {
    isRunningInExpoGo.mockReturnValue(true);

    expect(createDevAdapters({ apiPort: "3000" }).bluetooth).toHaveProperty("sendText");
  });

  test("uses real Bluetooth in a development build", () => {
    isRunningInExpoGo.mockReturnValue(false);

    expect(createDevAdapters({ apiPort: "3000" }).bluetooth).not.toHaveProperty("sendText");
  });
});
