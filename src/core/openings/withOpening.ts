import type { Game } from "../../models/Game";

// Start-up and play never need the catalogue, so it is loaded when the first game ends.
let catalogue: typeof import("./catalogue") | undefined;

/** The game with the name and code of its opening. */
export async function withOpening(game: Game): Promise<Game> {
  catalogue ??= await import("./catalogue");
  const opening = catalogue.openingOf(game.moves);
  return {
    ...game,
    ecoCode: opening?.eco ?? null,
    openingName: opening?.name ?? null,
  };
}
