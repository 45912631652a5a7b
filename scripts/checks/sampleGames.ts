import { readFileSync } from "node:fs";

import { unsavedControl } from "../../src/core/clock/presets";
import { parsePgn, type PgnGame, splitPgn } from "../../src/core/pgn/parsePgn";
import { parseTimeControlTag } from "../../src/core/pgn/timeControlTag";
import type { TimeControl } from "../../src/models/TimeControl";

export interface SampleGame extends PgnGame {
  name: string;
  timeControl: TimeControl;
}

/** Every game of a PGN file. Throws, naming the game, on one that cannot be read. */
export function readSampleGames(path: string): SampleGame[] {
  return splitPgn(readFileSync(path, "utf8")).map((text, index) => {
    const parsed = parsePgn(text);
    if (!parsed.ok) {
      throw new Error(`Game ${index + 1}: ${JSON.stringify(parsed.problem)}`);
    }
    const { tags } = parsed.value;
    const name = tags.get("GameId") ?? `game ${index + 1}`;
    const timing = parseTimeControlTag(tags.get("TimeControl") ?? "");
    if (!timing) throw new Error(`${name} has no usable TimeControl tag`);
    return { ...parsed.value, name, timeControl: unsavedControl(timing) };
  });
}

/**
 * The thinking times that give the game's clock readings, or null when none can: a clock that starts
 * off the base, rises by more than the increment, or reads as a press at zero.
 */
export function thinkTimesOf({
  moves,
  timeControl,
}: SampleGame): number[] | null {
  const { baseMs, incrementMs } = timeControl;
  const times: number[] = [];
  for (const [index, { clockAfterMs }] of moves.entries()) {
    const before = index < 2 ? baseMs : moves[index - 2]?.clockAfterMs;
    if (clockAfterMs === null || typeof before !== "number") return null;
    const thinkMs = before + incrementMs - clockAfterMs;
    if (
      thinkMs < 0 ||
      thinkMs >= before ||
      (index < 2 && clockAfterMs !== baseMs)
    ) {
      return null;
    }
    times.push(thinkMs);
  }
  return times;
}
