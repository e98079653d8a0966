import Big from "big.js";

const DECIMAL_PATTERN = /^-?(\d{1,15}(\.\d{0,20})?|\.\d{1,20})$/;
// Western (1,234,567) or Indian (12,34,567) digit grouping.
const GROUPED_PATTERN = /^-?([1-9]\d{0,2}(,\d{3})+|[1-9]\d?(,\d{2})+,\d{3})(\.\d*)?$/;

/** Converts Devanagari (U+0966–096F) and Gujarati (U+0AE6–0AEF) digits to ASCII. */
export function convertDigitsToAscii(text) {
  // In both scripts, zero is at offset 6 of a block of 16 code points.
  return text.replace(/[०-९૦-૯]/g, (digit) => (digit.charCodeAt(0) % 16) - 6);
}

/** Returns `input` as an ASCII decimal string, or null. A comma is the decimal separator. */
export function parseDecimal(input) {
  const text = convertDigitsToAscii(String(input).trim()).replace(",", ".");
  return DECIMAL_PATTERN.test(text) ? text : null;
}

/**
 * Returns `input` as money with two decimals, or null if it is not a number or needs rounding.
 * Valid digit grouping takes precedence over the decimal comma: "1,500" is 1500.
 */
export function parseMoney(input) {
  const text = convertDigitsToAscii(String(input).trim());
  const decimal = parseDecimal(GROUPED_PATTERN.test(text) ? text.replaceAll(",", "") : text);
  return decimal === null || /\.\d{3}/.test(decimal) ? null : roundDecimal(decimal, 2);
}

export function roundDecimal(value, scale) {
  return Big(value).toFixed(scale, Big.roundHalfUp);
}

/** Returns the exact sum of `field` over `records`, as a string with `scale` decimals. */
export function sumField(records, field, scale = 2) {
  return records.reduce((total, record) => total.plus(record[field]), Big(0)).toFixed(scale);
}
