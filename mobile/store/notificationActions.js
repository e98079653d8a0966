import { baseApi } from "../api/baseApi";
import { i18n } from "../i18n";
import { pollInboxes, savePushState } from "./inboxPolling";
import { selectActiveAccount } from "./session";
import { changeSettings, selectSettings } from "./settings";

/** Shows the permission prompt, saves the answer and resolves to it. */
export function enableNotifications() {
  return async (dispatch, _getState, { adapters }) => {
    const isGranted = await adapters.notifications.requestPermission(i18n.t("notifications.title"));
    await dispatch(changeSettings({ areNotificationsEnabled: isGranted }));
    return isGranted;
  };
}

/** Registers or removes the push token and the background task, as the settings say. */
export function updateDelivery() {
  return async (_dispatch, getState, { adapters, http }) => {
    const { areNotificationsEnabled } = selectSettings(getState());
    if (areNotificationsEnabled) await adapters.backgroundTask.register();
    const token = areNotificationsEnabled && (await adapters.notifications.getPushToken());
    const registration = await (token
      ? http.post("/push-token", { token })
      : http.delete("/push-token"));
    await savePushState(
      adapters,
      selectActiveAccount(getState()).user.id,
      Boolean(registration?.push_enabled),
    );
  };
}

/** Polls the inboxes, and reloads whatever a new notification may concern. */
export function checkInbox() {
  return async (dispatch, _getState, { adapters }) => {
    if (await pollInboxes(adapters)) {
      dispatch(
        baseApi.util.invalidateTags([
          "Notifications",
          "Messages",
          "Collections",
          "Payments",
          "Overrides",
        ]),
      );
    }
  };
}
