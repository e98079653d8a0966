// Finds values that a spreadsheet has changed for good, and that could still pass validation.
import { isFormulaError } from "./cells.js";

const SCIENTIFIC_NOTATION_PATTERN = /^\d+([.,]\d+e\+?|e\+)\d+$/i;
// Saving Indian scripts in a Western encoding writes one "?" for each character.
const LOST_CHARACTERS_PATTERN = /\?\?|\uFFFD/;

// A number cell keeps 15 digits. Saved as 1.23457E+11, which takes 12 digits or more, it keeps 6.
// Shown in full again, both have zeros for the lost digits.
const ROUNDINGS = [
  { keptDigitCount: 15, minLength: 16 },
  { keptDigitCount: 6, minLength: 12 },
];

const MESSAGES = {
  formula_error: "holds the error of a spreadsheet formula",
  lost_characters:
    'has "?" in place of its letters; save the original file as "CSV UTF-8" or .xlsx',
  scientific_notation:
    "a spreadsheet turned the number into scientific notation and lost digits; format the column as text and type it again",
  rounded_number:
    "ends in zeros, as when a spreadsheet rounds a long number; check it, and type it with a space between two of its digits",
};

/**
 * Returns the Set of `bankAccounts` that look rounded. Real numbers can end in zeros too, so none is
 * returned if another equally long number shows that the column kept its digits.
 */
export function findRoundedAccounts(bankAccounts) {
  const numbers = bankAccounts.filter((bankAccount) => /^[1-9]\d*$/.test(bankAccount));
  return new Set(
    ROUNDINGS.flatMap(({ keptDigitCount, minLength }) => {
      const longNumbers = numbers.filter((number) => number.length >= minLength);
      const areAllRounded = longNumbers.every((number) =>
        /^0+$/.test(number.slice(keptDigitCount)),
      );
      return areAllRounded ? longNumbers : [];
    }),
  );
}

function findDamageCode(value, roundedAccounts) {
  if (isFormulaError(value)) return "formula_error";
  if (LOST_CHARACTERS_PATTERN.test(value)) return "lost_characters";
  if (SCIENTIFIC_NOTATION_PATTERN.test(value)) return "scientific_notation";
  if (roundedAccounts.has(value)) return "rounded_number";
  return null;
}

/** Returns `{ field, code, message }` for each damaged one of a row's `values`. */
export function listDamagedValues(values, roundedAccounts) {
  return Object.entries(values).flatMap(([field, value]) => {
    const code = findDamageCode(value, roundedAccounts);
    return code ? [{ field, code, message: `${field}: ${MESSAGES[code]}` }] : [];
  });
}
