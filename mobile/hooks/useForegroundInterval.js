import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `callback` every `intervalMs`, and when the app returns to the foreground. */
export function useForegroundInterval(callback, intervalMs) {
  const handleTick = useEffectEvent(callback);
  useEffect(() => {
    const timer = setInterval(() => handleTick(), intervalMs);
    const subscription = AppState.addEventListener(
      "change",
      (state) => state === "active" && handleTick(),
    );
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
}
