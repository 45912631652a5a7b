import type { FastifyInstance } from "fastify";
import * as v from "valibot";

import { IdSchema } from "../../src/models/Api";
import { JoinSchema, NewClubSchema } from "../../src/models/Club";
import { coachedClubId } from "../auth/caller";
import type { Db } from "../db/Store";
import { rateBy, RATES } from "../limits";
import { checked, Refusal } from "../Refusal";
import {
  closeClub,
  createClub,
  joinClub,
  membershipOf,
  removeMember,
  renewInviteCode,
} from "./clubs";

const MemberPathSchema = v.object({ userId: IdSchema });

export function clubRoutes(app: FastifyInstance, db: Db) {
  const joins = rateBy(app, RATES.joinsByUser, ({ caller }) => caller.userId);

  app.post("/clubs", async ({ caller, body }, reply) => {
    const { name } = checked(NewClubSchema, body);
    return reply.code(201).send(await createClub(db, caller.userId, name));
  });

  app.post(
    "/clubs/join",
    { config: { rateLimit: RATES.joinsByAddress }, preHandler: joins.spend },
    ({ caller, body }) =>
      joinClub(db, caller.userId, checked(JoinSchema, body).inviteCode),
  );

  app.post("/clubs/:id/invite-code", (request) =>
    renewInviteCode(db, coachedClubId(request)),
  );

  app.delete("/clubs/:id/members/:userId", async (request, reply) => {
    const clubId = coachedClubId(request);
    const { userId } = checked(MemberPathSchema, request.params);
    if (userId === request.caller.userId) {
      throw new Refusal("forbidden", "A coach leaves by closing the club.");
    }
    await removeMember(db, clubId, userId);
    return reply.code(204).send();
  });

  app.get("/memberships/me", async ({ caller }) => ({
    membership: await membershipOf(db, caller),
  }));

  app.delete("/memberships/me", async ({ caller }, reply) => {
    const { clubId, role, userId } = caller;
    if (clubId && role === "coach") await closeClub(db, clubId);
    else if (clubId) await removeMember(db, clubId, userId);
    return reply.code(204).send();
  });
}
