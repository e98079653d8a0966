/** Returns a Map from each value of `getKey(record)` to its records, in their original order. */
export function groupRecords(records, getKey) {
  const groups = new Map();
  for (const record of records) {
    const key = getKey(record);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(record);
  }
  return groups;
}

export function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

export function pickFields(record, fields) {
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}

/** Returns the distinct values of `field`, without null and undefined. */
export function listDistinct(records, field) {
  const values = new Set(records.map((record) => record[field]));
  return [...values].filter((value) => value !== null && value !== undefined);
}
