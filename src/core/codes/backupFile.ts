import { format } from "date-fns/format";
import * as v from "valibot";

import type { Game } from "../../models/Game";
import type { Parsed } from "../../models/Parsed";
import { TimeControlSchema } from "../../models/TimeControl";
import { EntryHeadSchema, entryOf } from "./backupGame";
import { crc32 } from "./crc32";
import { CountSchema, DateSchema, IdSchema, NameSchema } from "./gameFacts";

const FORMAT = "chess-clock-scoresheet-backup";
const VERSION = 1;
const OPENING = `{"format":"${FORMAT}"`;

export const MAX_BACKUP_MB = 64;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1_000_000;

export type BackupProblem =
  "empty" | "foreign" | "newer" | "cut" | "damaged" | "tooLarge";

const RecordsSchema = v.object({
  opponents: v.array(
    v.object({ id: IdSchema, name: NameSchema, createdAt: DateSchema }),
  ),
  controls: v.array(TimeControlSchema),
  lessons: v.array(
    v.object({ lessonId: CountSchema, completedAt: v.nullable(DateSchema) }),
  ),
  /** Games that count towards the quota, though they were deleted or their ending was taken back. */
  countedGames: v.array(IdSchema),
});
export type Records = v.InferOutput<typeof RecordsSchema>;

const MarkSchema = v.object({ format: v.literal(FORMAT) });
const NewerSchema = v.object({
  version: v.pipe(v.number(), v.gtValue(VERSION)),
});
const EnvelopeSchema = v.object({
  version: v.literal(VERSION),
  games: v.array(v.unknown()),
  records: v.unknown(),
  checksum: v.number(),
});

export interface Backup {
  /** Each `entry` is for `gameOf`. */
  games: { head: v.InferOutput<typeof EntryHeadSchema>; entry: unknown }[];
  records: Records;
}

/** JSON in plain ASCII, which no change of encoding on the way to another phone can spoil. */
const ascii = (value: unknown) =>
  JSON.stringify(value).replace(
    /[\u007f-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );

export const backupFileName = (date: number) =>
  `chess-clock-backup-${format(date, "yyyy-MM-dd-HHmm")}.json`;

/** Builds the file in parts, one for each batch of games, so that none is slow to make or to write. */
export class BackupWriter {
  private parts = [`${OPENING},"version":${VERSION},"games":[`];
  private separator = "\n";
  private checksum = 0;

  add(games: readonly Game[]) {
    let part = "";
    for (const game of games) {
      part += this.separator + this.summed(entryOf(game));
      this.separator = ",\n";
    }
    this.parts.push(part);
  }

  finish(records: Records): string[] {
    const json = this.summed(records);
    const end = `\n],\n"records":${json},\n"checksum":${this.checksum}}\n`;
    return [...this.parts, end];
  }

  private summed(value: unknown): string {
    const json = ascii(value);
    this.checksum = crc32(json, this.checksum);
    return json;
  }
}

const refuse = (problem: BackupProblem) => ({ ok: false, problem }) as const;

/** Why a text that is not JSON is not. */
function faultIn(text: string): BackupProblem {
  const start = text.slice(0, 4 * OPENING.length).replace(/\s/g, "");
  if (start === "") return "empty";
  if (!OPENING.startsWith(start.slice(0, OPENING.length))) return "foreign";
  return /"checksum"[^"]*\}/.test(text) ? "damaged" : "cut";
}

/** Checks the whole file, awaiting `onGame` after each game. The checksum is of the values, so layout is free. */
export async function parseBackup(
  file: string,
  onGame: (done: number, total: number) => Promise<void>,
): Promise<Parsed<Backup, BackupProblem>> {
  if (file.length > MAX_BACKUP_BYTES) return refuse("tooLarge");
  const text = file.trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return refuse(faultIn(text));
  }
  if (!v.is(MarkSchema, json)) return refuse("foreign");
  if (v.safeParse(NewerSchema, json).success) return refuse("newer");
  if (!v.is(EnvelopeSchema, json)) return refuse("damaged");
  const records = v.safeParse(RecordsSchema, json.records);
  if (!records.success) return refuse("damaged");

  const games: Backup["games"] = [];
  let checksum = 0;
  for (const entry of json.games) {
    const head = v.safeParse(EntryHeadSchema, entry);
    if (!head.success) return refuse("damaged");
    checksum = crc32(ascii(entry), checksum);
    games.push({ head: head.output, entry });
    await onGame(games.length, json.games.length);
  }
  if (crc32(ascii(json.records), checksum) !== json.checksum) {
    return refuse("damaged");
  }
  return { ok: true, value: { games, records: records.output } };
}
