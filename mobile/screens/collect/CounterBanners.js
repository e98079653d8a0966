import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Banner from "../../components/Banner";
import { Row } from "../../components/layout";
import SyncBanner, { useSyncSummary } from "../../components/SyncBanner";
import { useLocale } from "../../hooks/useLocale";
import { spacing } from "../../theme";

function selectBoxWarningKey({ hardware, settings }) {
  if (settings.hardwareBox && !hardware.isConnected) return "hardware.disconnected";
  return hardware.isScaleSilent ? "hardware.scaleSilent" : null;
}

/** Always shows at least one banner, so that the keys never move under the operator's finger. */
export default function CounterBanners() {
  const navigation = useNavigation();
  const { t } = useLocale();
  const syncSummary = useSyncSummary();
  const boxWarningKey = useSelector(selectBoxWarningKey);

  return (
    <Row style={styles.row}>
      <SyncBanner style={styles.banner} />
      {boxWarningKey && (
        <Banner
          title={t(boxWarningKey)}
          style={styles.banner}
          onPress={() => navigation.navigate("Hardware")}
        />
      )}
      {!syncSummary && !boxWarningKey && (
        <Banner
          tint="success"
          icon="cloud-done-outline"
          title={t("sync.allUploaded")}
          style={styles.banner}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "stretch", gap: spacing.tiny },
  banner: { flex: 1, gap: spacing.tiny, paddingHorizontal: spacing.small, paddingVertical: 2 },
});
