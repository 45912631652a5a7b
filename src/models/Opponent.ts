export interface Opponent {
  id: string;
  name: string;
  createdAt: number;
}

/** A typed name without stray spaces or control characters. */
export const tidyName = (name: string): string =>
  name
    .normalize("NFC")
    .replace(/[\u200b\ufeff]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();

/** Equal for names that differ only in case, accents, spacing or the shape of an apostrophe. */
export const nameKey = (name: string): string =>
  tidyName(name)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase();
