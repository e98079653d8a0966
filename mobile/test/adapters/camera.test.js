import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { camera } from "../../adapters/camera";

jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: "CameraView",
}));

test("resolves if the permission is granted", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });

  await expect(camera.requestPermission()).resolves.toBeUndefined();
});

test("rejects with camera_denied if the permission is refused", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(camera.requestPermission()).rejects.toMatchObject({ code: "camera_denied" });
});

test("reports the text of a scanned code", () => {
  const onCode = jest.fn();
  render(<camera.CodeScanner onCode={onCode} />);

  fireEvent(screen.root, "barcodeScanned", { type: "qr", data: "101" });

  expect(onCode).toHaveBeenCalledWith("101");
});

test("reports a camera that does not start as camera_failed", () => {
  const onError = jest.fn();
  render(<camera.CodeScanner onError={onError} />);

  fireEvent(screen.root, "mountError", { message: "Camera is in use" });

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: "camera_failed" }));
});
