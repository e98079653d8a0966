import "react-native-get-random-values";
import "intl-pluralrules";
import { registerRootComponent } from "expo";
import { createAdapters } from "./adapters";
import { readReleaseApiUrl } from "./adapters/buildConfig";
import App from "./App";
import { pollInboxes } from "./store/inboxPolling";

const adapters = createAdapters({ apiUrl: readReleaseApiUrl() });
adapters.backgroundTask.define(() => pollInboxes(adapters));

registerRootComponent(function Root() {
  return <App adapters={adapters} />;
});
