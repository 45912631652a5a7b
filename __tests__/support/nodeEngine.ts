import { spawn } from "node:child_process";
import { createInterface } from "node:readline";

import type { LaunchEngine } from "../../src/core/analysis/Engine";

const SCRIPT = require.resolve("stockfish/bin/stockfish-19-lite-single.js");
const REPORT_CPU = `--import=data:text/javascript,process.on("exit",()=>console.error(JSON.stringify(process.cpuUsage())))`;

export interface EngineCost {
  nodes: number;
  cpuMs: number;
}

/** The app's own engine build, as a child process. `onExit` hears what it spent. */
export const nodeEngine =
  (onExit?: (cost: EngineCost) => void): LaunchEngine =>
  ({ onLine, onCrash }) => {
    const child = spawn(process.execPath, [REPORT_CPU, SCRIPT]);
    const cost = { nodes: 0, cpuMs: 0 };
    let searched = 0;
    createInterface(child.stdout).on("line", (line) => {
      searched = Number(/ nodes (\d+)/.exec(line)?.[1] ?? searched);
      if (line.startsWith("bestmove")) cost.nodes += searched;
      onLine(line);
    });
    createInterface(child.stderr).on("line", (line) => {
      const [, user, system] = /"user":(\d+),"system":(\d+)/.exec(line) ?? [];
      if (user) cost.cpuMs = (Number(user) + Number(system)) / 1000;
    });
    child.on("close", () => {
      onCrash();
      onExit?.(cost);
    });
    return {
      send: (command) => void child.stdin.write(`${command}\n`),
      kill: () => void child.stdin.end(),
    };
  };
