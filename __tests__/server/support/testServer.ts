import assert from "node:assert/strict";
import { after, afterEach, before, beforeEach } from "node:test";

import type { FastifyInstance, InjectOptions } from "fastify";

import { buildApp } from "../../../server/app";
import { addUser, openSession } from "../../../server/auth/accounts";
import { readConfig } from "../../../server/config";
import { openInMemory } from "../../../server/db/embedded";
import { openPostgres } from "../../../server/db/postgres";
import { cachedRatings, users } from "../../../server/db/schema";
import type { Store } from "../../../server/db/Store";
import type { RefusalCode } from "../../../src/models/Api";
import { freshPostgres } from "./database";

export interface Reply {
  status: number;
  body: any;
}

/** `route` is a method and a path, such as `GET /health`. */
export type Send = (
  route: string,
  body?: object,
  options?: InjectOptions,
) => Promise<Reply>;

export const GAME = "1. e4 e5 2. Nf3 Nc6 1-0";

export const assertRefused = (
  { status, body }: Reply,
  expectedStatus: number,
  error: RefusalCode,
) => assert.deepEqual([status, body?.error], [expectedStatus, error]);

class TestServer {
  store!: Store;
  app!: FastifyInstance;
  log: string[] = [];

  get db() {
    return this.store.db;
  }

  /** A new app on the same database, with its rates unspent. */
  async restart(environment: Record<string, string> = {}) {
    await this.app?.close();
    this.log = [];
    const config = readConfig({ LOG_LEVEL: "info", ...environment });
    const write = (line: string) => void this.log.push(line);
    this.app = await buildApp(this.db, config, { write });
  }

  with =
    (token?: string): Send =>
    async (route, payload, options) => {
      const [method, url] = route.split(" ") as ["GET", string];
      const headers = {
        ...(token && { authorization: `Bearer ${token}` }),
        ...options?.headers,
      };
      const call = { method, url, payload, ...options, headers };
      const reply = await this.app.inject(call);
      return { status: reply.statusCode, body: reply.body && reply.json() };
    };

  send = this.with();

  /** A signed-in user, without the cost of hashing a password. */
  async user(name: string) {
    const user = await addUser(this.db, name, "");
    const { token } = await openSession(this.db, user);
    return { id: user.id, token, send: this.with(token) };
  }

  /** A coach, and a member who has joined. */
  async club(name = "Rooks") {
    const coach = await this.user(`${name} coach`);
    const member = await this.user(`${name} member`);
    const { id, inviteCode } = (await coach.send("POST /clubs", { name })).body;
    await member.send("POST /clubs/join", { inviteCode });
    return { id, inviteCode, coach, member, games: `/clubs/${id}/games` };
  }
}

/** The real app, with an empty database at the start of each test. */
export function testServer() {
  const server = new TestServer();
  before(async () => {
    const url = await freshPostgres();
    server.store = await (url ? openPostgres(url) : openInMemory());
  });
  beforeEach(() => server.restart());
  afterEach(async () => {
    await server.db.delete(users);
    await server.db.delete(cachedRatings);
  });
  after(() => server.store.close());
  return server;
}
