import "react-native-get-random-values";
import "intl-pluralrules";
import App from "@doodhbahi/mobile/App";
import { pollInboxes } from "@doodhbahi/mobile/store/inboxPolling";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";

// Required lazily, because native modules throw on import in a browser.
const { createDevAdapters } =
  Platform.OS === "web" ? require("./app/browserAdapters") : require("./app/phoneAdapters");

const adapters = createDevAdapters({ apiPort: process.env.EXPO_PUBLIC_API_PORT });
adapters.backgroundTask.define(() => pollInboxes(adapters));

registerRootComponent(function Root() {
  return <App adapters={adapters} />;
});
