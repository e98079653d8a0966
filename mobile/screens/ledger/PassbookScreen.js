import Big from "big.js";
import { useGetFarmerQuery } from "../../api/farmers";
import { useListPassbookInfiniteQuery } from "../../api/ledger";
import Button from "../../components/Button";
import { BalanceCard } from "../../components/cards";
import EmptyState from "../../components/EmptyState";
import { listQueryItems, QueryList } from "../../components/List";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";
import { joinLines, joinParts } from "../../utils/labels";

export default function PassbookScreen({ navigation, route }) {
  const farmerId = route.params.id;
  const { t, formatDate, formatMoney, formatMoneyChange } = useLocale();
  const { canRecord } = useAccount();
  const farmerName = useGetFarmerQuery(farmerId).data?.name;
  const query = useListPassbookInfiniteQuery(farmerId);
  const [latestLine] = listQueryItems(query);

  function renderLine({
    ledger_entry_id,
    receipt_id,
    receipt_number,
    kind,
    note,
    date,
    change,
    balance,
  }) {
    const openReceipt = () => navigation.push("Receipt", { id: receipt_id });
    const openEntry = canRecord
      ? () => navigation.navigate("LedgerEntryForm", { id: ledger_entry_id, farmerName })
      : undefined;
    return (
      <ListRow
        title={
          receipt_id
            ? t("receipt.titleWithNumber", { number: receipt_number })
            : t(`ledgerKinds.${kind}`)
        }
        detail={joinLines(
          joinParts(formatDate(date), receipt_id ? t(`ledgerKinds.${kind}`) : note),
          t("ledger.balance", { amount: formatMoney(balance) }),
        )}
        value={formatMoneyChange(change)}
        onPress={receipt_id ? openReceipt : openEntry}
      />
    );
  }

  const header = latestLine && (
    <BalanceCard
      label={Number(latestLine.balance) < 0 ? t("ledger.owedToFarmer") : t("ledger.owed")}
      amount={formatMoney(Big(latestLine.balance).abs())}
    />
  );
  return (
    <Screen
      overline={farmerName}
      title={t("ledger.passbook")}
      footer={
        canRecord && (
          <Button
            icon="add"
            label={t("ledger.add")}
            onPress={() => navigation.navigate("LedgerEntryForm", { farmerId, farmerName })}
          />
        )
      }
    >
      <QueryList
        query={query}
        header={header}
        getKey={(line) => String(line.line_number)}
        renderItem={renderLine}
        empty={
          <EmptyState
            icon="book-outline"
            title={t("ledger.empty")}
            message={t("ledger.emptyHint")}
          />
        }
      />
    </Screen>
  );
}
