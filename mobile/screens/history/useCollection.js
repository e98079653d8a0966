import { useSelector } from "react-redux";
import { useGetCollectionQuery } from "../../api/collections";
import { cacheKeys } from "../../store/offlineCache";
import { selectPendingOperations } from "../../store/sync/syncQueue";

/**
 * Returns `{ query, collection }` with the newest known version: from the sync queue, an upload, the
 * server, or `listedCollection`, which is what the previous screen showed.
 */
export function useCollection(id, listedCollection) {
  const query = useGetCollectionQuery(id);
  const knownCollection = query.currentData ?? listedCollection;
  const pendingRecord = useSelector((state) =>
    selectPendingOperations(state).findLast(({ operation }) => operation.id === id),
  );
  const uploadedEntry = useSelector(
    (state) => state.offlineCache[cacheKeys.uploadedCollection(knownCollection?.site_id, id)],
  );

  if (pendingRecord)
    return {
      query,
      collection: { ...knownCollection, ...pendingRecord.collection, sync_state: "pending_sync" },
    };
  const isUploadNewer =
    uploadedEntry && (!query.currentData || uploadedEntry.savedAtMs > query.fulfilledTimeStamp);
  return {
    query,
    collection: knownCollection && {
      ...knownCollection,
      ...(isUploadNewer && uploadedEntry.data),
      sync_state: undefined,
    },
  };
}
