import type { EngineListener } from "../analysis/Engine";
import { engineWorkerSource } from "./engineWorker";

const READY = "page ready";
const CRASHED = "page crashed";

/** The page for the phone's WebView. It passes UCI lines between the app and the engine's Worker. */
export function enginePage(): string {
  const source = JSON.stringify(engineWorkerSource()).replace(/</g, "\\u003c");
  return `<!doctype html><meta charset="utf-8"><script>
const tell = (line) => window.ReactNativeWebView.postMessage(line);
onerror = () => tell("${CRASHED}");
const worker = new Worker(URL.createObjectURL(new Blob([${source}], { type: "text/javascript" })));
worker.onmessage = ({ data }) => tell(data);
worker.onerror = (event) => { event.preventDefault(); tell("${CRASHED}"); };
// iOS sends messages to the window and Android to the document; capturing hears both.
addEventListener("message", ({ data }) => worker.postMessage(data), true);
tell("${READY}");
</script>`;
}

/** The app's end of the page. Commands wait until it has loaded, since a WebView drops earlier ones. */
export function connectEnginePage(
  postMessage: (command: string) => void,
  { onLine, onCrash }: EngineListener,
) {
  let waiting: string[] | null = [];
  return {
    send(command: string) {
      if (waiting) waiting.push(command);
      else postMessage(command);
    },
    receive(message: string) {
      if (message === CRASHED) return onCrash();
      if (message !== READY) return onLine(message);
      waiting?.forEach((command) => postMessage(command));
      waiting = null;
    },
  };
}
