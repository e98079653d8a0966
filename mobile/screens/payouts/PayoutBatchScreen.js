import { useClosePayoutBatchMutation, useGetPayoutBatchQuery } from "../../api/payouts";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import { BalanceCard } from "../../components/cards";
import IconButton from "../../components/IconButton";
import { QueryScreen } from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useConfirm } from "../../hooks/useConfirm";
import { useDocuments } from "../../hooks/useDocuments";
import { useLocale } from "../../hooks/useLocale";
import { joinParts } from "../../utils/labels";
import ReceiptList from "../payments/ReceiptList";
import MarkPaidButton from "./MarkPaidButton";

function PayoutBatch({ batch: { id, number, status, receipt_count, net, date, reference } }) {
  const { t, formatDate, formatMoney } = useLocale();
  const confirm = useConfirm();
  const { shareServerCsv } = useDocuments();
  const [closeBatch] = useClosePayoutBatchMutation();
  const isOpen = status === "open";

  async function cancelBatch() {
    const message = t("payouts.cancelHint");
    const isConfirmed = await confirm({
      title: t("payouts.cancelFile"),
      message,
      confirmLabel: t("common.yes"),
      cancelLabel: t("common.no"),
      isDestructive: true,
    });
    if (isConfirmed) await closeBatch({ id, action: "cancel" }).unwrap();
  }

  const header = (
    <>
      <BalanceCard
        label={t(`batchStatuses.${status}`)}
        amount={formatMoney(net)}
        detail={joinParts(
          t("receipt.count", { count: receipt_count }),
          date && formatDate(date),
          reference,
        )}
      />
      {isOpen && (
        <Banner tint="info" title={t("payouts.uploadOnce")} detail={t("payouts.excelWarning")} />
      )}
    </>
  );
  const footer = isOpen && (
    <>
      <Button
        icon="download-outline"
        label={t("payouts.download")}
        onPress={() => shareServerCsv(`bank-file-${number}.csv`, `/payout-batches/${id}/file`)}
      />
      <MarkPaidButton
        isBankFile
        amount={net}
        onSubmit={(completion) => closeBatch({ ...completion, id, action: "complete" }).unwrap()}
      />
    </>
  );
  return (
    <Screen
      title={t("payouts.bankFile", { number })}
      footer={footer}
      actions={
        isOpen && (
          <IconButton
            icon="close-circle-outline"
            tint="danger"
            label={t("payouts.cancelFile")}
            onPress={cancelBatch}
          />
        )
      }
    >
      <ReceiptList filters={{ payout_batch_id: id }} header={header} />
    </Screen>
  );
}

export default function PayoutBatchScreen({ route }) {
  const { t } = useLocale();
  const query = useGetPayoutBatchQuery(route.params.id);
  return (
    <QueryScreen title={t("payouts.bankFiles")} query={query}>
      {(batch) => <PayoutBatch batch={batch} />}
    </QueryScreen>
  );
}
