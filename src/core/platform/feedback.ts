import { trigger } from "react-native-haptic-feedback";
import Sound from "react-native-sound";

import type { Feedback, Tone } from "./Device";

const HAPTICS = {
  press: "impactMedium",
  behind: "notificationWarning",
  lowTime: "impactHeavy",
  flag: "notificationError",
} as const;

// The app has its own switch for vibration, and at a club the phone is often on silent.
const EVEN_ON_SILENT = { ignoreAndroidSystemSettings: true };

function loadTones(): Record<Tone, Sound> {
  // The player asked for these sounds, so they ignore the silent switch, but they stop no music.
  Sound.setCategory("Playback", true);
  return {
    click: new Sound("clock_click.wav", Sound.MAIN_BUNDLE),
    warning: new Sound("clock_warning.wav", Sound.MAIN_BUNDLE),
  };
}

export function createFeedback(): Feedback {
  let tones: Record<Tone, Sound> | undefined;
  return {
    vibrate: (kind) => trigger(HAPTICS[kind], EVEN_ON_SILENT),
    prepareTones: () => void (tones ??= loadTones()),
    play: (tone) => void tones?.[tone].play(),
  };
}
