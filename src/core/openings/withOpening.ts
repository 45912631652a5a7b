import type { Game } from "../../models/Game";

// Start-up and play never need the catalogue, so it is loaded when the first game ends.
let catalogue: typeof import("./catalogue") | undefined;

/** The game with the name and code of its opening. */
export async function withOpening(game: Game): Promise<Game> {
  // A page can lose its connection before the catalogue arrives. The game must be saved all the same.
  catalogue ??= await import("./catalogue").catch(() => undefined);
  const opening = catalogue?.openingOf(game.moves);
  return {
    ...game,
    ecoCode: opening?.eco ?? null,
    openingName: opening?.name ?? null,
  };
}
