import { useGetCycleReviewQuery } from "../../api/cycles";
import AppText from "../../components/AppText";
import EmptyState from "../../components/EmptyState";
import { QueryList } from "../../components/List";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import { useLocale } from "../../hooks/useLocale";
import { describeFarmer, joinLines } from "../../utils/labels";

export default function CycleReviewScreen({ navigation, route }) {
  const { id, start, end } = route.params;
  const { t, formatMoney } = useLocale();
  const query = useGetCycleReviewQuery(id);

  function openFinding({ farmer_id, farmer_name, collection_ids }) {
    if (collection_ids.length === 0) navigation.navigate("FarmerProfile", { id: farmer_id });
    else if (collection_ids.length === 1)
      navigation.navigate("Collection", { id: collection_ids[0] });
    else
      navigation.navigate("History", {
        farmer: { id: farmer_id, name: farmer_name },
        initialFilters: { period: { from: start, to: end } },
      });
  }

  function renderFinding(finding) {
    const count = finding.collection_ids.length;
    return (
      <ListRow
        title={describeFarmer(finding)}
        detail={joinLines(
          t(`findings.${finding.kind}`),
          count > 1 && t("history.entryCount", { count }),
        )}
        value={formatMoney(finding.amount)}
        onPress={() => openFinding(finding)}
      />
    );
  }

  return (
    <Screen title={t("review.title")}>
      <QueryList
        query={query}
        header={<AppText variant="detail">{t("review.hint")}</AppText>}
        getKey={({ kind, farmer_id }) => `${kind}/${farmer_id}`}
        renderItem={renderFinding}
        empty={<EmptyState icon="checkmark-circle-outline" title={t("review.empty")} />}
      />
    </Screen>
  );
}
