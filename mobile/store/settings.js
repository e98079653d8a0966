import { LANGUAGES } from "@doodhbahi/domain/constants";
import { createSlice } from "@reduxjs/toolkit";

const SETTINGS_KEY = "settings";

/** The settings of the phone, shared by all of its accounts. */
export const settingsSlice = createSlice({
  name: "settings",
  initialState: {
    language: "en",
    isLanguageUnsent: false,
    isSpeechEnabled: false,
    // Null until the permission prompt has been shown.
    areNotificationsEnabled: null,
    hardwareBox: null,
    siteId: null,
  },
  reducers: { settingsChanged: (state, { payload }) => ({ ...state, ...payload }) },
  selectors: { selectSettings: (state) => state },
});

export const { selectSettings } = settingsSlice.selectors;

export async function loadSettings({ storage, locale }) {
  const language = locale.getLanguages().find((code) => LANGUAGES.includes(code)) ?? "en";
  return {
    ...settingsSlice.getInitialState(),
    language,
    ...JSON.parse(await storage.getItem(SETTINGS_KEY)),
  };
}

export function changeSettings(changes) {
  return (dispatch, getState, { adapters }) => {
    dispatch(settingsSlice.actions.settingsChanged(changes));
    // A setting that cannot be saved still applies until the app restarts.
    return adapters.storage
      .setItem(SETTINGS_KEY, JSON.stringify(selectSettings(getState())))
      .catch(adapters.crashReporter.captureError);
  };
}
