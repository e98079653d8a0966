// A business date is a "YYYY-MM-DD" string in the organisation's time zone.
// Importing date-fns by function keeps the rest of it out of the bundle and the server's heap.
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

const EVENING_SHIFT_START_HOUR = 14;

/** Returns local midnight of the business `date`, for date-fns and date pickers. */
export function parseBusinessDate(date) {
  return parseISO(date);
}

export function formatBusinessDate(localDate) {
  return formatISO(localDate, { representation: "date" });
}

export function addDaysToDate(date, dayCount) {
  return formatBusinessDate(addDays(parseBusinessDate(date), dayCount));
}

/** Counts the days from `from` to `to`, both included. */
export function countDays(from, to) {
  return differenceInCalendarDays(parseBusinessDate(to), parseBusinessDate(from)) + 1;
}

/** Returns a Date whose UTC fields hold the wall clock time at `utcOffsetMinutes`. */
export function getWallClock(instant, utcOffsetMinutes) {
  return new Date(instant.getTime() + utcOffsetMinutes * 60_000);
}

export function getBusinessDate(instant, utcOffsetMinutes) {
  const wallClock = getWallClock(instant, utcOffsetMinutes);
  return formatBusinessDate(
    new Date(wallClock.getUTCFullYear(), wallClock.getUTCMonth(), wallClock.getUTCDate()),
  );
}

export function getShift(instant, utcOffsetMinutes) {
  const hour = getWallClock(instant, utcOffsetMinutes).getUTCHours();
  return hour < EVENING_SHIFT_START_HOUR ? "morning" : "evening";
}
