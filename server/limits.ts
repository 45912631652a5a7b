import type { FastifyInstance, FastifyRequest } from "fastify";

import { MINUTE } from "../src/models/TimeControl";
import { Refusal } from "./Refusal";

export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const LIMITS = {
  bodyBytes: 4096,
  gameBodyBytes: 256 * 1024,
  sessionMs: 90 * DAY,
  members: 500,
  gamesPerMember: 5000,
};

/** Those by address leave room for a whole club behind one Wi-Fi router. */
export const RATES = {
  signUpsByAddress: { max: 120, timeWindow: 10 * MINUTE },
  signInsByAddress: { max: 120, timeWindow: MINUTE },
  wrongPasswords: { max: 10, timeWindow: 5 * MINUTE },
  joinsByAddress: { max: 120, timeWindow: MINUTE },
  joinsByUser: { max: 10, timeWindow: MINUTE },
  sharesByUser: { max: 300, timeWindow: MINUTE },
  ratingsByAddress: { max: 120, timeWindow: MINUTE },
};
type Rate = (typeof RATES)[keyof typeof RATES];

export const tooManyRequests = (waitMs: number) =>
  new Refusal(
    "tooManyRequests",
    `Too many requests. Try again in ${Math.ceil(waitMs / 1000)} s.`,
  );

/** A rate that is counted by something other than the address. */
export function rateBy(
  app: FastifyInstance,
  rate: Rate,
  keyGenerator: (request: FastifyRequest) => string,
) {
  const count = app.createRateLimit({ ...rate, keyGenerator });
  return {
    async spend(request: FastifyRequest) {
      const spent = await count(request);
      if (!spent.isAllowed && spent.isExceeded) {
        throw tooManyRequests(spent.ttl);
      }
    },
    refund: (request: FastifyRequest) => count(request, { refund: true }),
  };
}
