// A browser walks every layer and SVG shape of the page at each touch and each frame, and two boards have hundreds.
import type { ViewStyle } from "react-native";

export function Drawing({ svg, size }: { svg: string; size: number }) {
  const source = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  return <img src={source} width={size} height={size} alt="" />;
}

/** react-native-web makes each view a layer of its own, unless told otherwise. */
export const UNLAYERED = {
  position: "static",
  zIndex: "auto",
} as unknown as ViewStyle;

export const CONTAINED = { contain: "strict" } as ViewStyle;
