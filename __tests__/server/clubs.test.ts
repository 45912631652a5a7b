import assert from "node:assert/strict";
import { test } from "node:test";

import * as v from "valibot";

import { memberships, users } from "../../server/db/schema";
import { LIMITS, RATES } from "../../server/limits";
import { formatInviteCode, makeInvite } from "../../src/core/codes/invite";
import { MyClubSchema } from "../../src/models/Club";
import { assertRefused, GAME, testServer } from "./support/testServer";

const server = testServer();
const MINE = "GET /memberships/me";

test("a new club has a tidy name, its coach and a code", async () => {
  const coach = await server.user("coach");
  const name = "  L'Échiquier\n'); DROP TABLE clubs;-- ";
  const { body } = await coach.send("POST /clubs", { name });
  assert.equal(body.name, "L'Échiquier '); DROP TABLE clubs;--");
  assert.equal(body.coachUserId, coach.id);
  assert.match(body.inviteCode, /^[0-9A-Z]{12}$/);
});

test("a blank or overlong name is refused", async () => {
  const { send } = await server.user("coach");
  for (const name of [" \t", "x".repeat(61)]) {
    assertRefused(await send("POST /clubs", { name }), 400, "badRequest");
  }
});

test("two creations at once make one club", async () => {
  const { send } = await server.user("coach");
  const replies = await Promise.all(
    ["A", "B"].map((name) => send("POST /clubs", { name })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409]);
});

test("everyone sees the members, and only the coach the code", async () => {
  const { coach, member, inviteCode } = await server.club();
  for (const [user, role, code] of [
    [coach, "coach", inviteCode],
    [member, "member", null],
  ] as const) {
    const { membership } = v.parse(MyClubSchema, (await user.send(MINE)).body);
    assert.equal(membership?.role, role);
    assert.equal(membership?.club.inviteCode, code);
    assert.deepEqual(
      membership?.members.map(({ username }) => username),
      ["Rooks coach", "Rooks member"],
    );
  }
});

test("a code joins as scanned or as typed, and once", async () => {
  const { id, coach, inviteCode: code } = await server.club();
  const { send } = await server.user("player");
  const typed = ` ${formatInviteCode(code).toLowerCase()}\r\n`;
  for (const inviteCode of [makeInvite(code), typed]) {
    assert.equal((await send("POST /clubs/join", { inviteCode })).body.id, id);
  }
  assert.equal((await coach.send(MINE)).body.membership.members.length, 3);
});

test("an unknown, malformed or renewed code is 404", async () => {
  const club = await server.club();
  const renewed = await club.coach.send(`POST /clubs/${club.id}/invite-code`);
  const { send } = await server.user("player");
  for (const inviteCode of ["000000000000", "", "%\0", club.inviteCode]) {
    const reply = await send("POST /clubs/join", { inviteCode });
    assertRefused(reply, 404, "inviteNotValid");
  }
  const { inviteCode } = renewed.body;
  assert.equal((await send("POST /clubs/join", { inviteCode })).status, 200);
});

test("one user's guesses do not stop the next on the same Wi-Fi", async () => {
  const { inviteCode } = await server.club();
  const guesser = await server.user("guesser");
  for (let guess = 0; guess < RATES.joinsByUser.max; guess++) {
    await guesser.send("POST /clubs/join", { inviteCode: "no" });
  }
  const late = await guesser.send("POST /clubs/join", { inviteCode });
  assertRefused(late, 429, "tooManyRequests");
  for (let player = 0; player < 60; player++) {
    const { send } = await server.user(`player ${player}`);
    assert.equal((await send("POST /clubs/join", { inviteCode })).status, 200);
  }
});

test("the last place in a club goes to one of two", async () => {
  const { id: clubId, inviteCode } = await server.club();
  const crowd = Array.from({ length: LIMITS.members - 3 }, (_, index) => ({
    username: `p${index}`,
    usernameKey: `p${index}`,
    passwordHash: "",
  }));
  const added = await server.db.insert(users).values(crowd).returning();
  await server.db
    .insert(memberships)
    .values(
      added.map(({ id }) => ({ userId: id, clubId, role: "member" as const })),
    );
  const late = [await server.user("one"), await server.user("two")];
  const replies = await Promise.all(
    late.map(({ send }) => send("POST /clubs/join", { inviteCode })),
  );
  const errors = replies.map(({ body }) => body.error);
  assert.deepEqual(errors.sort(), ["clubFull", undefined]);
});

for (const exit of ["leaves", "is removed"]) {
  test(`a member who ${exit} loses the club, and it their games`, async () => {
    const { id, coach, member, games } = await server.club();
    await member.send(`POST ${games}`, { pgn: GAME });
    if (exit === "leaves") await member.send("DELETE /memberships/me");
    else await coach.send(`DELETE /clubs/${id}/members/${member.id}`);
    assert.equal((await member.send(MINE)).body.membership, null);
    assertRefused(await member.send(`GET ${games}`), 403, "forbidden");
    assert.deepEqual((await coach.send(`GET ${games}`)).body.games, []);
  });
}

test("a coach removes neither themselves nor another club's member", async () => {
  const { id, coach } = await server.club();
  const other = await server.club("Kings");
  const remove = (userId: string) =>
    coach.send(`DELETE /clubs/${id}/members/${userId}`);
  assertRefused(await remove(coach.id.toUpperCase()), 403, "forbidden");
  assertRefused(await remove("nobody"), 400, "badRequest");
  await remove(other.member.id);
  assert.equal((await other.member.send(MINE)).body.membership.role, "member");
});

test("a coach who leaves closes the club", async () => {
  const { coach, member, inviteCode } = await server.club();
  await coach.send("DELETE /memberships/me");
  assert.equal((await member.send(MINE)).body.membership, null);
  const again = await member.send("POST /clubs/join", { inviteCode });
  assertRefused(again, 404, "inviteNotValid");
  assert.equal((await coach.send("POST /clubs", { name: "New" })).status, 201);
});
