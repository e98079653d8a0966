import { canRecordCollections } from "../../utils/roles";
import { selectActiveAccount } from "../session";
import { refreshAccount } from "../sessionActions";
import { refreshCounterData } from "./download";
import { refreshRequestChanged, selectSyncQueue, syncEnded } from "./syncQueue";
import { uploadPendingOperations } from "./upload";

const UNREPORTED_ERROR_CODES = ["offline", "timeout", "unauthenticated"];

function refreshIfRequested() {
  return async (dispatch, getState) => {
    if (!selectSyncQueue(getState()).isRefreshRequested) return;
    dispatch(refreshRequestChanged(false));
    try {
      await dispatch(refreshAccount());
      if (canRecordCollections(selectActiveAccount(getState()).user))
        await dispatch(refreshCounterData());
    } catch (error) {
      dispatch(refreshRequestChanged(true));
      throw error;
    }
  };
}

/**
 * One run of the sync scheduler. Uploads and downloads never overlap, so a snapshot always includes
 * every collection that was confirmed before it arrived.
 */
export function synchronise() {
  return async (dispatch, getState, { adapters }) => {
    try {
      await dispatch(uploadPendingOperations());
      await dispatch(refreshIfRequested());
      dispatch(syncEnded(null));
    } catch (error) {
      const code = error.code ?? "unexpected";
      const isRepeated = code === selectSyncQueue(getState()).lastErrorCode;
      if (!isRepeated && !UNREPORTED_ERROR_CODES.includes(code))
        adapters.crashReporter.captureError(error);
      dispatch(syncEnded(code));
      throw error;
    }
  };
}
