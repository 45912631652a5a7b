import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";

export type Answer = [status: number, body: unknown, headers?: object];

const ANSWERS: Record<string, Answer> = {
  "/api/user/alice?profile=false": [
    200,
    {
      id: "alice",
      username: "Alice",
      perfs: {
        bullet: { games: 3, rating: 1410, rd: 140, prog: 0, prov: true },
        blitz: { games: 512, rating: 1702, rd: 50, prog: 9 },
        rapid: { games: 90, rating: 1815, rd: 66, prog: -4 },
        classical: { games: 0, rating: 1500, rd: 500, prog: 0, prov: true },
        storm: { runs: 2, score: 11 },
      },
    },
  ],
  "/api/user/newcomer?profile=false": [200, { id: "newcomer" }],
  "/api/user/closed?profile=false": [200, { id: "closed", disabled: true }],
  "/pub/player/alice": [200, { username: "alice", status: "basic" }],
  "/pub/player/alice/stats": [
    200,
    {
      chess_blitz: { last: { rating: 1377, date: 1760000000, rd: 45 } },
      chess_daily: { last: { rating: 1204, date: 1760000000, rd: 80 } },
      tactics: { highest: { rating: 2010, date: 1750000000 } },
    },
  ],
  "/pub/player/newcomer": [200, { username: "newcomer", status: "basic" }],
  "/pub/player/newcomer/stats": [200, {}],
  "/pub/player/closed": [200, { status: "closed:fair_play_violations" }],
  "/pub/player/erased": [410, {}],
};

const unknown = (path: string): Answer =>
  path.startsWith("/api/")
    ? [404, { error: "Not found" }]
    : [404, { code: 0, message: `User "${path.split("/")[3]}" not found.` }];

/** Both sites' formats, on loopback. */
export async function mockRatingSites() {
  const server = createServer(async (request, response) => {
    const path = request.url ?? "";
    sites.requests.push(request);
    const answer = (await sites.answer?.()) ?? ANSWERS[path] ?? unknown(path);
    const [status, body, headers] = answer;
    response.writeHead(status, { ...headers });
    response.end(typeof body === "string" ? body : JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const sites = {
    url,
    requests: [] as IncomingMessage[],
    /** Runs before each reply, and takes its place if it gives one. */
    answer: undefined as (() => Promise<Answer | void>) | undefined,
    environment: {
      SITE_A_URL: url,
      SITE_A_LABEL: "Knight Site",
      SITE_B_URL: url,
      SITE_B_LABEL: "Bishop Site",
      RATINGS_CONTACT: "operator@example.com",
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return sites;
}
export type RatingSites = Awaited<ReturnType<typeof mockRatingSites>>;
