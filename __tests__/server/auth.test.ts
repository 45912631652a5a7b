import assert from "node:assert/strict";
import { test } from "node:test";

import { sql } from "drizzle-orm";

import { sessions, users } from "../../server/db/schema";
import { sweepExpired } from "../../server/db/sweep";
import { RATES } from "../../server/limits";
import { assertRefused, GAME, testServer } from "./support/testServer";

const server = testServer();
const { send } = server;
const ZOE = { username: "Zoé Martin", password: "échec et mat" };

test("an account signs in however its name and accents are typed", async () => {
  await send("POST /auth/account", ZOE);
  const { body } = await send("POST /auth/session", {
    username: "  zoe  MARTIN\n",
    password: ZOE.password.normalize("NFD"),
  });
  assert.equal(body.username, "Zoé Martin");
  assert.deepEqual(await server.with(body.token)("GET /memberships/me"), {
    status: 200,
    body: { membership: null },
  });
});

test("of two sign-ups at once for one name, one is refused", async () => {
  const replies = await Promise.all(
    ["Zoé", "ZOE"].map((username) =>
      send("POST /auth/account", { ...ZOE, username }),
    ),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409]);
});

test("a wrong password and an unknown name get the same answer", async () => {
  await send("POST /auth/account", ZOE);
  const wrong = await send("POST /auth/session", { ...ZOE, password: "no" });
  assertRefused(wrong, 401, "wrongCredentials");
  const unknown = { ...ZOE, username: "nobody" };
  assert.deepEqual(await send("POST /auth/session", unknown), wrong);
});

for (const [body, message] of [
  [{ ...ZOE, password: "short" }, '"password" needs at least 8 characters.'],
  [{ ...ZOE, password: 12345678 }, '"password" must be a string.'],
  [{ ...ZOE, username: " \0 " }, '"username" needs at least 2 characters.'],
  [{ username: "Zoé" }, '"password" is missing.'],
  [undefined, "The body must be a JSON object."],
] as const) {
  test(`sign-up says: ${message}`, async () => {
    assert.deepEqual(await send("POST /auth/account", body), {
      status: 400,
      body: { error: "badRequest", message },
    });
  });
}

test("signing out ends that session and no other", async () => {
  const first = (await send("POST /auth/account", ZOE)).body.token;
  const second = (await send("POST /auth/session", ZOE)).body.token;
  await server.with(first)("DELETE /auth/session");
  const mine = "GET /memberships/me";
  assertRefused(await server.with(first)(mine), 401, "signedOut");
  assert.equal((await server.with(second)(mine)).status, 200);
});

test("the sweep removes only expired sessions", async () => {
  await server.user("early");
  await server.db.update(sessions).set({ expiresAt: new Date(0) });
  const { id } = await server.user("late");
  await sweepExpired(server.db);
  const left = await server.db.select().from(sessions);
  assert.deepEqual(
    left.map(({ userId }) => userId),
    [id],
  );
});

test("a deleted member takes their games, and a deleted coach the club", async () => {
  const { coach, member, games, inviteCode } = await server.club();
  await member.send(`POST ${games}`, { pgn: GAME });
  await member.send("DELETE /auth/account");
  assertRefused(await member.send(`GET ${games}`), 401, "signedOut");
  assert.deepEqual((await coach.send(`GET ${games}`)).body.games, []);

  const next = await server.user("Rooks member");
  await next.send("POST /clubs/join", { inviteCode });
  await coach.send("DELETE /auth/account");
  assert.equal((await next.send("GET /memberships/me")).body.membership, null);
});

test("no password or token is stored, and no secret is logged when a query fails", async () => {
  const { token } = (await send("POST /auth/account", ZOE)).body;
  await send("POST /auth/account", { ...ZOE, username: "twin" });
  const accounts = await server.db.select().from(users);
  assert.notEqual(accounts[0]?.passwordHash, accounts[1]?.passwordHash);
  const rows = [accounts, await server.db.select().from(sessions)];
  const club = await server.with(token)("POST /clubs", { name: "Rooks" });

  await server.db.execute(
    sql`ALTER TABLE users ADD CONSTRAINT broken CHECK (false) NOT VALID`,
  );
  const failed = await send("POST /auth/account", { ...ZOE, username: "new" });
  await server.db.execute(sql`ALTER TABLE users DROP CONSTRAINT broken`);
  assertRefused(failed, 500, "serverFault");

  const log = server.log.join("");
  assert.match(log, /violates check constraint/);
  for (const secret of [ZOE.password, token]) {
    assert.ok(!JSON.stringify(rows).includes(secret));
  }
  for (const secret of [ZOE.password, token, club.body.inviteCode, "scrypt$"]) {
    assert.ok(!log.includes(secret));
  }
});

test("wrong passwords stop one name at one address, and right ones do not count", async () => {
  await send("POST /auth/account", ZOE);
  const guess = () => send("POST /auth/session", { ...ZOE, password: "no" });
  await Promise.all(
    Array.from({ length: RATES.wrongPasswords.max - 1 }, guess),
  );
  assert.equal((await send("POST /auth/session", ZOE)).status, 200);
  assertRefused(await guess(), 401, "wrongCredentials");
  assertRefused(await send("POST /auth/session", ZOE), 429, "tooManyRequests");

  const neighbour = { ...ZOE, username: "neighbour" };
  assert.equal((await send("POST /auth/session", neighbour)).status, 401);
  const elsewhere = { remoteAddress: "127.0.0.2" };
  assert.equal((await send("POST /auth/session", ZOE, elsewhere)).status, 200);
});
