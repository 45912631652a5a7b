import {
  bigint,
  foreignKey,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { ROLES } from "../../src/models/Club";
import { RESULTS } from "../../src/models/Game";
import type { Ratings } from "../../src/models/RatingLink";

const id = () => uuid().primaryKey().defaultRandom();
const instant = () => timestamp({ withTimezone: true, precision: 3 }).notNull();
const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

export const users = pgTable("users", {
  id: id(),
  username: text().notNull(),
  usernameKey: text().notNull().unique("users_username_key"),
  passwordHash: text().notNull(),
  createdAt: instant().defaultNow(),
});

export const sessions = pgTable(
  "sessions",
  { tokenHash: text().primaryKey(), userId: userId(), expiresAt: instant() },
  (table) => [index("sessions_by_user").on(table.userId)],
);

export const clubs = pgTable("clubs", {
  id: id(),
  name: text().notNull(),
  coachUserId: userId().unique("clubs_coach"),
  inviteCode: text().notNull().unique("clubs_invite_code"),
  createdAt: instant().defaultNow(),
});

/** A user is in one club at most. */
export const memberships = pgTable(
  "memberships",
  {
    userId: userId().primaryKey(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: "cascade" }),
    role: text({ enum: ROLES }).notNull(),
    joinedAt: instant().defaultNow(),
  },
  (table) => [unique("memberships_by_club").on(table.clubId, table.userId)],
);

/** A game belongs to its membership, and goes when that does. */
export const sharedGames = pgTable(
  "shared_games",
  {
    id: id(),
    clubId: uuid().notNull(),
    userId: uuid().notNull(),
    /** The order of sharing, which the pages follow. */
    position: bigint({ mode: "number" }).generatedByDefaultAsIdentity(),
    /** Equal for every copy and revision of one game. */
    gameKey: text().notNull(),
    revision: integer().notNull(),
    whiteName: text().notNull(),
    blackName: text().notNull(),
    result: text({ enum: RESULTS }).notNull(),
    /** A JSON string, which a reply takes as it is: escaping would be the largest cost of a page. */
    pgn: json().$type<string>().notNull(),
    sharedAt: instant().defaultNow(),
  },
  (table) => [
    foreignKey({
      name: "shared_games_membership",
      columns: [table.clubId, table.userId],
      foreignColumns: [memberships.clubId, memberships.userId],
    }).onDelete("cascade"),
    unique("shared_games_once").on(table.userId, table.gameKey),
    index("shared_games_by_club").on(table.clubId, table.position),
    index("shared_games_by_member").on(
      table.clubId,
      table.userId,
      table.position,
    ),
  ],
);

export const cachedRatings = pgTable("cached_ratings", {
  /** The site's format and address, and the username. */
  key: text().primaryKey(),
  /** Null for an unknown or closed account. */
  ratings: jsonb().$type<Ratings>(),
  fetchedAt: instant(),
  expiresAt: instant(),
});
