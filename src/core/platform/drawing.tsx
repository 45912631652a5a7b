import type { ViewStyle } from "react-native";
import { type JsxAST, parse, SvgAst } from "react-native-svg";

const parsed = new Map<string, JsxAST | null>();

/** A fixed SVG picture, such as a piece. */
export function Drawing({ svg, size }: { svg: string; size: number }) {
  if (!parsed.has(svg)) parsed.set(svg, parse(svg));
  return (
    <SvgAst
      ast={parsed.get(svg) ?? null}
      override={{ width: size, height: size }}
    />
  );
}

/** For a view that is only a box in its parent's flow. A phone needs no such hint. */
export const UNLAYERED: ViewStyle = {};

/** For a view of fixed size, whose content can change without the rest of the screen being laid out. */
export const CONTAINED: ViewStyle = {};
