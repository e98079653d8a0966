import Big from "big.js";
import { roundDecimal } from "./decimals.js";

/** Derives SNF from a corrected lactometer reading, with the organisation's two coefficients. */
export function calculateSnf({ clr, fat }, { snf_fat_factor, snf_constant }) {
  return roundDecimal(Big(clr).div(4).plus(Big(fat).times(snf_fat_factor)).plus(snf_constant), 1);
}
