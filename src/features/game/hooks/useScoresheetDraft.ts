import { useAtomValue } from "jotai";
import { useState } from "react";

import { libraryAtom } from "../../../atoms/libraryAtoms";
import { amended, withMove } from "../../../core/scoresheet/amend";
import type { Game } from "../../../models/Game";

export const sameEnding = (a: Game, b: Game): boolean =>
  a.result === b.result && a.termination === b.termination;

/** A finished game's scoresheet while it is being completed or corrected. */
export function useScoresheetDraft(initial: Game) {
  const library = useAtomValue(libraryAtom);
  const [saved, setSaved] = useState(initial);
  const [draft, setDraft] = useState(initial);

  function adopt(game: Game) {
    setSaved(game);
    setDraft(game);
  }

  return {
    saved,
    draft,
    setDraft,
    /** A move that only lengthens the record is saved at once, so that an interruption loses none of a long entry. */
    enter(index: number, uci: string) {
      const next = withMove(draft, index, uci);
      const appended =
        draft === saved && index === draft.moves.length && next !== draft;
      const revised = appended ? amended(saved, next) : null;
      if (!revised || !sameEnding(revised, saved)) return setDraft(next);
      library.keep(revised);
      adopt(revised);
    },
    async save(game: Game) {
      await library.save(game);
      adopt(game);
    },
  };
}
