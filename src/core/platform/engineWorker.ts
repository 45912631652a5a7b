import stockfish from "../../generated/engine.json";
import { UNSUPPORTED_LINE } from "../analysis/Engine";

/**
 * The source of a Worker that takes and prints UCI lines. Its `fetch` answers with the embedded
 * WebAssembly, so it needs no file, server or network. It is text because Hermes keeps no source for functions.
 */
export const engineWorkerSource = (): string => `
const engineBytes = Uint8Array.from(atob("${stockfish.wasmBase64}"), (letter) => letter.charCodeAt(0));
if (typeof WebAssembly === "undefined" || !WebAssembly.validate(engineBytes)) {
  postMessage("${UNSUPPORTED_LINE}");
} else {
  self.fetch = async () => new Response(engineBytes, { headers: { "Content-Type": "application/wasm" } });
  // Only a thrown error reaches the worker's owner.
  addEventListener("unhandledrejection", ({ reason }) => { throw reason; });
  ${stockfish.script}
}`;
