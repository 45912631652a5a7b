import { randomInt } from "node:crypto";

import { and, eq } from "drizzle-orm";

import {
  INVITE_ALPHABET,
  INVITE_LENGTH,
  parseInvite,
} from "../../src/core/codes/invite";
import type { Club, Membership } from "../../src/models/Club";
import { type Caller, notInClub } from "../auth/caller";
import { clubs, memberships, users } from "../db/schema";
import type { Db } from "../db/Store";
import { LIMITS } from "../limits";
import { Refusal } from "../Refusal";

const newInviteCode = () =>
  Array.from(
    { length: INVITE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join("");

const clubFor = (userId: string, club: typeof clubs.$inferSelect): Club => ({
  ...club,
  inviteCode: club.coachUserId === userId ? club.inviteCode : null,
  createdAt: club.createdAt.toISOString(),
});

const alreadyInClub = () =>
  new Refusal("alreadyInClub", "Leave your club first.");

async function enrol(db: Db, membership: typeof memberships.$inferInsert) {
  const added = await db
    .insert(memberships)
    .values(membership)
    .onConflictDoNothing()
    .returning();
  if (added.length === 0) throw alreadyInClub();
}

export const createClub = (db: Db, userId: string, name: string) =>
  db.transaction(async (tx) => {
    const [club] = await tx
      .insert(clubs)
      .values({ name, coachUserId: userId, inviteCode: newInviteCode() })
      .onConflictDoNothing({ target: clubs.coachUserId })
      .returning();
    if (!club) throw alreadyInClub();
    await enrol(tx, { userId, clubId: club.id, role: "coach" });
    return clubFor(userId, club);
  });

/** Joining one's own club again changes nothing, so a request whose reply was lost can be repeated. */
export const joinClub = (db: Db, userId: string, invite: string) =>
  db.transaction(async (tx) => {
    const [club] = await tx
      .select()
      .from(clubs)
      .where(eq(clubs.inviteCode, parseInvite(invite) ?? ""))
      .for("no key update");
    if (!club) throw new Refusal("inviteNotValid", "Code not valid.");
    const members = await tx
      .select({ userId: memberships.userId })
      .from(memberships)
      .where(eq(memberships.clubId, club.id));
    if (!members.some((member) => member.userId === userId)) {
      if (members.length >= LIMITS.members) {
        throw new Refusal("clubFull", `A club holds ${LIMITS.members} people.`);
      }
      await enrol(tx, { userId, clubId: club.id, role: "member" });
    }
    return clubFor(userId, club);
  });

export async function membershipOf(
  db: Db,
  { userId, clubId, role }: Caller,
): Promise<Membership | null> {
  if (!clubId || !role) return null;
  const [club] = await db.select().from(clubs).where(eq(clubs.id, clubId));
  if (!club) return null;
  const members = await db
    .select({
      userId: memberships.userId,
      username: users.username,
      role: memberships.role,
      joinedAt: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.clubId, clubId))
    .orderBy(memberships.role, users.usernameKey);
  return {
    club: clubFor(userId, club),
    role,
    members: members.map((member) => ({
      ...member,
      joinedAt: member.joinedAt.toISOString(),
    })),
  };
}

export async function renewInviteCode(db: Db, clubId: string) {
  const [club] = await db
    .update(clubs)
    .set({ inviteCode: newInviteCode() })
    .where(eq(clubs.id, clubId))
    .returning();
  if (!club) throw notInClub();
  return clubFor(club.coachUserId, club);
}

export const isMembership = (clubId: string, userId: string) =>
  and(eq(memberships.clubId, clubId), eq(memberships.userId, userId));

export const removeMember = (db: Db, clubId: string, userId: string) =>
  db.delete(memberships).where(isMembership(clubId, userId));

export const closeClub = (db: Db, clubId: string) =>
  db.delete(clubs).where(eq(clubs.id, clubId));
