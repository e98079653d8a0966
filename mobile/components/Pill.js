import { StyleSheet } from "react-native";
import { radii, spacing, tints } from "../theme";
import AppText from "./AppText";

export default function Pill({ label, tint = "neutral" }) {
  return (
    <AppText
      variant="pill"
      color={tints[tint].text}
      style={[styles.pill, { backgroundColor: tints[tint].fill }]}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radii.row,
    overflow: "hidden",
  },
});
