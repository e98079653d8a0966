import { CYCLE_STATUSES } from "@doodhbahi/domain/constants";
import { useListCyclesInfiniteQuery } from "../../api/cycles";
import { QuickAction, QuickActions } from "../../components/cards";
import { ChipBar, FilterChip } from "../../components/Chips";
import EmptyState from "../../components/EmptyState";
import { SiteFilter } from "../../components/filters";
import { QueryList } from "../../components/List";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import { useAccount } from "../../hooks/useAccount";
import { useFilters } from "../../hooks/useFilters";
import { useLocale } from "../../hooks/useLocale";
import { buildOptions } from "../../utils/labels";

export default function PaymentsScreen({ navigation }) {
  const { t, formatDateRange, formatMoney } = useLocale();
  const { isAdmin } = useAccount();
  const [filters, bindFilter] = useFilters(isAdmin ? {} : { status: "finalised" });
  const query = useListCyclesInfiniteQuery(filters);

  function renderCycle({ id, site_name, start, end, net, status }) {
    return (
      <ListRow
        title={site_name}
        detail={formatDateRange(start, end)}
        value={net && formatMoney(net)}
        pill={{
          label: t(`cycleStatuses.${status}`),
          tint: status === "draft" ? "warning" : "success",
        }}
        onPress={() => navigation.navigate("Cycle", { id })}
      />
    );
  }

  const header = (
    <>
      {isAdmin && (
        <QuickActions>
          <QuickAction
            icon="add"
            tint="success"
            label={t("payments.newCycle")}
            onPress={() => navigation.navigate("NewCycle")}
          />
          <QuickAction
            icon="layers-outline"
            tint="info"
            label={t("payments.payAllSites")}
            onPress={() => navigation.navigate("NewCycle", { isForAllSites: true })}
          />
          <QuickAction
            icon="cash-outline"
            tint="violet"
            label={t("payouts.title")}
            onPress={() => navigation.navigate("UnpaidCycles")}
          />
          <QuickAction
            icon="document-text-outline"
            tint="warning"
            label={t("payouts.bankFiles")}
            onPress={() => navigation.navigate("PayoutBatches")}
          />
        </QuickActions>
      )}
      <ChipBar>
        <SiteFilter {...bindFilter("site_id")} />
        {isAdmin && (
          <FilterChip
            title={t("fields.status")}
            allLabel={t("filters.anyStatus")}
            options={buildOptions(CYCLE_STATUSES, (status) => t(`cycleStatuses.${status}`))}
            {...bindFilter("status")}
          />
        )}
      </ChipBar>
    </>
  );
  return (
    <Screen title={t("payments.title")}>
      <QueryList
        query={query}
        header={header}
        renderItem={renderCycle}
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t("payments.empty")}
            message={t("payments.emptyHint")}
          />
        }
      />
    </Screen>
  );
}
