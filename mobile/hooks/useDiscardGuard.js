import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useConfirm } from "./useConfirm";
import { useLocale } from "./useLocale";

/**
 * Asks before the user leaves a screen that `hasChanges`. Returns `runUnguarded(action)`, for a save
 * or delete that leaves the screen itself.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useLocale();
  const isUnguardedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isUnguardedRef.current ||
      (await confirm({
        title: t("common.discardTitle"),
        confirmLabel: t("common.discard"),
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return async function runUnguarded(action) {
    isUnguardedRef.current = true;
    try {
      await action();
    } finally {
      isUnguardedRef.current = false;
    }
  };
}
