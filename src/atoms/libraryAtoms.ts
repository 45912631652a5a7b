import { atom } from "jotai";

import { createLibrary, type Library } from "../core/library/library";
import type { Database } from "../core/storage/Database";
import { countFinishedGames } from "../core/storage/gameReads";

const openedAtom = atom<Library | null>(null);

export const libraryAtom = atom((get) => {
  const library = get(openedAtom);
  if (library) return library;
  throw new Error("The library is read before start-up has opened it");
});

/** Rises whenever stored games or controls change, so that screens read them again. */
export const libraryVersionAtom = atom(0);
export const finishedGamesAtom = atom(0);
export const saveFailingAtom = atom(false);

export const openLibraryAtom = atom(
  null,
  async (_, set, database: Database) => {
    const recount = async () =>
      set(finishedGamesAtom, await countFinishedGames(database));
    await recount();
    const library = createLibrary(database, {
      onChange() {
        // The count stays as it was until the next change, if this read fails.
        recount().catch(() => undefined);
        set(libraryVersionAtom, (version) => version + 1);
      },
      onSaveFailing: (failing) => set(saveFailingAtom, failing),
    });
    set(openedAtom, library);
  },
);
