import { readConfig } from "./config";
import { runUntilStopped } from "./runUntilStopped";
import { openStore, startServer } from "./startServer";

void runUntilStopped("The server", async () => {
  const config = readConfig(process.env);
  return startServer(config, await openStore(config));
});
