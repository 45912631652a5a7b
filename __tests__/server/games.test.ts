import assert from "node:assert/strict";
import { test } from "node:test";

import { sql } from "drizzle-orm";
import * as v from "valibot";

import { LIMITS } from "../../server/limits";
import { makeSharedPgn } from "../../src/core/pgn/sharedPgn";
import { GamesPageSchema } from "../../src/models/Club";
import { finishedGame } from "../support/games";
import {
  assertRefused,
  GAME,
  type Send,
  testServer,
} from "./support/testServer";

const server = testServer();

async function pgnsSeenBy({ send }: { send: Send }, path: string) {
  const page = v.parse(GamesPageSchema, (await send(`GET ${path}`)).body);
  return page.games.map(({ pgn }) => pgn);
}

for (const [kind, pgn] of Object.entries({
  "no tags and no result": "1.e4 e5 2.Nf3",
  "CRLF and a byte order mark": `\ufeff[White "Zoé"]\r\n\r\n${GAME}\r\n`,
  "comments, glyphs and variations": "1. e4! {best} e5 $1 (1... c5) 2. f4?! *",
  "escapes and half a character": '[White "\\"\\u0000"] {\t\ud83d} e4',
  "a result and no moves": '[White "A"]\n\n1/2-1/2',
  "an absurd revision": `[GameId "abcdefgh"][Revision "99999999999"] ${GAME}`,
})) {
  test(`a PGN with ${kind} comes back as it was sent`, async () => {
    const { coach, member, games } = await server.club();
    assert.equal((await member.send(`POST ${games}`, { pgn })).status, 201);
    assert.deepEqual(await pgnsSeenBy(coach, games), [pgn]);
  });
}

for (const [pgn, message] of [
  ["1. e4 e5 2. Ke3", 'Ply 3, "Ke3", is not a legal move.'],
  ["", "The PGN holds no game."],
  ['[Event "?"]', "The PGN holds no game."],
  [`${GAME}\n\n${GAME}`, "Send one game at a time."],
  ["Nf3 Nf6 Ng1 Ng8 ".repeat(301), "The game is longer than 1200 plies."],
]) {
  test(`a PGN is refused with: ${message}`, async () => {
    const { member, games } = await server.club();
    assert.deepEqual(await member.send(`POST ${games}`, { pgn }), {
      status: 400,
      body: { error: "badPgn", message },
    });
    assert.deepEqual(await pgnsSeenBy(member, games), []);
  });
}

test("a NUL and an oversized body are refused", async () => {
  const { member, games } = await server.club();
  const share = (pgn: string) => member.send(`POST ${games}`, { pgn });
  assertRefused(await share(`{\0} ${GAME}`), 400, "badRequest");
  assertRefused(await share(" ".repeat(LIMITS.gameBodyBytes)), 413, "tooLarge");
});

test("the same game is stored once, whatever its layout and however it races", async () => {
  const { coach, member, games } = await server.club();
  const layouts = [GAME, GAME, GAME.replace(/ /g, "\r\n"), `${GAME}\n`];
  const replies = await Promise.all(
    layouts.map((pgn) => member.send(`POST ${games}`, { pgn })),
  );
  const statuses = replies.map(({ status }) => status);
  assert.deepEqual(statuses.sort(), [200, 200, 200, 201]);
  assert.equal((await pgnsSeenBy(coach, games)).length, 1);
});

test("two games with the same moves are both kept", async () => {
  const { member, games } = await server.club();
  const pgns = [1, 2].flatMap((round) => [
    makeSharedPgn(finishedGame("e4 e5")),
    `[Round "${round}"] ${GAME}`,
  ]);
  for (const pgn of pgns) await member.send(`POST ${games}`, { pgn });
  assert.deepEqual(await pgnsSeenBy(member, games), pgns.reverse());
});

test("a correction replaces its game, which an older copy or another player cannot", async () => {
  const { coach, member, games } = await server.club();
  const game = finishedGame("e4 e5", { whiteName: 'Zoé "Z"' });
  const first = makeSharedPgn(game);
  const revised = (revision: number) =>
    makeSharedPgn({ ...finishedGame("d4 d5"), id: game.id, revision });

  const { body } = await member.send(`POST ${games}`, { pgn: first });
  assert.deepEqual([body.whiteName, body.blackName], ['Zoé "Z"', ""]);
  assert.equal(new Date(body.sharedAt).toISOString(), body.sharedAt);
  await member.send(`POST ${games}`, { pgn: GAME });
  const again = await member.send(`POST ${games}`, { pgn: revised(1) });
  assert.deepEqual([again.status, again.body.id], [200, body.id]);

  await member.send(`POST ${games}`, { pgn: first });
  await coach.send(`POST ${games}`, { pgn: revised(2) });
  assert.deepEqual(await pgnsSeenBy(member, games), [revised(1), GAME]);
});

test("the coach sees every member's games, and a member their own", async () => {
  const { coach, member, games, inviteCode } = await server.club();
  const second = await server.user("second");
  await second.send("POST /clubs/join", { inviteCode });
  const other = await server.club("Kings");
  await member.send(`POST ${games}`, { pgn: "e4" });
  await second.send(`POST ${games}`, { pgn: "d4" });
  await other.member.send(`POST ${other.games}`, { pgn: "c4" });

  const of = ({ id }: { id: string }) => `${games}?userId=${id}`;
  assert.deepEqual(await pgnsSeenBy(coach, games), ["d4", "e4"]);
  assert.deepEqual(await pgnsSeenBy(coach, of(member)), ["e4"]);
  assert.deepEqual(await pgnsSeenBy(coach, of(other.member)), []);
  assert.deepEqual(await pgnsSeenBy(member, games), ["e4"]);
  assertRefused(await member.send(`GET ${of(second)}`), 403, "forbidden");
  assertRefused(await coach.send("GET /clubs/1/games"), 403, "forbidden");
});

test("pages hold each game once while more arrive", async () => {
  const { coach, member, games } = await server.club();
  const share = (pgn: string) => member.send(`POST ${games}`, { pgn });
  for (const file of "abcdef") await share(`${file}4`);
  const seen = [];
  let cursor = "";
  do {
    const { body } = await coach.send(`GET ${games}?limit=2${cursor}`);
    seen.push(body.games.map(({ pgn }: { pgn: string }) => pgn).join());
    await share(`[Round "${seen.length}"] h4`);
    cursor = body.next && `&cursor=${body.next}`;
  } while (cursor);
  assert.deepEqual(seen, ["f4,e4", "d4,c4", "b4,a4"]);
});

test("a bad page is refused", async () => {
  const { coach, games } = await server.club();
  for (const query of ["limit=0", "limit=101", "cursor=1e99", "userId=x"]) {
    assertRefused(await coach.send(`GET ${games}?${query}`), 400, "badRequest");
  }
});

test("a member at the limit can only correct games", async () => {
  const { id: clubId, member, games } = await server.club();
  const named = (revision: number) =>
    `[GameId "abcdefgh"][Revision "${revision}"] ${GAME}`;
  await server.db.execute(sql`
    INSERT INTO shared_games (club_id, user_id, game_key, revision, white_name, black_name, result, pgn)
    SELECT ${clubId}, ${member.id}, n, 0, '', '', '1-0', '"e4"'
    FROM generate_series(2, ${LIMITS.gamesPerMember}::int) AS n`);
  const share = (pgn: string) => member.send(`POST ${games}`, { pgn });
  assert.equal((await share(named(0))).status, 201);
  assertRefused(await share(GAME), 409, "tooManyGames");
  assert.equal((await share(named(1))).body.pgn, named(1));
});
