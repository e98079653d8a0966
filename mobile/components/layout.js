import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../theme";
import AppText from "./AppText";

export function Stack({ style, ...props }) {
  return <View style={[styles.stack, style]} {...props} />;
}

export function Row({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

export function Fill({ style, ...props }) {
  return <View style={[styles.fill, style]} {...props} />;
}

/** Lays out its children side by side, in equal widths. */
export function Columns({ children }) {
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => child && <Fill>{child}</Fill>)}
    </View>
  );
}

export function Card({ title, style, children }) {
  return (
    <View style={[styles.card, style]}>
      {title && (
        <AppText variant="strong" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

export function SectionTitle({ title, children }) {
  return (
    <Row style={children && styles.sectionWithAction}>
      <AppText variant="strong" role="heading" style={styles.fill}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

/** A label with its value on the right. Renders nothing without a value. */
export function ValueRow({ label, value, isStrong }) {
  if (!value) return null;
  return (
    <View accessible style={styles.valueRow}>
      <AppText variant={isStrong ? "strong" : "detail"} style={styles.valueLabel}>
        {label}
      </AppText>
      <AppText variant={isStrong ? "strong" : "label"} color={colors.text} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.gap },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.small },
  fill: { flex: 1 },
  columns: { flexDirection: "row", gap: spacing.gap },
  card: {
    gap: spacing.small,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  sectionWithAction: { minHeight: sizes.touchTarget },
  valueRow: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.gap },
  valueLabel: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: "right" },
});
