import { createAdapters } from "@doodhbahi/mobile/adapters";
import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import { createFakeHardwareBox } from "./fakeHardwareBox";

/** Every adapter is real, except Bluetooth in Expo Go, which lacks that native module. */
export function createDevAdapters({ apiPort }) {
  // The phone loaded this bundle from the machine that also runs the API.
  const [host] = Constants.expoConfig.hostUri.split(":");
  const adapters = createAdapters({ apiUrl: `http://${host}:${apiPort}` });
  return isRunningInExpoGo()
    ? { ...adapters, bluetooth: createFakeHardwareBox({ playsDeliveries: true }) }
    : adapters;
}
