/** Spreadsheet users mark an absent value with nothing, a dash or "N/A". */
export function isBlankCell(cell) {
  return /^([-–—]*|n\/a|na|nil|null)$/i.test(cell);
}

export function removeCurrencySymbol(cell) {
  return cell.replace(/^(₹|rs\.?|inr|रु\.?)\s*|\s*(₹|\/-)$/gi, "");
}
