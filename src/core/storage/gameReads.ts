import type { Game, Press } from "../../models/Game";
import type { Database, SqlValue } from "./Database";
import { type ClockState, PLY_COLUMNS } from "./gameWrites";

type SummaryField =
  | "id"
  | "createdAt"
  | "endedAt"
  | "mode"
  | "whiteName"
  | "blackName"
  | "userColor"
  | "result"
  | "termination"
  | "ecoCode"
  | "openingName"
  | "status"
  | "analysisStatus"
  | "importedFrom"
  | "revision";

/** A game without its moves, for lists. */
export type GameSummary = Pick<
  Game,
  SummaryField | "timeControl" | "recordIncomplete"
>;

type SummaryRow = Pick<Game, SummaryField> & {
  timeControl: string;
  recordIncomplete: number;
};

const SUMMARY_COLUMNS = `id, createdAt, endedAt, mode, whiteName, blackName, userColor, result, termination,
  ecoCode, openingName, status, analysisStatus, importedFrom, revision, timeControl, recordIncomplete`;

const summaryOf = (row: SummaryRow): GameSummary => ({
  ...row,
  timeControl: JSON.parse(row.timeControl),
  recordIncomplete: row.recordIncomplete === 1,
});

/** `clause` is the SQL after `FROM games`, written by us; values go in `params`. */
export async function selectSummaries(
  database: Database,
  clause: string,
  params: SqlValue[],
): Promise<GameSummary[]> {
  const sql = `SELECT ${SUMMARY_COLUMNS} FROM games ${clause}`;
  return (await database.query<SummaryRow>(sql, params)).map(summaryOf);
}

const pliesColumn = (table: keyof typeof PLY_COLUMNS) =>
  `(SELECT json_group_array(json_object(${PLY_COLUMNS[table].map((name) => `'${name}', ${name}`)}) ORDER BY ply)
    FROM ${table} WHERE gameId = games.id) AS ${table}`;

/** Whole games, in one statement so that each is read as of one moment. */
export async function selectGames(
  database: Database,
  clause: string,
  params: SqlValue[],
): Promise<Game[]> {
  const rows = await database.query<
    SummaryRow & Record<"clockState" | "moves" | "presses", string>
  >(
    `SELECT ${SUMMARY_COLUMNS}, clockState, ${pliesColumn("moves")}, ${pliesColumn("presses")} FROM games ${clause}`,
    params,
  );
  return rows.map(({ clockState, moves, presses, ...summary }) => ({
    ...summaryOf(summary),
    ...(JSON.parse(clockState) as ClockState),
    moves: JSON.parse(moves),
    presses: (JSON.parse(presses) as Press[]).map((press) =>
      press.thinkMs === null ? null : press,
    ),
  }));
}

export const loadGame = async (database: Database, id: string) =>
  (await selectGames(database, "WHERE id = ?", [id]))[0] ?? null;

export async function loadGameInProgress(database: Database) {
  const clause = "WHERE status = 'paused' ORDER BY createdAt DESC LIMIT 1";
  return (await selectGames(database, clause, []))[0] ?? null;
}

/** The user's own past games, newest first. Those that a coach opened from the club are not theirs. */
export const listPastGames = (database: Database, limit: number) =>
  selectSummaries(
    database,
    "WHERE status <> 'paused' AND importedFrom <> 'club' ORDER BY createdAt DESC, id DESC LIMIT ?",
    [limit],
  );

export async function countFinishedGames(database: Database): Promise<number> {
  const [row] = await database.query<{ games: number }>(
    "SELECT count(*) AS games FROM countedGames",
  );
  return row?.games ?? 0;
}
