import { getCalendars, getLocales } from "expo-localization";

export const locale = {
  getLanguages: () => getLocales().map(({ languageCode }) => languageCode),
  getTimeZone: () => getCalendars()[0].timeZone,
};
