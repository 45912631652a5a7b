import type { Database, Statement } from "./Database";
import { StorageRefusal } from "./StorageRefusal";

/** Entry `n` takes the database from version `n` to `n + 1`. A released entry never changes. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE opponents (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      nameKey TEXT NOT NULL UNIQUE,
      createdAt INTEGER NOT NULL
    )`,
    `CREATE TABLE games (
      id TEXT PRIMARY KEY,
      createdAt INTEGER NOT NULL,
      endedAt INTEGER,
      mode TEXT NOT NULL,
      whiteName TEXT NOT NULL,
      blackName TEXT NOT NULL,
      userColor TEXT NOT NULL,
      opponentId TEXT REFERENCES opponents (id),
      timeControlId TEXT NOT NULL,
      result TEXT NOT NULL,
      termination TEXT,
      ecoCode TEXT,
      openingName TEXT,
      status TEXT NOT NULL,
      analysisStatus TEXT NOT NULL,
      importedFrom TEXT NOT NULL,
      revision INTEGER NOT NULL,
      recordIncomplete INTEGER NOT NULL,
      timeControl TEXT NOT NULL,
      clockState TEXT NOT NULL
    )`,
    `CREATE INDEX gamesByDate ON games (createdAt, id)`,
    `CREATE INDEX gamesByOpponent ON games (opponentId, createdAt)`,
    `CREATE INDEX gamesInProgress ON games (createdAt) WHERE status = 'paused'`,
    // Holds every column that Statistics reads, which spares it the games' long rows.
    `CREATE INDEX gamesInStatistics
      ON games (createdAt, id, userColor, result, opponentId, openingName, status, importedFrom)
      WHERE status = 'finished' AND userColor <> 'none' AND importedFrom <> 'club'`,
    `CREATE TABLE moves (
      gameId TEXT NOT NULL REFERENCES games (id) ON DELETE CASCADE,
      ply INTEGER NOT NULL,
      san TEXT NOT NULL,
      uci TEXT NOT NULL,
      fenAfter TEXT NOT NULL,
      clockAfterMs INTEGER,
      thinkMs INTEGER,
      evalCp INTEGER,
      bestUci TEXT,
      classification TEXT,
      PRIMARY KEY (gameId, ply)
    ) WITHOUT ROWID`,
    `CREATE TABLE presses (
      gameId TEXT NOT NULL REFERENCES games (id) ON DELETE CASCADE,
      ply INTEGER NOT NULL,
      clockAfterMs INTEGER,
      thinkMs INTEGER,
      bonusMs INTEGER,
      stageMs INTEGER,
      PRIMARY KEY (gameId, ply)
    ) WITHOUT ROWID`,
    `CREATE TABLE phaseTimes (
      gameId TEXT NOT NULL REFERENCES games (id) ON DELETE CASCADE,
      phase TEXT NOT NULL,
      moves INTEGER NOT NULL,
      thinkMs INTEGER NOT NULL,
      troubleMoves INTEGER NOT NULL,
      PRIMARY KEY (gameId, phase)
    ) WITHOUT ROWID`,
    // Outlives its game, so that deleting one gives no free game back.
    `CREATE TABLE countedGames (gameId TEXT PRIMARY KEY) WITHOUT ROWID`,
    `CREATE TABLE timeControls (id TEXT PRIMARY KEY, control TEXT NOT NULL)`,
    `CREATE TABLE lessonProgress (lessonId INTEGER PRIMARY KEY, completedAt INTEGER)`,
  ],
];

export async function migrate(database: Database, migrations = MIGRATIONS) {
  const [row] = await database.query<{ user_version: number }>(
    "PRAGMA user_version",
  );
  const current = row?.user_version ?? 0;
  if (current > migrations.length) throw new StorageRefusal("newerApp");
  for (let version = current; version < migrations.length; version++) {
    const steps = [
      ...(migrations[version] ?? []),
      `PRAGMA user_version = ${version + 1}`,
    ];
    await database.write(steps.map((sql): Statement => [sql, []]));
  }
}
