import { analyse } from "../../../core/analysis/analyse";
import {
  type AnalysisProblem,
  AnalysisStopped,
  type Engine,
  type LaunchEngine,
} from "../../../core/analysis/Engine";
import { openEngine } from "../../../core/analysis/uci";
import type { Library } from "../../../core/library/library";
import {
  analysisStatusWrite,
  evaluationWrite,
  isStoredRevision,
} from "../../../core/storage/analysisWrites";
import type { Statement } from "../../../core/storage/Database";
import type { Game, Move } from "../../../models/Game";

interface Options {
  library: Library;
  loadEngine(): Promise<LaunchEngine>;
  onProgress(progress: number): void;
}

export interface AnalysisRun {
  /** Null when the analysis is complete and saved. Never rejects. */
  outcome: Promise<AnalysisProblem | null>;
  /** Stops the engine at once. What it has found stays saved. */
  cancel(): void;
}

/** Analyses a stored game from wherever an earlier run stopped, saving after each search. */
export function startAnalysis(
  game: Game,
  { library, loadEngine, onProgress }: Options,
): AnalysisRun {
  let engine: Engine | undefined;
  let cancelled = false;

  const evaluationWrites = (moves: Iterable<[number, Move]>) =>
    Array.from(moves, ([index, move]) => evaluationWrite(game, index, move));

  // Straight to the database, because no screen needs to read again after each search.
  async function save(statements: Statement[]) {
    await library.database.write(statements);
    if (!(await isStoredRevision(library.database, game))) {
      throw new AnalysisStopped("changed");
    }
  }

  async function run() {
    await save([analysisStatusWrite(game, "running")]);
    const stored = await library.load(game.id);
    if (stored?.revision !== game.revision) {
      throw new AnalysisStopped("changed");
    }
    engine = await loadEngine()
      .then((launch) => (cancelled ? undefined : openEngine(launch)))
      .catch(() => Promise.reject(new AnalysisStopped("load")));
    if (!engine || cancelled) throw new AnalysisStopped("cancelled");
    const moves = await analyse(
      stored.moves,
      engine,
      ({ changed, progress }) => {
        onProgress(progress);
        return save(evaluationWrites(changed));
      },
    );
    await library.write([
      ...evaluationWrites(moves.entries()),
      analysisStatusWrite(game, "done"),
    ]);
    return null;
  }

  async function settle(error: unknown): Promise<AnalysisProblem> {
    const problem = error instanceof AnalysisStopped ? error.problem : "save";
    const status = problem === "cancelled" ? "none" : "failed";
    // Should this write fail too, the game stays "running", which resumes just the same.
    await library
      .write([analysisStatusWrite(game, status)])
      .catch(() => undefined);
    return problem;
  }

  return {
    outcome: run()
      .finally(() => engine?.close())
      .catch(settle),
    cancel() {
      cancelled = true;
      engine?.close();
    },
  };
}
