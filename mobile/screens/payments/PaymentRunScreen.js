import { sumField } from "@doodhbahi/domain/decimals";
import { listDistinct } from "@doodhbahi/domain/records";
import { MAX_SITES_PER_FINALISE } from "@doodhbahi/domain/schemas/cycles";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { baseApi } from "../../api/baseApi";
import {
  useCreateCycleMutation,
  useFinaliseSitesMutation,
  useGetPaymentRunQuery,
} from "../../api/cycles";
import Button from "../../components/Button";
import { BalanceCard, ProgressBar } from "../../components/cards";
import EmptyState from "../../components/EmptyState";
import { listQueryItems, QueryList } from "../../components/List";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import { useAdapters } from "../../hooks/useAdapters";
import { useLocale } from "../../hooks/useLocale";
import { requestSync } from "../../store/sync/requestSync";
import { joinLines, translateError } from "../../utils/labels";
import FinaliseButton, { UnsentEntriesWarning } from "./FinaliseButton";

const STATUS_TINTS = { ready: "info", finalised: "success", overlap: "neutral" };

/** Finalises sites a few at a time, and tracks the progress and each site's refusal. */
function usePaymentRun({ type, start }) {
  const dispatch = useDispatch();
  const [finaliseSites] = useFinaliseSitesMutation();
  const [progress, setProgress] = useState(null);
  const [errorsBySiteId, setErrorsBySiteId] = useState({});

  async function runPayments(sites) {
    let remainingSites = sites.map(({ site_id, net }) => ({ site_id, expected_net: net }));
    try {
      while (remainingSites.length > 0) {
        setProgress({
          completedCount: sites.length - remainingSites.length,
          totalCount: sites.length,
        });
        // The server answers for fewer sites than requested when it runs short of time.
        const { items } = await finaliseSites({
          type,
          start,
          sites: remainingSites.slice(0, MAX_SITES_PER_FINALISE),
        }).unwrap();
        setErrorsBySiteId((errors) => ({
          ...errors,
          ...Object.fromEntries(items.map(({ site_id, error }) => [site_id, error])),
        }));
        remainingSites = remainingSites.slice(items.length);
      }
    } finally {
      setProgress(null);
      dispatch(baseApi.util.invalidateTags(["Payments", "Collections"]));
      dispatch(requestSync({ refresh: true }));
    }
  }
  return { runPayments, progress, errorsBySiteId };
}

export default function PaymentRunScreen({ navigation, route }) {
  const { type, start, end } = route.params;
  const { t, formatDateRange, formatInteger, formatLitres, formatMoney } = useLocale();
  const { WakeLock } = useAdapters().keepAwake;
  const query = useGetPaymentRunQuery({ type, start });
  const [createCycle] = useCreateCycleMutation();
  const { runPayments, progress, errorsBySiteId } = usePaymentRun({ type, start });

  const sites = listQueryItems(query).filter(({ status }) => status !== "empty");
  const readySites = sites.filter(({ status }) => status === "ready");
  const finalisedSites = sites.filter(({ status }) => status === "finalised");
  const describeProgress = (completedCount, totalCount) =>
    t("payments.progress", {
      completed: formatInteger(completedCount),
      total: formatInteger(totalCount),
    });

  async function openSite({ site_id, cycle_id }) {
    navigation.navigate("Cycle", {
      id: cycle_id ?? (await createCycle({ site_id, type, start }).unwrap()).id,
    });
  }

  function renderSite(site) {
    const pill = { label: t(`runStatuses.${site.status}`), tint: STATUS_TINTS[site.status] };
    if (site.status === "overlap")
      return <ListRow title={site.site_name} detail={t("errors.cycle_overlap")} pill={pill} />;
    const error = site.status === "ready" && errorsBySiteId[site.site_id];
    const detail = joinLines(
      formatLitres(site.litres),
      error && translateError(t, error),
      ...site.warnings.map((code) => t(`cycleWarnings.${code}`)),
    );
    const attentionPill = (error || site.warnings.length > 0) && {
      label: t("runStatuses.check"),
      tint: error ? "danger" : "warning",
    };
    return (
      <ListRow
        title={site.site_name}
        detail={detail}
        value={formatMoney(site.net)}
        pill={attentionPill || pill}
        onPress={() => openSite(site)}
      />
    );
  }

  function renderFooter() {
    if (progress)
      return (
        <>
          <WakeLock />
          <ProgressBar
            label={describeProgress(progress.completedCount, progress.totalCount)}
            {...progress}
          />
        </>
      );
    if (readySites.length > 0) {
      return (
        <FinaliseButton
          label={t("payments.finaliseSites", { count: readySites.length })}
          net={sumField(readySites, "net")}
          end={end}
          onFinalise={() => runPayments(readySites)}
        />
      );
    }
    return (
      finalisedSites.length > 0 && (
        <Button
          icon="cash-outline"
          label={t("payouts.title")}
          onPress={() =>
            navigation.navigate("Payout", { cycleIds: listDistinct(finalisedSites, "cycle_id") })
          }
        />
      )
    );
  }

  const header = sites.length > 0 && (
    <>
      <BalanceCard
        label={formatDateRange(start, end)}
        amount={formatMoney(sumField(sites, "net"))}
        detail={describeProgress(finalisedSites.length, finalisedSites.length + readySites.length)}
      />
      <UnsentEntriesWarning />
    </>
  );
  return (
    <Screen title={t("payments.payAllSites")} footer={renderFooter()}>
      <QueryList
        query={query}
        items={sites}
        header={header}
        getKey={(site) => site.site_id}
        renderItem={renderSite}
        empty={
          <EmptyState
            icon="water-outline"
            title={t("payments.nothingToPay")}
            message={t("history.emptyHint")}
          />
        }
      />
    </Screen>
  );
}
