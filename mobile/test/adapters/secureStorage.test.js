import * as SecureStore from "expo-secure-store";
import { secureStorage } from "../../adapters/secureStorage";
import { createNativeError } from "./support/nativeErrors";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test("stores a value so that it is readable while the phone is locked", async () => {
  await secureStorage.setItem("token.1", "secret");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("token.1", "secret", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});

test("reads a stored value", async () => {
  SecureStore.getItemAsync.mockResolvedValue("secret");

  expect(await secureStorage.getItem("token.1")).toBe("secret");
});

test("reads a value that cannot be decrypted as missing", async () => {
  SecureStore.getItemAsync.mockRejectedValue(createNativeError("ERR_DECRYPT"));

  expect(await secureStorage.getItem("token.1")).toBeNull();
});

test("rejects if the keychain is unavailable", async () => {
  SecureStore.getItemAsync.mockRejectedValue(createNativeError("ERR_KEY_CHAIN"));

  await expect(secureStorage.getItem("token.1")).rejects.toMatchObject({ code: "ERR_KEY_CHAIN" });
});

test("deletes a value", async () => {
  await secureStorage.removeItem("token.1");

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("token.1", expect.anything());
});
