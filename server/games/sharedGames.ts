import { and, desc, eq, lt, type Placeholder, sql } from "drizzle-orm";

import { notInClub } from "../auth/caller";
import { isMembership } from "../clubs/clubs";
import { memberships, sharedGames } from "../db/schema";
import type { Db } from "../db/Store";
import { LIMITS } from "../limits";
import { Refusal } from "../Refusal";
import type { ReadGame } from "./readGame";

/** A `SharedGame` in JSON, made by the database so that this process need not parse and write each PGN. */
const json = sql<string>`json_build_object(
  'id', id, 'clubId', club_id, 'userId', user_id, 'pgn', pgn,
  'sharedAt', to_char(shared_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
  'whiteName', white_name, 'blackName', black_name, 'result', result
)::text`;

/** Stores a game once. A later revision takes its place and moves to the top of the list. */
export const shareGame = (
  db: Db,
  clubId: string,
  userId: string,
  game: ReadGame,
) =>
  db.transaction(async (tx) => {
    // The lock puts one member's shares, and their leaving, in a row.
    const [membership] = await tx
      .select()
      .from(memberships)
      .where(isMembership(clubId, userId))
      .for("update");
    if (!membership) throw notInClub();

    const mine = eq(sharedGames.userId, userId);
    const same = and(mine, eq(sharedGames.gameKey, game.gameKey));
    const [stored] = await tx
      .select({ id: sharedGames.id, revision: sharedGames.revision, json })
      .from(sharedGames)
      .where(same);
    if (stored && stored.revision >= game.revision) {
      return { created: false, json: stored.json };
    }
    if (stored) await tx.delete(sharedGames).where(same);
    else if ((await tx.$count(sharedGames, mine)) >= LIMITS.gamesPerMember) {
      const message = `A member shares ${LIMITS.gamesPerMember} games at most.`;
      throw new Refusal("tooManyGames", message);
    }
    const [added] = await tx
      .insert(sharedGames)
      .values({ ...game, id: stored?.id, clubId, userId })
      .returning({ json });
    return { created: !stored, json: added!.json };
  });

interface PageRequest {
  clubId: string;
  userId?: string;
  cursor?: number;
  limit: number;
}

function preparePage(db: Db, name: string, ofMember: boolean, rows: number) {
  // With the limit as a parameter, PostgreSQL would plan the query again for every page.
  const limit = sql.raw(String(rows)) as unknown as Placeholder;
  return db
    .select({ position: sharedGames.position, json })
    .from(sharedGames)
    .where(
      and(
        eq(sharedGames.clubId, sql.placeholder("clubId")),
        lt(sharedGames.position, sql.placeholder("cursor")),
        eq(sharedGames.userId, sql.placeholder("userId")).if(ofMember),
      ),
    )
    .orderBy(desc(sharedGames.position))
    .limit(limit)
    .prepare(name);
}

/** A `GamesPage` in JSON, newest first. It starts at a place in an index, so the last page costs as little as the first. */
export function gameLister(db: Db) {
  const queries = new Map<string, ReturnType<typeof preparePage>>();

  return async ({
    clubId,
    userId,
    cursor = Number.MAX_SAFE_INTEGER,
    limit,
  }: PageRequest): Promise<Buffer> => {
    const name = `${userId ? "member" : "club"}_games_${limit}`;
    const query =
      queries.get(name) ?? preparePage(db, name, !!userId, limit + 1);
    queries.set(name, query);
    const rows = await query.execute({ clubId, userId, cursor });
    const page = rows.slice(0, limit);
    const games = page.map((row) => row.json).join();
    const next = rows.length > limit ? `"${page.at(-1)?.position}"` : null;
    return Buffer.from(`{"games":[${games}],"next":${next}}`);
  };
}
