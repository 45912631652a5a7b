import axios from "axios";

import { MINUTE, SECOND } from "../../src/models/TimeControl";
import type { SiteConfig } from "../config";
import { DAY } from "../limits";
import { FORMATS, type Profile } from "./formats";

/** Waiting in line included. The app gives up after 10 s. */
const DEADLINE_MS = 8 * SECOND;
const MAX_WAITING = 50;
const MAX_REPLY_BYTES = 256 * 1024;

/** Reads profiles within a site's limits: one request at a time, a daily budget, and silence after a 429. */
export function siteReader(
  site: SiteConfig,
  contact: string | undefined,
  { now = Date.now, deadlineMs = DEADLINE_MS } = {},
) {
  const format = FORMATS[site.format];
  const http = axios.create({
    baseURL: site.url,
    headers: {
      Accept: "application/json",
      "User-Agent": `ChessClockScoresheet/1.0${contact ? ` (contact: ${contact})` : ""}`,
    },
    maxContentLength: MAX_REPLY_BYTES,
    maxRedirects: 0,
    proxy: false,
    validateStatus: null,
  });

  const waiting = new Map<string, Promise<Profile>>();
  let line: Promise<unknown> = Promise.resolve();
  let quietUntil = 0;
  let day = { endsAt: 0, requests: 0 };

  async function get(path: string, signal: AbortSignal) {
    signal.throwIfAborted();
    if (now() < quietUntil) throw new Error("The site asked for a pause");
    if (now() >= day.endsAt) day = { endsAt: now() + DAY, requests: 0 };
    if (++day.requests > format.dailyBudget) {
      throw new Error("The day's requests are spent");
    }
    const reply = await http.get<unknown>(path, { signal });
    if (reply.status === 429) {
      const askedMs = Number(reply.headers["retry-after"]) * SECOND || 0;
      quietUntil = now() + Math.min(Math.max(MINUTE, askedMs), DAY);
    }
    return reply;
  }

  return async (username: string): Promise<Profile> => {
    const same = waiting.get(username);
    if (same) return same;
    if (waiting.size >= MAX_WAITING) throw new Error("The line is full");
    const signal = AbortSignal.timeout(deadlineMs);
    const turn = line
      .then(() => format.read(username, (path) => get(path, signal)))
      .finally(() => waiting.delete(username));
    waiting.set(username, turn);
    line = turn.catch(() => undefined);
    return turn;
  };
}
