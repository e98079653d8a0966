export function canRecordCollections({ role }) {
  return role === "admin" || role === "operator";
}
