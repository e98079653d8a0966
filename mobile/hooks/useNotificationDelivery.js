import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useMarkNotificationReadMutation } from "../api/notifications";
import { openNotifiedRecord } from "../navigation/recordRoutes";
import { checkInbox, enableNotifications, updateDelivery } from "../store/notificationActions";
import { selectAccounts } from "../store/session";
import { signIn } from "../store/sessionActions";
import { useAdapters } from "./useAdapters";
import { useForegroundInterval } from "./useForegroundInterval";
import { useIsOnline } from "./useIsOnline";

const POLL_INTERVAL_MS = 30_000;

export function useNotificationDelivery() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { crashReporter, notifications } = useAdapters();
  const accounts = useSelector(selectAccounts);
  const isEnabled = useSelector((state) => state.settings.areNotificationsEnabled);
  const isOnline = useIsOnline();
  const [markRead] = useMarkNotificationReadMutation();

  useForegroundInterval(
    () => dispatch(checkInbox()).catch(crashReporter.captureError),
    POLL_INTERVAL_MS,
  );

  useEffect(() => {
    async function startDelivery() {
      await dispatch(checkInbox());
      await dispatch(isEnabled === null ? enableNotifications() : updateDelivery());
    }
    // After a failed request, polling delivers until the next start or reconnection.
    if (isOnline)
      startDelivery().catch(
        (error) => error.name === "AppError" || crashReporter.captureError(error),
      );
  }, [crashReporter, dispatch, isEnabled, isOnline]);

  const handleTap = useEffectEvent((data) => {
    const otherAccount = accounts.slice(1).find(({ user }) => user.id === data.user_id);
    if (otherAccount) {
      // The tap stays unhandled, so that the other account's session receives it.
      dispatch(signIn([otherAccount]));
      return false;
    }
    if (data.id) markRead(data.id);
    openNotifiedRecord(navigation, data);
    return true;
  });
  useEffect(() => notifications.subscribeToTaps((data) => handleTap(data)), [notifications]);
}
