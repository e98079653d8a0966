import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing, tints } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import { Fill } from "./layout";
import Touchable from "./Touchable";

const DEFAULT_ICONS = {
  warning: "warning-outline",
  danger: "alert-circle-outline",
  info: "information-circle-outline",
  success: "checkmark-circle-outline",
};

export default function Banner({
  title,
  detail,
  tint = "warning",
  icon = DEFAULT_ICONS[tint],
  style,
  onPress,
}) {
  const { text, fill } = tints[tint];
  const bannerStyle = [styles.banner, { backgroundColor: fill, borderColor: text }, style];
  const content = (
    <>
      <Icon name={icon} color={text} size={20} />
      <Fill>
        <AppText variant="label" color={text}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color={text}>
            {detail}
          </AppText>
        )}
      </Fill>
      {onPress && <Icon name="chevron-forward" color={text} size={16} />}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={bannerStyle}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="alert" aria-live="polite" style={bannerStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderRadius: radii.row,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
