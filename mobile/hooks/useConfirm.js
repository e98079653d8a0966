import { useAdapters } from "./useAdapters";
import { useLocale } from "./useLocale";

/** Returns `confirm({ title, message, confirmLabel, isDestructive })`, which resolves to a boolean. */
export function useConfirm() {
  const { dialogs } = useAdapters();
  const { t } = useLocale();
  return (options) => dialogs.confirm({ cancelLabel: t("common.cancel"), ...options });
}
