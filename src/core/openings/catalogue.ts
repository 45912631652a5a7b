import openings from "../../../assets/openings/catalogue.json";
import type { Move } from "../../models/Game";
import type { Opening } from "./Opening";

const byLine = new Map<string, Opening>();
let longestLine = 0;
for (const opening of openings) {
  for (const line of opening.movesUci) {
    byLine.set(line, opening);
    longestLine = Math.max(longestLine, line.length);
  }
}

/** The opening of the longest catalogue line that the moves begin with. */
export function openingOf(moves: readonly Move[]): Opening | null {
  let found: Opening | null = null;
  let line = "";
  for (const { uci } of moves) {
    line = line ? `${line} ${uci}` : uci;
    if (line.length > longestLine) break;
    found = byLine.get(line) ?? found;
  }
  return found;
}
