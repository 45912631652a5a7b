import { spawnSync } from "node:child_process";

import { startPostgres } from "./lib/postgres";

const named = process.argv.slice(2);
const files = named.length > 0 ? named : ["__tests__/server/*.test.ts"];

function runOn(database: string, TEST_DATABASE_URL: string) {
  console.log(`\n# The server on ${database}`);
  const options = ["--test-concurrency=2", "--test-reporter=spec"];
  const { status } = spawnSync(
    process.execPath,
    ["--import", "tsx", "--test", ...options, ...files],
    { stdio: "inherit", env: { ...process.env, TEST_DATABASE_URL } },
  );
  if (status !== 0) process.exit(1);
}

runOn("PGlite", "");
void startPostgres().then((url) => runOn("PostgreSQL", url));
