import * as Location from "expo-location";
import { AppError } from "../utils/AppError";

// getCurrentPositionAsync has no timeout of its own, and waits indefinitely indoors.
const POSITION_TIMEOUT_MS = 20_000;

export const location = {
  async getCurrentPosition() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) throw new AppError("location_denied");

    let timer;
    const timeout = new Promise((_resolve, reject) => {
      timer = setTimeout(
        () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
        POSITION_TIMEOUT_MS,
      );
    });
    try {
      const { coords } = await Promise.race([
        Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
        timeout,
      ]);
      return { lat: coords.latitude, lng: coords.longitude };
    } catch ({ message }) {
      throw new AppError("location_unavailable", { message });
    } finally {
      clearTimeout(timer);
    }
  },
};
