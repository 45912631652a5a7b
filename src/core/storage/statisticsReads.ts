import type { Side } from "../../models/Side";
import type { PhaseTime } from "../analysis/phases";
import type { Database, SqlValue } from "./Database";
import { selectSummaries } from "./gameReads";

export const FORM_GAMES = 10;
export const REGULAR_GAMES = 3;

/** From the user's side. */
export type Outcome = "win" | "draw" | "loss";
export type Tally = Record<Outcome, number>;

export type SideTally = Tally & { side: Side };
/** `month` is `year * 12` plus the month from 0, in the device's time zone. */
export type MonthTally = Tally & { month: number };
export type OpeningTally = SideTally & { family: string };
export type OpponentTally = Tally & { id: string; name: string };

export interface Results {
  sides: SideTally[];
  /** The latest games, oldest first. */
  form: Outcome[];
}

export interface Statistics extends Results {
  /** Only the months that have games, oldest first. */
  months: MonthTally[];
  /** The most played first, like `regulars`. */
  openings: OpeningTally[];
  phases: PhaseTime[];
  regulars: OpponentTally[];
}

// The index `gamesInStatistics` repeats these terms, and serves only a query that has them all.
const COUNTED = `status = 'finished' AND userColor <> 'none' AND importedFrom <> 'club' AND games.createdAt >= ?`;
const AGAINST = `${COUNTED} AND opponentId = ?`;
const NEWEST_FIRST = "ORDER BY createdAt DESC, id DESC";

const OUTCOME = `CASE WHEN result = '½-½' THEN 'draw' WHEN (result = '1-0') = (userColor = 'white') THEN 'win' ELSE 'loss' END`;
const TALLY = ["win", "draw", "loss"]
  .map((outcome) => `sum(${OUTCOME} = '${outcome}') AS ${outcome}`)
  .join();

// "Sicilian Defense: Alapin Variation", and a few such as "London System, with Bd3".
const FAMILY =
  "substr(openingName, 1, instr(replace(openingName, ', with', ':') || ':', ':') - 1)";
const YEAR_MONTH =
  "CAST(strftime('%Y%m', createdAt / 1000, 'unixepoch', 'localtime') AS INTEGER)";

async function readResults(
  database: Database,
  where: string,
  params: SqlValue[],
): Promise<Results> {
  const [sides, latest] = await Promise.all([
    database.query<SideTally>(
      `SELECT userColor AS side, ${TALLY} FROM games WHERE ${where} GROUP BY side ORDER BY side DESC`,
      params,
    ),
    database.query<{ outcome: Outcome }>(
      `SELECT ${OUTCOME} AS outcome FROM games WHERE ${where} ${NEWEST_FIRST} LIMIT ${FORM_GAMES}`,
      params,
    ),
  ]);
  return { sides, form: latest.map((game) => game.outcome).reverse() };
}

/** Over the games that began at `since` or later. SQLite does the sums, so no game is loaded. */
export async function readStatistics(
  database: Database,
  since: number,
): Promise<Statistics> {
  const select = <Row>(sql: string) => database.query<Row>(sql, [since]);
  const [results, months, openings, phases, regulars] = await Promise.all([
    readResults(database, COUNTED, [since]),
    select<MonthTally>(
      `SELECT yearMonth / 100 * 12 + yearMonth % 100 - 1 AS month, win, draw, loss
       FROM (SELECT ${YEAR_MONTH} AS yearMonth, ${TALLY} FROM games WHERE ${COUNTED} GROUP BY yearMonth)
       WHERE yearMonth IS NOT NULL ORDER BY month`,
    ),
    select<OpeningTally>(
      `SELECT ${FAMILY} AS family, userColor AS side, ${TALLY} FROM games
       WHERE ${COUNTED} AND openingName IS NOT NULL
       GROUP BY family, side ORDER BY count(*) DESC, family, side DESC`,
    ),
    select<PhaseTime>(
      `SELECT phase, sum(moves) AS moves, sum(thinkMs) AS thinkMs, sum(troubleMoves) AS troubleMoves
       FROM games CROSS JOIN phaseTimes ON gameId = id WHERE ${COUNTED} GROUP BY phase`,
    ),
    // The `+` keeps SQLite off `gamesByOpponent`, which would cost a read of each game's row.
    select<OpponentTally>(
      `SELECT id, name, win, draw, loss
       FROM (SELECT opponentId, count(*) AS played, ${TALLY} FROM games WHERE ${COUNTED}
             GROUP BY +opponentId HAVING played >= ${REGULAR_GAMES})
       JOIN opponents ON id = opponentId ORDER BY played DESC, nameKey`,
    ),
  ]);
  return { ...results, months, openings, phases, regulars };
}

export async function readHeadToHead(
  database: Database,
  opponentId: string,
  since: number,
  limit: number,
) {
  const params = [since, opponentId];
  const [[opponent], results, games] = await Promise.all([
    database.query<{ name: string }>(
      "SELECT name FROM opponents WHERE id = ?",
      [opponentId],
    ),
    readResults(database, AGAINST, params),
    selectSummaries(database, `WHERE ${AGAINST} ${NEWEST_FIRST} LIMIT ?`, [
      ...params,
      limit,
    ]),
  ]);
  return { name: opponent?.name ?? "", ...results, games };
}
