import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useAction } from "../hooks/useAction";
import { colors, radii, sizes, spacing } from "../theme";
import AppText from "./AppText";
import Icon, { IconTile } from "./Icon";
import { Fill } from "./layout";
import Pill from "./Pill";
import Touchable from "./Touchable";

/** `pill` is `{ label, tint }`. A pressable row without `value` or `pill` ends in `endIcon`. */
export default function ListRow({
  icon,
  tint,
  title,
  detail,
  value,
  pill,
  endIcon = "chevron-forward",
  detailLineLimit,
  onPress,
  ...props
}) {
  const [handlePress, isBusy] = useAction(onPress);
  const hasFigures = Boolean(value || pill);
  const content = (
    <>
      {icon && <IconTile name={icon} tint={tint} />}
      <Fill>
        <AppText variant="strong">{title}</AppText>
        {Boolean(detail) && (
          <AppText variant="detail" numberOfLines={detailLineLimit}>
            {detail}
          </AppText>
        )}
      </Fill>
      {hasFigures && (
        <View style={styles.figures}>
          {Boolean(value) && (
            <AppText variant="strong" isNumeric>
              {value}
            </AppText>
          )}
          {pill && <Pill {...pill} />}
        </View>
      )}
      {isBusy && <ActivityIndicator color={colors.primary} />}
      {onPress && endIcon && !hasFigures && !isBusy && (
        <Icon name={endIcon} size={20} color={colors.secondary} />
      )}
    </>
  );

  return onPress ? (
    <Touchable onPress={handlePress} style={styles.row} {...props}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    padding: spacing.gap,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  figures: { maxWidth: "55%", alignItems: "flex-end", gap: spacing.tiny },
});
