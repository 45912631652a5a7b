import { useAtomValue } from "jotai";
import { useState } from "react";

import { libraryAtom } from "../../../atoms/libraryAtoms";
import { type CodeProblem, parseGameCode } from "../../../core/codes/gameCode";
import { type Receipt, receiveGame } from "../../../core/library/receiving";
import type { Game, UserColor } from "../../../models/Game";

type Scan =
  | { outcome: "looking" | "saving" }
  | { outcome: "refused"; problem: CodeProblem | "unsaved" }
  | Receipt;

export function useScan() {
  const library = useAtomValue(libraryAtom);
  const [scan, setScan] = useState<Scan>({ outcome: "looking" });

  function receive(sent: Game, side?: UserColor) {
    setScan({ outcome: "saving" });
    receiveGame(library, sent, side).then(setScan, () =>
      setScan({ outcome: "refused", problem: "unsaved" }),
    );
  }

  return {
    scan,
    receive,
    read(text: string) {
      const code = parseGameCode(text);
      if (code.ok) receive(code.value);
      else setScan({ outcome: "refused", problem: code.problem });
    },
    reset: () => setScan({ outcome: "looking" }),
  };
}
