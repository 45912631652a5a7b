import { useWindowDimensions } from "react-native";

import { space } from "./spacing";

const LARGEST = 420;

/** The square that a QR code takes: as large as the screen and its parent allow. */
export function useCodeFrame() {
  const { width, height } = useWindowDimensions();
  return {
    width: Math.min(Math.min(width, height) - 2 * space.lg, LARGEST),
    maxWidth: "100%",
    aspectRatio: 1,
    alignSelf: "center",
  } as const;
}
