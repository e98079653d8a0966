import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ErrorBoundary from "./components/ErrorBoundary";
import { ToastProvider } from "./components/Toast";
import { AdaptersContext } from "./hooks/useAdapters";
import RootNavigator from "./navigation/RootNavigator";
import StoreProvider from "./store/StoreProvider";

export default function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
  });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <AdaptersContext value={adapters}>
          <ErrorBoundary onError={adapters.crashReporter.captureError}>
            <ToastProvider>
              <StoreProvider adapters={adapters}>
                <RootNavigator />
              </StoreProvider>
            </ToastProvider>
          </ErrorBoundary>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
