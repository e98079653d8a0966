import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import { Row } from "../../components/layout";
import Touchable from "../../components/Touchable";
import { useLocale } from "../../hooks/useLocale";
import { colors, radii, spacing, tints } from "../../theme";

const SHIFT_STYLES = {
  morning: { icon: "sunny-outline", tint: tints.warning },
  evening: { icon: "moon-outline", tint: tints.violet },
};

export default function ShiftCard({ shift, collections }) {
  const navigation = useNavigation();
  const { t, formatFatAndSnf, formatLitres, formatMoney } = useLocale();
  const { icon, tint } = SHIFT_STYLES[shift];

  function renderCollection(collection) {
    const isRejected = collection.status === "rejected";
    return (
      <Touchable
        key={collection.id}
        onPress={() => navigation.navigate("Collection", { id: collection.id, collection })}
      >
        <AppText variant="value">{formatLitres(collection.litres)}</AppText>
        <AppText variant="title" color={isRejected ? colors.danger : colors.primary}>
          {isRejected ? t("collectionStatuses.rejected") : formatMoney(collection.amount)}
        </AppText>
        <AppText variant="caption">{formatFatAndSnf(collection.fat, collection.snf)}</AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.card, { backgroundColor: tint.fill }]}>
      <Row>
        <Icon name={icon} color={tint.text} />
        <AppText variant="strong" color={tint.text}>
          {t(`shifts.${shift}`)}
        </AppText>
      </Row>
      {collections.length > 0 ? (
        collections.map(renderCollection)
      ) : (
        <AppText color={colors.label}>{t("home.noMilk")}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.tiny, padding: spacing.gap, borderRadius: radii.card },
});
