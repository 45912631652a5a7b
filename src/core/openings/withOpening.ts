import type { Game } from "../../models/Game";

/** The game with the name and code of its opening. */
export async function withOpening(game: Game): Promise<Game> {
  return game;
}
