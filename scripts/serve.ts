import { readConfig } from "../server/config";
import { runUntilStopped } from "../server/runUntilStopped";
import { openStore } from "../server/startServer";
import { serveApp } from "./lib/serveApp";

void runUntilStopped("The app", async () => {
  const config = readConfig({
    ...process.env,
    PORT: process.env.PORT || "8080",
  });
  return serveApp(config, await openStore(config));
});
