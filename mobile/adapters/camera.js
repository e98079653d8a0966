import { Camera, CameraView } from "expo-camera";
import { AppError } from "../utils/AppError";

const BARCODE_SETTINGS = { barcodeTypes: ["qr", "code128", "code39"] };

function CodeScanner({ style, onCode, onError }) {
  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={({ message }) => onError(new AppError("camera_failed", { message }))}
    />
  );
}

export const camera = {
  CodeScanner,
  async requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    if (!granted) throw new AppError("camera_denied");
  },
};
