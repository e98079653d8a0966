import { ActivityIndicator, StyleSheet } from "react-native";
import { useAction } from "../hooks/useAction";
import { colors, radii, sizes, spacing, tints } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { text: colors.onPrimary, fill: colors.primary, border: colors.primary },
  secondary: { text: colors.primary, fill: colors.surface, border: colors.border },
  danger: { ...tints.danger, border: tints.danger.fill },
  link: { text: colors.primary, border: "transparent" },
};

/** The look of a button, for use outside the store. */
export function PlainButton({ label, icon, variant = "primary", isBusy, style, ...props }) {
  const { text, fill, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        variant === "link" && styles.link,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={text} />
      ) : (
        icon && <Icon name={icon} color={text} size={20} />
      )}
      <AppText variant="strong" color={text} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** If `onPress` is async, the button shows progress, ignores further taps and reports a failure. */
export default function Button({ onPress, ...props }) {
  const [handlePress, isBusy] = useAction(onPress);
  return <PlainButton onPress={handlePress} isBusy={isBusy} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  link: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
