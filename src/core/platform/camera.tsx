import { useEffect, useState } from "react";
import { Linking, StyleSheet } from "react-native";
import {
  Camera,
  type CameraDevice,
  getDefaultCameraDevice,
  VisionCamera,
} from "react-native-vision-camera";

import type { CameraProblem, CodeReader, ViewfinderProps } from "./CodeReader";
import { useQrOutput } from "./qrOutput";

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
  const output = useQrOutput(onRead, () => onProblem("failed"));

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
