import { locale } from "../../adapters/locale";

jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageTag: "mr-IN", languageCode: "mr" },
    { languageTag: "en-IN", languageCode: "en" },
  ],
  getCalendars: () => [{ calendar: "gregory", timeZone: "Asia/Kolkata" }],
}));

test("lists the phone's languages in order of preference, without regions", () => {
  expect(locale.getLanguages()).toEqual(["mr", "en"]);
});

test("returns the phone's time zone", () => {
  expect(locale.getTimeZone()).toBe("Asia/Kolkata");
});
