import { hash, randomBytes } from "node:crypto";

import { eq } from "drizzle-orm";

import type { Session } from "../../src/models/Account";
import { nameKey } from "../../src/models/Opponent";
import { sessions, users } from "../db/schema";
import type { Db } from "../db/Store";
import { LIMITS } from "../limits";
import { Refusal } from "../Refusal";

type User = typeof users.$inferSelect;

export const hashToken = (token: string) => hash("sha256", token);

export async function addUser(db: Db, username: string, passwordHash: string) {
  const [user] = await db
    .insert(users)
    .values({ username, usernameKey: nameKey(username), passwordHash })
    .onConflictDoNothing()
    .returning();
  if (!user) throw new Refusal("usernameTaken", "This username is taken.");
  return user;
}

export async function findUser(db: Db, username: string) {
  const key = eq(users.usernameKey, nameKey(username));
  return (await db.select().from(users).where(key))[0];
}

/** Their sessions, membership and games go too, and so does a club that they coach. */
export const deleteUser = (db: Db, userId: string) =>
  db.delete(users).where(eq(users.id, userId));

export async function openSession(db: Db, user: User): Promise<Session> {
  const token = randomBytes(32).toString("base64url");
  await db.insert(sessions).values({
    tokenHash: hashToken(token),
    userId: user.id,
    expiresAt: new Date(Date.now() + LIMITS.sessionMs),
  });
  return { token, username: user.username };
}

export const closeSession = (db: Db, tokenHash: string) =>
  db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
