import { useCompletePayoutsMutation, useReturnPayoutMutation } from "../../api/payouts";
import Button from "../../components/Button";
import { Card, ValueRow } from "../../components/layout";
import { getPayoutState } from "../../components/records";
import { useAccount } from "../../hooks/useAccount";
import { useConfirm } from "../../hooks/useConfirm";
import { useLocale } from "../../hooks/useLocale";
import { joinParts } from "../../utils/labels";
import MarkPaidButton from "./MarkPaidButton";

export default function PayoutCard({ receipt }) {
  const { t, formatDate } = useLocale();
  const { isAdmin } = useAccount();
  const confirm = useConfirm();
  const [completePayouts] = useCompletePayoutsMutation();
  const [returnPayout] = useReturnPayoutMutation();
  const state = getPayoutState(receipt);
  const returnLabel = receipt.payout_batch_id ? t("payouts.returned") : t("payouts.undo");

  async function handleReturn() {
    const message = t("payouts.returnHint");
    if (
      await confirm({
        title: returnLabel,
        message,
        confirmLabel: t("common.confirm"),
        isDestructive: true,
      })
    )
      await returnPayout(receipt.id).unwrap();
  }

  return (
    <Card>
      <ValueRow label={t("payouts.title")} value={t(`payoutStates.${state}`)} />
      <ValueRow
        label={t("fields.method")}
        value={
          receipt.payout_method &&
          joinParts(t(`payoutMethods.${receipt.payout_method}`), formatDate(receipt.payout_date))
        }
      />
      <ValueRow label={t("fields.reference")} value={receipt.payout_reference} />
      <ValueRow label={t("fields.bank_account")} value={receipt.bank_account} />
      {isAdmin && state === "pending" && (
        <MarkPaidButton
          amount={receipt.net}
          onSubmit={(payout) => completePayouts({ ...payout, receipt_ids: [receipt.id] }).unwrap()}
        />
      )}
      {isAdmin && (state === "completed" || state === "in_batch") && (
        <Button variant="link" label={returnLabel} onPress={handleReturn} />
      )}
    </Card>
  );
}
