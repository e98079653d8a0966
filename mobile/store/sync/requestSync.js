import { refreshRequestChanged } from "./syncQueue";

/** Uploads the sync queue. With `refresh`, it then reloads the account and the offline data. */
export function requestSync({ refresh = false } = {}) {
  return (dispatch, _getState, { syncScheduler }) => {
    if (refresh) dispatch(refreshRequestChanged(true));
    return syncScheduler.requestRun();
  };
}
