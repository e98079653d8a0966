import { readFileSync } from "node:fs";
import { LANGUAGES } from "@doodhbahi/domain/constants";
import { createInstance } from "i18next";

function readResources(language) {
  return {
    translation: JSON.parse(readFileSync(new URL(`${language}.json`, import.meta.url), "utf8")),
  };
}

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, readResources(language)])),
  fallbackLng: "en",
  // Emails, SMS and notifications are plain text.
  interpolation: { escapeValue: false },
});

export function getTranslator(language) {
  return i18n.getFixedT(language);
}
