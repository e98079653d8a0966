import * as Haptics from "expo-haptics";

/** Feedback is optional, so a phone that cannot vibrate is not an error. */
function vibrate(type) {
  return Haptics.notificationAsync(type).catch(() => undefined);
}

export const haptics = {
  signalSuccess: () => vibrate(Haptics.NotificationFeedbackType.Success),
  signalError: () => vibrate(Haptics.NotificationFeedbackType.Error),
};
