import type { LaunchEngine } from "../analysis/Engine";
import { engineWorkerSource } from "./engineWorker";

export const createEngineLauncher =
  (): LaunchEngine =>
  ({ onLine, onCrash }) => {
    const url = URL.createObjectURL(
      new Blob([engineWorkerSource()], { type: "text/javascript" }),
    );
    const worker = new Worker(url);
    worker.onmessage = ({ data }) => onLine(data);
    worker.onerror = (event) => {
      event.preventDefault();
      onCrash();
    };
    return {
      send: (command) => worker.postMessage(command),
      kill() {
        worker.terminate();
        URL.revokeObjectURL(url);
      },
    };
  };
