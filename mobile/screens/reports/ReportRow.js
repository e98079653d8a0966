import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import { Card, Fill, Row } from "../../components/layout";
import Touchable from "../../components/Touchable";
import { useLocale } from "../../hooks/useLocale";
import { colors, spacing, tints } from "../../theme";
import { COLUMN_FORMATTERS } from "./reportDefinitions";

/** One row of a report's table. Its cells wrap, because a phone is too narrow for the columns. */
export default function ReportRow({ title, row, isTotal, onPress }) {
  const locale = useLocale();
  const { t } = locale;
  const card = (
    <Card style={[styles.card, isTotal && styles.total]}>
      <Row>
        <Fill>
          <AppText variant="strong">{title}</AppText>
        </Fill>
        {onPress && <Icon name="chevron-forward" size={18} color={colors.secondary} />}
      </Row>
      <View style={styles.cells}>
        {Object.entries(COLUMN_FORMATTERS)
          .filter(([column]) => column in row)
          .map(([column, formatter]) => (
            <View key={column} style={styles.cell}>
              <AppText variant="caption">{t(`reportColumns.${column}`)}</AppText>
              <AppText variant="label" color={colors.text}>
                {row[column] === null ? "–" : locale[formatter](row[column])}
              </AppText>
            </View>
          ))}
      </View>
    </Card>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, padding: spacing.gap },
  total: { backgroundColor: tints.success.fill },
  cells: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.tiny },
  cell: { width: "50%", paddingRight: spacing.tiny },
});
