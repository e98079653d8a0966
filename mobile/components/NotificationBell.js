import { useNavigation } from "@react-navigation/native";
import { useGetUnreadNotificationCountQuery } from "../api/notifications";
import { useLocale } from "../hooks/useLocale";
import IconButton from "./IconButton";

const MAX_BADGE_COUNT = 99;

/** Returns the badge text of a query whose data is `{ count }`, or undefined for 0. */
export function useBadge({ data }) {
  const { formatInteger } = useLocale();
  if (!data?.count) return undefined;
  return data.count > MAX_BADGE_COUNT
    ? `${formatInteger(MAX_BADGE_COUNT)}+`
    : formatInteger(data.count);
}

export default function NotificationBell() {
  const navigation = useNavigation();
  const { t } = useLocale();
  const badge = useBadge(useGetUnreadNotificationCountQuery());
  return (
    <IconButton
      icon="notifications-outline"
      label={t("notifications.title")}
      badge={badge}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
