import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";
import AppText from "../../components/AppText";
import EmptyState from "../../components/EmptyState";
import Icon from "../../components/Icon";
import IconButton from "../../components/IconButton";
import { Row } from "../../components/layout";
import { QueryPlaceholder } from "../../components/QueryState";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import SyncBanner from "../../components/SyncBanner";
import Touchable from "../../components/Touchable";
import { useAdapters } from "../../hooks/useAdapters";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useLocale } from "../../hooks/useLocale";
import { selectSnapshot } from "../../store/counter";
import { cacheKeys, selectCachedData } from "../../store/offlineCache";
import { requestSync } from "../../store/sync/requestSync";
import { colors } from "../../theme";
import NoFarmers from "../farmers/NoFarmers";
import NoRateCharts from "../rates/NoRateCharts";
import NoSites from "../sites/NoSites";
import EntryForm from "./EntryForm";
import { useCurrentShift } from "./useCurrentShift";

export default function CollectScreen({ navigation }) {
  const dispatch = useDispatch();
  const { t, formatShift } = useLocale();
  const { WakeLock } = useAdapters().keepAwake;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { site, shiftKey, isOffClock } = useCurrentShift();
  const hasSiteList = useSelector((state) => Boolean(selectCachedData(state, cacheKeys.sites)));
  const snapshot = useSelector((state) => selectSnapshot(state, site?.id));
  const syncErrorCode = useSelector((state) => state.syncQueue.lastErrorCode);
  const isBoxConnected = useSelector((state) => state.hardware.isConnected);

  const refreshData = useCallback(() => dispatch(requestSync({ refresh: true })), [dispatch]);
  useFocusEffect(
    useCallback(() => {
      refreshData();
    }, [refreshData]),
  );

  /** Returns what keeps the user from recording milk, or null. */
  function renderObstacle() {
    if (hasSiteList && !site) return <NoSites />;
    if (!snapshot) {
      const code = isOnline ? syncErrorCode : "offline";
      return <QueryPlaceholder query={{ error: code && { code }, refetch: refreshData }} />;
    }
    if (!site.active)
      return (
        <EmptyState icon="business-outline" tint="warning" title={t("errors.site_inactive")} />
      );
    if (snapshot.farmers.length === 0) return <NoFarmers siteId={site.id} />;
    return snapshot.charts.length === 0 ? <NoRateCharts /> : null;
  }

  const obstacle = renderObstacle();
  const heading = site && (
    <Touchable
      accessibilityHint={t("collect.changeShift")}
      onPress={() => navigation.navigate("ShiftChoice")}
    >
      <AppText variant="detail" numberOfLines={1}>
        {site.name}
      </AppText>
      <Row>
        <AppText variant="strong" color={isOffClock ? colors.danger : colors.text}>
          {formatShift(shiftKey)}
        </AppText>
        <Icon name={isOffClock ? "time-outline" : "chevron-down"} size={16} />
      </Row>
    </Touchable>
  );
  const actions = !obstacle && (
    <>
      <IconButton
        icon="bluetooth"
        tint={isBoxConnected ? "success" : "neutral"}
        label={t("hardware.title")}
        onPress={() => navigation.navigate("Hardware")}
      />
      <IconButton
        icon="list-outline"
        label={t("shift.title")}
        onPress={() => navigation.navigate("Shift")}
      />
    </>
  );
  return (
    <Screen title={t("collect.title")} heading={heading} actions={actions}>
      {isFocused && !obstacle && <WakeLock />}
      {obstacle ? (
        <ScrollContent onRefresh={refreshData}>
          <SyncBanner />
          {obstacle}
        </ScrollContent>
      ) : (
        <EntryForm key={site.id} shiftKey={shiftKey} isOffClock={isOffClock} />
      )}
    </Screen>
  );
}
