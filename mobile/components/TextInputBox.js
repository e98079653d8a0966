import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, fonts, radii, sizes, spacing, textStyles } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }) {
  return (
    <View style={styles.frame}>
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? (
        <AppText
          variant="detail"
          color={colors.danger}
          role="alert"
          accessibilityLiveRegion="polite"
        >
          {error}
        </AppText>
      ) : (
        Boolean(hint) && <AppText variant="detail">{hint}</AppText>
      )}
    </View>
  );
}

export default function TextInputBox({ icon, accessory, hasError, ...props }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[boxStyles.box, isFocused && boxStyles.focused, hasError && boxStyles.invalid]}>
      {icon && <Icon name={icon} size={20} color={colors.secondary} />}
      <TextInput
        placeholderTextColor={colors.secondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
        style={[styles.input, props.style]}
      />
      {accessory}
    </View>
  );
}

export const boxStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    paddingLeft: spacing.card,
    paddingRight: spacing.small,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  frame: { gap: spacing.tiny },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingVertical: spacing.gap,
    outlineStyle: "solid",
    outlineWidth: 0,
    fontFamily: fonts.regular,
    fontSize: textStyles.body.fontSize,
    color: colors.text,
  },
});
