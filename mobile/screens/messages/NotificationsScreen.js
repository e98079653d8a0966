import {
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} from "../../api/notifications";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import { QueryList } from "../../components/List";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import { useLocale } from "../../hooks/useLocale";
import { openNotifiedRecord } from "../../navigation/recordRoutes";
import { joinLines } from "../../utils/labels";

const KIND_STYLES = {
  collection: { icon: "water-outline", tint: "success" },
  payment: { icon: "wallet-outline", tint: "info" },
  alert: { icon: "alert-circle-outline", tint: "warning" },
  message: { icon: "chatbubble-outline", tint: "violet" },
};

export default function NotificationsScreen({ navigation }) {
  const { t, formatDateTime } = useLocale();
  const query = useListNotificationsInfiniteQuery();
  const [markRead] = useMarkNotificationReadMutation();
  const [markAllRead] = useMarkAllNotificationsReadMutation();

  function openNotification(notification) {
    if (!notification.read) markRead(notification.id);
    openNotifiedRecord(navigation, notification);
  }

  function renderNotification(notification) {
    const { kind, title, body, created_at, read } = notification;
    return (
      <ListRow
        {...KIND_STYLES[kind]}
        title={title}
        detail={joinLines(body, formatDateTime(created_at))}
        pill={!read && { label: t("notifications.unread"), tint: "danger" }}
        onPress={() => openNotification(notification)}
      />
    );
  }

  return (
    <Screen
      title={t("notifications.title")}
      actions={
        <IconButton
          icon="checkmark-done-outline"
          label={t("notifications.markAllRead")}
          onPress={() => markAllRead().unwrap()}
        />
      }
    >
      <QueryList
        query={query}
        renderItem={renderNotification}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t("notifications.empty")}
            message={t("notifications.emptyHint")}
          />
        }
      />
    </Screen>
  );
}
