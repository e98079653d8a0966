import { useKeepAwake } from "expo-keep-awake";

/** Keeps the screen on while mounted. */
function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export const keepAwake = { WakeLock };
