import type { FastifyInstance } from "fastify";

import { GamesQuerySchema, ShareSchema } from "../../src/models/Club";
import { ownClubId } from "../auth/caller";
import type { Db } from "../db/Store";
import { LIMITS, rateBy, RATES } from "../limits";
import { checked, Refusal } from "../Refusal";
import { readGame } from "./readGame";
import { gameLister, shareGame } from "./sharedGames";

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
      return reply.code(shared.created ? 201 : 200).send(shared.game);
    },
  );

  app.get("/clubs/:id/games", (request) => {
    const clubId = ownClubId(request);
    const query = checked(GamesQuerySchema, request.query);
    const { role, userId } = request.caller;
    if (role === "coach") return listGames({ ...query, clubId });
    if (query.userId && query.userId !== userId) {
      throw new Refusal("forbidden", "Only the coach sees others' games.");
    }
    return listGames({ ...query, clubId, userId });
  });
}
