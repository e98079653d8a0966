import { useConfirm } from "../hooks/useConfirm";
import { useLocale } from "../hooks/useLocale";
import IconButton from "./IconButton";

/**
 * Confirms and then calls `onDelete`. If the server refuses because other records depend on this
 * one, it offers the optional `onDeactivate` instead.
 */
export default function DeleteButton({ name, message, onDelete, onDeactivate }) {
  const { t } = useLocale();
  const confirm = useConfirm();

  async function handlePress() {
    if (
      !(await confirm({
        title: t("common.deleteTitle", { name }),
        message,
        confirmLabel: t("common.delete"),
        isDestructive: true,
      }))
    )
      return;
    try {
      await onDelete();
    } catch (error) {
      if (!onDeactivate || error.status !== 409) throw error;
      const title = t("common.deactivateTitle", { name });
      if (
        await confirm({
          title,
          message: t(`errors.${error.code}`),
          confirmLabel: t("common.deactivate"),
        })
      )
        await onDeactivate();
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      tint="danger"
      label={t("common.delete")}
      onPress={handlePress}
    />
  );
}
