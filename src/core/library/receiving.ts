import type { Game, UserColor } from "../../models/Game";
import { otherSide } from "../../models/Side";
import type { Library } from "./library";
import { replacing, verdictOn } from "./merging";

export interface Receipt {
  outcome: "added" | "updated" | "known" | "onClock" | "needsSide";
  /** As this device now has it, or as it was sent when the side is still to be chosen. */
  game: Game;
}

/** Files a game from a code. It is the receiver's from the other side of the board, or from `chosen`. */
export async function receiveGame(
  library: Library,
  sent: Game,
  chosen?: UserColor,
): Promise<Receipt> {
  const held = await library.load(sent.id);
  const verdict = verdictOn(sent, held, false);
  if (held && verdict === "replace") {
    const game = replacing(held, sent);
    await library.save(game);
    return { outcome: "updated", game };
  }
  if (held && verdict !== "add") {
    return { outcome: verdict === "wait" ? "onClock" : "known", game: held };
  }
  const userColor =
    sent.userColor === "none" ? chosen : otherSide(sent.userColor);
  if (!userColor) return { outcome: "needsSide", game: sent };
  const game = { ...sent, userColor, whiteOnTop: userColor === "black" };
  await library.save(game);
  return { outcome: "added", game };
}
