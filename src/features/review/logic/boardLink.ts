import type { Game } from "../../../models/Game";

/** The board reads no more than this of a game. */
const MAX_MOVETEXT = 5000;

/** The game on the analysis board at `boardUrl`; null when it is too long for a link. */
export function boardLink(boardUrl: string, game: Game): string | null {
  // A plus would read as a space, and a hash would end the path.
  const moves = game.moves.map(({ san }) => san.replace(/[+#]/, "")).join("_");
  if (moves.length > MAX_MOVETEXT) return null;
  const view = game.userColor === "black" ? "?color=black" : "";
  return `${boardUrl.replace(/\/?$/, "/")}${moves}${view}`;
}
