export type CreditRole =
  "engine" | "pieces" | "typeface" | "icons" | "names" | "moves" | "scanner";

/** Someone else's work that ships in the app. */
export interface Licence {
  name: string;
  /** What the work does here; null for a library. */
  role: CreditRole | null;
  version: string | null;
  licence: string;
  source: string;
  /** The licence's text; empty where the package ships none. */
  paragraphs: string[];
}
