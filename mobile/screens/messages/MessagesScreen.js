import { useListThreadsInfiniteQuery } from "../../api/messages";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import { QueryList } from "../../components/List";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";
import { useOpenThread } from "../../hooks/useOpenThread";
import { usePollingOptions } from "../../hooks/usePollingOptions";
import { useSites } from "../../hooks/useSites";
import { joinLines } from "../../utils/labels";

export default function MessagesScreen({ navigation }) {
  const { t, formatDateTime } = useLocale();
  const { isFarmer } = useAccount();
  const [ownSite] = useSites().sites;
  const openThread = useOpenThread();
  const query = useListThreadsInfiniteQuery(undefined, usePollingOptions());

  function renderThread({ id, title, other_role, last_message, last_message_at, unread_count }) {
    return (
      <ListRow
        icon={other_role ? "person-outline" : "business-outline"}
        title={title}
        detail={joinLines(formatDateTime(last_message_at), last_message)}
        detailLineLimit={3}
        pill={
          unread_count > 0 && {
            label: t("messages.unreadCount", { count: unread_count }),
            tint: "danger",
          }
        }
        onPress={() => navigation.navigate("Thread", { id })}
      />
    );
  }

  const footer = isFarmer ? (
    ownSite && (
      <Button
        icon="chatbubble-outline"
        label={t("messages.messageCenter")}
        onPress={() => openThread({ site_id: ownSite.id })}
      />
    )
  ) : (
    <Button
      icon="create-outline"
      label={t("messages.new")}
      onPress={() => navigation.navigate("NewMessage")}
    />
  );
  return (
    <Screen title={t("messages.title")} footer={footer}>
      <QueryList
        query={query}
        renderItem={renderThread}
        empty={<EmptyState icon="chatbubbles-outline" title={t("messages.empty")} />}
      />
    </Screen>
  );
}
