import { getFarmerCodeKey } from "../farmerCodes.js";
import { groupRecords } from "../records.js";

function normaliseName(name) {
  return (name ?? "").normalize("NFC").toLowerCase().replace(/\s+/g, " ");
}

function getIdentityKey({ name, phone, village }) {
  return JSON.stringify([normaliseName(name), phone ?? null, normaliseName(village)]);
}

/**
 * Compares imported `farmers` with the site's `existingFarmers`, and returns
 * `{ newFarmers, conflicts, skippedCount }`. A farmer is already registered if code and name match
 * or, without a code, if name, phone and village match. New farmers get the next free codes.
 */
export function matchImportedFarmers(farmers, existingFarmers) {
  const getCodeKey = ({ code }) => getFarmerCodeKey(code);
  const existingByCode = new Map(existingFarmers.map((farmer) => [getCodeKey(farmer), farmer]));
  const importedCodeKeys = new Set(farmers.filter(({ code }) => code).map(getCodeKey));
  const unmatchedByIdentity = groupRecords(
    existingFarmers.filter((farmer) => !importedCodeKeys.has(getCodeKey(farmer))),
    getIdentityKey,
  );
  let highestCode = [...existingByCode.keys(), ...importedCodeKeys]
    .filter((key) => /^\d{1,15}$/.test(key))
    .reduce((highest, key) => Math.max(highest, Number(key)), 0);

  const newFarmers = [];
  const conflicts = [];
  const seenCodeKeys = new Set();
  for (const farmer of farmers) {
    if (!farmer.code) {
      // Each existing farmer matches one row only, so two namesakes stay two farmers.
      const isRegistered = unmatchedByIdentity.get(getIdentityKey(farmer))?.pop();
      if (!isRegistered) newFarmers.push({ ...farmer, code: String(++highestCode) });
      continue;
    }
    const codeKey = getCodeKey(farmer);
    const existing = existingByCode.get(codeKey);
    if (
      seenCodeKeys.has(codeKey) ||
      (existing && normaliseName(existing.name) !== normaliseName(farmer.name))
    )
      conflicts.push(farmer);
    else if (!existing) newFarmers.push(farmer);
    seenCodeKeys.add(codeKey);
  }
  return {
    newFarmers,
    conflicts,
    skippedCount: farmers.length - newFarmers.length - conflicts.length,
  };
}
