import { spawn } from "node:child_process";
import { once } from "node:events";

/** Runs the backend as `scripts/server` does, on a free port. Rejects with what it printed if it does not start. */
export async function serverProcess(settings: Record<string, string>) {
  const { PATH, TMPDIR } = process.env;
  const child = spawn(process.execPath, ["--import", "tsx", "server/main.ts"], {
    env: { PATH, TMPDIR, PORT: "0", ...settings },
  });
  const ended = once(child, "close");
  let errors = "";
  child.stderr.on("data", (text) => (errors += text));
  const [greeting] = await Promise.race([
    once(child.stdout, "data"),
    ended.then(() => Promise.reject(new Error(errors))),
  ]);
  const url = /http:\S+/.exec(String(greeting))?.[0] ?? "";

  return {
    url,
    async send(route: string, token = "", body?: object) {
      const [method, path] = route.split(" ");
      const reply = await fetch(url + path, {
        method,
        headers: {
          authorization: `Bearer ${token}`,
          "content-type": "application/json",
        },
        body: JSON.stringify(body),
      });
      return reply.json();
    },
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
      child.kill(signal);
      return (await ended)[0];
    },
  };
}
