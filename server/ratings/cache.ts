import { and, eq, gt } from "drizzle-orm";

import { cachedRatings } from "../db/schema";
import type { Db } from "../db/Store";
import type { Profile } from "./formats";

/** The stored profile while it is fresh, and otherwise the one that `read` gives. A failure is not stored. */
export async function cached(
  db: Db,
  key: string,
  read: () => Promise<Profile>,
) {
  const fresh = gt(cachedRatings.expiresAt, new Date());
  const [stored] = await db
    .select()
    .from(cachedRatings)
    .where(and(eq(cachedRatings.key, key), fresh));
  if (stored) return stored;

  const { ratings, keepMs } = await read();
  const fetchedAt = new Date();
  const expiresAt = new Date(fetchedAt.getTime() + keepMs);
  const row = { key, ratings, fetchedAt, expiresAt };
  await db
    .insert(cachedRatings)
    .values(row)
    .onConflictDoUpdate({ target: cachedRatings.key, set: row });
  return row;
}
