const LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** Returns a column's name as spreadsheets show it: 0 is "A" and 26 is "AA". */
export function formatColumnName(columnIndex) {
  const prefixIndex = Math.floor(columnIndex / LETTERS.length) - 1;
  const prefix = prefixIndex < 0 ? "" : formatColumnName(prefixIndex);
  return prefix + LETTERS[columnIndex % LETTERS.length];
}

/** Returns the zero-based `{ rowIndex, columnIndex }` of an address such as "C7". */
export function parseCellAddress(address) {
  const [, columnName, rowNumber] = address.match(/^([A-Z]+)(\d+)$/);
  const columnNumber = [...columnName].reduce(
    (number, letter) => number * LETTERS.length + LETTERS.indexOf(letter) + 1,
    0,
  );
  return { rowIndex: Number(rowNumber) - 1, columnIndex: columnNumber - 1 };
}
