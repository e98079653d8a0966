import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLocale } from "../hooks/useLocale";
import { colors, radii, spacing } from "../theme";
import AppText from "./AppText";
import IconButton from "./IconButton";
import { Fill, Row, Stack } from "./layout";
import { Toast } from "./Toast";

// Replaces the Modal's own animation, during which iOS ignores a dismissal.
const FADE_IN = FadeIn.duration(150);

/** A bottom sheet, shown while mounted. With `isTall`, `children` fill it and scroll themselves. */
export default function Sheet({ title, isTall, footer, onShow, onClose, children }) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={onShow}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, { paddingTop: insets.top + spacing.screen }]}
        >
          <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onClose} />
          <Animated.View
            entering={FADE_IN}
            role="dialog"
            aria-modal
            style={[styles.sheet, isTall && styles.tall, { paddingBottom: insets.bottom }]}
          >
            <Row style={styles.header}>
              <AppText variant="title" role="heading" style={styles.tall}>
                {title}
              </AppText>
              <IconButton icon="close" label={t("common.close")} onPress={onClose} />
            </Row>
            {isTall ? (
              <Fill>{children}</Fill>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer && <Stack style={styles.content}>{footer}</Stack>}
          </Animated.View>
        </KeyboardAvoidingView>
        <Toast />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  tall: { flex: 1 },
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.gap },
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen, paddingVertical: spacing.gap },
});
