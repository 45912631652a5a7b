import type { AddressInfo } from "node:net";

import type { Config } from "../../server/config";
import type { Store } from "../../server/db/Store";
import { type Running, startServer } from "../../server/startServer";
import { apiProxy } from "./apiProxy.mts";

const host = "127.0.0.1";

/** Serves `dist/web` on loopback at `config.port`, with a backend on `store` behind `/api`. */
export async function serveApp(config: Config, store: Store): Promise<Running> {
  const { preview } = await import("vite");
  const backend = await startServer({ ...config, host, port: 0 }, store);
  try {
    const web = await preview({
      logLevel: "warn",
      preview: {
        port: config.port,
        strictPort: true,
        proxy: apiProxy(backend.url),
      },
    });
    const { port } = web.httpServer.address() as AddressInfo;
    return {
      url: `http://${host}:${port}/`,
      close: () => web.close().then(backend.close),
    };
  } catch (error) {
    await backend.close();
    throw error;
  }
}
