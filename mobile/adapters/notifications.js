import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "default";

/** iOS stores a notification's data as a property list, which has no null. */
function omitEmptyValues(data) {
  return Object.fromEntries(Object.entries(data).filter(([, value]) => value));
}

export function createNotificationsAdapter() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async hasPermission() {
      const { granted } = await Notifications.getPermissionsAsync();
      return granted;
    },

    async requestPermission(channelName) {
      // Android 13 shows its permission prompt only after a channel exists.
      if (Platform.OS === "android") {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted;
    },

    /** Resolves to null in a build without push credentials, where the library rejects. */
    async getPushToken() {
      try {
        return (await Notifications.getDevicePushTokenAsync()).data;
      } catch {
        return null;
      }
    },

    async show({ id, title, body, data }) {
      const trigger = Platform.OS === "android" ? { channelId: CHANNEL_ID } : null;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: omitEmptyValues(data) },
        trigger,
      });
    },

    /**
     * Calls `handleTap(data)` for each tap, including one that opened the app. Unless it returns
     * true, the tap is also passed to the next subscriber.
     */
    subscribeToTaps(handleTap) {
      function handleResponse(response) {
        if (response && handleTap(response.notification.request.content.data ?? {}))
          Notifications.clearLastNotificationResponse();
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
