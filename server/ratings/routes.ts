import type { FastifyInstance } from "fastify";
import * as v from "valibot";

import {
  type RatingLink,
  type SiteLabels,
  SITES,
  SiteUsernameSchema,
} from "../../src/models/RatingLink";
import type { Config } from "../config";
import type { Db } from "../db/Store";
import { RATES } from "../limits";
import { checked, Refusal } from "../Refusal";
import { cached } from "./cache";
import { siteReader } from "./siteReader";

const PathSchema = v.object({ site: v.picklist(SITES), username: v.string() });

const playerNotFound = () => new Refusal("playerNotFound", "Player not found.");

export function ratingRoutes(
  app: FastifyInstance,
  db: Db,
  { sites, contact }: Config,
) {
  const readers = new Map(
    SITES.map((name) => {
      const site = sites[name];
      return [name, site && { ...site, read: siteReader(site, contact) }];
    }),
  );
  if (!contact && SITES.some((name) => sites[name]?.format === "chesscom")) {
    app.log.warn("Chess.com refuses requests unless RATINGS_CONTACT is set.");
  }

  app.get("/ratings", (): SiteLabels => ({
    siteA: sites.siteA?.label ?? null,
    siteB: sites.siteB?.label ?? null,
  }));

  app.get(
    "/ratings/:site/:username",
    { config: { rateLimit: RATES.ratingsByAddress } },
    async (request): Promise<RatingLink> => {
      const { site, username: typed } = checked(PathSchema, request.params);
      const reader = readers.get(site);
      if (!reader) throw new Refusal("siteNotSetUp", `${site} is not set up.`);
      const name = v.safeParse(SiteUsernameSchema, typed);
      if (!name.success) throw playerNotFound();

      const { label, format, url, read } = reader;
      const username = name.output;
      const { ratings, fetchedAt } = await cached(
        db,
        `${format} ${url} ${username}`,
        () =>
          read(username).catch(({ message }: Error) => {
            request.log.warn({ site, reason: message }, "A rating site failed");
            throw new Refusal("siteFailed", `${label} did not answer.`);
          }),
      );
      if (!ratings) throw playerNotFound();
      return {
        site,
        label,
        username,
        ratings,
        fetchedAt: fetchedAt.toISOString(),
      };
    },
  );
}
