import { createContext, useContext } from "react";

import type { Side } from "../../../models/Side";

export type PanelKind =
  "actions" | "moves" | "resign" | "leave" | "abandon" | "endGame";

/** At most one panel is open, in the half of the player who asked. */
export interface OpenPanel {
  side: Side;
  kind: PanelKind;
}

export interface Table {
  show(panel: OpenPanel | null): void;
  /** Pauses the game and goes Home. */
  leave(): void;
}

export const TableContext = createContext<Table | null>(null);

export function useTable(): Table {
  const table = useContext(TableContext);
  if (!table) throw new Error("useTable is for the game screen");
  return table;
}
