import { AppState } from "react-native";

import { deviceAtom } from "../../../atoms/deviceAtoms";
import { dispatchAtom, liveGameAtom, nowAtom } from "../../../atoms/gameAtoms";
import { libraryAtom } from "../../../atoms/libraryAtoms";
import { preferencesAtom } from "../../../atoms/settingsAtoms";
import type { Store } from "../../../atoms/storedAtom";
import { remainingMs, runningSide } from "../../../core/clock/clock";
import type { Vibration } from "../../../core/platform/Device";
import { paused } from "../../../core/scoresheet/play";
import type { Game } from "../../../models/Game";
import { SECOND } from "../../../models/TimeControl";
import { cueFor, type Moment } from "../logic/cues";

const TENTH = 100;

/**
 * Ticks, saves and sounds the game on the clock. It lives outside React, so that no screen,
 * by closing or crashing, can stop the game being kept. Returns the function that stops it.
 */
export function keepClock(store: Store): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let savedAt = 0;
  let last: Moment = { game: store.get(liveGameAtom), now: 0 };

  function signal(cue: Vibration) {
    const { feedback } = store.get(deviceAtom);
    const { vibration, clickSound, warningSound } = store.get(preferencesAtom);
    if (vibration) feedback.vibrate(cue);
    const pressed = cue === "press" || cue === "behind";
    if (pressed ? clickSound : warningSound) {
      feedback.play(pressed ? "click" : "warning");
    }
  }

  function scheduleTick(game: Game, now: number) {
    clearTimeout(timer);
    const side = runningSide(game);
    if (!side) return;
    // Wake as the tenths turn over, which is also the instant of the flag.
    const wait = remainingMs(game, side, now) % TENTH || TENTH;
    timer = setTimeout(() => {
      store.set(dispatchAtom, { type: "tick" });
      observe();
    }, wait);
  }

  function observe() {
    const game = store.get(liveGameAtom);
    const now = store.get(nowAtom);
    if (!game) return;
    const cue = cueFor(last, { game, now });
    if (game !== last.game || now - savedAt >= SECOND) {
      savedAt = now;
      store.get(libraryAtom).keep(paused(game, now));
    }
    last = { game, now };
    scheduleTick(game, now);
    if (cue) signal(cue);
  }

  const unsubscribe = store.sub(liveGameAtom, observe);
  const appState = AppState.addEventListener("change", (state) => {
    if (state !== "active") store.set(dispatchAtom, { type: "pause" });
  });
  return () => {
    unsubscribe();
    appState.remove();
    clearTimeout(timer);
  };
}
