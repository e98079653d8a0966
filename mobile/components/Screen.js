import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLocale } from "../hooks/useLocale";
import { colors, sizes, spacing } from "../theme";
import AppText from "./AppText";
import IconButton from "./IconButton";
import { Fill, Row, Stack } from "./layout";

/**
 * The frame of every screen: a header with `title` (or a custom `heading`) and `actions`, the
 * content, and a `footer` that stays above the keyboard.
 */
export default function Screen({ title, overline, heading, actions, footer, children }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const isTab = useNavigationState((state) => state.type === "tab");
  const isFirstRoute = useNavigationState((state) => state.routes[0].key === route.key);

  return (
    <Fill
      style={[
        styles.screen,
        footer && styles.screenWithFooter,
        !isTab && { paddingBottom: insets.bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <Row style={[styles.header, { paddingTop: insets.top + spacing.tiny }]}>
          {!isTab && !isFirstRoute && (
            <IconButton icon="arrow-back" label={t("common.back")} onPress={navigation.goBack} />
          )}
          <Fill style={styles.heading}>
            {Boolean(overline) && (
              <AppText variant="detail" numberOfLines={1}>
                {overline}
              </AppText>
            )}
            {heading ?? (
              <AppText variant="title" role="heading" numberOfLines={2}>
                {title}
              </AppText>
            )}
          </Fill>
          {actions}
        </Row>
        <Fill>{children}</Fill>
        {footer && <Stack style={styles.footer}>{footer}</Stack>}
      </KeyboardAvoidingView>
    </Fill>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  screenWithFooter: { backgroundColor: colors.surface },
  header: {
    paddingHorizontal: spacing.card,
    paddingBottom: spacing.tiny,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  heading: { minHeight: sizes.touchTarget, justifyContent: "center", paddingLeft: spacing.tiny },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.small,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
