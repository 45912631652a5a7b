import { and, eq, gt, sql } from "drizzle-orm";
import type { FastifyInstance, FastifyRequest } from "fastify";

import type { Role } from "../../src/models/Club";
import { memberships, sessions } from "../db/schema";
import type { Db } from "../db/Store";
import { Refusal } from "../Refusal";
import { hashToken } from "./accounts";

export interface Caller {
  userId: string;
  tokenHash: string;
  clubId: string | null;
  role: Role | null;
}

declare module "fastify" {
  interface FastifyRequest {
    /** Only on the routes behind `requireSession`. */
    caller: Caller;
  }
}

/** Refuses every request to the routes of `scope` that has no live token, before its body is read. */
export function requireSession(scope: FastifyInstance, db: Db) {
  const callerByToken = db
    .select({
      userId: sessions.userId,
      tokenHash: sessions.tokenHash,
      clubId: memberships.clubId,
      role: memberships.role,
    })
    .from(sessions)
    .leftJoin(memberships, eq(memberships.userId, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder("tokenHash")),
        gt(sessions.expiresAt, sql`now()`),
      ),
    )
    .prepare("caller_by_token");

  scope.decorateRequest("caller");
  scope.addHook("onRequest", async (request) => {
    const header = request.headers.authorization ?? "";
    const token = /^Bearer +(\S+)$/i.exec(header)?.[1];
    const [caller] = token
      ? await callerByToken.execute({ tokenHash: hashToken(token) })
      : [];
    if (!caller) throw new Refusal("signedOut", "Sign in first.");
    request.caller = caller;
  });
}

export const notInClub = () =>
  new Refusal("forbidden", "You are not in this club.");

/** The club in the path, if the caller is in it. One that does not exist gets the same refusal. */
export function ownClubId({ caller, params }: FastifyRequest): string {
  const { id } = params as { id: string };
  if (caller.clubId !== id.toLowerCase()) throw notInClub();
  return caller.clubId;
}

export function coachedClubId(request: FastifyRequest): string {
  const clubId = ownClubId(request);
  if (request.caller.role === "coach") return clubId;
  throw new Refusal("forbidden", "Only the coach can do this.");
}
