import { readConfig } from "../server/config";
import { runUntilStopped } from "../server/runUntilStopped";
import { openStore } from "../server/startServer";
import { serveApp } from "./lib/serveApp";

void runUntilStopped("The app", async () => {
  const config = readConfig({
    ...process.env,
    PORT: process.env.PORT || "8080",
  });
  const running = await serveApp(config, await openStore(config));
  // Vite's own handler would exit before the database has closed.
  process.removeAllListeners("SIGTERM");
  return running;
});
