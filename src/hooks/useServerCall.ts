import { useCallback, useRef, useState } from "react";

import { ApiFailure, type ApiProblem } from "../core/api/ApiFailure";

/** `device` is a failure of the phone's own storage. */
export type CallProblem = ApiProblem | "device";

type Task = () => Promise<unknown>;

export interface ServerCall {
  busy: boolean;
  problem: CallProblem | null;
  /** Never rejects. Does nothing while the last task still runs, so a double tap sends once. */
  run(task: Task): Promise<void>;
  /** Runs the last task again. */
  retry(): void;
  dismiss(): void;
}

export function useServerCall(): ServerCall {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<CallProblem | null>(null);
  const running = useRef(false);
  const last = useRef<Task>(undefined);

  const run = useCallback(async (task: Task) => {
    if (running.current) return;
    running.current = true;
    last.current = task;
    setBusy(true);
    setProblem(null);
    try {
      await task();
    } catch (error) {
      setProblem(error instanceof ApiFailure ? error.problem : "device");
    }
    running.current = false;
    setBusy(false);
  }, []);

  return {
    busy,
    problem,
    run,
    retry: () => last.current && void run(last.current),
    dismiss: () => setProblem(null),
  };
}
