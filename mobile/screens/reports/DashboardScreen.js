import { useGetSetupProgressQuery } from "../../api/accounts";
import { useListCollectionsInfiniteQuery } from "../../api/collections";
import { useGetDashboardQuery } from "../../api/reports";
import AppText from "../../components/AppText";
import Banner from "../../components/Banner";
import { QuickAction, QuickActions } from "../../components/cards";
import { TrendCard } from "../../components/ChartCard";
import NotificationBell from "../../components/NotificationBell";
import { QueryContent } from "../../components/QueryState";
import RecentCollections, { RECENT_COLLECTION_COUNT } from "../../components/RecentCollections";
import Screen from "../../components/Screen";
import SyncBanner from "../../components/SyncBanner";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";
import { usePollingOptions } from "../../hooks/usePollingOptions";
import { DESTINATIONS } from "../../navigation/destinations";
import DashboardCards from "./DashboardCards";
import ReportFilters, { useReportFilters } from "./ReportFilters";
import SetupChecklist, { isSetupComplete } from "./SetupChecklist";

const QUICK_ACTION_SCREENS = {
  admin: ["Farmers", "RateCharts", "Reports", "Planning"],
  processor: ["Reports", "History", "Training"],
};
const QUICK_ACTION_TINTS = ["success", "info", "violet", "warning"];

function Dashboard({ navigation }) {
  const { t, formatDateRange, formatInteger, formatShortDate } = useLocale();
  const { user } = useAccount();
  const { filters, bindFilter, params } = useReportFilters();
  const pollingOptions = usePollingOptions();
  const query = useGetDashboardQuery(params, pollingOptions);
  const recentQuery = useListCollectionsInfiniteQuery(
    { site_id: filters.site_id, limit: RECENT_COLLECTION_COUNT },
    pollingOptions,
  );

  function renderReportingBanner({
    reporting_date: date,
    reported_site_count,
    expected_site_count,
  }) {
    const title = t("dashboard.reported", {
      date: formatShortDate(date),
      reported: formatInteger(reported_site_count),
      expected: formatInteger(expected_site_count),
    });
    const openReport = () =>
      navigation.navigate("Report", {
        name: "operations",
        initialFilters: { ...filters, period: { from: date, to: date } },
      });
    return (
      <Banner
        tint={reported_site_count < expected_site_count ? "warning" : "success"}
        title={title}
        onPress={openReport}
      />
    );
  }

  return (
    <QueryContent
      query={query}
      header={
        <>
          <SyncBanner />
          <ReportFilters bindFilter={bindFilter} />
        </>
      }
    >
      {(dashboard) => (
        <>
          {renderReportingBanner(dashboard)}
          <DashboardCards
            dashboard={dashboard}
            onOpenReport={(name, grouping) =>
              navigation.navigate("Report", { name, grouping, initialFilters: filters })
            }
          />
          <AppText variant="detail">
            {t("dashboard.comparedWith", {
              period: formatDateRange(dashboard.previous.from, dashboard.previous.to),
            })}
          </AppText>
          {dashboard.trend.length > 1 && (
            <TrendCard title={t("dashboard.trend")} days={dashboard.trend} field="litres" />
          )}
          <QuickActions>
            {QUICK_ACTION_SCREENS[user.role]?.map((name, index) => (
              <QuickAction
                key={name}
                icon={`${DESTINATIONS[name].icon}-outline`}
                tint={QUICK_ACTION_TINTS[index]}
                label={t(DESTINATIONS[name].labelKey)}
                onPress={() => navigation.navigate(name)}
              />
            ))}
          </QuickActions>
          <RecentCollections
            query={recentQuery}
            onSeeAll={() =>
              navigation.navigate("History", { initialFilters: { site_id: filters.site_id } })
            }
          />
        </>
      )}
    </QueryContent>
  );
}

export default function DashboardScreen({ navigation }) {
  const { t } = useLocale();
  const { user, organisation, isAdmin } = useAccount();
  const setupQuery = useGetSetupProgressQuery(organisation.id, { skip: !isAdmin });
  const isSetUp = !isAdmin || (setupQuery.data && isSetupComplete(setupQuery.data));

  return (
    <Screen
      overline={t("home.greeting", { name: user.name })}
      title={organisation.name}
      actions={<NotificationBell />}
    >
      {isSetUp ? (
        <Dashboard navigation={navigation} />
      ) : (
        <QueryContent query={setupQuery} header={<SyncBanner />}>
          {(progress) => <SetupChecklist progress={progress} />}
        </QueryContent>
      )}
    </Screen>
  );
}
