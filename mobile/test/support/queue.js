import { saveCollection } from "../../store/sync/operations";
import { requestSync } from "../../store/sync/requestSync";
import {
  buildCollection,
  createDairy,
  createPhone,
  createStaffClient,
  server,
  startStore,
} from "./phone";

export async function createOperatorPhone() {
  const dairy = await createDairy(server);
  const operator = await createStaffClient(dairy.admin, "operator", [dairy.site]);
  return { ...dairy, operator, ...(await createPhone(operator)) };
}

/** Returns an operator's phone in airplane mode, with its `store` started. */
export async function startOfflineStore() {
  const phone = await createOperatorPhone();
  phone.setAirplaneMode(true);
  return { ...phone, store: await startStore(phone.adapters) };
}

export function enqueueCollection(store, farmer, values) {
  return store.dispatch(
    saveCollection({ status: "accepted", amount: "420.00", ...buildCollection(farmer, values) }),
  );
}

export function reconnectAndSync({ setAirplaneMode }, store) {
  setAirplaneMode(false);
  return store.dispatch(requestSync());
}
