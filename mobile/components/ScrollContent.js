import { RefreshControl, ScrollView, StyleSheet } from "react-native";
import { useAction } from "../hooks/useAction";
import { colors, spacing } from "../theme";

/** Returns the props that every scrolling screen shares, with pull to refresh if `onRefresh`. */
export function useScrollProps(onRefresh) {
  const [handleRefresh, isRefreshing] = useAction(onRefresh);
  return {
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: styles.content,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        colors={[colors.primary]}
        tintColor={colors.primary}
      />
    ),
  };
}

export default function ScrollContent({ onRefresh, children }) {
  return <ScrollView {...useScrollProps(onRefresh)}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.card,
  },
});
