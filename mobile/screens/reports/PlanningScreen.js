import { SHIFTS } from "@doodhbahi/domain/constants";
import { getShift } from "@doodhbahi/domain/dates";
import { sumField } from "@doodhbahi/domain/decimals";
import { listDistinct } from "@doodhbahi/domain/records";
import { useState } from "react";
import { useGetPlanQuery } from "../../api/reports";
import AppText from "../../components/AppText";
import Banner from "../../components/Banner";
import { BalanceCard } from "../../components/cards";
import { ChoiceChips } from "../../components/Chips";
import EmptyState from "../../components/EmptyState";
import { Card, SectionTitle, ValueRow } from "../../components/layout";
import { QueryList } from "../../components/List";
import ListRow from "../../components/ListRow";
import OptionSheet from "../../components/OptionSheet";
import Screen from "../../components/Screen";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";
import { useOpenThread } from "../../hooks/useOpenThread";
import { usePollingOptions } from "../../hooks/usePollingOptions";
import { useNow } from "../../hooks/useToday";
import { buildOptions, joinLines } from "../../utils/labels";
import { SITE_TYPE_STYLES } from "../sites/siteTypes";

function ForecastCard({ forecast }) {
  const { t, formatDateRange, formatInteger, formatQuality } = useLocale();
  const title = t("planning.forecast");
  if (!forecast)
    return (
      <Card title={title}>
        <AppText variant="detail">{t("planning.noForecast")}</AppText>
      </Card>
    );

  const { days, error_pct } = forecast;
  const formatEstimate = (litres) => t("units.litres", { value: formatInteger(litres) });
  return (
    <Card title={title}>
      <ValueRow label={t("planning.perDay")} value={formatEstimate(days[0].litres)} />
      <ValueRow
        label={formatDateRange(days[0].date, days.at(-1).date)}
        value={formatEstimate(sumField(days, "litres"))}
      />
      <AppText variant="detail">
        {t("planning.method", { percent: formatQuality(error_pct) })}
      </AppText>
    </Card>
  );
}

/** Shows the whole network, or with the `site` parameter that site and those that supply it. */
export default function PlanningScreen({ navigation, route }) {
  const rootSite = route.params?.site;
  const { t, formatInteger, formatKilograms, formatLitres } = useLocale();
  const { organisation } = useAccount();
  const openThread = useOpenThread();
  const [shift, setShift] = useState(getShift(useNow(), organisation.utc_offset_minutes));
  const [listsUnreported, setListsUnreported] = useState(false);
  const query = useGetPlanQuery({ site_id: rootSite?.id }, usePollingOptions());

  const plan = query.currentData?.shifts.find((candidate) => candidate.shift === shift);
  const sites = plan?.sites.filter(({ id }) => id !== rootSite?.id) ?? [];
  const siteIds = new Set(listDistinct(sites, "id"));
  const parentIds = new Set(listDistinct(sites, "parent_id"));
  const describeSolids = ({ fat_kg, snf_kg }) =>
    t("units.quality", { fat: formatKilograms(fat_kg), snf: formatKilograms(snf_kg) });
  const describeEstimate = ({ estimated_litres }) =>
    t("planning.estimate", { litres: formatInteger(estimated_litres) });

  async function messageSite(site_id) {
    await openThread({ site_id });
    setListsUnreported(false);
  }

  function renderSite(site) {
    const detail = joinLines(
      formatLitres(site.litres),
      describeSolids(site),
      Number(site.estimated_litres) > 0 && describeEstimate(site),
    );
    return (
      <ListRow
        {...SITE_TYPE_STYLES[site.type]}
        title={site.name}
        detail={detail}
        onPress={parentIds.has(site.id) ? () => navigation.push("Planning", { site }) : undefined}
      />
    );
  }

  const header = (
    <>
      <ChoiceChips
        options={buildOptions(SHIFTS, (value) => t(`shifts.${value}`))}
        value={shift}
        onChange={setShift}
      />
      {plan && (
        <>
          <BalanceCard
            label={t("planning.confirmed")}
            amount={formatLitres(plan.litres)}
            detail={describeSolids(plan)}
          />
          {plan.unreported_sites.length > 0 && (
            <Banner
              title={t("planning.unreported", { count: plan.unreported_sites.length })}
              detail={describeEstimate(plan)}
              onPress={() => setListsUnreported(true)}
            />
          )}
          {plan.milk_types.map((intake) => (
            <ListRow
              key={intake.milk_type}
              title={t(`milkTypes.${intake.milk_type}`)}
              detail={describeSolids(intake)}
              value={formatLitres(intake.litres)}
            />
          ))}
          <ForecastCard forecast={query.currentData.forecast} />
          {sites.length > 0 && <SectionTitle title={t("groupings.site")} />}
        </>
      )}
    </>
  );
  return (
    <Screen overline={rootSite?.name} title={t("planning.title")}>
      <QueryList
        query={query}
        header={header}
        items={sites.filter(({ parent_id }) => !siteIds.has(parent_id))}
        renderItem={renderSite}
        empty={rootSite ? null : <EmptyState icon="water-outline" title={t("shift.empty")} />}
      />
      {listsUnreported && plan && (
        <OptionSheet
          title={t("planning.messageSite")}
          options={plan.unreported_sites.map((site) => ({
            value: site.site_id,
            label: site.site_name,
            detail: describeEstimate(site),
            icon: "chatbubble-outline",
          }))}
          onSelect={messageSite}
          onClose={() => setListsUnreported(false)}
        />
      )}
    </Screen>
  );
}
