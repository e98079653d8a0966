import * as Speech from "expo-speech";
import { speech } from "../../adapters/speech";
import { testOnPlatform } from "./support/platforms";

jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn() }));

let queuedTexts;
beforeEach(() => {
  queuedTexts = [];
  Speech.speak.mockImplementation((text) => queuedTexts.push(text));
  Speech.stop.mockImplementation(async () => {
    queuedTexts = [];
  });
});

test("interrupts earlier speech", async () => {
  await speech.speak("420 rupees", "en");

  await speech.speak("310 rupees", "en");

  expect(queuedTexts).toEqual(["310 rupees"]);
});

test("stops on request", async () => {
  await speech.speak("420 rupees", "en");

  await speech.stop();

  expect(queuedTexts).toEqual([]);
});

test("splits a text that exceeds Android's limit", async () => {
  await speech.speak("a".repeat(4001), "en");

  expect(queuedTexts.map(({ length }) => length)).toEqual([3000, 1001]);
});

test("says nothing for an empty text", async () => {
  await speech.speak("", "en");

  expect(queuedTexts).toEqual([]);
});

testOnPlatform("android", "names the language without a region", async () => {
  await speech.speak("दूध", "hi");

  expect(Speech.speak).toHaveBeenLastCalledWith("दूध", { language: "hi" });
});

testOnPlatform("ios", "uses the Indian voice in the system's audio session", async () => {
  await speech.speak("दूध", "hi");

  expect(Speech.speak).toHaveBeenLastCalledWith("दूध", {
    language: "hi-IN",
    useApplicationAudioSession: false,
  });
});
