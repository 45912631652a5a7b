import { useEffect, useState } from "react";

import type { LessonPage } from "../logic/pages";

const MOVE_PAUSE_MS = 600;

/** The open page, and how much of its line is on the board: reading on plays the new moves one by one. */
export function usePageTurning(pages: readonly LessonPage[]) {
  const [{ index, plies }, setPlace] = useState({ index: 0, plies: 0 });
  const page = pages[index] as LessonPage;
  const settled = plies >= page.line.length;

  useEffect(() => {
    if (settled) return;
    const timer = setTimeout(
      () => setPlace({ index, plies: plies + 1 }),
      MOVE_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [index, plies, settled]);

  function turnTo(target: number) {
    const next = pages[target];
    if (!next) return;
    const readingOn = target === index + 1 && next.section === page.section;
    setPlace({
      index: target,
      plies: Math.min(next.line.length, readingOn ? next.known + 1 : Infinity),
    });
  }

  return { index, page, plies, settled, turnTo };
}
