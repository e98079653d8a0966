import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { useLocale } from "../hooks/useLocale";
import { selectSyncQueue } from "../store/sync/syncQueue";
import { joinParts } from "../utils/labels";
import Banner from "./Banner";

/** Returns what the sync queue needs the user to know, or an empty string. */
export function useSyncSummary() {
  const { t } = useLocale();
  return useSelector((state) => {
    const { pendingOperations, failedOperations, priceChanges, quarantinedCount } =
      selectSyncQueue(state);
    const attentionCount = failedOperations.length + priceChanges.length + quarantinedCount;
    return joinParts(
      pendingOperations.length > 0 && t("sync.pendingCount", { count: pendingOperations.length }),
      attentionCount > 0 && t("sync.attentionCount", { count: attentionCount }),
    );
  });
}

export default function SyncBanner({ style }) {
  const navigation = useNavigation();
  const summary = useSyncSummary();
  return summary ? (
    <Banner
      icon="cloud-upload-outline"
      title={summary}
      style={style}
      onPress={() => navigation.navigate("SyncQueue")}
    />
  ) : null;
}
