import assert from "node:assert/strict";
import { test } from "node:test";

import { readConfig } from "../../server/config";
import { LIMITS, RATES } from "../../server/limits";
import { assertRefused, testServer } from "./support/testServer";

const server = testServer();
const json = { "content-type": "application/json" };

test("malformed, foreign and oversized bodies are refused", async () => {
  const post = (payload: string, headers = json) =>
    server.send("POST /auth/session", undefined, { payload, headers });
  assertRefused(await post('{"password": "secret'), 400, "badRequest");
  const text = { "content-type": "text/plain" };
  assertRefused(await post("{}", text), 400, "badRequest");
  assertRefused(await post(" ".repeat(LIMITS.bodyBytes + 1)), 413, "tooLarge");
  assert.doesNotMatch(server.log.join(""), /secret/);
});

test("a request with a JSON type and no body is served", async () => {
  const { send } = await server.user("player");
  const reply = await send("DELETE /auth/session", undefined, {
    headers: json,
  });
  assert.equal(reply.status, 204);
});

test("an unknown or unreadable path gets the usual refusal", async () => {
  assertRefused(await server.send("GET /nothing"), 404, "notFound");
  assertRefused(await server.send("GET /ratings/siteA/%E0"), 400, "badRequest");
});

test("a page on another origin can send a token and read a refusal", async () => {
  const url = "/memberships/me";
  const origin = "http://127.0.0.1:9000";
  const asked = await server.app.inject({
    method: "OPTIONS",
    url,
    headers: {
      origin,
      "access-control-request-method": "DELETE",
      "access-control-request-headers": "authorization",
    },
  });
  assert.match(`${asked.headers["access-control-allow-methods"]}`, /DELETE/);
  assert.equal(asked.headers["access-control-allow-headers"], "authorization");
  const { headers } = await server.app.inject({ url, headers: { origin } });
  assert.equal(headers["access-control-allow-origin"], "*");
  assert.equal(headers["access-control-allow-credentials"], undefined);
});

for (const [route, { max }] of [
  ["POST /auth/account", RATES.signUpsByAddress],
  ["POST /auth/session", RATES.signInsByAddress],
  ["POST /clubs/join", RATES.joinsByAddress],
  ["GET /ratings/siteA/alice", RATES.ratingsByAddress],
] as const) {
  test(`${route} serves one address ${max} times, whatever it claims to be`, async () => {
    const statuses = [];
    for (let index = 0; index <= max; index++) {
      const { send } = await server.user(`player ${index}`);
      const headers = { "x-forwarded-for": `127.0.1.${index}` };
      statuses.push((await send(route, undefined, { headers })).status);
    }
    assert.equal(statuses.indexOf(429), max);
  });
}

test("behind a trusted proxy, each client has a rate of its own", async () => {
  await server.restart({ TRUST_PROXY: "127.0.0.1" });
  for (let index = 0; index <= RATES.ratingsByAddress.max; index++) {
    const headers = { "x-forwarded-for": `127.0.1.${index}` };
    const reply = await server.send("GET /ratings/siteA/a", undefined, {
      headers,
    });
    assertRefused(reply, 503, "siteNotSetUp");
  }
});

test("by default the server is on loopback, with no rating site", () => {
  const { host, port, sites } = readConfig({ PORT: " ", SITE_A_URL: "" });
  assert.deepEqual([host, port], ["127.0.0.1", 8787]);
  assert.deepEqual(sites, { siteA: null, siteB: null });
});

for (const [setting, value, rule] of [
  ["PORT", "70000", "must be a number from 0 to 65535"],
  ["DATABASE_URL", "mysql://me:secret@db", "must start with postgres://"],
  ["SITE_A_URL", "http://example.com", "must start with https://"],
  ["SITE_B_FORMAT", "other", "must be one of lichess, chesscom"],
] as const) {
  test(`a bad ${setting} is named, without its value`, () => {
    const message = `${setting} ${rule}.`;
    assert.throws(() => readConfig({ [setting]: value }), { message });
  });
}
