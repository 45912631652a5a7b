import type { AddressInfo } from "node:net";

import { buildApp } from "./app";
import type { Config } from "./config";
import { openEmbedded } from "./db/embedded";
import { openPostgres } from "./db/postgres";
import type { Store } from "./db/Store";
import { sweepExpired } from "./db/sweep";
import { faultOf } from "./faults";
import { HOUR } from "./limits";

export interface Running {
  url: string;
  close(): Promise<void>;
}

export const openStore = ({ databaseUrl, dataDir }: Config): Promise<Store> =>
  databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir);

/** Listens until closed, and then closes `store` too. */
export async function startServer(
  config: Config,
  store: Store,
): Promise<Running> {
  const app = await buildApp(store.db, config);
  const sweep = () =>
    sweepExpired(store.db).catch((error: unknown) =>
      app.log.error({ fault: faultOf(error) }, "The sweep failed"),
    );
  await sweep();
  const sweeper = setInterval(sweep, HOUR).unref();
  async function close() {
    clearInterval(sweeper);
    await app.close();
    await store.close();
  }

  try {
    await app.listen({ host: config.host, port: config.port });
  } catch (error) {
    await close();
    throw error;
  }
  const { address, family, port } = app.server.address() as AddressInfo;
  const host = family === "IPv6" ? `[${address}]` : address;
  return { url: `http://${host}:${port}`, close };
}
