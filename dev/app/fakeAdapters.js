import Sheet from "@doodhbahi/mobile/components/Sheet";
import TextInputBox from "@doodhbahi/mobile/components/TextInputBox";
import { View } from "react-native";
import { createFakeHardwareBox } from "./fakeHardwareBox";

function createFakeStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    listKeys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)).sort(),
    getEntries: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setEntries: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeItems: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

function createFakeNotifications() {
  const notifications = {
    isPermitted: true,
    pushToken: null,
    shownNotifications: [],
    hasPermission: async () => notifications.isPermitted,
    requestPermission: async () => notifications.isPermitted,
    getPushToken: async () => notifications.pushToken,
    show: async (notification) => void notifications.shownNotifications.push(notification),
    subscribeToTaps(handleTap) {
      notifications.tapNotification = ({ data }) => handleTap(data);
      return () => delete notifications.tapNotification;
    },
  };
  return notifications;
}

function FakeDatePicker({ title, value, onSelect, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <TextInputBox
        aria-label="YYYY-MM-DD"
        autoFocus
        defaultValue={value}
        onSubmitEditing={({ nativeEvent }) => onSelect(nativeEvent.text)}
      />
    </Sheet>
  );
}

function FakeCodeScanner({ style, onCode }) {
  return (
    <View style={style}>
      <TextInputBox
        aria-label="Scanned text"
        placeholder="Scanned text"
        onSubmitEditing={({ nativeEvent }) => onCode(nativeEvent.text)}
      />
    </View>
  );
}

async function ignoreCall() {}

/** Returns an in-memory stand-in for every adapter. Tests spy on the methods that do nothing. */
export function createFakeAdapters(apiUrl) {
  return {
    apiUrl,
    appVersion: "0.0.0",
    backgroundTask: { define: ignoreCall, register: ignoreCall },
    bluetooth: createFakeHardwareBox(),
    camera: { CodeScanner: FakeCodeScanner, requestPermission: ignoreCall },
    crashReporter: { captureError: ignoreCall },
    DatePicker: FakeDatePicker,
    dialogs: { confirm: async () => true },
    files: {
      pickFile: async () => null,
      shareCsv: ignoreCall,
      sharePdf: ignoreCall,
      shareDownloadedCsv: ignoreCall,
    },
    haptics: { signalSuccess: ignoreCall, signalError: ignoreCall },
    keepAwake: { WakeLock: () => null },
    locale: { getLanguages: () => ["en"], getTimeZone: () => "Asia/Kolkata" },
    location: { getCurrentPosition: async () => ({ lat: 26.9, lng: 75.8 }) },
    NativeMap: null,
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    printer: { printHtml: ignoreCall, renderPdf: ignoreCall },
    secureStorage: createFakeStorage(),
    sms: { compose: ignoreCall },
    speech: { speak: ignoreCall, stop: ignoreCall },
    storage: createFakeStorage(),
  };
}
