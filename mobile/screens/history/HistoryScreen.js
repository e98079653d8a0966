import { COLLECTION_STATUSES } from "@doodhbahi/domain/constants";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import {
  useGetCollectionTotalsQuery,
  useListCollectionsInfiniteQuery,
} from "../../api/collections";
import { useGetReceiptTotalsQuery, useListReceiptsInfiniteQuery } from "../../api/receipts";
import { ChipBar, ChoiceChips, FilterChip } from "../../components/Chips";
import EmptyState from "../../components/EmptyState";
import { ShiftFilter, SiteFilter } from "../../components/filters";
import IconButton from "../../components/IconButton";
import { QueryList } from "../../components/List";
import PeriodFilter, { resolvePeriod } from "../../components/PeriodFilter";
import { CollectionRow, ReceiptRow } from "../../components/records";
import Screen from "../../components/Screen";
import SyncBanner from "../../components/SyncBanner";
import Banner from "../../components/Banner";
import { useDocuments } from "../../hooks/useDocuments";
import { useFilters } from "../../hooks/useFilters";
import { useLocale } from "../../hooks/useLocale";
import { useToday } from "../../hooks/useToday";
import { buildOptions, joinParts } from "../../utils/labels";

export default function HistoryScreen({ route }) {
  const { farmer, initialFilters, showsReceipts: startsWithReceipts = false } = route.params ?? {};
  const { t, formatLitres, formatMoney } = useLocale();
  const today = useToday();
  const { shareServerCsv } = useDocuments();
  const [showsReceipts, setShowsReceipts] = useState(startsWithReceipts);
  const [{ period, site_id, shift, status }, bindFilter] = useFilters({
    period: "allTime",
    ...initialFilters,
  });

  const receiptFilters = { ...resolvePeriod(period, today), site_id, farmer_id: farmer?.id };
  const collectionFilters = { ...receiptFilters, shift, status };
  const collectionsQuery = useListCollectionsInfiniteQuery(
    showsReceipts ? skipToken : collectionFilters,
  );
  const collectionTotalsQuery = useGetCollectionTotalsQuery(
    showsReceipts ? skipToken : collectionFilters,
  );
  const receiptsQuery = useListReceiptsInfiniteQuery(showsReceipts ? receiptFilters : skipToken);
  const receiptTotalsQuery = useGetReceiptTotalsQuery(showsReceipts ? receiptFilters : skipToken);
  const [query, totalsQuery] = showsReceipts
    ? [receiptsQuery, receiptTotalsQuery]
    : [collectionsQuery, collectionTotalsQuery];
  const totals = totalsQuery.currentData;

  const viewOptions = [
    { value: false, label: t("history.entries") },
    { value: true, label: t("receipt.plural") },
  ];
  const header = (
    <>
      <SyncBanner />
      <ChoiceChips options={viewOptions} value={showsReceipts} onChange={setShowsReceipts} />
      <ChipBar>
        <PeriodFilter allowsAllTime {...bindFilter("period")} />
        {!farmer && <SiteFilter {...bindFilter("site_id")} />}
        {!showsReceipts && <ShiftFilter {...bindFilter("shift")} />}
        {!showsReceipts && (
          <FilterChip
            title={t("fields.status")}
            allLabel={t("filters.anyStatus")}
            options={buildOptions(COLLECTION_STATUSES, (value) => t(`collectionStatuses.${value}`))}
            {...bindFilter("status")}
          />
        )}
      </ChipBar>
      {totals?.count > 0 && (
        <Banner
          tint="success"
          icon="calculator-outline"
          title={joinParts(formatLitres(totals.litres), formatMoney(totals.amount))}
          detail={t(showsReceipts ? "receipt.count" : "history.entryCount", {
            count: totals.count,
          })}
        />
      )}
    </>
  );
  const exportButton = (
    <IconButton
      icon="download-outline"
      label={t("common.exportCsv")}
      onPress={() =>
        shareServerCsv("collections.csv", "/collections", { ...collectionFilters, format: "csv" })
      }
    />
  );

  return (
    <Screen
      overline={farmer?.name}
      title={t("history.title")}
      actions={!showsReceipts && exportButton}
    >
      <QueryList
        query={query}
        header={header}
        renderItem={(item) =>
          showsReceipts ? (
            <ReceiptRow receipt={item} />
          ) : (
            <CollectionRow collection={item} isOneFarmer={Boolean(farmer)} />
          )
        }
        empty={
          <EmptyState
            icon="time-outline"
            title={t("history.empty")}
            message={t("history.emptyHint")}
          />
        }
        onRefresh={() => Promise.all([query.refetch(), totalsQuery.refetch()])}
      />
    </Screen>
  );
}
