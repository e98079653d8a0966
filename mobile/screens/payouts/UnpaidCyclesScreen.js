import { sumField } from "@doodhbahi/domain/decimals";
import { groupRecords, listDistinct } from "@doodhbahi/domain/records";
import Big from "big.js";
import { useGetUnpaidCyclesQuery } from "../../api/cycles";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import { listQueryItems, QueryList } from "../../components/List";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import { useLocale } from "../../hooks/useLocale";

/** Lists the windows that have finalised cycles with money still to hand over. */
export default function UnpaidCyclesScreen({ navigation }) {
  const { t, formatDateRange, formatMoney } = useLocale();
  const query = useGetUnpaidCyclesQuery();
  const allCycles = listQueryItems(query);
  const windows = [...groupRecords(allCycles, ({ start, end }) => formatDateRange(start, end))];
  const openPayout = (cycles) =>
    navigation.navigate("Payout", { cycleIds: listDistinct(cycles, "id") });

  function renderWindow([label, cycles]) {
    const unpaidAmount = Big(sumField(cycles, "net")).minus(sumField(cycles, "paid_out"));
    return (
      <ListRow
        title={label}
        detail={t("sites.count", { count: cycles.length })}
        value={formatMoney(unpaidAmount)}
        onPress={() => openPayout(cycles)}
      />
    );
  }

  return (
    <Screen
      title={t("payouts.due")}
      footer={
        windows.length > 1 && (
          <Button label={t("payouts.allWindows")} onPress={() => openPayout(allCycles)} />
        )
      }
    >
      <QueryList
        query={query}
        items={windows}
        getKey={([label]) => label}
        renderItem={renderWindow}
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            title={t("payouts.nothingDue")}
            message={t("payouts.nothingDueHint")}
          />
        }
      />
    </Screen>
  );
}
