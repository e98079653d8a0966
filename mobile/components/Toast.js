import { createContext, useCallback, useContext, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, spacing } from "../theme";
import AppText from "./AppText";

const TOAST_DURATION_MS = 5000;

const ShowToastContext = createContext(null);
const CurrentToastContext = createContext(null);

/** Returns `showToast(message)`. */
export function useToast() {
  return useContext(ShowToastContext);
}

/** A modal covers the app's toast, so each modal renders one of its own. */
export function Toast() {
  const toast = useContext(CurrentToastContext);
  const { top } = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <View style={[styles.toast, { top: top + spacing.small }]}>
      <AppText variant="label" color={colors.onPrimary}>
        {toast.message}
      </AppText>
    </View>
  );
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>
        {children}
        <Toast />
      </CurrentToastContext>
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: spacing.gap,
    right: spacing.gap,
    padding: spacing.card,
    borderRadius: radii.row,
    backgroundColor: colors.text,
    pointerEvents: "none",
  },
});
