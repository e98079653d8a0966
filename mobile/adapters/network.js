import NetInfo from "@react-native-community/netinfo";

// Only the link state is used, so NetInfo need not probe a third-party host for reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isOnline)` now and on every change. An unknown state counts as online. */
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
