import { usePreventRemove } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useEffect, useRef, useState } from "react";

import { deviceAtom } from "../../../atoms/deviceAtoms";
import type { Progress, Step } from "../../../core/library/Progress";

/** How long a job may keep the thread before the screen gets a turn. */
const SLICE_MS = 80;

/** Runs one job at a time, with the screen awake. Leaving the screen stops it, unless it is already saving. */
export function useLongJob() {
  const { wakeLock } = useAtomValue(deviceAtom);
  const [progress, setProgress] = useState<Progress | null>(null);
  const [busy, setBusy] = useState(false);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);
  usePreventRemove(progress?.stage === "saving", () => {});

  /** Resolves to null when the job was stopped. */
  async function run<Outcome>(job: (step: Step) => Promise<Outcome>) {
    if (running.current) return null;
    const { signal } = (running.current = new AbortController());
    let shown = { at: 0, stage: "" };
    setBusy(true);
    wakeLock.hold();
    try {
      return await job(async (next) => {
        if (next.stage !== shown.stage || Date.now() - shown.at >= SLICE_MS) {
          setProgress(next);
          await new Promise((resolve) => setTimeout(resolve));
          shown = { at: Date.now(), stage: next.stage };
        }
        if (signal.aborted) throw new Error("Stopped");
      });
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      wakeLock.release();
      running.current = null;
      setProgress(null);
      setBusy(false);
    }
  }

  return { run, busy, progress, stop: () => running.current?.abort() };
}
