import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Pool } from "pg";

import { DRIZZLE, MIGRATIONS, type Store } from "./Store";

export async function openPostgres(connectionString: string): Promise<Store> {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A dropped connection fails its query, if it has one, and is replaced. Unheard, it would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  const client = await pool.connect();
  try {
    // Instances that start together take turns. The lock goes with the connection.
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    client.release(true);
  }
  return { db: drizzle(pool, DRIZZLE), close: () => pool.end() };
}
