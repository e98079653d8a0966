import * as Sms from "expo-sms";
import { sms } from "../../adapters/sms";

jest.mock("expo-sms", () => ({
  isAvailableAsync: jest.fn(async () => true),
  sendSMSAsync: jest.fn(),
}));

const PHONE = "+919876543210";

test("opens a draft for the phone number", async () => {
  await sms.compose(PHONE, "10 L");

  expect(Sms.sendSMSAsync).toHaveBeenCalledWith([PHONE], "10 L");
});

test("resolves if the user discards the draft", async () => {
  Sms.sendSMSAsync.mockResolvedValueOnce({ result: "cancelled" });

  await expect(sms.compose(PHONE, "10 L")).resolves.toBeUndefined();
});

test("rejects with sms_unavailable on a device without telephony", async () => {
  Sms.isAvailableAsync.mockResolvedValueOnce(false);

  await expect(sms.compose(PHONE, "10 L")).rejects.toMatchObject({ code: "sms_unavailable" });
});

test("rejects with sms_unavailable on a phone without an SMS app", async () => {
  Sms.sendSMSAsync.mockRejectedValueOnce(new Error("No messaging application available"));

  await expect(sms.compose(PHONE, "10 L")).rejects.toMatchObject({ code: "sms_unavailable" });
});
