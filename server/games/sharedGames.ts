import { and, desc, eq, lt, type SQL, sql } from "drizzle-orm";

import type { GamesPage, SharedGame } from "../../src/models/Club";
import { notInClub } from "../auth/caller";
import { isMembership } from "../clubs/clubs";
import { memberships, sharedGames } from "../db/schema";
import type { Db } from "../db/Store";
import { LIMITS } from "../limits";
import { Refusal } from "../Refusal";
import type { ReadGame } from "./readGame";

const publicGame = (row: typeof sharedGames.$inferSelect): SharedGame => ({
  id: row.id,
  clubId: row.clubId,
  userId: row.userId,
  pgn: row.pgn,
  sharedAt: row.sharedAt.toISOString(),
  whiteName: row.whiteName,
  blackName: row.blackName,
  result: row.result,
});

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
    const [stored] = await tx.select().from(sharedGames).where(same);
    if (stored && stored.revision >= game.revision) {
      return { created: false, game: publicGame(stored) };
    }
    if (stored) await tx.delete(sharedGames).where(same);
    else if ((await tx.$count(sharedGames, mine)) >= LIMITS.gamesPerMember) {
      const message = `A member shares ${LIMITS.gamesPerMember} games at most.`;
      throw new Refusal("tooManyGames", message);
    }
    const [added] = await tx
      .insert(sharedGames)
      .values({ ...game, id: stored?.id, clubId, userId })
      .returning();
    return { created: !stored, game: publicGame(added!) };
  });

interface PageRequest {
  clubId: string;
  userId?: string;
  cursor?: number;
  limit: number;
}

/** Newest first. A page starts at a place in an index, so the last costs as little as the first. */
export function gameLister(db: Db) {
  const prepare = (name: string, filter?: SQL) =>
    db
      .select()
      .from(sharedGames)
      .where(
        and(
          eq(sharedGames.clubId, sql.placeholder("clubId")),
          lt(sharedGames.position, sql.placeholder("cursor")),
          filter,
        ),
      )
      .orderBy(desc(sharedGames.position))
      .limit(sql.placeholder("rows"))
      .prepare(name);
  const ofClub = prepare("games_of_club");
  const ofMember = prepare(
    "games_of_member",
    eq(sharedGames.userId, sql.placeholder("userId")),
  );

  return async ({
    clubId,
    userId,
    cursor = Number.MAX_SAFE_INTEGER,
    limit,
  }: PageRequest): Promise<GamesPage> => {
    const values = { clubId, userId, cursor, rows: limit + 1 };
    const rows = await (userId ? ofMember : ofClub).execute(values);
    const page = rows.slice(0, limit);
    return {
      games: page.map(publicGame),
      next: rows.length > limit ? String(page.at(-1)?.position) : null,
    };
  };
}
