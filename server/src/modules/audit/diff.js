import { isDeepStrictEqual } from "node:util";
import { pickFields } from "@doodhbahi/domain/records";

/** Returns `{ old_values, new_values }` of those `fields` that differ, or null if none does. */
export function diffFields(oldRecord, newRecord, fields) {
  const changedFields = fields.filter(
    (field) => !isDeepStrictEqual(oldRecord[field] ?? null, newRecord[field] ?? null),
  );
  if (changedFields.length === 0) return null;
  return {
    old_values: pickFields(oldRecord, changedFields),
    new_values: pickFields(newRecord, changedFields),
  };
}
