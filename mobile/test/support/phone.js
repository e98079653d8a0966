import { getBusinessDate, getShift } from "@doodhbahi/domain/dates";
import { createFakeAdapters } from "../../../dev/app/fakeAdapters";
import { createAppStore } from "../../store/createAppStore";
import { saveProfiles, saveToken } from "../../store/sessionStorage";
import { startFaultProxy } from "./faultProxy";

export * from "../../../server/test/support/fixtures";

export const server = { url: process.env.TEST_API_URL };

const cleanupSteps = [];
afterEach(() => cleanupSteps.splice(0).forEach((runStep) => runStep()));

/** Returns the `{ date, shift }` that the app preselects for the client's organisation. */
export function getCurrentShift({ organisation: { utc_offset_minutes } }) {
  return {
    date: getBusinessDate(new Date(), utc_offset_minutes),
    shift: getShift(new Date(), utc_offset_minutes),
  };
}

export async function storeSession(adapters, client) {
  await saveToken(adapters, client);
  await saveProfiles(adapters, [client]);
}

/** Returns fake `adapters` that reach the server through a fault `proxy`, signed in as `client`. */
export async function createPhone(client) {
  const proxy = await startFaultProxy(server.url);
  cleanupSteps.push(proxy.close);
  const adapters = createFakeAdapters(proxy.url);
  if (client) await storeSession(adapters, client);

  function setAirplaneMode(isEnabled) {
    proxy.getFault = () => (isEnabled ? "lost_request" : "none");
    adapters.network.setOnline(!isEnabled);
  }
  return { adapters, proxy, setAirplaneMode };
}

/** Starts the app's store without its screens. `stop` ends it, as closing the app would. */
export async function startStore(adapters) {
  const controller = new AbortController();
  const stop = () => controller.abort();
  cleanupSteps.push(stop);
  return { ...(await createAppStore(adapters, { reload: stop, signal: controller.signal })), stop };
}
