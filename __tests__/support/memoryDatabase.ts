import Sqlite from "better-sqlite3";

import {
  type Database,
  serialized,
  type SqlValue,
} from "../../src/core/storage/Database";
import { migrate } from "../../src/core/storage/migrations";

/** The app's real schema and SQL, on SQLite in memory. */
export async function memoryDatabase(): Promise<Database> {
  const sqlite = new Sqlite(":memory:");
  const database = serialized({
    query: async <Row>(sql: string, params: SqlValue[] = []) =>
      sqlite
        .prepare(sql)
        .all(params)
        .map((row) => ({ ...(row as Row) })),
    write: async (statements) =>
      sqlite.transaction(() => {
        for (const [sql, params] of statements) sqlite.prepare(sql).run(params);
      })(),
  });
  await migrate(database);
  return database;
}
