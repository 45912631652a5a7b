import type { CameraOutput } from "react-native-vision-camera";
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from "react-native-vision-camera-barcode-scanner";

const QR_ONLY: TargetBarcodeFormat[] = ["qr-code"];

/** Android has no reader of its own, so this one is ML Kit's. */
export const useQrOutput = (
  onRead: (text: string) => void,
  onError: () => void,
): CameraOutput =>
  useBarcodeScannerOutput({
    barcodeFormats: QR_ONLY,
    // A long game's code is too fine for a preview-sized frame.
    outputResolution: "full",
    onBarcodeScanned(codes) {
      for (const { rawValue } of codes) if (rawValue) onRead(rawValue);
    },
    onError,
  });
