import { useSelector } from "react-redux";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import { useConfirm } from "../../hooks/useConfirm";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useLocale } from "../../hooks/useLocale";
import { useToday } from "../../hooks/useToday";
import { selectUnsentCount } from "../../store/sync/syncQueue";
import { AppError } from "../../utils/AppError";
import { joinLines } from "../../utils/labels";

export function UnsentEntriesWarning() {
  const { t } = useLocale();
  const count = useSelector(selectUnsentCount);
  return count > 0 && <Banner title={t("payments.unsentEntries", { count })} />;
}

/** Asks for confirmation of `net` for the window that ends on `end`, and then calls `onFinalise`. */
export default function FinaliseButton({ label, net, end, onFinalise }) {
  const { t, formatMoney } = useLocale();
  const today = useToday();
  const confirm = useConfirm();
  const isOnline = useIsOnline();

  async function handlePress() {
    const message = joinLines(
      end >= today && t("payments.earlyWarning"),
      t("payments.finaliseHint"),
    );
    if (
      !(await confirm({
        title: t("payments.finaliseTitle", { amount: formatMoney(net) }),
        message,
        confirmLabel: t("payments.finalise"),
      }))
    )
      return;
    try {
      await onFinalise();
    } catch (error) {
      throw error.code === "offline" ? new AppError("finalise_offline") : error;
    }
  }

  return (
    <>
      {!isOnline && <Banner icon="cloud-offline-outline" title={t("errors.finalise_offline")} />}
      <Button label={label} disabled={!isOnline} onPress={handlePress} />
    </>
  );
}
