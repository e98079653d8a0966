const MASK = "••••";

export function maskBankAccount(bankAccount) {
  return MASK + bankAccount.slice(-4);
}

export function isMaskedBankAccount(value) {
  return typeof value === "string" && value.startsWith(MASK);
}
