import * as Speech from "expo-speech";
import { Platform } from "react-native";

// Android refuses a text of more than 4,000 characters, so lines are queued one by one.
const LINE_PATTERN = /.{1,3000}/g;

function buildVoiceOptions(language) {
  return Platform.select({
    // Android's module reads the whole tag as a language code, so it gets no region.
    android: { language },
    // The silent switch mutes the app's own audio session.
    ios: { language: `${language}-IN`, useApplicationAudioSession: false },
  });
}

export const speech = {
  /** Interrupts earlier speech, so that an amount is never heard during the next farmer's turn. */
  async speak(text, language) {
    await Speech.stop();
    for (const line of text.match(LINE_PATTERN) ?? [])
      Speech.speak(line, buildVoiceOptions(language));
  },
  stop: () => Speech.stop(),
};
