import type { Game, Move, Press } from "../../models/Game";
import type { PhaseTime } from "../analysis/phases";
import type { Statement } from "./Database";

const MOVE_COLUMNS = [
  "san",
  "uci",
  "fenAfter",
  "clockAfterMs",
  "thinkMs",
  "evalCp",
  "bestUci",
  "classification",
] as const satisfies (keyof Move)[];
const PRESS_COLUMNS = [
  "clockAfterMs",
  "thinkMs",
  "bonusMs",
  "stageMs",
] as const satisfies (keyof Press)[];

export const PLY_COLUMNS = { moves: MOVE_COLUMNS, presses: PRESS_COLUMNS };

/** The fields that only the game screen reads, kept together in one JSON column. */
export type ClockState = Pick<
  Game,
  | "clock"
  | "adjustments"
  | "declaration"
  | "drawOfferBy"
  | "whiteOnTop"
  | "recordingStopped"
>;

function gameRow(game: Game, opponentKey: string | null): Statement {
  const clockState: ClockState = {
    clock: game.clock,
    adjustments: game.adjustments,
    declaration: game.declaration,
    drawOfferBy: game.drawOfferBy,
    whiteOnTop: game.whiteOnTop,
    recordingStopped: game.recordingStopped,
  };
  const row = {
    createdAt: game.createdAt,
    endedAt: game.endedAt,
    mode: game.mode,
    whiteName: game.whiteName,
    blackName: game.blackName,
    userColor: game.userColor,
    timeControlId: game.timeControl.id,
    result: game.result,
    termination: game.termination,
    ecoCode: game.ecoCode,
    openingName: game.openingName,
    status: game.status,
    analysisStatus: game.analysisStatus,
    importedFrom: game.importedFrom,
    revision: game.revision,
    recordIncomplete: Number(game.recordIncomplete),
    timeControl: JSON.stringify(game.timeControl),
    clockState: JSON.stringify(clockState),
  };
  const columns = ["opponentId", ...Object.keys(row)];
  return [
    `INSERT INTO games (id, ${columns})
     VALUES (?, (SELECT id FROM opponents WHERE nameKey = ?)${", ?".repeat(columns.length - 1)})
     ON CONFLICT (id) DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`)}`,
    [game.id, opponentKey, ...Object.values(row)],
  ];
}

/** Rewrites only from the first ply that changed, so a move costs the same at ply 300 as at ply 10. */
function plyRows<Item>(
  table: keyof typeof PLY_COLUMNS,
  columns: readonly (keyof Item & string)[],
  gameId: string,
  items: readonly (Item | null)[],
  stored: readonly (Item | null)[] | undefined,
): Statement[] {
  if (items === stored) return [];
  let same = 0;
  while (same < items.length && items[same] === stored?.[same]) same++;
  const statements: Statement[] = [];
  if (!stored || same < stored.length) {
    statements.push([
      `DELETE FROM ${table} WHERE gameId = ? AND ply > ?`,
      [gameId, same],
    ]);
  }
  if (same < items.length) {
    const rows = items
      .slice(same)
      .map((item) => columns.map((name) => item?.[name] ?? null));
    statements.push([
      `INSERT INTO ${table} (gameId, ply, ${columns})
       SELECT ?, key + ?, ${columns.map((_, index) => `value ->> ${index}`)} FROM json_each(?)`,
      [gameId, same + 1, JSON.stringify(rows)],
    ]);
  }
  return statements;
}

/** `stored` is the same game as the database holds it, when that is known. */
export const gameWrites = (
  game: Game,
  opponentKey: string | null,
  stored?: Game,
): Statement[] => [
  gameRow(game, opponentKey),
  ...plyRows<Move>("moves", MOVE_COLUMNS, game.id, game.moves, stored?.moves),
  ...plyRows<Press>(
    "presses",
    PRESS_COLUMNS,
    game.id,
    game.presses,
    stored?.presses,
  ),
];

export const phaseWrites = (
  gameId: string,
  times: PhaseTime[],
): Statement[] => [
  ["DELETE FROM phaseTimes WHERE gameId = ?", [gameId]],
  [
    `INSERT INTO phaseTimes
     SELECT ?, value ->> 'phase', value ->> 'moves', value ->> 'thinkMs', value ->> 'troubleMoves' FROM json_each(?)`,
    [gameId, JSON.stringify(times)],
  ],
];

export const countWrite = (gameId: string): Statement => [
  "INSERT OR IGNORE INTO countedGames VALUES (?)",
  [gameId],
];

export const deleteWrite = (gameId: string): Statement => [
  "DELETE FROM games WHERE id = ?",
  [gameId],
];
