export type AnalysisProblem =
  /** The device has no WebAssembly, or too old a version. */
  | "unsupported"
  /** The engine's process died, most often for lack of memory. */
  | "crashed"
  | "silent"
  /** The engine's code could not be read. */
  | "load"
  | "save"
  /** The game was corrected or deleted meanwhile. */
  | "changed"
  | "cancelled";

export class AnalysisStopped extends Error {
  constructor(readonly problem: AnalysisProblem) {
    super(problem);
  }
}

export interface Verdict {
  /** From White's side. */
  evalCp: number;
  bestUci: string;
}

export interface Engine {
  /** Searches the position that `line` leads to, which must have a legal move. One search at a time. */
  search(line: readonly string[], nodes: number): Promise<Verdict>;
  /** Ends the program. The search under way, and any later one, rejects as cancelled. */
  close(): void;
}

export interface EngineListener {
  onLine(line: string): void;
  onCrash(): void;
}

/** A separate program that speaks UCI. It takes commands at once, even while it starts. */
export interface EngineProgram {
  send(command: string): void;
  kill(): void;
}

export type LaunchEngine = (listener: EngineListener) => EngineProgram;

/** What a program prints in place of UCI when the device cannot run it. */
export const UNSUPPORTED_LINE = "unsupported";
