import type { Speaker } from "./Speaker";

export function createSpeaker(): Speaker {
  const synthesis: SpeechSynthesis | undefined = window.speechSynthesis;
  // The first request starts the browser's search for voices.
  synthesis?.getVoices();
  const hush = () => synthesis?.cancel();
  return {
    hush,
    say: (text, language) =>
      new Promise((resolve) => {
        hush();
        const voice = synthesis
          ?.getVoices()
          .find(({ lang }) => lang.startsWith(language));
        if (!voice) return resolve();
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.lang = voice.lang;
        utterance.onend = utterance.onerror = () => resolve();
        synthesis?.speak(utterance);
      }),
  };
}
