import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { setDate } from "date-fns/setDate";
import { CYCLE_TYPES } from "./constants.js";
import { addDaysToDate, formatBusinessDate, parseBusinessDate } from "./dates.js";

const WINDOW_START_DAYS = { d10: [1, 11, 21], d15: [1, 16], monthly: [1] };

/** Returns the inclusive `{ start, end }` of the window of `type` that contains `date`. */
export function getCycleWindow(type, date) {
  const localDate = parseBusinessDate(date);
  const day = localDate.getDate();
  const startDay = WINDOW_START_DAYS[type].findLast((candidate) => candidate <= day);
  const nextStartDay = WINDOW_START_DAYS[type].find((candidate) => candidate > day);
  const endDay = nextStartDay ? nextStartDay - 1 : getDaysInMonth(localDate);
  return {
    start: formatBusinessDate(setDate(localDate, startDay)),
    end: formatBusinessDate(setDate(localDate, endDay)),
  };
}

/** Returns `windowCount` consecutive windows, newest first, from the one that contains `date`. */
export function listRecentWindows(type, date, windowCount) {
  const windows = [getCycleWindow(type, date)];
  while (windows.length < windowCount) {
    windows.push(getCycleWindow(type, addDaysToDate(windows.at(-1).start, -1)));
  }
  return windows;
}

export function isDateInWindow(date, window) {
  return window.start <= date && date <= window.end;
}

export function hasOverlap(window, otherWindows) {
  return otherWindows.some((other) => window.start <= other.end && other.start <= window.end);
}

/**
 * Returns whether `cycle` pays an unpaid collection of `date`. Outside its own window it pays
 * arrears: dates inside a finalised cycle, and earlier dates that no new cycle could cover.
 * `siteCycles` holds every cycle of the site, including `cycle`.
 */
export function isPayableDate(date, cycle, siteCycles) {
  if (isDateInWindow(date, cycle)) return true;
  const coveringCycle = siteCycles.find((candidate) => isDateInWindow(date, candidate));
  if (coveringCycle) return coveringCycle.status === "finalised";
  return (
    date < cycle.start &&
    CYCLE_TYPES.every((type) => hasOverlap(getCycleWindow(type, date), siteCycles))
  );
}
