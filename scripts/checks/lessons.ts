// Checks the lessons' lines, traps and exercises with the app's engine. Takes lesson ids, or checks all.
import { Chess } from "chess.js";

import { nodeEngine } from "../../__tests__/support/nodeEngine";
import type { Engine } from "../../src/core/analysis/Engine";
import { openEngine } from "../../src/core/analysis/uci";
import { DECISIVE_CP, winChance } from "../../src/core/analysis/winChance";
import { numberedMove } from "../../src/core/notation/notation";
import {
  fenAt,
  hasLegalMove,
  playUci,
} from "../../src/core/scoresheet/legalMoves";
import {
  ownerOf,
  placementOf,
  type Role,
  roleOf,
} from "../../src/core/scoresheet/placement";
import { LESSONS } from "../../src/features/repertoire/logic/lessons";
import {
  type LineMove,
  pagesOf,
  type Section,
} from "../../src/features/repertoire/logic/pages";
import type { Move } from "../../src/models/Game";
import type { Lesson, Prize } from "../../src/models/Lesson";
import { otherSide, type Side, sideToMove } from "../../src/models/Side";
import { report } from "./report";

const NODES = 200_000;
/** An exercise's other moves are ranked quickly, and the best few searched in full. */
const QUICK_NODES = 20_000;
const RIVALS = 4;
const MARGIN = 10;
/** The engine plays on from the end of a trap, in case the prize can be won back. */
const PLIES_ON = 6;
const WINNING_CHANCE = 60;

const PAWNS: Record<Role, number> = { p: 1, n: 3, b: 3, r: 5, q: 9, k: 0 };
/** What the loser must have lost, and the least lead in pawns once they have taken what they can for it. */
const PRIZES: Record<
  Exclude<Prize, "mate">,
  { roles: string; lead: number }
> = {
  pawn: { roles: "p", lead: 1 },
  piece: { roles: "nb", lead: 2 },
  rook: { roles: "r", lead: 3 },
  queen: { roles: "q", lead: 5 },
};

type Line = readonly Move[];

/** Opened anew for each lesson, so that its figures do not depend on the lessons before it. */
let engine: Engine;

async function search(line: Line, nodes = NODES) {
  if (hasLegalMove(fenAt(line))) {
    return engine.search(
      line.map(({ uci }) => uci),
      nodes,
    );
  }
  const mate = sideToMove(line.length) === "white" ? -DECISIVE_CP : DECISIVE_CP;
  return { evalCp: isMate(line) ? mate : 0, bestUci: "" };
}

const isMate = (line: Line) => !!line.at(-1)?.san.endsWith("#");

const chanceOf = async (side: Side, line: Line, nodes?: number) =>
  winChance((await search(line, nodes)).evalCp, side);

function after(line: Line, uci: string): Line {
  const move = playUci(fenAt(line), uci);
  return move ? [...line, move] : line;
}

const lastMoveOf = (line: Line) =>
  numberedMove(line.length - 1, line.at(-1)?.san ?? "", "en");

/** The greatest loss of a move that is not marked as a mistake, and the marks on the engine's own choice. */
async function checkMoves(line: readonly LineMove[], faults: string[]) {
  let before = await search([]);
  let worst = 0;
  for (const [index, { uci, mistake }] of line.entries()) {
    const played = line.slice(0, index + 1);
    const now = await search(played);
    const side = sideToMove(index);
    const best = uci === before.bestUci;
    const loss = best
      ? 0
      : winChance(before.evalCp, side) - winChance(now.evalCp, side);
    if (mistake && best) faults.push(`${lastMoveOf(played)} is no mistake`);
    if (!mistake && loss >= MARGIN) {
      faults.push(`${lastMoveOf(played)} loses ${loss.toFixed(1)} points`);
    }
    if (!mistake) worst = Math.max(worst, loss);
    before = now;
  }
  return worst;
}

/** How far `side` is ahead, with each piece counted by `worth`. */
const leadOf = (side: Side, line: Line, worth: (role: Role) => number) =>
  Array.from(placementOf(fenAt(line)).values()).reduce(
    (sum, piece) =>
      sum + (ownerOf(piece) === side ? 1 : -1) * worth(roleOf(piece)),
    0,
  );

async function checkTrap(
  line: readonly LineMove[],
  prize: Prize,
  faults: string[],
) {
  const index = line.findLastIndex(({ mistake }) => mistake);
  const winner = otherSide(sideToMove(index));
  const chance = await chanceOf(winner, line.slice(0, index + 1));
  if (chance < WINNING_CHANCE) {
    faults.push(`the trap gives a win chance of only ${chance.toFixed(1)}`);
  }
  if (prize === "mate") {
    if (!isMate(line) || sideToMove(line.length - 1) !== winner) {
      faults.push("the trap does not end in mate");
    }
    return chance;
  }

  const { roles, lead } = PRIZES[prize];
  let later: Line = line;
  for (let ply = 0; ply < PLIES_ON; ply++) {
    later = after(later, (await search(later)).bestUci);
  }
  const taken = leadOf(winner, line, (role) => Number(roles.includes(role)));
  const kept = leadOf(winner, later, (role) => PAWNS[role]);
  if (taken < 1) faults.push(`the trap wins no ${prize}`);
  if (kept < lead) faults.push(`the trap's lead falls to ${kept} pawns`);
  return chance;
}

async function checkExercise(
  line: Line,
  solutionUci: string,
  faults: string[],
) {
  const side = sideToMove(line.length);
  const others: { line: Line; chance: number }[] = [];
  for (const { lan } of new Chess(fenAt(line)).moves({ verbose: true })) {
    if (lan === solutionUci) continue;
    const other = after(line, lan);
    others.push({
      line: other,
      chance: await chanceOf(side, other, QUICK_NODES),
    });
  }
  others.sort((a, b) => b.chance - a.chance);

  const solved = await chanceOf(side, after(line, solutionUci));
  let least = Infinity;
  for (const rival of others.slice(0, RIVALS)) {
    const gap = solved - (await chanceOf(side, rival.line));
    if (gap < MARGIN) {
      faults.push(
        `the solution leads ${lastMoveOf(rival.line)} by only ${gap.toFixed(1)} points`,
      );
    }
    least = Math.min(least, gap);
  }
  return least;
}

async function faultsOf(lesson: Lesson) {
  const pages = pagesOf(lesson);
  const lineOf = (name: Section) =>
    pages.findLast(({ section }) => section === name)?.line ?? [];
  const faults: string[] = [];
  const loss = Math.max(
    await checkMoves(lineOf("steps"), faults),
    await checkMoves(lineOf("trap"), faults),
  );
  const chance = await checkTrap(lineOf("trap"), lesson.trapLine.prize, faults);
  const gap = await checkExercise(
    lineOf("exercise"),
    lesson.exercise.solutionUci,
    faults,
  );
  console.log(
    `${lesson.id} ${lesson.title}: worst loss ${loss.toFixed(1)}, trap ${chance.toFixed(0)}%, solution ahead by ${gap.toFixed(1)}`,
  );
  return faults;
}

async function main() {
  const ids = process.argv.slice(2).map(Number);
  const chosen = LESSONS.filter(
    ({ id }) => ids.length === 0 || ids.includes(id),
  );
  const failures: string[] = [];
  for (const lesson of chosen) {
    engine = openEngine(nodeEngine());
    const faults = await faultsOf(lesson).finally(engine.close);
    if (faults.length > 0) {
      failures.push(`Lesson ${lesson.id}: ${faults.join("; ")}`);
    }
  }
  report("lessons", chosen.length, failures);
}

void main();
