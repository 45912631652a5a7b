import assert from "node:assert/strict";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, test } from "node:test";

import { Client } from "pg";

import { freshPostgres } from "./support/database";
import { serverProcess } from "./support/serverProcess";

type Server = Awaited<ReturnType<typeof serverProcess>>;

const LOGIN = { username: "coach", password: "long enough" };
let settings: { DATA_DIR: string; DATABASE_URL: string };
let started: Server[];

beforeEach(async () => {
  started = [];
  settings = {
    DATA_DIR: await mkdtemp(join(tmpdir(), "chess-clock-data-")),
    DATABASE_URL: (await freshPostgres()) ?? "",
  };
});
afterEach(async () => {
  await Promise.all(started.map((server) => server.stop()));
  await rm(settings.DATA_DIR, { recursive: true });
});

async function start() {
  const server = await serverProcess(settings);
  started.push(server);
  return server;
}

test("every accepted game survives kill -9, as does the sign-in", async () => {
  const first = await start();
  assert.match(first.url, /^http:\/\/127\.0\.0\.1:/);
  const { token } = await first.send("POST /auth/account", "", LOGIN);
  const club = await first.send("POST /clubs", token, { name: "Rooks" });
  const games = `/clubs/${club.id}/games`;

  // The kill comes with the tenth reply, while other games are being written.
  const accepted: string[] = [];
  await Promise.allSettled(
    Array.from({ length: 40 }, async (_, round) => {
      const pgn = `[Round "${round}"] 1. e4 e5 1-0`;
      const { id } = await first.send(`POST ${games}`, token, { pgn });
      if (accepted.push(id) === 10) await first.stop("SIGKILL");
    }),
  );
  assert.ok(accepted.length >= 10);

  const second = await start();
  const page = await second.send(`GET ${games}?limit=100`, token);
  const kept = new Set(page.games.map(({ id }: { id: string }) => id));
  assert.deepEqual(
    accepted.filter((id) => !kept.has(id)),
    [],
  );
  assert.equal(await second.stop(), 0);
});

if (process.env.TEST_DATABASE_URL) {
  test("instances that start together share one database", async () => {
    const [one, two] = await Promise.all([start(), start()]);
    const { token } = await one.send("POST /auth/account", "", LOGIN);
    const club = await two.send("POST /clubs", token, { name: "Rooks" });
    const { membership } = await one.send("GET /memberships/me", token);
    assert.deepEqual(membership.club, club);
  });

  test("the server outlives its database connections", async () => {
    const server = await start();
    const admin = new Client(settings.DATABASE_URL);
    await admin.connect();
    await admin.query(
      `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
       WHERE datname = current_database() AND pid <> pg_backend_pid()`,
    );
    await admin.end();
    // This one may still meet the dead connection.
    await server.send("GET /health");
    assert.deepEqual(await server.send("GET /health"), { status: "ok" });
  });
} else {
  test("a second server on the same folder is refused", async () => {
    const first = await start();
    await assert.rejects(start(), /could not start: Another server is using/);
    assert.deepEqual(await first.send("GET /health"), { status: "ok" });
  });
}
