import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useGetSiteSummaryQuery } from "../../api/sites";
import AppText from "../../components/AppText";
import IconButton from "../../components/IconButton";
import { Card, Fill, Row } from "../../components/layout";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";
import { useOpenThread } from "../../hooks/useOpenThread";
import { spacing } from "../../theme";
import { translateError } from "../../utils/labels";

export default function SiteSummaryCard({ site, onClose }) {
  const navigation = useNavigation();
  const { t, formatLitres } = useLocale();
  const { isAdmin } = useAccount();
  const openThread = useOpenThread();
  const { currentData: summary, error } = useGetSiteSummaryQuery(site.id);
  const placeholder = error ? translateError(t, error) : t("common.loading");

  return (
    <Card style={styles.card}>
      <Row>
        <Fill>
          <AppText variant="strong" role="heading">
            {site.name}
          </AppText>
          <AppText variant="detail">{t(`siteTypes.${site.type}`)}</AppText>
        </Fill>
        <IconButton icon="close" label={t("common.close")} onPress={onClose} />
      </Row>
      <Row>
        <Fill>
          {summary && <AppText variant="value">{formatLitres(summary.litres)}</AppText>}
          <AppText variant="detail">
            {summary ? t("map.today", { count: summary.collection_count }) : placeholder}
          </AppText>
        </Fill>
        <IconButton
          icon="chatbubble-outline"
          tint="success"
          label={t("messages.messageSite")}
          onPress={() => openThread({ site_id: site.id })}
        />
        {isAdmin && (
          <IconButton
            icon="create-outline"
            tint="success"
            label={t("sites.edit")}
            onPress={() => navigation.navigate("SiteForm", { site })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { position: "absolute", left: spacing.small, right: spacing.small, bottom: spacing.small },
});
