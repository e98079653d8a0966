import Big from "big.js";
import { addDaysToDate } from "./dates.js";
import { sumField } from "./decimals.js";

const WEEK_DAY_COUNT = 7;
/** Two weeks on which the method is checked, and the week that predicts the first of them. */
export const FORECAST_HISTORY_DAYS = 3 * WEEK_DAY_COUNT;

function sumLitres(days) {
  return Big(sumField(days, "litres", 3));
}

function predictDailyLitres(previousWeek) {
  return sumLitres(previousWeek).div(WEEK_DAY_COUNT);
}

function sumAbsoluteErrors(previousWeek, week) {
  const predicted = predictDailyLitres(previousWeek);
  return week.reduce((total, day) => total.plus(predicted.minus(day.litres).abs()), Big(0));
}

/**
 * Forecasts each of the next 7 days as the mean of the last 7 of `history`, which holds
 * `{ date, litres }` for at least FORECAST_HISTORY_DAYS consecutive complete days. `error_pct` is
 * the absolute error of the same method over the last 14 days, as a share of their litres.
 * Returns null if collection began less than FORECAST_HISTORY_DAYS days ago, or has stopped.
 */
export function forecastLitres(history) {
  const firstMilkIndex = history.findIndex((day) => Big(day.litres).gt(0));
  const checkedLitres = sumLitres(history.slice(-2 * WEEK_DAY_COUNT));
  if (checkedLitres.eq(0) || history.length - firstMilkIndex < FORECAST_HISTORY_DAYS) return null;

  const [firstWeek, secondWeek, lastWeek] = [3, 2, 1].map((weeksAgo) =>
    history.slice(-weeksAgo * WEEK_DAY_COUNT).slice(0, WEEK_DAY_COUNT),
  );
  const absoluteError = sumAbsoluteErrors(firstWeek, secondWeek).plus(
    sumAbsoluteErrors(secondWeek, lastWeek),
  );
  const litres = predictDailyLitres(lastWeek).toFixed(3);
  return {
    days: lastWeek.map(({ date }) => ({ date: addDaysToDate(date, WEEK_DAY_COUNT), litres })),
    error_pct: absoluteError.times(100).div(checkedLitres).toFixed(1),
  };
}
