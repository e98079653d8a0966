import Big from "big.js";
import { addDaysToDate } from "./dates.js";
import { sumField } from "./decimals.js";

const WEEK_DAY_COUNT = 7;
/** Two weeks on which the method is checked, and the week that predicts the first of them. */
export const FORECAST_HISTORY_DAYS = 3 * WEEK_DAY_COUNT;

function calculateMeanLitres(days) {
  return Big(sumField(days, "litres", 3)).div(days.length);
}

/**
 * Forecasts each of the next 7 days as the mean of the last 7 of `history`, which holds
 * `{ date, litres }` for FORECAST_HISTORY_DAYS complete days. `error_pct` is the absolute error of
 * the same method over the last 14 days, as a share of their litres.
 * Returns null if milk was not collected from the first day of `history`, or has stopped.
 */
export function forecastLitres(history) {
  const weeks = [0, 1, 2].map((index) =>
    history.slice(index * WEEK_DAY_COUNT, (index + 1) * WEEK_DAY_COUNT),
  );
  const checkedLitres = Big(sumField(history.slice(WEEK_DAY_COUNT), "litres", 3));
  if (Big(history[0].litres).eq(0) || checkedLitres.eq(0)) return null;

  let absoluteError = Big(0);
  for (const weekIndex of [1, 2]) {
    const predicted = calculateMeanLitres(weeks[weekIndex - 1]);
    for (const day of weeks[weekIndex])
      absoluteError = absoluteError.plus(predicted.minus(day.litres).abs());
  }
  const litres = calculateMeanLitres(weeks[2]).toFixed(3);
  return {
    days: weeks[2].map(({ date }) => ({ date: addDaysToDate(date, WEEK_DAY_COUNT), litres })),
    error_pct: absoluteError.times(100).div(checkedLitres).toFixed(1),
  };
}
