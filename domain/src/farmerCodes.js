import { convertDigitsToAscii } from "./decimals.js";

/** Returns the comparison key of a farmer code: "007" equals "7", and " a1 " equals "A1". */
export function getFarmerCodeKey(code) {
  return convertDigitsToAscii(code)
    .trim()
    .toUpperCase()
    .replace(/^0+(?=.)/, "");
}
