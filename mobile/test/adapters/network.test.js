import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { network } from "../../adapters/network";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

test("turns off the reachability request to a third-party host", () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])("reports isConnected %s as isOnline %s", (isConnected, isOnline) => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(isOnline);
});

test("reads the state again when the app returns to the foreground", () => {
  network.subscribe(jest.fn());
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState("background");
  emitAppState("active");

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test("removes both of its listeners on unsubscribing", () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);
  AppState.addEventListener.mockReturnValueOnce({ remove: removeListener });
  const unsubscribe = network.subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(2);
});
