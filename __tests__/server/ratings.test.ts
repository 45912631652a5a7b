import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";

import * as v from "valibot";

import { cachedRatings } from "../../server/db/schema";
import { DAY } from "../../server/limits";
import { FORMATS } from "../../server/ratings/formats";
import { siteReader } from "../../server/ratings/siteReader";
import { RatingLinkSchema, SITES } from "../../src/models/RatingLink";
import {
  type Answer,
  mockRatingSites,
  type RatingSites,
} from "./support/ratingSites";
import { assertRefused, testServer } from "./support/testServer";

const server = testServer();
let sites: RatingSites;
beforeEach(async () => {
  sites = await mockRatingSites();
  await server.restart(sites.environment);
});
afterEach(() => sites.close());

const lookUp = (site: string, name: string) =>
  server.send(`GET /ratings/${site}/${encodeURIComponent(name)}`);

const reader = (options: Parameters<typeof siteReader>[2]) =>
  siteReader({ url: sites.url, label: "", format: "lichess" }, "", options);

for (const [site, label, ratings] of [
  ["siteA", "Knight Site", { bullet: 1410, blitz: 1702, rapid: 1815 }],
  ["siteB", "Bishop Site", { blitz: 1377, correspondence: 1204 }],
] as const) {
  test(`${site} gives the speeds that were played`, async () => {
    const { body } = await lookUp(site, " @Alice ");
    const link = v.parse(RatingLinkSchema, body);
    assert.deepEqual([link.label, link.ratings], [label, ratings]);
    assert.match(sites.requests[0]?.headers["user-agent"] ?? "", /operator@/);
    assert.deepEqual((await lookUp(site, "newcomer")).body.ratings, {});
  });

  test(`${site}'s unknown and closed accounts are 404`, async () => {
    for (const name of ["nobody", "closed", "erased"]) {
      assertRefused(await lookUp(site, name), 404, "playerNotFound");
    }
  });
}

for (const [kind, answer] of Object.entries<Answer>({
  "an error": [500, {}],
  "a firewall's page": [403, "<html>"],
  "an HTML 404": [404, "<html>"],
  "a 404 that is not about the player": [404, { message: "Internal error" }],
  "a page in place of JSON": [200, "<html>"],
  "a redirect": [301, "", { location: "/api/user/alice?profile=false" }],
  "an enormous reply": [200, { id: "x".repeat(300_000), status: "basic" }],
})) {
  test(`${kind} is the site's failure, and is not remembered`, async () => {
    for (const site of SITES) {
      sites.answer = async () => answer;
      assertRefused(await lookUp(site, "alice"), 502, "siteFailed");
      sites.answer = undefined;
      assert.equal((await lookUp(site, "alice")).status, 200);
    }
  });
}

test("a name that no site allows never reaches one", async () => {
  for (const name of ["a/../b", "a?b", "é", "x".repeat(51), "\0"]) {
    assertRefused(await lookUp("siteA", name), 404, "playerNotFound");
  }
  assert.equal(sites.requests.length, 0);
});

test("a site that is not set up says so", async () => {
  await server.restart({ SITE_A_URL: sites.url, SITE_A_LABEL: "Knight Site" });
  const { body } = await server.send("GET /ratings");
  assert.deepEqual(body, { siteA: "Knight Site", siteB: null });
  assertRefused(await lookUp("siteB", "alice"), 503, "siteNotSetUp");
  assertRefused(await lookUp("siteC", "alice"), 400, "badRequest");
});

test("replies are kept, across a restart, until they expire", async () => {
  const both = () =>
    Promise.all(["alice", "nobody"].map((name) => lookUp("siteA", name)));
  const first = await both();
  await server.restart(sites.environment);
  assert.deepEqual(await both(), first);
  assert.equal(sites.requests.length, 2);
  await server.db.update(cachedRatings).set({ expiresAt: new Date(0) });
  await both();
  assert.equal(sites.requests.length, 4);
});

test("a site gets one request at a time, and one for each name", async () => {
  let open = 0;
  let most = 0;
  sites.answer = async () => {
    most = Math.max(most, ++open);
    await pause(10);
    open--;
  };
  await Promise.all(["a", "b", "a", "c", "b"].map(reader({})));
  assert.deepEqual([most, sites.requests.length], [1, 3]);
});

test("a silent site fails everyone in line, and a full line refuses at once", async () => {
  sites.answer = () => new Promise(() => {});
  const read = reader({ deadlineMs: 50 });
  const line = Array.from({ length: 50 }, (_, index) =>
    assert.rejects(read(`player${index}`)),
  );
  await assert.rejects(read("late"), /line is full/);
  await Promise.all(line);
});

for (const [headers, quietMs] of [
  [{}, 60_000],
  [{ "retry-after": "300" }, 300_000],
] as const) {
  test(`after a 429 the site is left alone for ${quietMs} ms`, async () => {
    let time = 0;
    const read = reader({ now: () => time });
    sites.answer = async () => [429, {}, headers];
    await assert.rejects(read("alice"));
    sites.answer = undefined;
    time = quietMs - 1;
    await assert.rejects(read("alice"), /pause/);
    time = quietMs;
    assert.equal((await read("alice")).ratings?.blitz, 1702);
    assert.equal(sites.requests.length, 2);
  });
}

test("the daily budget stops requests until the next day", async () => {
  let time = 0;
  const read = reader({ now: () => time });
  for (let spent = 0; spent < FORMATS.lichess.dailyBudget; spent++) {
    await read("nobody");
  }
  await assert.rejects(read("alice"), /spent/);
  time = DAY;
  assert.equal((await read("alice")).ratings?.blitz, 1702);
});
