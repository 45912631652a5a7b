import click from "../../../assets/sounds/clock_click.wav";
import warning from "../../../assets/sounds/clock_warning.wav";
import type { Feedback, Tone } from "./Device";

const PATTERNS = {
  press: [15],
  behind: [30, 60, 30],
  lowTime: [120],
  flag: [250, 80, 250],
};

export function createFeedback(): Feedback {
  let tones: Record<Tone, HTMLAudioElement> | undefined;
  return {
    vibrate(kind) {
      if (navigator.userActivation.hasBeenActive) {
        navigator.vibrate?.(PATTERNS[kind]);
      }
    },
    prepareTones() {
      tones ??= { click: new Audio(click), warning: new Audio(warning) };
    },
    play(tone) {
      // A browser may refuse sound before the first touch; the clock goes on without it.
      tones?.[tone].play().catch(() => undefined);
    },
  };
}
