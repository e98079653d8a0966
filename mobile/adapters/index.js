import { backgroundTask } from "./backgroundTask";
import { createBluetoothAdapter } from "./bluetooth";
import { buildConfig } from "./buildConfig";
import { camera } from "./camera";
import { createCrashReporter } from "./crashReporter";
import { DatePicker } from "./DatePicker";
import { dialogs } from "./dialogs";
import { createFilesAdapter } from "./files";
import { haptics } from "./haptics";
import { keepAwake } from "./keepAwake";
import { locale } from "./locale";
import { location } from "./location";
import { getNativeMap } from "./NativeMap";
import { network } from "./network";
import { createNotificationsAdapter } from "./notifications";
import { printer } from "./printer";
import { secureStorage } from "./secureStorage";
import { sms } from "./sms";
import { speech } from "./speech";
import { storage } from "./storage";

/** Returns the real adapter of every phone capability. */
export function createAdapters({ apiUrl }) {
  return {
    apiUrl,
    appVersion: buildConfig.version,
    crashReporter: createCrashReporter(buildConfig.sentryDsn),
    backgroundTask,
    bluetooth: createBluetoothAdapter(),
    camera,
    DatePicker,
    dialogs,
    files: createFilesAdapter(),
    haptics,
    keepAwake,
    locale,
    location,
    NativeMap: getNativeMap(buildConfig),
    network,
    notifications: createNotificationsAdapter(),
    printer,
    secureStorage,
    sms,
    speech,
    storage,
  };
}
