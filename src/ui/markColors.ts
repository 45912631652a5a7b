import type { Mark } from "../core/analysis/marks";
import type { ChessTheme } from "./theme";

export const MARK_COLORS = {
  inaccuracy: "primary",
  mistake: "tertiary",
  blunder: "error",
} as const satisfies Record<Mark, keyof ChessTheme["colors"]>;
