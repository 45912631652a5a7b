import { type Game, isInProgress } from "../../models/Game";

const RETRY_MS = 1000;

export interface Autosave {
  /** Returns at once. The newest state of each game is written, and retried until it is. */
  keep(game: Game): void;
  /** The state that is still waiting to be written, if any. */
  pending(id: string): Game | undefined;
  forget(id: string): void;
}

export function createAutosave(
  write: (game: Game, stored?: Game) => Promise<void>,
  onFailing: (failing: boolean) => void,
): Autosave {
  const waiting = new Map<string, Game>();
  // Nothing else writes a game in progress, so only then is its stored state known.
  let stored: Game | undefined;
  let busy = false;

  async function drain() {
    busy = true;
    try {
      while (waiting.size > 0) {
        for (const game of Array.from(waiting.values())) {
          await write(game, stored?.id === game.id ? stored : undefined);
          stored = isInProgress(game) ? game : undefined;
          if (waiting.get(game.id) === game) waiting.delete(game.id);
          onFailing(false);
        }
      }
      busy = false;
    } catch {
      stored = undefined;
      onFailing(true);
      setTimeout(drain, RETRY_MS);
    }
  }

  return {
    keep(game) {
      waiting.set(game.id, game);
      if (!busy) void drain();
    },
    pending: (id) => waiting.get(id),
    forget: (id) => void waiting.delete(id),
  };
}
