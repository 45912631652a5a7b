import { readdirSync } from "node:fs";

import type { Page } from "@playwright/test";

import { filingOf } from "../../../src/core/library/filing";
import type { Statement } from "../../../src/core/storage/Database";
import type { Game } from "../../../src/models/Game";

const BATCH = 250;

/** Runs in the page, on op-sqlite's own worker. */
const EXECUTE = `async (workerUrl, json) => {
  const worker = (window.seeder ??= new Worker(workerUrl, { type: "module" }));
  const call = (type, payload) => new Promise((resolve, reject) => {
    worker.onmessage = ({ data }) => (data.error ? reject(new Error(data.error.message)) : resolve());
    worker.postMessage({ id: 0, type, payload: { dbId: "seed", ...payload } });
  });
  await call("open", { filename: "games.sqlite" });
  await call("exec", { sql: "PRAGMA locking_mode = EXCLUSIVE" });
  await call("exec", { sql: "BEGIN" });
  for (const [sql, bind] of JSON.parse(json)) await call("exec", { sql, bind });
  await call("exec", { sql: "COMMIT" });
  await call("close");
}`;

/** Files games in the browser's database with the app's own statements, then opens Home again. Call it after `open`. */
export async function seedGames(page: Page, games: readonly Game[]) {
  const worker = readdirSync("dist/web/assets").find((name) =>
    name.startsWith("opsqlite-web.worker"),
  );
  await page.route("**/seed", (route) =>
    route.fulfill({ contentType: "text/html", body: "" }),
  );
  await page.goto("/seed");
  for (let first = 0; first < games.length; first += BATCH) {
    const statements: Statement[] = [];
    for (const game of games.slice(first, first + BATCH)) {
      statements.push(...(await filingOf(game)));
    }
    await page.evaluate(
      `(${EXECUTE})("/assets/${worker}", ${JSON.stringify(JSON.stringify(statements))})`,
    );
  }
  await page.unroute("**/seed");
  await page.goto("/");
  await page.getByTestId("home-new-game").waitFor();
}
