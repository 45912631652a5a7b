import { useFocusEffect } from "@react-navigation/native";
import { atom, useAtomValue, useSetAtom } from "jotai";
import { useCallback, useEffect, useRef, useState } from "react";

import { loadEngineAtom } from "../../../atoms/engineAtoms";
import { liveGameAtom } from "../../../atoms/gameAtoms";
import { libraryAtom } from "../../../atoms/libraryAtoms";
import type { AnalysisProblem } from "../../../core/analysis/Engine";
import type { Game } from "../../../models/Game";
import { type AnalysisRun, startAnalysis } from "../services/analysisRun";

const clockRunningAtom = atom((get) => get(liveGameAtom)?.status === "active");

/** Runs the engine on a game, for as long as its screen is in front and no clock is running. */
export function useAnalysis(game: Game) {
  const library = useAtomValue(libraryAtom);
  const loadEngine = useSetAtom(loadEngineAtom);
  const clockRunning = useAtomValue(clockRunningAtom);
  const run = useRef<AnalysisRun | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [problem, setProblem] = useState<AnalysisProblem | null>(null);

  const cancel = useCallback(() => run.current?.cancel(), []);
  useFocusEffect(useCallback(() => cancel, [cancel]));
  useEffect(() => {
    if (clockRunning) cancel();
  }, [clockRunning, cancel]);

  function start() {
    if (run.current || clockRunning) return;
    setProblem(null);
    setProgress(0);
    run.current = startAnalysis(game, {
      library,
      loadEngine,
      onProgress: setProgress,
    });
    void run.current.outcome.then((outcome) => {
      run.current = null;
      setProblem(outcome);
      // On success the bar stays full until the game has been read again.
      setProgress(outcome ? null : 1);
    });
  }

  return {
    /** Null while no analysis runs. */
    progress,
    problem: problem === "cancelled" ? null : problem,
    clockRunning,
    start,
    cancel,
  };
}
