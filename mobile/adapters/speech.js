import * as Speech from "expo-speech";

export const speech = {
  /** Interrupts earlier speech, so that an amount is never heard during the next farmer's turn. */
  async speak(text, language) {
    await Speech.stop();
    // Android refuses a text of more than 4,000 characters, so lines are queued one by one.
    for (const line of text.match(/.{1,3000}/g) ?? [])
      Speech.speak(line, { language: `${language}-IN` });
  },
  stop: () => Speech.stop(),
};
