import type { TFunction } from "i18next";

import { betterMove, markOf } from "../../../core/analysis/marks";
import { type Role, splitUci } from "../../../core/scoresheet/placement";
import type { Move } from "../../../models/Game";

const NAMES_ITS_ORIGIN = /^[KQRBN][a-h1-8]{1,2}x?[a-h][1-8]/;

function actionInWords({ san, uci }: Move, t: TFunction): string {
  if (san.startsWith("O-O-O")) return t("speech.castleLong");
  if (san.startsWith("O-O")) return t("speech.castleShort");
  const { from, to } = splitUci(uci);
  const role = (/^[KQRBN]/.exec(san)?.[0].toLowerCase() ?? "p") as Role;
  const name = t(`speech.piece.${role}`);
  const piece = NAMES_ITS_ORIGIN.test(san)
    ? t("speech.from", { piece: name, square: from })
    : name;
  return t(san.includes("x") ? "speech.takes" : "speech.goes", {
    piece,
    square: to,
  });
}

/** "knight takes f3, check". */
export function moveInWords(move: Move, t: TFunction): string {
  const promotion = splitUci(move.uci).promotion as Role | undefined;
  return [
    actionInWords(move, t),
    promotion &&
      t("speech.promotes", { piece: t(`speech.piece.${promotion}`) }),
    move.san.endsWith("+") && t("speech.check"),
    move.san.endsWith("#") && t("speech.mate"),
  ]
    .filter(Boolean)
    .join(", ");
}

/** What is said about the move at `index`: the move, then any mark and better move. Empty where there is no move. */
export function commentary(
  moves: readonly Move[],
  index: number,
  t: TFunction,
): string {
  const move = moves[index];
  if (!move) return "";
  const mark = markOf(move);
  const better = betterMove(moves, index);
  return [
    moveInWords(move, t),
    mark && t(`mark.${mark}`),
    better && t("review.better", { move: moveInWords(better, t) }),
  ]
    .filter(Boolean)
    .join(". ");
}
