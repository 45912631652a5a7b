import type { TimeControl } from "../../models/TimeControl";
import type { Database, Statement } from "./Database";

export const controlWrite = (control: TimeControl): Statement => [
  "INSERT INTO timeControls VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET control = excluded.control",
  [control.id, JSON.stringify(control)],
];

export const controlDelete = (id: string): Statement => [
  "DELETE FROM timeControls WHERE id = ?",
  [id],
];

export async function listControls(database: Database): Promise<TimeControl[]> {
  const rows = await database.query<{ control: string }>(
    "SELECT control FROM timeControls ORDER BY rowid",
  );
  return rows.map((row) => JSON.parse(row.control));
}
