import { useListPayoutBatchesInfiniteQuery } from "../../api/payouts";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import { QueryList } from "../../components/List";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import { useLocale } from "../../hooks/useLocale";
import { joinLines } from "../../utils/labels";

const STATUS_TINTS = { open: "warning", completed: "success", cancelled: "neutral" };

export default function PayoutBatchesScreen({ navigation }) {
  const { t, formatDateTime, formatMoney } = useLocale();
  const query = useListPayoutBatchesInfiniteQuery();

  function renderBatch({ id, number, status, receipt_count, net, created_at }) {
    return (
      <ListRow
        title={t("payouts.bankFile", { number })}
        detail={joinLines(formatDateTime(created_at), t("receipt.count", { count: receipt_count }))}
        value={formatMoney(net)}
        pill={{ label: t(`batchStatuses.${status}`), tint: STATUS_TINTS[status] }}
        onPress={() => navigation.navigate("PayoutBatch", { id })}
      />
    );
  }

  const empty = (
    <EmptyState icon="document-text-outline" title={t("payouts.noBankFiles")}>
      <Button label={t("payouts.title")} onPress={() => navigation.navigate("UnpaidCycles")} />
    </EmptyState>
  );
  return (
    <Screen title={t("payouts.bankFiles")}>
      <QueryList query={query} renderItem={renderBatch} empty={empty} />
    </Screen>
  );
}
