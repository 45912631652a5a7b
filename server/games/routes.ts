import type { FastifyInstance } from "fastify";

import { GamesQuerySchema, ShareSchema } from "../../src/models/Club";
import { ownClubId } from "../auth/caller";
import type { Db } from "../db/Store";
import { LIMITS, rateBy, RATES } from "../limits";
import { checked, Refusal } from "../Refusal";
import { readGame } from "./readGame";
import { gameLister, shareGame } from "./sharedGames";

const JSON_TYPE = "application/json; charset=utf-8";

export function gameRoutes(app: FastifyInstance, db: Db) {
  const shares = rateBy(app, RATES.sharesByUser, ({ caller }) => caller.userId);
  const listGames = gameLister(db);

  app.post(
    "/clubs/:id/games",
    { bodyLimit: LIMITS.gameBodyBytes, onRequest: shares.spend },
    async (request, reply) => {
      const clubId = ownClubId(request);
      const read = readGame(checked(ShareSchema, request.body).pgn);
      const shared = await shareGame(db, clubId, request.caller.userId, read);
      return reply
        .code(shared.created ? 201 : 200)
        .type(JSON_TYPE)
        .send(shared.json);
    },
  );

  app.get("/clubs/:id/games", async (request, reply) => {
    const clubId = ownClubId(request);
    const query = checked(GamesQuerySchema, request.query);
    const { caller } = request;
    const userId = caller.role === "coach" ? query.userId : caller.userId;
    if (query.userId && query.userId !== userId) {
      throw new Refusal("forbidden", "Only the coach sees others' games.");
    }
    const page = await listGames({ ...query, clubId, userId });
    return reply.type(JSON_TYPE).send(page);
  });
}
