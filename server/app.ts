import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import { sql } from "drizzle-orm";
import Fastify, { type FastifyInstance } from "fastify";

import { requireSession } from "./auth/caller";
import { signInRoutes, signOutRoutes } from "./auth/routes";
import { clubRoutes } from "./clubs/routes";
import type { Config } from "./config";
import type { Db } from "./db/Store";
import { sendRefusal } from "./faults";
import { gameRoutes } from "./games/routes";
import { LIMITS, tooManyRequests } from "./limits";
import { ratingRoutes } from "./ratings/routes";
import { Refusal } from "./Refusal";

/** JSON only. Many clients name that type even on a request with no body. */
function acceptJson(app: FastifyInstance) {
  const parse = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) =>
      body ? parse(request, body, done) : done(null, undefined),
  );
}

export async function buildApp(
  db: Db,
  config: Config,
  log: { write(line: string): void } = process.stderr,
) {
  const app = Fastify({
    logger: { level: config.logLevel, stream: log },
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 30_000,
    trustProxy: config.trustProxy,
    frameworkErrors: sendRefusal,
  });
  acceptJson(app);
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler(() => {
    throw new Refusal("notFound", "No such route.");
  });
  app.addHook("onRequest", async (_, reply) => {
    reply.header("cache-control", "no-store");
  });
  // Any origin is safe, because no cookie is used: a page can act only with a token that it holds.
  await app.register(cors, {
    origin: "*",
    methods: ["GET", "POST", "DELETE"],
    maxAge: 7200,
  });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_, { ttl }) => tooManyRequests(ttl),
  });

  app.get("/health", async () => {
    await db.execute(sql`SELECT 1`);
    return { status: "ok" };
  });
  signInRoutes(app, db);
  ratingRoutes(app, db, config);
  await app.register(async (signedIn) => {
    requireSession(signedIn, db);
    signOutRoutes(signedIn, db);
    clubRoutes(signedIn, db);
    gameRoutes(signedIn, db);
  });
  return app;
}
