const MASK = "••••";
const IFSC_PATTERN = /^[A-Z]{4}0[A-Z\d]{6}$/;

/** Only Indian branch codes (IFSC) have a checked format. A blank code is valid. */
export function isValidBranchCode(branchCode, currency) {
  return !branchCode || currency !== "INR" || IFSC_PATTERN.test(branchCode);
}

export function maskBankAccount(bankAccount) {
  return MASK + bankAccount.slice(-4);
}

export function isMaskedBankAccount(value) {
  return typeof value === "string" && value.startsWith(MASK);
}
