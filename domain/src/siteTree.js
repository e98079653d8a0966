/** Returns `siteId` followed by the ids of its ancestors in `sitesById` (a Map), nearest first. */
export function getSitePath(sitesById, siteId) {
  const sitePath = [];
  for (let id = siteId; id && !sitePath.includes(id); id = sitesById.get(id)?.parent_id) {
    sitePath.push(id);
  }
  return sitePath;
}
