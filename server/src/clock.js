import { getBusinessDate } from "@doodhbahi/domain/dates";
import { tzOffset } from "@date-fns/tz";

export const systemClock = { now: () => new Date() };

/** Returns the current business date in the IANA `timeZone`. */
export function getToday(clock, timeZone) {
  const now = clock.now();
  return getBusinessDate(now, tzOffset(timeZone, now));
}
