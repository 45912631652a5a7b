import { type Game, isInProgress } from "../../models/Game";
import type { Database, Statement } from "../storage/Database";
import { loadGame } from "../storage/gameReads";
import { deleteWrite } from "../storage/gameWrites";
import { createAutosave } from "./autosave";
import { filingOf } from "./filing";

export interface Library {
  database: Database;
  /** Saves in the background and retries, for the clock, which cannot wait. */
  keep(game: Game): void;
  /** Saves now, and rejects when it cannot. */
  save(game: Game): Promise<void>;
  load(id: string): Promise<Game | null>;
  remove(id: string): Promise<void>;
  /** One transaction, after which the screens read again. */
  write(statements: Statement[]): Promise<void>;
}

export interface LibraryListeners {
  onChange(): void;
  onSaveFailing(failing: boolean): void;
}

export function createLibrary(
  database: Database,
  { onChange, onSaveFailing }: LibraryListeners,
): Library {
  async function write(statements: Statement[]) {
    await database.write(statements);
    onChange();
  }

  const autosave = createAutosave(async (game, stored) => {
    await database.write(await filingOf(game, stored));
    // No list needs reading again for each move of a game in progress.
    if (!stored || !isInProgress(game)) onChange();
  }, onSaveFailing);

  return {
    database,
    write,
    keep: autosave.keep,
    async save(game) {
      const statements = await filingOf(game);
      // An older state that is still being retried must not land on top of this one.
      if (autosave.pending(game.id)) autosave.keep(game);
      await write(statements);
    },
    load: async (id) => autosave.pending(id) ?? loadGame(database, id),
    remove(id) {
      autosave.forget(id);
      return write([deleteWrite(id)]);
    },
  };
}
