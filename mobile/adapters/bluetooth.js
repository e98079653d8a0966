import { PermissionsAndroid, Platform } from "react-native";
import { BleErrorCode, BleManager, ScanMode, State } from "react-native-ble-plx";
import { AppError } from "../utils/AppError";

const CONNECTION_TIMEOUT_MS = 10_000;
const ANDROID_12_API_LEVEL = 31;
// Android's default mode listens for only a fraction of the time, and can miss a box for long.
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency };

const SERIAL_PROFILES = [
  // Nordic UART
  {
    service: "6e400001-b5a3-f393-e0a9-e50e24dcca9e",
    characteristic: "6e400003-b5a3-f393-e0a9-e50e24dcca9e",
  },
  // HM-10
  {
    service: "0000ffe0-0000-1000-8000-00805f9b34fb",
    characteristic: "0000ffe1-0000-1000-8000-00805f9b34fb",
  },
];

const STATE_ERROR_CODES = {
  [State.PoweredOff]: "bluetooth_off",
  [State.Unauthorized]: "bluetooth_denied",
  [State.Unsupported]: "bluetooth_unsupported",
};

function listAndroidPermissions() {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

async function requestAndroidPermissions() {
  const results = await PermissionsAndroid.requestMultiple(listAndroidPermissions());
  if (Object.values(results).some((result) => result !== PermissionsAndroid.RESULTS.GRANTED)) {
    throw new AppError("bluetooth_denied");
  }
}

/** iOS reports Unknown until its Bluetooth stack has started and the user has answered its prompt. */
function waitForSettledState(manager) {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

function convertScanError(error) {
  return new AppError(
    error.errorCode === BleErrorCode.LocationServicesDisabled
      ? "bluetooth_needs_location"
      : "bluetooth_failed",
    { message: error.message },
  );
}

async function findSerialProfile(device) {
  await device.discoverAllServicesAndCharacteristics();
  const serviceUuids = (await device.services()).map(({ uuid }) => uuid.toLowerCase());
  const profile = SERIAL_PROFILES.find(({ service }) => serviceUuids.includes(service));
  if (!profile) throw new AppError("box_unsupported");
  return profile;
}

/** Cancelling rejects if the device has already disconnected, which is the requested state. */
function cancelConnection(device) {
  return device.cancelConnection().catch(() => undefined);
}

function monitorDevice(device, profile, { onData, onDisconnect }) {
  let isClosed = false;
  const subscriptions = [
    device.onDisconnected(handleLoss),
    device.monitorCharacteristicForService(
      profile.service,
      profile.characteristic,
      (error, characteristic) => {
        if (error) handleLoss();
        else if (characteristic.value) onData(atob(characteristic.value));
      },
    ),
  ];

  function disconnect() {
    // Removing the monitor calls its listener with a cancellation error, so close first.
    isClosed = true;
    subscriptions.forEach((subscription) => subscription.remove());
    return cancelConnection(device);
  }

  function handleLoss() {
    if (isClosed) return;
    disconnect();
    onDisconnect();
  }
  return disconnect;
}

export function createBluetoothAdapter() {
  let manager;

  async function getReadyManager() {
    if (Platform.OS === "android") await requestAndroidPermissions();
    // Constructing the manager shows the iOS permission prompt, so it waits for the first use.
    manager ??= new BleManager();
    const state = await waitForSettledState(manager);
    if (state !== State.PoweredOn) throw new AppError(STATE_ERROR_CODES[state]);
    return manager;
  }

  return {
    /** Reports named devices as `{ id, name }`. Resolves to a function that stops the scan. */
    async startScan({ onDevice, onError }) {
      const readyManager = await getReadyManager();

      function handleScanResult(error, device) {
        const name = device?.localName ?? device?.name;
        if (error) onError(convertScanError(error));
        else if (name) onDevice({ id: device.id, name });
      }

      try {
        // No service filter, because many serial modules do not advertise their service.
        await readyManager.startDeviceScan(null, SCAN_OPTIONS, handleScanResult);
      } catch (error) {
        throw convertScanError(error);
      }
      return () => readyManager.stopDeviceScan();
    },

    /** `listeners.onData` receives one character per byte. Resolves to a disconnect function. */
    async connect(deviceId, listeners) {
      const readyManager = await getReadyManager();
      let device;
      try {
        device = await readyManager.connectToDevice(deviceId, { timeout: CONNECTION_TIMEOUT_MS });
        return monitorDevice(device, await findSerialProfile(device), listeners);
      } catch (error) {
        if (device) await cancelConnection(device);
        throw error instanceof AppError
          ? error
          : new AppError("box_unreachable", { message: error.message });
      }
    },
  };
}
