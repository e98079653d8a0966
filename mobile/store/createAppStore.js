// A store serves one account. Signing in, signing out or switching accounts saves the change and
// builds a new store, so a request in flight can never put one account's data into another's state.
import { configureStore } from "@reduxjs/toolkit";
import { baseApi } from "../api/baseApi";
import { createHttpClient } from "../api/httpClient";
import { i18n } from "../i18n";
import { createCacheStorage } from "./cacheStorage";
import { counterSlice } from "./counter";
import { hardwareSlice } from "./hardware";
import { offlineCacheSlice } from "./offlineCache";
import { sessionSlice } from "./session";
import { removeActiveAccount } from "./sessionActions";
import { loadSession } from "./sessionStorage";
import { loadSettings, settingsSlice } from "./settings";
import { createQueueStorage } from "./sync/queueStorage";
import { createScheduler } from "./sync/scheduler";
import { synchronise } from "./sync/synchronise";
import { queueLoaded, syncQueueSlice } from "./sync/syncQueue";

const SLICES = [
  baseApi,
  counterSlice,
  hardwareSlice,
  offlineCacheSlice,
  sessionSlice,
  settingsSlice,
  syncQueueSlice,
];

/** `reload()` asks for a new store. `signal` aborts when this store is no longer in use. */
export async function createAppStore(adapters, { reload, signal }) {
  const [session, settings] = await Promise.all([loadSession(adapters), loadSettings(adapters)]);
  const [account] = session.accounts;
  await i18n.changeLanguage(settings.language);

  // Every thunk receives `services` as its third argument.
  const services = {
    adapters,
    reload,
    http: createHttpClient({
      apiUrl: adapters.apiUrl,
      token: account?.token,
      onUnauthenticated: () => signal.aborted || store.dispatch(removeActiveAccount()),
    }),
    cacheStorage: account && createCacheStorage(adapters.storage, account.user.id),
    queueStorage: account?.organisation && createQueueStorage(adapters, account.user),
    syncScheduler: createScheduler(() => store.dispatch(synchronise()), signal),
  };
  const store = configureStore({
    reducer: Object.fromEntries(SLICES.map(({ reducerPath, reducer }) => [reducerPath, reducer])),
    preloadedState: { session, settings, offlineCache: await services.cacheStorage?.load() },
    // Both checks walk the whole state on every action, which is slow with a long sync queue.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
  // Deferred until the screens have unsubscribed, which starts the timers that the reset clears.
  signal.addEventListener("abort", () =>
    setTimeout(() => store.dispatch(baseApi.util.resetApiState())),
  );
  if (services.queueStorage) store.dispatch(queueLoaded(await services.queueStorage.load()));
  return store;
}
