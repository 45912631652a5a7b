import * as v from "valibot";

import { type Ratings, SPEEDS } from "../../src/models/RatingLink";
import { MINUTE } from "../../src/models/TimeControl";
import { DAY, HOUR } from "../limits";

export const FORMAT_NAMES = ["lichess", "chesscom"] as const;
export type FormatName = (typeof FORMAT_NAMES)[number];

export interface SiteReply {
  status: number;
  data: unknown;
}

export interface Profile {
  /** Null for an unknown or closed account. */
  ratings: Ratings | null;
  keepMs: number;
}

export interface Format {
  /** Requests in 24 hours. */
  dailyBudget: number;
  /** Throws on any reply that is neither a profile nor the site's own "not found". */
  read(
    username: string,
    get: (path: string) => Promise<SiteReply>,
  ): Promise<Profile>;
}

const UNKNOWN: Profile = { ratings: null, keepMs: 10 * MINUTE };

function bodyOf<Body>(
  schema: v.GenericSchema<unknown, Body>,
  reply: SiteReply,
) {
  const read = v.safeParse(schema, reply.data);
  if (reply.status === 200 && read.success) return read.output;
  throw new Error(`Unexpected reply with status ${reply.status}`);
}

/** A 404 with any other body comes from a fault or a firewall. */
const saysNotFound = (schema: v.GenericSchema, reply: SiteReply) =>
  reply.status === 404 && v.is(schema, reply.data);

const rating = v.pipe(v.number(), v.integer());

const LichessUser = v.object({
  id: v.string(),
  disabled: v.optional(v.boolean()),
  perfs: v.optional(
    v.object(
      v.entriesFromList(
        SPEEDS,
        v.optional(v.object({ rating, games: v.number() })),
      ),
    ),
  ),
});
const LichessNotFound = v.object({ error: v.string() });

const lichess: Format = {
  // The site allows one address about 2,300 of these calls a day.
  dailyBudget: 2000,
  async read(username, get) {
    const reply = await get(`/api/user/${username}?profile=false`);
    if (saysNotFound(LichessNotFound, reply)) return UNKNOWN;
    const { disabled, perfs } = bodyOf(LichessUser, reply);
    if (disabled) return UNKNOWN;
    const ratings: Ratings = {};
    for (const speed of SPEEDS) {
      // A speed that was never played comes with the starting rating.
      if (perfs?.[speed]?.games) ratings[speed] = perfs[speed].rating;
    }
    return { ratings, keepMs: HOUR };
  },
};

const CHESSCOM_SPEEDS = {
  bullet: "chess_bullet",
  blitz: "chess_blitz",
  rapid: "chess_rapid",
  correspondence: "chess_daily",
} as const;
const ChesscomPlayer = v.object({ status: v.string() });
const ChesscomStats = v.object(
  v.entriesFromList(
    Object.values(CHESSCOM_SPEEDS),
    v.optional(v.object({ last: v.optional(v.object({ rating })) })),
  ),
);
const ChesscomNotFound = v.object({
  message: v.pipe(v.string(), v.regex(/^User .* not found/)),
});

function chesscomAbsence(reply: SiteReply): Profile | null {
  // By 410 the site asks never to be sent that address again.
  if (reply.status === 410) return { ratings: null, keepMs: 3650 * DAY };
  return saysNotFound(ChesscomNotFound, reply) ? UNKNOWN : null;
}

const chesscom: Format = {
  dailyBudget: Infinity,
  async read(username, get) {
    // Only the profile says whether the account is closed.
    const player = await get(`/pub/player/${username}`);
    const absent = chesscomAbsence(player);
    if (absent) return absent;
    const { status } = bodyOf(ChesscomPlayer, player);
    if (status.startsWith("closed")) return UNKNOWN;

    const reply = await get(`/pub/player/${username}/stats`);
    const gone = chesscomAbsence(reply);
    if (gone) return gone;
    const stats = bodyOf(ChesscomStats, reply);
    const played = Object.entries(CHESSCOM_SPEEDS).flatMap(([speed, key]) =>
      stats[key]?.last ? [[speed, stats[key].last.rating]] : [],
    );
    // The site itself refreshes its figures twice a day at most.
    return { ratings: Object.fromEntries(played), keepMs: 6 * HOUR };
  },
};

export const FORMATS: Record<FormatName, Format> = { lichess, chesscom };
