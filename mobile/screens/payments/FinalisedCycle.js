import { useNavigation } from "@react-navigation/native";
import { useLazyGetCycleReceiptsQuery } from "../../api/receipts";
import Button from "../../components/Button";
import { BalanceCard } from "../../components/cards";
import IconButton from "../../components/IconButton";
import Screen from "../../components/Screen";
import { renderReceipts } from "../../documents/receipts";
import { useAccount } from "../../hooks/useAccount";
import { useDocuments } from "../../hooks/useDocuments";
import { useLocale } from "../../hooks/useLocale";
import { joinLines, joinParts } from "../../utils/labels";
import ReceiptList from "./ReceiptList";

export default function FinalisedCycle({ cycle }) {
  const navigation = useNavigation();
  const { t, formatDateRange, formatLitres, formatMoney } = useLocale();
  const { organisation, isAdmin } = useAccount();
  const { printHtml } = useDocuments();
  const [getCycleReceipts] = useLazyGetCycleReceiptsQuery();

  async function printReceipts() {
    await printHtml(renderReceipts(await getCycleReceipts(cycle.id).unwrap(), organisation));
  }

  const detail = joinLines(
    joinParts(t("receipt.count", { count: cycle.receipt_count }), formatLitres(cycle.litres)),
    `${t("figures.paid_out")} ${formatMoney(cycle.paid_out)}`,
  );
  return (
    <Screen
      overline={cycle.site_name}
      title={t("receipt.plural")}
      actions={
        cycle.receipt_count > 0 && (
          <IconButton icon="print-outline" label={t("receipt.printAll")} onPress={printReceipts} />
        )
      }
      footer={
        isAdmin &&
        cycle.paid_out !== cycle.net && (
          <Button
            icon="cash-outline"
            label={t("payouts.title")}
            onPress={() => navigation.navigate("Payout", { cycleIds: [cycle.id] })}
          />
        )
      }
    >
      <ReceiptList
        filters={{ cycle_id: cycle.id }}
        header={
          <BalanceCard
            label={formatDateRange(cycle.start, cycle.end)}
            amount={formatMoney(cycle.net)}
            detail={detail}
          />
        }
      />
    </Screen>
  );
}
