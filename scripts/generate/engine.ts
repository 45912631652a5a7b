import { readFileSync } from "node:fs";
import { join } from "node:path";

const BUILD = join(
  __dirname,
  "../../node_modules/stockfish/bin/stockfish-19-lite-single",
);

/** Stockfish (GPL-3.0), unmodified, as text that a bundle can carry. */
export const generate = () => ({
  script: readFileSync(`${BUILD}.js`, "utf8"),
  wasmBase64: readFileSync(`${BUILD}.wasm`, "base64"),
});
