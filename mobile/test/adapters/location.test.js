import * as Location from "expo-location";
import { location } from "../../adapters/location";
import { createNativeError } from "./support/nativeErrors";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

test("resolves to the current latitude and longitude", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 26.9, longitude: 75.8 },
  });

  expect(await location.getCurrentPosition()).toEqual({ lat: 26.9, lng: 75.8 });
});

test("rejects with location_denied if the permission is refused", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(location.getCurrentPosition()).rejects.toMatchObject({ code: "location_denied" });
});

test("rejects with location_unavailable if location services are off", async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(
    createNativeError("ERR_LOCATION_SETTINGS_UNSATISFIED"),
  );

  await expect(location.getCurrentPosition()).rejects.toMatchObject({
    code: "location_unavailable",
  });
});

test("rejects with location_unavailable after 20 s without a position", async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(jest.fn()));
  const failure = location.getCurrentPosition().catch((error) => error);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await failure).toMatchObject({ code: "location_unavailable" });
});
