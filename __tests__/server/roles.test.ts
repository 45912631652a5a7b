import assert from "node:assert/strict";
import { test } from "node:test";

import { sessions } from "../../server/db/schema";
import { GAME, testServer } from "./support/testServer";

const server = testServer();
const ROLES = [
  "no token",
  "an expired token",
  "no club",
  "another club's coach",
  "a member",
  "the coach",
] as const;
const LOGIN = { username: "newcomer", password: "long enough" };

/** A route, its body, and its status for each of the roles above. */
// prettier-ignore
const ROUTES: [string, object | undefined, number[]][] = [
  ["GET /health",                       undefined,        [200, 200, 200, 200, 200, 200]],
  ["GET /ratings",                      undefined,        [200, 200, 200, 200, 200, 200]],
  ["GET /ratings/siteA/alice",          undefined,        [503, 503, 503, 503, 503, 503]],
  ["POST /auth/account",                LOGIN,            [201, 201, 201, 201, 201, 201]],
  ["POST /auth/session",                LOGIN,            [200, 200, 200, 200, 200, 200]],
  ["DELETE /auth/session",              undefined,        [401, 401, 204, 204, 204, 204]],
  ["DELETE /auth/account",              undefined,        [401, 401, 204, 204, 204, 204]],
  ["POST /clubs",                       { name: "Pawns" }, [401, 401, 201, 409, 409, 409]],
  ["POST /clubs/join",                  undefined,        [401, 401, 200, 409, 200, 200]],
  ["GET /memberships/me",               undefined,        [401, 401, 200, 200, 200, 200]],
  ["DELETE /memberships/me",            undefined,        [401, 401, 204, 204, 204, 204]],
  ["POST /clubs/:id/invite-code",       undefined,        [401, 401, 403, 403, 403, 200]],
  ["DELETE /clubs/:id/members/:userId", undefined,        [401, 401, 403, 403, 403, 204]],
  ["POST /clubs/:id/games",             { pgn: GAME },    [401, 401, 403, 403, 201, 201]],
  ["GET /clubs/:id/games",              undefined,        [401, 401, 403, 403, 200, 200]],
];

for (const [route, body, statuses] of ROUTES) {
  for (const [index, role] of ROLES.entries()) {
    test(`${route} with ${role} is ${statuses[index]}`, async () => {
      const { id, inviteCode, coach, member } = await server.club();
      const callers = {
        "no token": async () => server,
        "an expired token": async () => {
          await server.db.update(sessions).set({ expiresAt: new Date(0) });
          return coach;
        },
        "no club": () => server.user("visitor"),
        "another club's coach": async () => (await server.club("Kings")).coach,
        "a member": async () => member,
        "the coach": async () => coach,
      };
      if (route === "POST /auth/session") {
        await server.send("POST /auth/account", LOGIN);
      }
      const { send } = await callers[role]();
      const reply = await send(
        route.replace(":id", id).replace(":userId", member.id),
        route === "POST /clubs/join" ? { inviteCode } : body,
      );
      assert.equal(reply.status, statuses[index]);
    });
  }
}

test("the table has every route", async () => {
  await server.app.ready();
  const methods = server.app.printRoutes().match(/\b(GET|POST|DELETE)\b/g);
  assert.equal(methods?.length, ROUTES.length);
});
