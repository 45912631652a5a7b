import { useEffect, useState } from "react";
import { Linking, StyleSheet } from "react-native";
import {
  Camera,
  type CameraDevice,
  getDefaultCameraDevice,
  VisionCamera,
} from "react-native-vision-camera";
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from "react-native-vision-camera-barcode-scanner";

import type { CameraProblem, CodeReader, ViewfinderProps } from "./CodeReader";

const QR_ONLY: TargetBarcodeFormat[] = ["qr-code"];

async function openCamera(): Promise<CameraDevice | CameraProblem> {
  const status = VisionCamera.cameraPermissionStatus;
  const allowed =
    status === "not-determined"
      ? await VisionCamera.requestCameraPermission()
      : status === "authorized";
  if (!allowed) return "denied";
  return (
    (await getDefaultCameraDevice("back")) ??
    (await getDefaultCameraDevice("front")) ??
    "missing"
  );
}

function Viewfinder({ running, onRead, onProblem }: ViewfinderProps) {
  const [device, setDevice] = useState<CameraDevice>();
  const output = useBarcodeScannerOutput({
    barcodeFormats: QR_ONLY,
    // A long game's code is too fine for a preview-sized frame.
    outputResolution: "full",
    onBarcodeScanned(codes) {
      for (const { rawValue } of codes) if (rawValue) onRead(rawValue);
    },
    onError: () => onProblem("failed"),
  });

  useEffect(() => {
    openCamera().then(
      (opened) =>
        typeof opened === "string" ? onProblem(opened) : setDevice(opened),
      () => onProblem("failed"),
    );
  }, [onProblem]);

  if (!device) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={running}
      enableNativeTapToFocusGesture
      onError={() => onProblem("failed")}
    />
  );
}

export const createCodeReader = (): CodeReader => ({
  Viewfinder,
  openSettings: () => Linking.openSettings(),
  readPicture: null,
});
