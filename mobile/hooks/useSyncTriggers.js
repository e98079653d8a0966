import { useEffect } from "react";
import { AppState } from "react-native";
import { useDispatch } from "react-redux";
import { baseApi } from "../api/baseApi";
import { requestSync } from "../store/sync/requestSync";
import { useAdapters } from "./useAdapters";
import { useForegroundInterval } from "./useForegroundInterval";

const REFRESH_INTERVAL_MS = 10 * 60 * 1000;

/** Syncs at the start of the session, on reconnecting, on returning to the app, and periodically. */
export function useSyncTriggers() {
  const dispatch = useDispatch();
  const { network } = useAdapters();
  useForegroundInterval(() => dispatch(requestSync({ refresh: true })), REFRESH_INTERVAL_MS);

  useEffect(() => {
    const { onOnline, onOffline, onFocus, onFocusLost } = baseApi.internalActions;
    let wasOnline = null;
    const unsubscribeFromNetwork = network.subscribe((isOnline) => {
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      dispatch(isOnline ? onOnline() : onOffline());
      if (isOnline) dispatch(requestSync({ refresh: true }));
    });
    const subscription = AppState.addEventListener("change", (state) =>
      dispatch(state === "active" ? onFocus() : onFocusLost()),
    );
    return () => {
      unsubscribeFromNetwork();
      subscription.remove();
    };
  }, [dispatch, network]);
}
