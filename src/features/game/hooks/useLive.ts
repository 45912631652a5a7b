import { type Atom, useSetAtom, useStore } from "jotai";
import { useCallback, useSyncExternalStore } from "react";

import { dispatchAtom, liveGameAtom, nowAtom } from "../../../atoms/gameAtoms";
import type { Game } from "../../../models/Game";

type Select<Value> = (game: Game, now: number) => Value;

function useSelection<Value>(
  select: Select<Value>,
  sources: readonly Atom<unknown>[],
) {
  const store = useStore();
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = sources.map((source) => store.sub(source, notify));
      return () => stops.forEach((stop) => stop());
    },
    [store, sources],
  );
  return useSyncExternalStore(subscribe, () => {
    const game = store.get(liveGameAtom);
    if (!game) throw new Error("The game screen is open with no game");
    return select(game, store.get(nowAtom));
  });
}

const EVENTS = [liveGameAtom];
const EVENTS_AND_TICKS = [liveGameAtom, nowAtom];

/** One fact about the game on the clock. The component renders only when that fact changes. */
export const useLive = <Value>(select: (game: Game) => Value) =>
  useSelection(select, EVENTS);

/** The same, for a fact that depends on the time. */
export const useTicking = <Value>(select: Select<Value>) =>
  useSelection(select, EVENTS_AND_TICKS);

export const useDispatch = () => useSetAtom(dispatchAtom);
