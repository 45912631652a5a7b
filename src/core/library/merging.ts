import { type Game, isInProgress } from "../../models/Game";
import { sameMoves } from "../scoresheet/record";

export type Copy = Pick<Game, "revision" | "status" | "analysisStatus">;

/** `analyse` takes the other copy's analysis alone. `wait` is a change that the game on the clock stands in the way of. */
export type Verdict = "add" | "replace" | "analyse" | "keep" | "wait";

/** Within one revision a game only moves on, from the clock to its end. */
const STAGE = { active: 0, paused: 0, abandoned: 1, finished: 2 };

const isLater = (incoming: Copy, held: Copy) =>
  (incoming.revision - held.revision ||
    STAGE[incoming.status] - STAGE[held.status]) > 0;

/** What to do with a scanned or restored game, given this device's copy of the same id. */
export function verdictOn(
  incoming: Copy,
  held: Copy | null,
  clockTaken: boolean,
): Verdict {
  if (held && !isLater(incoming, held)) {
    const bringsAnalysis =
      !isLater(held, incoming) &&
      incoming.analysisStatus === "done" &&
      held.analysisStatus !== "done";
    return bringsAnalysis ? "analyse" : "keep";
  }
  if (held && isInProgress(held)) return "wait";
  if (isInProgress(incoming) && clockTaken) return "wait";
  return held ? "replace" : "add";
}

/** `game` with the finished analysis of `other`, if it lacks one and their moves are the same; otherwise `game` itself. */
export function withAnalysisOf(game: Game, other: Game): Game {
  if (game.analysisStatus === "done" || other.analysisStatus !== "done") {
    return game;
  }
  if (isInProgress(game) || !sameMoves(game, other)) return game;
  return {
    ...game,
    analysisStatus: "done",
    moves: game.moves.map((move, index) => {
      const { evalCp, bestUci, classification } = other.moves[index] ?? move;
      return { ...move, evalCp, bestUci, classification };
    }),
  };
}

/** The later copy, still the game of whoever it was on this device. */
export const replacing = (held: Game, incoming: Game): Game => ({
  ...withAnalysisOf(incoming, held),
  userColor: held.userColor,
  importedFrom: held.importedFrom,
});
