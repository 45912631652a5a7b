import { join } from "node:path";

import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

export type Db = PgDatabase<PgQueryResultHKT>;

/** An open database, with every migration applied. */
export interface Store {
  db: Db;
  close(): Promise<void>;
}

export const DRIZZLE = { casing: "snake_case" } as const;
export const MIGRATIONS = {
  migrationsFolder: join(__dirname, "../migrations"),
};
