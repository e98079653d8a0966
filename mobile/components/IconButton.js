import { ActivityIndicator, StyleSheet } from "react-native";
import { useAction } from "../hooks/useAction";
import { colors, sizes, spacing, tints } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function IconButton({ icon, label, tint = "neutral", badge, onPress, ...props }) {
  const [handlePress, isBusy] = useAction(onPress);
  const { text, fill } = tints[tint];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      aria-valuetext={badge}
      onPress={handlePress}
      style={[styles.button, { backgroundColor: fill }]}
      {...props}
    >
      {isBusy ? <ActivityIndicator color={text} /> : <Icon name={icon} color={text} />}
      {badge && (
        <AppText
          variant="pill"
          color={colors.onPrimary}
          isCentered
          maxFontSizeMultiplier={1.3}
          style={styles.badge}
        >
          {badge}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: sizes.touchTarget / 2,
  },
  badge: {
    position: "absolute",
    top: 0,
    right: 0,
    minWidth: 18,
    paddingHorizontal: spacing.tiny,
    borderRadius: 9,
    overflow: "hidden",
    backgroundColor: colors.danger,
  },
});
