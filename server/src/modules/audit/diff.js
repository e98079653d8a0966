import { isDeepStrictEqual } from "node:util";

/** Returns `{ old_values, new_values }` of those `fields` that differ, or null if none does. */
export function diffFields(oldRecord, newRecord, fields) {
  const changedFields = fields.filter(
    (field) => !isDeepStrictEqual(oldRecord[field] ?? null, newRecord[field] ?? null),
  );
  if (changedFields.length === 0) return null;
  const pickChanged = (record) =>
    Object.fromEntries(changedFields.map((field) => [field, record[field]]));
  return { old_values: pickChanged(oldRecord), new_values: pickChanged(newRecord) };
}
