import type { Database, Statement } from "./Database";

export interface LessonProgress {
  lessonId: number;
  completedAt: number | null;
}

/** A lesson keeps the date on which it was first completed. */
export const progressWrite = (progress: LessonProgress): Statement => [
  `INSERT INTO lessonProgress VALUES (?, ?)
   ON CONFLICT (lessonId) DO UPDATE SET completedAt = coalesce(completedAt, excluded.completedAt)`,
  [progress.lessonId, progress.completedAt],
];

export const listProgress = (database: Database) =>
  database.query<LessonProgress>(
    "SELECT lessonId, completedAt FROM lessonProgress ORDER BY lessonId",
  );
