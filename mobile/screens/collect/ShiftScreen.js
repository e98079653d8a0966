import { listDistinct } from "@doodhbahi/domain/records";
import { useState } from "react";
import { Linking, Share } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { BalanceCard } from "../../components/cards";
import { ChoiceChips } from "../../components/Chips";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import { List } from "../../components/List";
import ListRow from "../../components/ListRow";
import { CollectionRow } from "../../components/records";
import Screen from "../../components/Screen";
import SyncBanner from "../../components/SyncBanner";
import { useLocale } from "../../hooks/useLocale";
import { selectFarmerIndex, selectShiftCollections } from "../../store/counter";
import { requestSync } from "../../store/sync/requestSync";
import { joinLines, joinParts } from "../../utils/labels";
import { calculateShiftTotals } from "./shiftTotals";
import { useCurrentShift } from "./useCurrentShift";

function renderAbsentFarmer({ code, name, phone }) {
  return (
    <ListRow
      title={joinParts(code, name)}
      detail={phone}
      endIcon="call-outline"
      onPress={phone && (() => Linking.openURL(`tel:${phone}`))}
    />
  );
}

export default function ShiftScreen() {
  const dispatch = useDispatch();
  const { t, formatFatAndSnf, formatInteger, formatLitres, formatMilk, formatMoney, formatShift } =
    useLocale();
  const { site, shiftKey } = useCurrentShift();
  const collections = useSelector((state) => selectShiftCollections(state, shiftKey));
  const { farmers } = useSelector((state) => selectFarmerIndex(state, shiftKey.site_id));
  const [showsAbsent, setShowsAbsent] = useState(false);

  const totals = calculateShiftTotals(collections);
  const deliveredFarmerIds = new Set(listDistinct(collections, "farmer_id"));
  const absentFarmers = farmers.filter(
    ({ id, active, regular_shifts }) =>
      active && regular_shifts.includes(shiftKey.shift) && !deliveredFarmerIds.has(id),
  );
  const totalsDetail = joinLines(
    joinParts(formatMoney(totals.amount), totals.fat && formatFatAndSnf(totals.fat, totals.snf)),
    t("shift.counts", {
      accepted: formatInteger(totals.acceptedCount),
      rejected: formatInteger(totals.rejectedCount),
    }),
  );

  function shareSummary() {
    return Share.share({
      message: joinLines(
        site.name,
        formatShift(shiftKey),
        formatLitres(totals.litres),
        totalsDetail,
      ),
    });
  }

  const viewOptions = [
    { value: false, label: t("history.entries") },
    { value: true, label: t("shift.absent", { count: absentFarmers.length }) },
  ];
  const header = (
    <>
      <BalanceCard
        label={formatShift(shiftKey)}
        amount={formatLitres(totals.litres)}
        detail={totalsDetail}
      />
      <SyncBanner />
      <ChoiceChips options={viewOptions} value={showsAbsent} onChange={setShowsAbsent} />
    </>
  );
  return (
    <Screen
      overline={site?.name}
      title={t("shift.title")}
      actions={
        <IconButton icon="share-social-outline" label={t("shift.share")} onPress={shareSummary} />
      }
    >
      <List
        header={header}
        items={
          showsAbsent
            ? absentFarmers
            : [...collections].sort(
                (first, second) => Date.parse(second.created_at) - Date.parse(first.created_at),
              )
        }
        renderItem={
          showsAbsent
            ? renderAbsentFarmer
            : (collection) => (
                <CollectionRow collection={collection} detail={formatMilk(collection)} />
              )
        }
        empty={
          <EmptyState
            icon="water-outline"
            title={showsAbsent ? t("shift.noneAbsent") : t("shift.empty")}
          />
        }
        onRefresh={() => dispatch(requestSync({ refresh: true }))}
      />
    </Screen>
  );
}
