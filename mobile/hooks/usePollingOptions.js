import { useIsFocused } from "@react-navigation/native";

/** Returns RTK Query options that poll only while the screen is visible. */
export function usePollingOptions(intervalMs = 30_000) {
  return { pollingInterval: useIsFocused() ? intervalMs : 0, skipPollingIfUnfocused: true };
}
