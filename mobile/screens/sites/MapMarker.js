import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import { colors, spacing, tints } from "../../theme";

export const MARKER_WIDTH = 108;

export default function MapMarker({ label, icon, tint }) {
  return (
    <View collapsable={false} style={styles.marker}>
      <AppText
        variant="pill"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </AppText>
      <View style={[styles.pin, { backgroundColor: tints[tint].text }]}>
        <Icon name={icon} size={16} color={colors.onPrimary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { width: MARKER_WIDTH, alignItems: "center" },
  label: {
    paddingHorizontal: spacing.tiny,
    borderRadius: spacing.small,
    overflow: "hidden",
    backgroundColor: colors.surface,
  },
  pin: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors.surface,
  },
});
