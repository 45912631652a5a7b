export interface Rect {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Where everything in one player's half goes. It depends on the size alone, so nothing moves when the turn changes. */
export interface HalfLayout {
  clock: Rect;
  /** The last moves, and offers that need an answer. */
  notes: Rect;
  /** Which move is to be recorded. */
  prompt: Rect;
  /** Null when the digits fill the half. */
  board: Rect | null;
  /** The player's actions, which never cover their clock. */
  panel: Rect;
}

const GAP = 4;
const PROMPT = 26;
const FOOTER = 52;
const NOTES_WIDTH = 140;
const LEAST_COLUMN = 92;
const LEAST_CLOCK_HEIGHT = 92;
/** Below 33 dp squares, the board is better off beside the clock. */
const LEAST_STACKED_BOARD = 264;

const rect = (
  left: number,
  top: number,
  right: number,
  bottom: number,
): Rect => ({
  left,
  top,
  width: right - left,
  height: bottom - top,
});

/** Whole squares leave no seams. */
const wholeSquares = (length: number) => Math.floor(length / 8) * 8;

function stacked(width: number, height: number, size: number): HalfLayout {
  const column = size + GAP;
  return {
    board: rect(0, 0, size, size),
    prompt: rect(column, 0, width - GAP, 2 * PROMPT),
    notes: rect(column, 2 * PROMPT, width - GAP, size),
    clock: rect(GAP, size + GAP, width - GAP, height - GAP),
    panel: rect(0, 0, width, size),
  };
}

function sideBySide(width: number, height: number): HalfLayout {
  const widest = width >= 600 ? width * 0.58 : width - LEAST_COLUMN - GAP;
  const size = wholeSquares(Math.min(height - PROMPT, widest));
  const column = size + GAP;
  const split = Math.round(height * 0.44);
  // A tablet on its side has room for the moves in a column of their own.
  const ownColumn = width - column >= 4 * NOTES_WIDTH;
  const notesEnd = column + NOTES_WIDTH;
  return {
    prompt: rect(0, 0, size, height - size),
    board: rect(0, height - size, size, height),
    notes: ownColumn
      ? rect(column, 0, notesEnd, height)
      : rect(column, 0, width - GAP, split),
    clock: ownColumn
      ? rect(notesEnd + GAP, GAP, width - GAP, height - GAP)
      : rect(column, split + GAP, width - GAP, height - GAP),
    panel: rect(0, 0, size, height),
  };
}

export function boardLayout(width: number, height: number): HalfLayout {
  const size = wholeSquares(
    Math.min(height - LEAST_CLOCK_HEIGHT, width - LEAST_COLUMN),
  );
  return width < 600 && size >= LEAST_STACKED_BOARD
    ? stacked(width, height, size)
    : sideBySide(width, height);
}

/** The club clock: the face fills the half, under a strip for offers. */
export function digitsLayout(
  width: number,
  height: number,
  prompts: boolean,
): HalfLayout {
  const split = prompts ? Math.round(width * 0.3) : GAP;
  return {
    board: null,
    prompt: rect(GAP, 0, split, FOOTER),
    notes: rect(split, 0, width - GAP, FOOTER),
    clock: rect(GAP, FOOTER, width - GAP, height - GAP),
    panel: boardLayout(width, height).panel,
  };
}

// Advance widths of Source Sans 3 SemiBold, in ems.
const DIGIT_WIDTH = 0.52;
const POINT_WIDTH = 0.28;

/** The largest font size at which a reading fits. Short readings share one size, so `10.0` to `9.9` does not jump. */
export function digitSize(
  reading: string,
  width: number,
  height: number,
): number {
  const digits = reading.replace(/\D/g, "").length;
  const ems =
    Math.max(3, digits) * DIGIT_WIDTH + (reading.length - digits) * POINT_WIDTH;
  return Math.floor(Math.min(width / ems, height * 1.15));
}
