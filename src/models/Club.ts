import * as v from "valibot";

import { IdSchema, InstantSchema } from "./Api";
import { RESULTS } from "./Game";
import { tidyName } from "./Opponent";

export const ROLES = ["coach", "member"] as const;
export type Role = (typeof ROLES)[number];

export const MAX_CLUB_NAME = 60;
export const MAX_INVITE_TEXT = 100;
const MAX_PGN = 100_000;
const GAMES_PAGE = { usual: 20, max: 100 };

export const NewClubSchema = v.object({
  name: v.pipe(
    v.string(),
    v.transform(tidyName),
    v.nonEmpty(),
    v.maxLength(MAX_CLUB_NAME),
  ),
});

export const JoinSchema = v.object({
  inviteCode: v.pipe(v.string(), v.maxLength(MAX_INVITE_TEXT)),
});

export const ClubSchema = v.object({
  id: IdSchema,
  name: v.string(),
  coachUserId: IdSchema,
  /** Null for everyone but the coach. */
  inviteCode: v.nullable(v.string()),
  createdAt: InstantSchema,
});
export type Club = v.InferOutput<typeof ClubSchema>;

const MemberSchema = v.object({
  userId: IdSchema,
  username: v.string(),
  role: v.picklist(ROLES),
  joinedAt: InstantSchema,
});
export type Member = v.InferOutput<typeof MemberSchema>;

const MembershipSchema = v.object({
  club: ClubSchema,
  role: v.picklist(ROLES),
  members: v.array(MemberSchema),
});
export type Membership = v.InferOutput<typeof MembershipSchema>;

export const MyClubSchema = v.object({
  membership: v.nullable(MembershipSchema),
});

export const ShareSchema = v.object({
  // No text file holds a NUL, and PostgreSQL cannot read one back as text.
  pgn: v.pipe(v.string(), v.maxLength(MAX_PGN), v.excludes("\0")),
});

export const SharedGameSchema = v.object({
  id: IdSchema,
  clubId: IdSchema,
  userId: IdSchema,
  pgn: v.string(),
  sharedAt: InstantSchema,
  whiteName: v.string(),
  blackName: v.string(),
  result: v.picklist(RESULTS),
});
export type SharedGame = v.InferOutput<typeof SharedGameSchema>;

const wholeNumber = (max: number) =>
  v.pipe(
    v.string(),
    v.digits(),
    v.transform(Number),
    v.minValue(1),
    v.maxValue(max),
  );

export const GamesQuerySchema = v.object({
  limit: v.optional(wholeNumber(GAMES_PAGE.max), String(GAMES_PAGE.usual)),
  /** The `next` of the page before. */
  cursor: v.optional(wholeNumber(Number.MAX_SAFE_INTEGER)),
  userId: v.optional(IdSchema),
});
export type GamesQuery = v.InferInput<typeof GamesQuerySchema>;

export const GamesPageSchema = v.object({
  games: v.array(SharedGameSchema),
  next: v.nullable(v.string()),
});
export type GamesPage = v.InferOutput<typeof GamesPageSchema>;
