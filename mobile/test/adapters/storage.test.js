import AsyncStorage from "@react-native-async-storage/async-storage";
import { storage } from "../../adapters/storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  await storage.setEntries([
    ["queue/2", "second"],
    ["queue/1", "first"],
    ["settings", "{}"],
  ]);
  jest.clearAllMocks();
});

test("reads back a stored value", async () => {
  await storage.setItem("accounts", "[]");

  expect(await storage.getItem("accounts")).toBe("[]");
});

test("lists the keys with a prefix in order", async () => {
  expect(await storage.listKeys("queue/")).toEqual(["queue/1", "queue/2"]);
});

test("reads several entries, with null for a missing key", async () => {
  expect(await storage.getEntries(["queue/1", "queue/3"])).toEqual([
    ["queue/1", "first"],
    ["queue/3", null],
  ]);
});

test("removes only the given keys", async () => {
  await storage.removeItems(["queue/1", "queue/2"]);

  expect(await storage.listKeys("")).toEqual(["settings"]);
});

test.each([
  ["getEntries", "multiGet"],
  ["setEntries", "multiSet"],
  ["removeItems", "multiRemove"],
])("%s does not pass an empty list to %s", async (methodName, libraryMethodName) => {
  await storage[methodName]([]);

  expect(AsyncStorage[libraryMethodName]).not.toHaveBeenCalled();
});

test("rejects if the disk is full", async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));

  await expect(storage.setItem("queue/3", "third")).rejects.toThrow("database or disk is full");
});
