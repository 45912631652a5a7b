import {
  BackupWriter,
  MAX_BACKUP_BYTES,
  type Records,
} from "../codes/backupFile";
import type { Database } from "../storage/Database";
import { selectGames } from "../storage/gameReads";
import { listProgress } from "../storage/lessonProgress";
import { listOpponents } from "../storage/opponents";
import { listControls } from "../storage/savedControls";
import type { Step } from "./Progress";

const BATCH = 25;
/** Games that a coach opened from the club are not the user's own. */
const OWN = "importedFrom <> 'club'";

export async function readRecords(database: Database): Promise<Records> {
  const counted = await database.query<{ gameId: string }>(
    `SELECT gameId FROM countedGames WHERE NOT EXISTS
       (SELECT 1 FROM games WHERE id = gameId AND status = 'finished' AND ${OWN})`,
  );
  return {
    opponents: await listOpponents(database),
    controls: await listControls(database),
    lessons: await listProgress(database),
    countedGames: counted.map((row) => row.gameId),
  };
}

/** The backup file in parts; null when it would be too large to restore. */
export async function makeBackup(
  database: Database,
  step: Step,
): Promise<string[] | null> {
  const ids = await database.query<{ id: string }>(
    `SELECT id FROM games WHERE ${OWN} ORDER BY createdAt, id`,
  );
  const writer = new BackupWriter();
  for (let done = 0; done < ids.length; done += BATCH) {
    await step({ stage: "collecting", done, total: ids.length });
    const batch = ids.slice(done, done + BATCH).map((row) => row.id);
    const clause = `WHERE id IN (${batch.map(() => "?")}) ORDER BY createdAt, id`;
    writer.add(await selectGames(database, clause, batch));
  }
  const parts = writer.finish(await readRecords(database));
  const bytes = parts.reduce((sum, part) => sum + part.length, 0);
  return bytes > MAX_BACKUP_BYTES ? null : parts;
}
