import { ActivityIndicator, StyleSheet } from "react-native";
import { useLocale } from "../hooks/useLocale";
import { colors, spacing } from "../theme";
import { translateError } from "../utils/labels";
import Banner from "./Banner";
import Button from "./Button";
import EmptyState from "./EmptyState";
import Screen from "./Screen";
import ScrollContent from "./ScrollContent";

export function Spinner() {
  const { t } = useLocale();
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      accessibilityLabel={t("common.loading")}
      style={styles.spinner}
    />
  );
}

/** What an RTK Query result shows while it has no data: progress, or its error with a retry. */
export function QueryPlaceholder({ query: { error, isFetching, refetch } }) {
  const { t } = useLocale();
  if (!error || isFetching) return <Spinner />;
  return (
    <EmptyState
      icon={error.code === "offline" ? "cloud-offline-outline" : "alert-circle-outline"}
      tint="warning"
      title={translateError(t, error)}
    >
      <Button variant="secondary" label={t("common.retry")} onPress={refetch} />
    </EmptyState>
  );
}

/** Says that the data on screen is from an earlier request, because the latest one failed. */
export function StaleDataBanner({
  query: { isError, error, currentData, savedAtMs, fulfilledTimeStamp, refetch },
}) {
  const { t, formatDateTime } = useLocale();
  if (!isError || !currentData) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t("common.lastUpdated", { time: formatDateTime(savedAtMs ?? fulfilledTimeStamp) })}
      detail={translateError(t, error)}
      onPress={refetch}
    />
  );
}

/** Renders `children(data)` once `query` has data. */
export function QueryView({ query, children }) {
  return query.currentData ? children(query.currentData) : <QueryPlaceholder query={query} />;
}

/** Like QueryView, for `children` that render a whole screen of their own. */
export function QueryScreen({ title, query, children }) {
  return query.currentData ? (
    children(query.currentData)
  ) : (
    <Screen title={title}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}

/** A scrolling QueryView with pull to refresh. `header` shows in every state. */
export function QueryContent({ query, header, children }) {
  return (
    <ScrollContent onRefresh={query.refetch}>
      {header}
      <StaleDataBanner query={query} />
      <QueryView query={query}>{children}</QueryView>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.screen },
});
