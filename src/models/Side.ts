export const SIDES = ["white", "black"] as const;
export type Side = (typeof SIDES)[number];
export type BySide<T> = Record<Side, T>;

export const otherSide = (side: Side): Side =>
  side === "white" ? "black" : "white";

/** Who moves once `plies` half-moves have been played. */
export const sideToMove = (plies: number): Side =>
  plies % 2 === 0 ? "white" : "black";

/** The number of the move that follows `plies` half-moves. */
export const moveNumber = (plies: number): number => Math.floor(plies / 2) + 1;

export const bySide = <T>(make: (side: Side) => T): BySide<T> => ({
  white: make("white"),
  black: make("black"),
});
