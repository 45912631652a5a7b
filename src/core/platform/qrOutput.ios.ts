import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from "react-native-vision-camera";

const QR_ONLY: ScannedObjectType[] = ["qr"];

/** The system's own reader. Its failures reach the camera's `onError`. */
export const useQrOutput = (onRead: (text: string) => void): CameraOutput =>
  useObjectOutput({
    types: QR_ONLY,
    onObjectsScanned(objects) {
      for (const object of objects) {
        if (isScannedCode(object) && object.value) onRead(object.value);
      }
    },
  });
