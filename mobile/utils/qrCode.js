import createQrCode from "qrcode-generator";

const QUIET_ZONE_MODULE_COUNT = 4;

/** Returns the SVG `{ viewBox, path }` of a QR code. Percent-encoding keeps its content ASCII. */
export function buildQrCode(farmerCode) {
  const qrCode = createQrCode(0, "Q");
  qrCode.addData(encodeURIComponent(farmerCode));
  qrCode.make();

  const indexes = Array.from({ length: qrCode.getModuleCount() }, (_, index) => index);
  const squares = indexes.flatMap((row) =>
    indexes
      .filter((column) => qrCode.isDark(row, column))
      .map((column) => `M${column} ${row}h1v1h-1z`),
  );
  const size = indexes.length + 2 * QUIET_ZONE_MODULE_COUNT;
  return {
    viewBox: `${-QUIET_ZONE_MODULE_COUNT} ${-QUIET_ZONE_MODULE_COUNT} ${size} ${size}`,
    path: squares.join(""),
  };
}

/** Returns the farmer code of a scanned card. A dairy's own barcode holds the plain code. */
export function readScannedCode(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
