import { lt } from "drizzle-orm";

import { cachedRatings, sessions } from "./schema";
import type { Db } from "./Store";

export async function sweepExpired(db: Db) {
  for (const table of [sessions, cachedRatings]) {
    await db.delete(table).where(lt(table.expiresAt, new Date()));
  }
}
