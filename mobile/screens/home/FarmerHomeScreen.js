import { SHIFTS } from "@doodhbahi/domain/constants";
import { useGetFarmerHomeQuery } from "../../api/farmers";
import { BalanceCard, QuickAction, QuickActions } from "../../components/cards";
import { TrendCard } from "../../components/ChartCard";
import { Columns, SectionTitle } from "../../components/layout";
import ListRow from "../../components/ListRow";
import NotificationBell from "../../components/NotificationBell";
import { QueryContent } from "../../components/QueryState";
import ReadAloudButton from "../../components/ReadAloudButton";
import { ReceiptRow } from "../../components/records";
import Screen from "../../components/Screen";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";
import { useOfflineFallback } from "../../hooks/useOfflineFallback";
import { useToday } from "../../hooks/useToday";
import { cacheKeys } from "../../store/offlineCache";
import { joinParts } from "../../utils/labels";
import ShiftCard from "./ShiftCard";

function buildSpokenText(
  { date, collections, unpaid, outstanding_debt, last_receipt },
  { t, formatDate, formatMoney, formatSpokenEntry },
) {
  const sentences = [
    formatDate(date),
    collections.length === 0 && t("home.noMilk"),
    ...[...collections]
      .reverse()
      .map((collection) => `${t(`shifts.${collection.shift}`)}: ${formatSpokenEntry(collection)}`),
    `${t("home.unpaid")}: ${formatMoney(unpaid.amount)}`,
    Number(outstanding_debt) > 0 && `${t("ledger.owed")}: ${formatMoney(outstanding_debt)}`,
    last_receipt && `${t("home.lastPayment")}: ${formatMoney(last_receipt.net)}`,
  ];
  return sentences.filter(Boolean).join(". ");
}

function HomeContent({ home, navigation }) {
  const locale = useLocale();
  const { t, formatDate, formatMoney } = locale;
  const today = useToday();
  const {
    farmer,
    date,
    collections,
    unpaid,
    outstanding_debt,
    last_receipt,
    trend,
    rate_chart_id,
  } = home;
  const hasTrend = trend.some(({ average_fat }) => average_fat !== null);

  return (
    <>
      <SectionTitle title={joinParts(date === today && t("periods.today"), formatDate(date))} />
      <Columns>
        {SHIFTS.map((shift) => (
          <ShiftCard
            key={shift}
            shift={shift}
            collections={collections.filter((collection) => collection.shift === shift)}
          />
        ))}
      </Columns>
      <BalanceCard
        label={t("home.unpaid")}
        amount={formatMoney(unpaid.amount)}
        detail={
          Number(outstanding_debt) > 0 && `${t("ledger.owed")}: ${formatMoney(outstanding_debt)}`
        }
      />
      <ReadAloudButton text={buildSpokenText(home, locale)} />
      <QuickActions>
        <QuickAction
          icon="receipt-outline"
          tint="success"
          label={t("receipt.plural")}
          onPress={() => navigation.navigate("History", { showsReceipts: true })}
        />
        <QuickAction
          icon="book-outline"
          tint="info"
          label={t("ledger.passbook")}
          onPress={() => navigation.navigate("Passbook", { id: farmer.id })}
        />
        {rate_chart_id && (
          <QuickAction
            icon="pricetags-outline"
            tint="violet"
            label={t("rates.chart")}
            onPress={() => navigation.navigate("RateChart", { id: rate_chart_id })}
          />
        )}
        <QuickAction
          icon="qr-code-outline"
          tint="warning"
          label={t("farmers.card")}
          onPress={() => navigation.navigate("FarmerCard", farmer)}
        />
      </QuickActions>
      {last_receipt && <SectionTitle title={t("home.lastPayment")} />}
      {last_receipt && <ReceiptRow receipt={last_receipt} />}
      {hasTrend && <TrendCard title={t("dashboard.trend")} days={trend} field="litres" />}
      {hasTrend && <TrendCard title={t("figures.average_fat")} days={trend} field="average_fat" />}
      <ListRow
        icon="person-outline"
        title={t("farmers.profile")}
        detail={joinParts(farmer.code, farmer.bank_account)}
        onPress={() => navigation.navigate("FarmerProfile", { id: farmer.id })}
      />
    </>
  );
}

export default function FarmerHomeScreen({ navigation }) {
  const { t } = useLocale();
  const { user, organisation } = useAccount();
  const query = useOfflineFallback(useGetFarmerHomeQuery(user.farmer_id), cacheKeys.farmerHome);
  return (
    <Screen
      overline={t("home.greeting", { name: user.name })}
      title={organisation.name}
      actions={<NotificationBell />}
    >
      <QueryContent query={query}>
        {(home) => <HomeContent home={home} navigation={navigation} />}
      </QueryContent>
    </Screen>
  );
}
