import type { Language } from "../../models/Settings";
import { moveNumber, sideToMove } from "../../models/Side";

const ENGLISH = "KQRBN";
const LETTERS: Record<Language, string> = {
  en: ENGLISH,
  fr: "RDTFC",
  it: "RDTAC",
  es: "RDTAC",
};

/** One pass, because R is the rook in English and the king in the other three. */
export const localizeSan = (san: string, language: Language): string =>
  san.replace(/[KQRBN]/g, (letter) =>
    LETTERS[language].charAt(ENGLISH.indexOf(letter)),
  );

/** `12.` before White's move at `index`, `12…` before Black's. */
const plyPrefix = (index: number): string =>
  `${moveNumber(index)}${sideToMove(index) === "white" ? "." : "…"}`;

export const numberedMove = (
  index: number,
  san: string,
  language: Language,
): string => `${plyPrefix(index)} ${localizeSan(san, language)}`;
