import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText";
import { useLocale } from "../../hooks/useLocale";
import { colors, radii, spacing } from "../../theme";
import { joinParts } from "../../utils/labels";

export default function MessageBubble({ message, isOwn }) {
  const { formatDateTime } = useLocale();
  return (
    <View accessible style={[styles.bubble, isOwn ? styles.own : styles.other]}>
      <AppText selectable color={isOwn && colors.onPrimary}>
        {message.body}
      </AppText>
      <AppText variant="caption" color={isOwn && colors.onPrimary}>
        {joinParts(!isOwn && message.sender_name, formatDateTime(message.sent_at))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "85%",
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderRadius: radii.card,
  },
  own: {
    alignSelf: "flex-end",
    borderBottomRightRadius: spacing.tiny,
    backgroundColor: colors.primary,
  },
  other: {
    alignSelf: "flex-start",
    borderBottomLeftRadius: spacing.tiny,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
