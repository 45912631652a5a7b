import { Chess } from "chess.js";

import { localizeSan } from "../../src/core/notation/notation";
import {
  placementOf,
  roleOf,
  type Square,
} from "../../src/core/scoresheet/placement";
import type { Move } from "../../src/models/Game";
import type { Side } from "../../src/models/Side";

const ROLES: Record<string, string> = {
  roi: "k",
  dame: "q",
  tour: "r",
  fou: "b",
  cavalier: "n",
  pion: "p",
};

const PIECE_ON_SQUARE = /\b(roi|dame|tour|fou|cavalier|pion) ([a-h][1-8])\b/gi;
const SAN = String.raw`(?:O-O(?:-O)?|[RDTFC][a-h1-8]?x?[a-h][1-8]|(?:[a-h]x)?[a-h][1-8])[+#]?`;
/** `5.Cxe5 Dd4` or `5…Dd4`; then `d2-d4`; then `…Fg4` for Black and `Cg3` for White. */
const MOVE = new RegExp(
  String.raw`(?<number>\d+)(?<dots>[.…])(?<sans>${SAN}(?: ${SAN})?)|(?<push>[a-h][1-8]-[a-h][1-8])|(?<idea>…${SAN}|\b(?=[RDTFC])${SAN})`,
  "g",
);

/** The position as if it were `side`'s turn. */
export const withTurn = (fen: string, side: Side) =>
  fen.replace(/ [wb] (\S+) \S+/, ` ${side[0]} $1 -`);

/** The positions that the legal moves which `fits` accepts lead to. Moves come as French SAN and as `d2-d4`. */
function reached(fen: string, fits: (written: string) => boolean): string[] {
  return new Chess(fen)
    .moves({ verbose: true })
    .filter(
      ({ san, piece, from, to, captured }) =>
        captured !== "k" &&
        (fits(localizeSan(san, "fr")) ||
          (piece === "p" && fits(`${from}-${to}`))),
    )
    .map(({ after }) => after);
}

/** "Le fou c4" holds when a bishop is on c4 in one of `fens`. */
export function falsePieces(text: string, fens: readonly string[]): string[] {
  return Array.from(text.matchAll(PIECE_ON_SQUARE))
    .filter(
      ([, name = "", square]) =>
        !fens.some((fen) => {
          const piece = placementOf(fen).get(square as Square);
          return piece && roleOf(piece) === ROLES[name.toLowerCase()];
        }),
    )
    .map(([mention]) => mention);
}

/**
 * A numbered move must be legal at that move of `line`, or of a variation that the text gave
 * before. Any other is an idea: it must be playable in `fens`, or after the text's earlier moves.
 */
export function falseMoves(
  text: string,
  line: readonly Pick<Move, "fenAfter">[],
  fens: readonly string[],
): string[] {
  const afterPlies = [new Chess().fen(), ...line.map((m) => m.fenAfter)].map(
    (fen) => [fen],
  );
  const imagined = [...fens];
  const wrong: string[] = [];
  let variation: { plies: number; fens: string[] } | undefined;

  for (const { 0: mention, index, groups = {} } of text.matchAll(MOVE)) {
    const { number, dots, sans, push, idea = "" } = groups;
    let found: string[];
    if (sans) {
      let plies = 2 * Number(number) - (dots === "." ? 2 : 1);
      const runsOn = /[1-8O+] $/.test(text.slice(0, index));
      found =
        runsOn && variation?.plies === plies
          ? variation.fens
          : (afterPlies[plies] ?? []);
      for (const san of sans.split(" ")) {
        found = found.flatMap((fen) => reached(fen, (move) => move === san));
        (afterPlies[++plies] ??= []).push(...found);
      }
      variation = { plies, fens: found };
    } else {
      const written = push ?? idea.replace("…", "");
      const side = idea.startsWith("…") ? "black" : "white";
      const fits = (move: string) => plain(move) === plain(written);
      found = imagined
        .flatMap((fen) => reached(withTurn(fen, side), fits))
        .slice(-2);
    }
    if (found.length === 0) wrong.push(mention);
    imagined.push(...found);
  }
  return wrong;
}

/** An idea is written without checks, and often without saying which of two pieces goes. */
const plain = (move: string) =>
  move.replace(/[+#]$/, "").replace(/^([TC])[a-h1-8](?=x?[a-h][1-8])/, "$1");
