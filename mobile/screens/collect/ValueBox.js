import { StyleSheet } from "react-native";
import AppText from "../../components/AppText";
import Touchable from "../../components/Touchable";
import { colors, radii, sizes, tints } from "../../theme";

/** A field that the screen's own keypad fills. */
export default function ValueBox({ label, value, isActive, style, onPress }) {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={value ?? ""}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.box, isActive && styles.active, style]}
    >
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {value || " "}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.primary, backgroundColor: tints.success.fill },
});
