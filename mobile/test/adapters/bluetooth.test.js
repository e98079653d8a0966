import { PermissionsAndroid, Platform } from "react-native";
import { BleErrorCode, BleManager, ScanMode } from "react-native-ble-plx";
import { createBluetoothAdapter } from "../../adapters/bluetooth";
import { testOnPlatform } from "./support/platforms";

jest.mock("react-native-ble-plx", () => ({
  ...jest.requireActual("react-native-ble-plx"),
  BleManager: jest.fn(),
}));

const NORDIC_SERVICE = "6e400001-b5a3-f393-e0a9-e50e24dcca9e";
const HM10_SERVICE = "0000ffe0-0000-1000-8000-00805f9b34fb";
const BATTERY_SERVICE = "0000180f-0000-1000-8000-00805f9b34fb";

function createMockDevice(serviceUuid) {
  const device = {
    discoverAllServicesAndCharacteristics: jest.fn(async () => device),
    services: async () => [{ uuid: serviceUuid }],
    cancelConnection: jest.fn(async () => device),
    onDisconnected(listener) {
      device.emitDisconnection = listener;
      return { remove: jest.fn() };
    },
    monitorCharacteristicForService: jest.fn((_service, _characteristic, listener) => {
      device.emitNotification = listener;
      return { remove: () => listener({ errorCode: BleErrorCode.OperationCancelled }, null) };
    }),
  };
  return device;
}

function setUpAdapter({ state = "PoweredOn", serviceUuid = NORDIC_SERVICE, apiLevel = 34 } = {}) {
  const device = createMockDevice(serviceUuid);
  const manager = {
    onStateChange(listener) {
      // The library reports the current state asynchronously, and on iOS starts with Unknown.
      for (const reportedState of ["Unknown", state]) Promise.resolve(reportedState).then(listener);
      return { remove: jest.fn() };
    },
    startDeviceScan: jest.fn(async (_services, _options, listener) => {
      manager.emitScanResult = listener;
    }),
    stopDeviceScan: jest.fn(),
    connectToDevice: jest.fn(async () => device),
  };
  BleManager.mockReset().mockImplementation(() => manager);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockReset()
    .mockImplementation(async (names) =>
      Object.fromEntries(names.map((name) => [name, "granted"])),
    );
  const listeners = {
    onDevice: jest.fn(),
    onError: jest.fn(),
    onData: jest.fn(),
    onDisconnect: jest.fn(),
  };
  return { bluetooth: createBluetoothAdapter(), manager, device, listeners };
}

describe("permissions and state", () => {
  test("creates no manager before the first use", () => {
    setUpAdapter();

    expect(BleManager).not.toHaveBeenCalled();
  });

  testOnPlatform("android", "asks for the scan and connect permissions on Android 12", async () => {
    const { bluetooth, listeners } = setUpAdapter({ apiLevel: 31 });

    await bluetooth.startScan(listeners);

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith([
      "android.permission.BLUETOOTH_SCAN",
      "android.permission.BLUETOOTH_CONNECT",
    ]);
  });

  testOnPlatform("android", "asks for the location permission on Android 11", async () => {
    const { bluetooth, listeners } = setUpAdapter({ apiLevel: 30 });

    await bluetooth.startScan(listeners);

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith([
      "android.permission.ACCESS_FINE_LOCATION",
    ]);
  });

  testOnPlatform(
    "android",
    "rejects with bluetooth_denied if one permission is refused",
    async () => {
      const { bluetooth, listeners } = setUpAdapter();
      PermissionsAndroid.requestMultiple.mockResolvedValue({
        "android.permission.BLUETOOTH_SCAN": "granted",
        "android.permission.BLUETOOTH_CONNECT": "never_ask_again",
      });

      await expect(bluetooth.startScan(listeners)).rejects.toMatchObject({
        code: "bluetooth_denied",
      });
    },
  );

  test.each([
    ["PoweredOff", "bluetooth_off"],
    ["Unauthorized", "bluetooth_denied"],
    ["Unsupported", "bluetooth_unsupported"],
  ])("rejects in the state %s with %s", async (state, code) => {
    const { bluetooth, listeners } = setUpAdapter({ state });

    await expect(bluetooth.connect("box", listeners)).rejects.toMatchObject({ code });
  });
});

describe("scanning", () => {
  test("scans at low latency without a service filter", async () => {
    const { bluetooth, manager, listeners } = setUpAdapter();

    await bluetooth.startScan(listeners);

    expect(manager.startDeviceScan).toHaveBeenCalledWith(
      null,
      { scanMode: ScanMode.LowLatency },
      expect.any(Function),
    );
  });

  test("reports only devices that have a name", async () => {
    const { bluetooth, manager, listeners } = setUpAdapter();
    await bluetooth.startScan(listeners);

    manager.emitScanResult(null, { id: "1", localName: null, name: null });
    manager.emitScanResult(null, { id: "2", localName: "Milk box", name: null });
    manager.emitScanResult(null, { id: "3", localName: null, name: "HMSoft" });

    expect(listeners.onDevice.mock.calls).toEqual([
      [{ id: "2", name: "Milk box" }],
      [{ id: "3", name: "HMSoft" }],
    ]);
  });

  test.each([
    ["LocationServicesDisabled", "bluetooth_needs_location"],
    ["ScanStartFailed", "bluetooth_failed"],
  ])("reports the scan error %s as %s", async (errorName, code) => {
    const { bluetooth, manager, listeners } = setUpAdapter();
    await bluetooth.startScan(listeners);

    manager.emitScanResult({ errorCode: BleErrorCode[errorName] }, null);

    expect(listeners.onError).toHaveBeenCalledWith(expect.objectContaining({ code }));
  });

  test("rejects with bluetooth_failed if the scan cannot start", async () => {
    const { bluetooth, manager, listeners } = setUpAdapter();
    manager.startDeviceScan.mockRejectedValue({ errorCode: BleErrorCode.UnknownError });

    await expect(bluetooth.startScan(listeners)).rejects.toMatchObject({
      code: "bluetooth_failed",
    });
  });

  test("stops the scan on request", async () => {
    const { bluetooth, manager, listeners } = setUpAdapter();
    const stopScan = await bluetooth.startScan(listeners);

    stopScan();

    expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
  });
});

describe("connecting", () => {
  test.each([
    [NORDIC_SERVICE, "6e400003-b5a3-f393-e0a9-e50e24dcca9e"],
    [HM10_SERVICE, "0000ffe1-0000-1000-8000-00805f9b34fb"],
  ])(
    "monitors the serial characteristic of the service %s",
    async (serviceUuid, characteristicUuid) => {
      const { bluetooth, device, listeners } = setUpAdapter({ serviceUuid });

      await bluetooth.connect("box", listeners);

      expect(device.monitorCharacteristicForService).toHaveBeenCalledWith(
        serviceUuid,
        characteristicUuid,
        expect.any(Function),
      );
    },
  );

  test("decodes a notification to one character per byte", async () => {
    const { bluetooth, device, listeners } = setUpAdapter();
    await bluetooth.connect("box", listeners);

    device.emitNotification(null, { value: "/1csMTIuNDUwCg==" });

    expect(listeners.onData).toHaveBeenCalledWith("\xffW,12.450\n");
  });

  test("rejects a device without a serial service with box_unsupported", async () => {
    const { bluetooth, listeners } = setUpAdapter({ serviceUuid: BATTERY_SERVICE });

    await expect(bluetooth.connect("box", listeners)).rejects.toMatchObject({
      code: "box_unsupported",
    });
  });

  test("rejects with box_unreachable if the connection times out", async () => {
    const { bluetooth, manager, listeners } = setUpAdapter();
    manager.connectToDevice.mockRejectedValue({ errorCode: BleErrorCode.OperationTimedOut });

    await expect(bluetooth.connect("box", listeners)).rejects.toMatchObject({
      code: "box_unreachable",
    });
  });

  test("releases the device if service discovery fails", async () => {
    const { bluetooth, device, listeners } = setUpAdapter();
    device.discoverAllServicesAndCharacteristics.mockRejectedValue(new Error("GATT error 133"));

    await expect(bluetooth.connect("box", listeners)).rejects.toThrow("GATT error 133");

    expect(device.cancelConnection).toHaveBeenCalledTimes(1);
  });
});

describe("disconnecting", () => {
  test("reports a lost connection once, although the library reports it twice", async () => {
    const { bluetooth, device, listeners } = setUpAdapter();
    await bluetooth.connect("box", listeners);

    device.emitDisconnection(null, device);
    device.emitNotification({ errorCode: BleErrorCode.DeviceDisconnected }, null);

    expect(listeners.onDisconnect).toHaveBeenCalledTimes(1);
  });

  test("releases the device if monitoring fails", async () => {
    const { bluetooth, device, listeners } = setUpAdapter();
    await bluetooth.connect("box", listeners);

    device.emitNotification({ errorCode: BleErrorCode.CharacteristicNotifyChangeFailed }, null);

    expect(device.cancelConnection).toHaveBeenCalledTimes(1);
  });

  test("does not report a requested disconnection as a loss", async () => {
    const { bluetooth, listeners } = setUpAdapter();
    const disconnect = await bluetooth.connect("box", listeners);

    await disconnect();

    expect(listeners.onDisconnect).not.toHaveBeenCalled();
  });

  test("disconnects without an error from a device that is already gone", async () => {
    const { bluetooth, device, listeners } = setUpAdapter();
    const disconnect = await bluetooth.connect("box", listeners);
    device.cancelConnection.mockRejectedValue({ errorCode: BleErrorCode.DeviceNotConnected });

    await expect(disconnect()).resolves.toBeUndefined();
  });
});
