import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

export const PORT = Number(process.env.TEST_PORT ?? 4173);
export const ORIGIN = `http://127.0.0.1:${PORT}`;

const onPath = (process.env.PATH ?? "")
  .split(delimiter)
  .map((folder) => join(folder, "chromium"))
  .find(existsSync);

/** With neither `CHROMIUM_PATH` nor a `chromium` on PATH, Playwright uses its own. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  args: ["--disable-gpu", "--disable-quic"],
};
