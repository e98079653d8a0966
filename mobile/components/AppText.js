import { StyleSheet, Text } from "react-native";
import { textStyles } from "../theme";

export default function AppText({
  variant = "body",
  color,
  isCentered,
  isNumeric,
  style,
  ...props
}) {
  return (
    <Text
      style={[
        textStyles[variant],
        color && { color },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
        props.adjustsFontSizeToFit && styles.fitted,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  numeric: { fontVariant: ["tabular-nums"] },
  // With a fixed line height, iOS can shrink fitted text to its minimum size.
  fitted: { lineHeight: undefined },
});
