import { useNavigation } from "@react-navigation/native";
import {
  useDeleteCycleMutation,
  useFinaliseCycleMutation,
  useGetCyclePreviewQuery,
  useGetCycleReviewQuery,
} from "../../api/cycles";
import Banner from "../../components/Banner";
import { BalanceCard } from "../../components/cards";
import DeleteButton from "../../components/DeleteButton";
import EmptyState from "../../components/EmptyState";
import { QueryList } from "../../components/List";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import { useLocale } from "../../hooks/useLocale";
import { describeFarmer, joinLines } from "../../utils/labels";
import FinaliseButton, { UnsentEntriesWarning } from "./FinaliseButton";

const PAYMENT_PARTS = ["gross", "arrears", "additions", "deductions"];

export default function DraftCycle({ cycle: { id, site_name, start, end } }) {
  const navigation = useNavigation();
  const { t, formatDateRange, formatLitres, formatMoney } = useLocale();
  const query = useGetCyclePreviewQuery(id);
  const findingCount = useGetCycleReviewQuery(id).data?.items.length;
  const [finaliseCycle] = useFinaliseCycleMutation();
  const [deleteCycle] = useDeleteCycleMutation();
  const preview = query.currentData;

  async function handleDelete() {
    await deleteCycle(id).unwrap();
    navigation.goBack();
  }

  function describePayment(payment) {
    const parts = PAYMENT_PARTS.filter((part) => Number(payment[part]) > 0).map(
      (part) => `${t(`figures.${part}`)} ${formatMoney(payment[part])}`,
    );
    return joinLines(formatLitres(payment.litres), ...parts);
  }

  const header = preview && (
    <>
      <BalanceCard
        label={formatDateRange(start, end)}
        amount={formatMoney(preview.net)}
        detail={describePayment(preview)}
      />
      <UnsentEntriesWarning />
      {preview.warnings.map((code) => (
        <Banner key={code} title={t(`cycleWarnings.${code}`)} />
      ))}
      {findingCount > 0 && (
        <Banner
          tint="info"
          icon="eye-outline"
          title={t("review.count", { count: findingCount })}
          onPress={() => navigation.navigate("CycleReview", { id, start, end })}
        />
      )}
    </>
  );
  const footer = preview && (
    <FinaliseButton
      label={t("payments.finalise")}
      net={preview.net}
      end={end}
      onFinalise={() => finaliseCycle({ id, expected_net: preview.net }).unwrap()}
    />
  );
  return (
    <Screen
      overline={site_name}
      title={t("payments.preview")}
      footer={footer}
      actions={
        <DeleteButton
          name={formatDateRange(start, end)}
          message={t("payments.deleteDraftHint")}
          onDelete={handleDelete}
        />
      }
    >
      <QueryList
        query={query}
        header={header}
        getKey={(payment) => payment.farmer_id}
        renderItem={(payment) => (
          <ListRow
            title={describeFarmer(payment)}
            detail={describePayment(payment)}
            value={formatMoney(payment.net)}
            onPress={() => navigation.navigate("FarmerProfile", { id: payment.farmer_id })}
          />
        )}
        empty={
          <EmptyState
            icon="water-outline"
            title={t("payments.nothingToPay")}
            message={t("payments.nothingToPayHint")}
          />
        }
      />
    </Screen>
  );
}
