import { openAsync } from "@op-engineering/op-sqlite";

import { claimStorage } from "../platform/storageLock";
import { type Database, serialized, type SqlValue } from "./Database";
import { migrate } from "./migrations";

export async function openDatabase(): Promise<Database> {
  await claimStorage();
  const sqlite = await openAsync({ name: "games.sqlite" });
  const database = serialized({
    query: async <Row>(sql: string, params?: SqlValue[]) =>
      (await sqlite.execute(sql, params)).rows as Row[],
    // A batch commits off the JavaScript thread, which `transaction` does not.
    write: async (statements) => {
      await sqlite.executeBatch(
        statements.map(([sql, params]) =>
          params.length ? [sql, params] : [sql],
        ),
      );
    },
  });
  await database.query("PRAGMA foreign_keys = ON");
  // With one connection, the write-ahead log needs no shared memory and makes a commit one append.
  await database.query("PRAGMA locking_mode = EXCLUSIVE");
  await database.query("PRAGMA journal_mode = WAL");
  await migrate(database);
  return database;
}
