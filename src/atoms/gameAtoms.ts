import { atom } from "jotai";
import { v4 as uuid } from "uuid";

import { newGame, type Pairing } from "../core/scoresheet/newGame";
import { advance, type GameEvent } from "../core/scoresheet/play";
import { type Game, isInProgress } from "../models/Game";
import { deviceAtom } from "./deviceAtoms";

/** The game on the clock. It stays here once over, until the next one, but the library's copy is then the true one. */
export const liveGameAtom = atom<Game | null>(null);

/** The monotonic time that the digits show. */
export const nowAtom = atom(0);

export const gameInProgressAtom = atom((get) => {
  const game = get(liveGameAtom);
  return game !== null && isInProgress(game);
});

export const dispatchAtom = atom(null, (get, set, event: GameEvent) => {
  const now = get(deviceAtom).now();
  const game = get(liveGameAtom);
  if (!game) return;
  const next = advance(game, event, now);
  set(nowAtom, now);
  if (next === game) return;
  set(
    liveGameAtom,
    isInProgress(next) ? next : { ...next, endedAt: Date.now() },
  );
});

/** Any game still in progress must have been ended or abandoned first. */
export const startGameAtom = atom(
  null,
  (get, set, pairing: Pairing, blackStarts: boolean) => {
    if (get(gameInProgressAtom)) return;
    set(liveGameAtom, newGame(uuid(), Date.now(), pairing));
    set(dispatchAtom, { type: "start", blackStarts });
  },
);

/** Null while the clock runs, so that screens under the game do not render at each move. */
export const pausedGameAtom = atom((get) => {
  const game = get(liveGameAtom);
  return game?.status === "paused" ? game : null;
});
