import { normalizeIP } from "@fastify/rate-limit";
import type { FastifyInstance } from "fastify";

import { SignInSchema, SignUpSchema } from "../../src/models/Account";
import { nameKey } from "../../src/models/Opponent";
import type { Db } from "../db/Store";
import { rateBy, RATES } from "../limits";
import { checked, Refusal } from "../Refusal";
import {
  addUser,
  closeSession,
  deleteUser,
  findUser,
  openSession,
} from "./accounts";
import { hashPassword, isPassword } from "./passwords";

export function signInRoutes(app: FastifyInstance, db: Db) {
  // With the address in the key, a stranger elsewhere cannot lock a user out.
  const guesses = rateBy(app, RATES.wrongPasswords, ({ ip, body }) => {
    const { username } = checked(SignInSchema, body);
    return `${normalizeIP(ip)} ${nameKey(username)}`;
  });

  app.post(
    "/auth/account",
    { config: { rateLimit: RATES.signUpsByAddress } },
    async (request, reply) => {
      const { username, password } = checked(SignUpSchema, request.body);
      const user = await addUser(db, username, await hashPassword(password));
      return reply.code(201).send(await openSession(db, user));
    },
  );

  app.post(
    "/auth/session",
    { config: { rateLimit: RATES.signInsByAddress } },
    async (request) => {
      const { username, password } = checked(SignInSchema, request.body);
      await guesses.spend(request);
      const user = await findUser(db, username);
      if (!(await isPassword(password, user?.passwordHash)) || !user) {
        throw new Refusal("wrongCredentials", "Wrong username or password.");
      }
      await guesses.refund(request);
      return openSession(db, user);
    },
  );
}

export function signOutRoutes(app: FastifyInstance, db: Db) {
  app.delete("/auth/session", async ({ caller }, reply) => {
    await closeSession(db, caller.tokenHash);
    return reply.code(204).send();
  });

  app.delete("/auth/account", async ({ caller }, reply) => {
    await deleteUser(db, caller.userId);
    return reply.code(204).send();
  });
}
