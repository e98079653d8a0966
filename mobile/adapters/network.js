import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

// Only the link state is used, so NetInfo need not probe a third-party host for reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isOnline)` now and on every change. An unknown state counts as online. */
  subscribe(listener) {
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    // iOS sends no event for a change that happened while the app was in the background.
    const appStateSubscription = AppState.addEventListener("change", (state) => {
      if (state === "active") NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
