import { nameKey, type Opponent } from "../../models/Opponent";
import type { Database, Statement } from "./Database";

/** The first spelling of a name is the one that stays. */
export const opponentWrite = ({ id, name, createdAt }: Opponent): Statement => [
  "INSERT OR IGNORE INTO opponents VALUES (?, ?, ?, ?)",
  [id, name, nameKey(name), createdAt],
];

/** The most recently met first. */
export const listOpponents = (database: Database) =>
  database.query<Opponent>(
    `SELECT id, name, createdAt FROM opponents
     ORDER BY coalesce((SELECT max(createdAt) FROM games WHERE opponentId = opponents.id), createdAt) DESC`,
  );
