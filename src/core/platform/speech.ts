import { Platform } from "react-native";
import Tts, { type TtsEvents } from "react-native-tts";

import type { Language } from "../../models/Settings";
import type { Speaker } from "./Speaker";

const VOICES: Record<Language, string> = {
  en: "en-US",
  fr: "fr-FR",
  it: "it-IT",
  es: "es-ES",
};

/** Resolves when the utterance ends, in whichever way. */
function endOf(utteranceId: string | number): Promise<void> {
  const events: TtsEvents[] = ["tts-finish", "tts-cancel"];
  // iOS has no such event, and refuses a listener for it.
  if (Platform.OS === "android") events.push("tts-error");
  return new Promise((resolve) => {
    const subscriptions = events.map((name) =>
      Tts.addListener(name, (event) => {
        if ((event as { utteranceId: unknown }).utteranceId !== utteranceId) {
          return;
        }
        subscriptions.forEach((subscription) => subscription.remove());
        resolve();
      }),
    );
  });
}

export function createSpeaker(): Speaker {
  let turn = 0;

  function hush() {
    turn++;
    Tts.stop(false).catch(() => undefined);
  }

  return {
    hush,
    async say(text, language) {
      hush();
      const mine = turn;
      try {
        await Tts.getInitStatus();
        await Tts.setDefaultLanguage(VOICES[language]);
        if (mine === turn) await endOf(await Tts.speak(text));
      } catch {
        // No speech engine, or no voice for the language: the commentary is silent.
      }
    },
  };
}
