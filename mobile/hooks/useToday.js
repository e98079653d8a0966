import { getBusinessDate } from "@doodhbahi/domain/dates";
import { useState } from "react";
import { useAccount } from "./useAccount";
import { useForegroundInterval } from "./useForegroundInterval";

const CLOCK_RESOLUTION_MS = 30_000;

export function useNow() {
  const [now, setNow] = useState(() => new Date());
  useForegroundInterval(() => setNow(new Date()), CLOCK_RESOLUTION_MS);
  return now;
}

/** Returns the current business date, and renders again when it changes. */
export function useToday() {
  return getBusinessDate(useNow(), useAccount().organisation.utc_offset_minutes);
}
