import type { AnalysisStatus, Game, Move } from "../../models/Game";
import type { Database, Statement } from "./Database";

// These only update, and only the revision that was analysed, so a game that has since been
// deleted or corrected is left as it is.

type Revision = Pick<Game, "id" | "revision">;

const SAME_REVISION = "FROM games WHERE id = ? AND revision = ?";

export const analysisStatusWrite = (
  { id, revision }: Revision,
  status: AnalysisStatus,
): Statement => [
  "UPDATE games SET analysisStatus = ? WHERE id = ? AND revision = ?",
  [status, id, revision],
];

export const evaluationWrite = (
  { id, revision }: Revision,
  index: number,
  { evalCp, bestUci, classification }: Move,
): Statement => [
  `UPDATE moves SET evalCp = ?, bestUci = ?, classification = ?
   WHERE ply = ? AND gameId = (SELECT id ${SAME_REVISION})`,
  [evalCp, bestUci, classification, index + 1, id, revision],
];

export const isStoredRevision = async (
  database: Database,
  { id, revision }: Revision,
): Promise<boolean> =>
  (await database.query(`SELECT id ${SAME_REVISION}`, [id, revision])).length >
  0;
