import { type Move, winnerOf } from "../../models/Game";
import { boardEnding } from "../scoresheet/endings";
import type { Engine } from "./Engine";
import { classify, DECISIVE_CP, lossOf } from "./winChance";

export interface Effort {
  quickNodes: number;
  deepNodes: number;
  /** The loss, after the quick pass, that earns a move's two positions the deep search. */
  suspectLoss: number;
}

export const EFFORT: Effort = {
  quickNodes: 20_000,
  deepNodes: 120_000,
  suspectLoss: 8,
};

export interface Step {
  /** The moves that this step changed, by index. */
  changed: ReadonlyMap<number, Move>;
  /** From 0 to 1, and never less than the last step's. */
  progress: number;
}

/** The part of the progress bar that the quick pass fills. */
const QUICK_SHARE = 0.45;

const isSearched = (moves: readonly Move[], plies: number) =>
  moves[plies]?.bestUci !== null && moves[plies - 1]?.evalCp !== null;

/** The evaluation of a position where the game is over, and so needs no engine. */
function finalEval(moves: readonly Move[]): number | null {
  const ending = boardEnding(moves);
  if (!ending) return null;
  const winner = winnerOf(ending.result);
  return winner ? (winner === "white" ? DECISIVE_CP : -DECISIVE_CP) : 0;
}

/**
 * Evaluates and classifies every move: a quick search of each position, then a deep one on both
 * sides of each suspect move. Both run from the end backwards, so that the engine's hash table
 * already knows what followed.
 *
 * `onStep` is awaited after each search. Given moves that hold the steps so far, it carries on from
 * there: an evaluation shows the quick search done, and a classification the deep ones.
 */
export async function analyse(
  played: readonly Move[],
  engine: Engine,
  onStep: (step: Step) => Promise<void>,
  { quickNodes, deepNodes, suspectLoss } = EFFORT,
): Promise<readonly Move[]> {
  const moves = played.map((move) => ({ ...move }));
  const line = moves.map((move) => move.uci);
  const final = finalEval(moves);
  const deep = new Set<number>();
  moves.forEach(({ classification }, index) => {
    if (classification) deep.add(index).add(index + 1);
  });

  async function search(plies: number, nodes: number) {
    const { evalCp, bestUci } =
      plies === moves.length && final !== null
        ? { evalCp: final, bestUci: null }
        : await engine.search(line.slice(0, plies), nodes);
    const [last, next] = [moves[plies - 1], moves[plies]];
    if (last) last.evalCp = evalCp;
    if (next) next.bestUci = bestUci;
  }

  const loss = (index: number) => lossOf(moves, index) ?? 0;
  const around = (plies: number) =>
    [plies - 1, plies].filter((index) => moves[index]);
  const isSuspect = (index: number) => loss(index) >= suspectLoss;
  const positions = Array.from(
    { length: moves.length + 1 },
    (_, index) => moves.length - index,
  );

  let progress = 0;
  function report(plies: number, reached: number) {
    progress = Math.max(progress, reached);
    const changed = new Map(
      around(plies).map((index) => [index, { ...(moves[index] as Move) }]),
    );
    return onStep({ changed, progress });
  }

  for (const [done, plies] of positions.entries()) {
    if (isSearched(moves, plies)) continue;
    await search(plies, quickNodes);
    await report(plies, (QUICK_SHARE * (done + 1)) / positions.length);
  }

  // A deep search moves an evaluation, which can make a suspect of the neighbouring move.
  const doubtful = () =>
    positions.filter(
      (plies) => !deep.has(plies) && around(plies).some(isSuspect),
    );
  for (let [plies] = doubtful(); plies !== undefined; [plies] = doubtful()) {
    await search(plies, deepNodes);
    deep.add(plies);
    for (const index of around(plies)) {
      const move = moves[index];
      if (move && deep.has(index) && deep.has(index + 1)) {
        move.classification = classify(loss(index));
      }
    }
    const share = deep.size / (deep.size + doubtful().length);
    await report(plies, QUICK_SHARE + (1 - QUICK_SHARE) * share);
  }

  return moves.map((move, index) => ({
    ...move,
    classification: classify(loss(index)),
  }));
}
