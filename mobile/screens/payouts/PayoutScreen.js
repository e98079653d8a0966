import { sumField } from "@doodhbahi/domain/decimals";
import { listDistinct } from "@doodhbahi/domain/records";
import { useState } from "react";
import { v4 as generateUuid } from "uuid";
import {
  useCompletePayoutsMutation,
  useCreatePayoutBatchMutation,
  useGetCashSheetQuery,
  useGetPayoutPreviewQuery,
} from "../../api/payouts";
import Button from "../../components/Button";
import { Card, ValueRow } from "../../components/layout";
import { QueryContent } from "../../components/QueryState";
import Screen from "../../components/Screen";
import { renderCashSheet } from "../../documents/cashSheet";
import { useAccount } from "../../hooks/useAccount";
import { useDocuments } from "../../hooks/useDocuments";
import { useLocale } from "../../hooks/useLocale";
import MarkPaidButton from "./MarkPaidButton";

function PayoutGroup({ title, group: { count, net }, children }) {
  const { t, formatMoney } = useLocale();
  return (
    <Card title={title}>
      <ValueRow label={t("receipt.count", { count })} value={formatMoney(net)} />
      {count > 0 && children}
    </Card>
  );
}

function CashActions({ cycleIds }) {
  const locale = useLocale();
  const { t } = locale;
  const { organisation } = useAccount();
  const { printHtml } = useDocuments();
  const receipts = useGetCashSheetQuery(cycleIds).data?.items;
  const [completePayouts] = useCompletePayoutsMutation();
  if (!receipts) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="print-outline"
        label={t("payouts.printCashSheet")}
        onPress={() => printHtml(renderCashSheet(receipts, organisation, locale))}
      />
      <MarkPaidButton
        amount={sumField(receipts, "net")}
        onSubmit={(payout) =>
          completePayouts({ ...payout, receipt_ids: listDistinct(receipts, "id") }).unwrap()
        }
      />
    </>
  );
}

export default function PayoutScreen({ navigation, route }) {
  const { cycleIds } = route.params;
  const { t } = useLocale();
  const query = useGetPayoutPreviewQuery(cycleIds);
  const [createPayoutBatch] = useCreatePayoutBatchMutation();
  // An idempotency key: a retry after a lost reply opens the batch that was already created.
  const [batchId, setBatchId] = useState(generateUuid);

  async function createBankFile() {
    await createPayoutBatch({ id: batchId, cycle_ids: cycleIds }).unwrap();
    setBatchId(generateUuid());
    navigation.navigate("PayoutBatch", { id: batchId });
  }

  return (
    <Screen title={t("payouts.title")}>
      <QueryContent query={query}>
        {({ bank, cash, in_batch, completed }) => (
          <>
            <PayoutGroup title={t("payouts.byBank")} group={bank}>
              <Button label={t("payouts.createBankFile")} onPress={createBankFile} />
            </PayoutGroup>
            <PayoutGroup title={t("payouts.inCash")} group={cash}>
              <CashActions cycleIds={cycleIds} />
            </PayoutGroup>
            <PayoutGroup title={t("payoutStates.in_batch")} group={in_batch}>
              <Button
                variant="secondary"
                label={t("payouts.bankFiles")}
                onPress={() => navigation.navigate("PayoutBatches")}
              />
            </PayoutGroup>
            <PayoutGroup title={t("payoutStates.completed")} group={completed} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
