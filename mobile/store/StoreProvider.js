import * as SplashScreen from "expo-splash-screen";
import { useEffect, useReducer, useState } from "react";
import { Provider } from "react-redux";
import { createAppStore } from "./createAppStore";

// The splash screen stays until the first store has loaded.
SplashScreen.preventAutoHideAsync();

/** Provides the store of the active account, and replaces it whenever that account changes. */
export default function StoreProvider({ adapters, children }) {
  const [generation, reload] = useReducer((count) => count + 1, 0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    createAppStore(adapters, { reload, signal: controller.signal })
      .then(
        (store) => controller.signal.aborted || setResult({ store, generation }),
        (error) => setResult({ error }),
      )
      .finally(SplashScreen.hide);
    return () => controller.abort();
  }, [adapters, generation]);

  if (result?.error) throw result.error;
  return (
    result && (
      <Provider key={result.generation} store={result.store}>
        {children}
      </Provider>
    )
  );
}
