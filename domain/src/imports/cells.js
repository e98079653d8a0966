import Big from "big.js";
import { parseDecimal } from "../decimals.js";

const SIGNIFICANT_DECIMAL_COUNT = 6;

/** Spreadsheet users mark an absent value with nothing, a dash or "N/A". */
export function isBlankCell(cell = "") {
  return /^([-–—]*|n\/a|na|nil|null)$/i.test(cell);
}

/** Matches the result of a failed formula, such as #REF! or #N/A. */
export function isFormulaError(cell) {
  return /^#([A-Z/0]+[!?]|N\/A)$/.test(cell);
}

function removeCurrencySymbol(cell) {
  return cell.replace(/^(₹|rs\.?|inr|रु\.?)\s*|\s*(₹|\/-)$/gi, "");
}

/** Turns a spreadsheet's 3.50000000000001 into 3.5, and returns any other `cell` unchanged. */
function removeFloatNoise(cell) {
  const value = /[.,]\d{7}/.test(cell) ? parseDecimal(cell) : null;
  return value === null ? cell : Big(value).round(SIGNIFICANT_DECIMAL_COUNT).toFixed();
}

/** Returns the text of a money cell, ready for parseMoney. */
export function cleanMoneyCell(cell = "") {
  return removeFloatNoise(removeCurrencySymbol(cell));
}

/** Returns the number in `cell` as a decimal string, ignoring a currency or percent sign, or null. */
export function parseCellNumber(cell = "") {
  return parseDecimal(cleanMoneyCell(cell.replace(/\s*%$/, "")));
}

export function isNumberCell(cell) {
  return parseCellNumber(cell) !== null;
}

export function hasDigit(cell = "") {
  return /\p{Nd}/u.test(cell);
}
