import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import en from "./en.json";
import gu from "./gu.json";
import hi from "./hi.json";
import mr from "./mr.json";

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {
    en: { translation: en },
    hi: { translation: hi },
    mr: { translation: mr },
    gu: { translation: gu },
  },
  lng: "en",
  fallbackLng: "en",
  // React and documents/html.js do their own escaping.
  interpolation: { escapeValue: false },
});
