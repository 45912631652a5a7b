import { type Game, isInProgress } from "../../models/Game";
import { nameKey } from "../../models/Opponent";
import type { Parsed } from "../../models/Parsed";
import type { TimeControl } from "../../models/TimeControl";
import { formatTiming } from "../clock/format";
import {
  type Backup,
  type BackupProblem,
  parseBackup,
  type Records,
} from "../codes/backupFile";
import { gameOf } from "../codes/backupGame";
import type { Statement } from "../storage/Database";
import { countWrite } from "../storage/gameWrites";
import { progressWrite } from "../storage/lessonProgress";
import { opponentWrite } from "../storage/opponents";
import { controlWrite } from "../storage/savedControls";
import { readRecords } from "./backingUp";
import { filingOf } from "./filing";
import type { Library } from "./library";
import { type Copy, replacing, verdictOn, withAnalysisOf } from "./merging";
import type { Step } from "./Progress";

export const TALLIES = [
  "games",
  "updated",
  "analyses",
  "opponents",
  "controls",
  "lessons",
  "waiting",
] as const;

/** What was added, and how many games the one on the clock kept out. */
export type Tally = Record<(typeof TALLIES)[number], number>;

export interface Restored {
  tally: Tally;
  /** A game in progress that was stored, and that the caller must now put on the clock. */
  forClock: Game | null;
}

const likeness = (control: TimeControl) =>
  `${nameKey(control.name)} ${formatTiming(control)}`;

/** What this device already has stays as it is. */
function planRecords(incoming: Records, held: Records) {
  const known = new Set([
    ...held.opponents.map(({ name }) => `name ${nameKey(name)}`),
    ...held.controls.flatMap((control) => [control.id, likeness(control)]),
  ]);
  const completed = new Set(
    held.lessons.flatMap((lesson) =>
      lesson.completedAt === null ? [] : lesson.lessonId,
    ),
  );
  const opponents = incoming.opponents.filter(
    ({ name }) => !known.has(`name ${nameKey(name)}`),
  );
  const controls = incoming.controls.filter(
    (control) => !known.has(control.id) && !known.has(likeness(control)),
  );
  const lessons = incoming.lessons.filter(
    (lesson) => lesson.completedAt !== null && !completed.has(lesson.lessonId),
  );
  return {
    tally: {
      opponents: opponents.length,
      controls: controls.length,
      lessons: lessons.length,
    },
    statements: [
      ...opponents.map(opponentWrite),
      ...controls.map(controlWrite),
      ...incoming.lessons.map(progressWrite),
      ...incoming.countedGames.map(countWrite),
    ],
  };
}

/** Null when a game that is needed turns out not to be legal. */
async function planGames(
  library: Library,
  games: Backup["games"],
  onClock: Game | null,
  step: Step,
) {
  const rows = await library.database.query<Copy & { id: string }>(
    "SELECT id, revision, status, analysisStatus FROM games",
  );
  const copies = new Map<string, Copy>(rows.map((row) => [row.id, row]));
  if (onClock) copies.set(onClock.id, onClock);

  const tally = { games: 0, updated: 0, analyses: 0, waiting: 0 };
  const statements: Statement[] = [];
  let forClock: Game | null = null;
  for (const [done, { head, entry }] of games.entries()) {
    const clockTaken = !!(onClock ?? forClock);
    const verdict = verdictOn(head, copies.get(head.id) ?? null, clockTaken);
    if (verdict === "wait") tally.waiting++;
    if (verdict === "wait" || verdict === "keep") continue;

    await step({ stage: "replaying", done, total: games.length });
    const held = verdict === "add" ? null : await library.load(head.id);
    let game = gameOf(entry, held?.moves);
    if (!game) return null;
    if (!held) tally.games++;
    else if (verdict === "analyse") game = withAnalysisOf(held, game);
    else {
      game = replacing(held, game);
      tally.updated++;
    }
    if (game === held) continue;
    if (game.analysisStatus === "done" && held?.analysisStatus !== "done") {
      tally.analyses++;
    }
    if (isInProgress(game)) forClock = game;
    statements.push(...(await filingOf(game)));
  }
  return { tally, statements, forClock };
}

/** Merges a backup file into the library, in one transaction at the very end. `onClock` is the game in progress here. */
export async function restoreBackup(
  library: Library,
  file: string,
  onClock: Game | null,
  step: Step,
): Promise<Parsed<Restored, BackupProblem>> {
  const backup = await parseBackup(file, (done, total) =>
    step({ stage: "checking", done, total }),
  );
  if (!backup.ok) return backup;
  const games = await planGames(library, backup.value.games, onClock, step);
  if (!games) return { ok: false, problem: "damaged" };
  const held = await readRecords(library.database);
  const records = planRecords(backup.value.records, held);

  await step({ stage: "saving", done: 0, total: 0 });
  // Opponents come first, so that they keep their own ids and spelling.
  await library.write([...records.statements, ...games.statements]);
  const tally = { ...games.tally, ...records.tally };
  return { ok: true, value: { tally, forClock: games.forClock } };
}
