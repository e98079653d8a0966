import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useAction } from "../hooks/useAction";
import { colors, radii, sizes, spacing, tints } from "../theme";
import AppText from "./AppText";
import { IconTile } from "./Icon";
import Touchable from "./Touchable";

const FADE_IN = FadeIn.duration(200);
const MAX_LARGE_VALUE_LENGTH = 9;

export function SummaryCard({ icon, tint, value, label, detail, onPress }) {
  return (
    <Animated.View entering={FADE_IN} style={styles.growing}>
      <Touchable
        aria-label={`${label}: ${value}`}
        accessibilityHint={detail}
        onPress={onPress}
        style={[styles.summary, { backgroundColor: tints[tint].fill }]}
      >
        <IconTile name={icon} tint={tint} fill={colors.surface} size={36} />
        <AppText
          variant={value.length > MAX_LARGE_VALUE_LENGTH ? "strong" : "value"}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.summaryValue}
        >
          {value}
        </AppText>
        <AppText variant="label">{label}</AppText>
        {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
      </Touchable>
    </Animated.View>
  );
}

/** A dark green card with one large amount. */
export function BalanceCard({ label, amount, detail }) {
  return (
    <Animated.View accessible entering={FADE_IN} style={styles.balance}>
      <AppText variant="label" color={colors.onPrimary}>
        {label}
      </AppText>
      <AppText
        variant="amount"
        color={colors.onPrimary}
        isNumeric
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {amount}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="detail" color={colors.onPrimary}>
          {detail}
        </AppText>
      )}
    </Animated.View>
  );
}

export function QuickAction({ icon, tint, label, onPress }) {
  const [handlePress, isBusy] = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={isBusy}
      onPress={handlePress}
      style={styles.quickAction}
    >
      <IconTile name={icon} tint={tint} size={sizes.control} />
      <AppText variant="caption" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

export function QuickActions({ children }) {
  return <View style={styles.quickActions}>{children}</View>;
}

export function ProgressBar({ label, completedCount, totalCount }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
    >
      <AppText variant="label">{label}</AppText>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${(completedCount / totalCount) * 100}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  summary: { flexGrow: 1, padding: spacing.gap, borderRadius: radii.card },
  summaryValue: { marginTop: spacing.tiny, minHeight: 30 },
  balance: {
    gap: spacing.tiny,
    padding: spacing.card,
    borderRadius: radii.sheet,
    backgroundColor: colors.primaryDark,
  },
  quickActions: { flexDirection: "row", gap: spacing.tiny, paddingVertical: spacing.tiny },
  quickAction: { flex: 1, alignItems: "center", gap: spacing.tiny },
  track: {
    height: 8,
    marginTop: spacing.tiny,
    borderRadius: 4,
    overflow: "hidden",
    backgroundColor: colors.border,
  },
  progress: { height: "100%", backgroundColor: colors.accent },
});
