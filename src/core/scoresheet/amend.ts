import type { Ending, Game, Move } from "../../models/Game";
import { alignPresses } from "../clock/clock";
import { boardEnding } from "./endings";
import { declare, judged } from "./outcome";
import { rewrite, sameMoves } from "./record";

// Changes to a game that is over. The scoresheet screen builds a draft with these, then calls `amended`.

export function withMove(game: Game, index: number, uci: string): Game {
  if (index === game.moves.length && boardEnding(game.moves)) return game;
  const moves = rewrite(game, index, uci);
  return moves ? { ...game, moves } : game;
}

export const withoutLastMove = (game: Game): Game => ({
  ...game,
  moves: game.moves.slice(0, -1),
});

/** "Scoresheet is up to date": presses beyond the last move were spare. */
export function withRecordClosed(game: Game): Game {
  const plies = game.moves.length;
  return {
    ...alignPresses(game, plies, 0),
    declaration: game.declaration && { ...game.declaration, plies },
  };
}

export const withEnding = (game: Game, ending: Ending): Game => ({
  ...game,
  declaration: declare(game, ending),
});

/** A flag or resignation that no position could settle may still be a draw. */
export const mayBeDrawn = (game: Game): boolean =>
  game.recordIncomplete && !!game.declaration?.loser && game.result !== "½-½";

export const withCouldNotMate = (game: Game): Game => ({
  ...game,
  declaration: game.declaration && { ...game.declaration, result: "½-½" },
});

const unanalysed = (move: Move): Move => ({
  ...move,
  evalCp: null,
  bestUci: null,
  classification: null,
});

const withoutAnalysis = (game: Game): Game => ({
  ...game,
  analysisStatus: "none",
  moves: game.moves.map(unanalysed),
});

/** The draft as the next revision of `original`; null when its moves leave it without an ending. */
export function amended(original: Game, draft: Game): Game | null {
  const next = sameMoves(draft, original) ? draft : withoutAnalysis(draft);
  const revision = original.revision + 1;
  if (original.status === "finished") return judged({ ...next, revision });
  const recordIncomplete = next.presses.length > next.moves.length;
  return { ...next, revision, recordIncomplete };
}

/** Takes back an ending made by a slip: paused again, without the move that ended the game. */
export function reopened(game: Game): Game {
  const open = boardEnding(game.moves) ? withoutLastMove(game) : game;
  // Moves entered after the end may run past the presses.
  const aligned =
    open.moves.length > open.presses.length + 1
      ? alignPresses(open, open.moves.length, 0)
      : open;
  return {
    ...withoutAnalysis(aligned),
    status: "paused",
    result: "ongoing",
    termination: null,
    declaration: null,
    endedAt: null,
    recordIncomplete: false,
    revision: game.revision + 1,
  };
}
