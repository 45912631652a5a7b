import { randomUUID } from "node:crypto";

import { Client } from "pg";

/** An empty database on the PostgreSQL that `scripts/test-server` started; undefined in its PGlite run. */
export async function freshPostgres(): Promise<string | undefined> {
  const cluster = process.env.TEST_DATABASE_URL;
  if (!cluster) return undefined;
  const url = new URL(cluster);
  url.pathname = `/test_${randomUUID().slice(0, 8)}`;
  const admin = new Client(cluster);
  await admin.connect();
  await admin.query(`CREATE DATABASE ${url.pathname.slice(1)}`);
  await admin.end();
  return url.href;
}
