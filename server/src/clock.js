import { addDaysToDate, getBusinessDate } from "@doodhbahi/domain/dates";
import { tzOffset } from "@date-fns/tz";

export const systemClock = { now: () => new Date() };

/** Returns the business date of `instant` in the IANA `timeZone`. */
export function getDateInZone(instant, timeZone) {
  return getBusinessDate(instant, tzOffset(timeZone, instant));
}

export function getToday(clock, timeZone) {
  return getDateInZone(clock.now(), timeZone);
}

/** Returns the latest date that a record may have: tomorrow, which allows for clock skew. */
export function getLatestDate(clock, timeZone) {
  return addDaysToDate(getToday(clock, timeZone), 1);
}
