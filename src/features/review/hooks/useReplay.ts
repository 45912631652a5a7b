import { useFocusEffect } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { preferencesAtom, uiLanguageAtom } from "../../../atoms/settingsAtoms";
import { speakerAtom } from "../../../atoms/speechAtoms";
import type { Move } from "../../../models/Game";
import { SECOND } from "../../../models/TimeControl";
import { commentary } from "../logic/commentary";

export const AUTOPLAY_SECONDS = { min: 1, initial: 2, max: 5 };

/** Autoplay moves on after this even if the voice never reports the end of its sentence. */
const MAX_SPEECH_MS = 20 * SECOND;

export type Replay = ReturnType<typeof useReplay>;

/** The position on the board, how it moves on, and what is said about it. */
export function useReplay(moves: readonly Move[]) {
  const { t } = useTranslation();
  const speaker = useAtomValue(speakerAtom);
  const language = useAtomValue(uiLanguageAtom);
  const { voiceOn } = useAtomValue(preferencesAtom);
  const [speaking, setSpeaking] = useState(voiceOn);
  const [seconds, setSeconds] = useState(AUTOPLAY_SECONDS.initial);
  const [autoplay, setAutoplay] = useState(false);
  const [wanted, setWanted] = useState(0);
  const spoken = useRef(Promise.resolve());

  const last = moves.length;
  // A correction can shorten the game under the cursor.
  const ply = Math.min(wanted, last);
  const playing = autoplay && ply < last;

  const sentence = useMemo(
    () => (speaking ? commentary(moves, ply - 1, t) : ""),
    [speaking, moves, ply, t],
  );
  useEffect(() => {
    spoken.current = sentence
      ? speaker.say(sentence, language)
      : Promise.resolve();
    return sentence ? speaker.hush : undefined;
  }, [speaker, sentence, language, ply]);

  useEffect(() => {
    if (!playing) return;
    let current = true;
    const advance = () => current && setWanted(ply + 1);
    const timers = [
      setTimeout(() => spoken.current.then(advance), seconds * SECOND),
      setTimeout(advance, MAX_SPEECH_MS),
    ];
    return () => {
      current = false;
      timers.forEach(clearTimeout);
    };
  }, [playing, ply, seconds, sentence]);

  useFocusEffect(
    useCallback(
      () => () => {
        setAutoplay(false);
        speaker.hush();
      },
      [speaker],
    ),
  );

  const goTo = useCallback((target: number) => {
    setAutoplay(false);
    setWanted(Math.max(0, target));
  }, []);

  return {
    ply,
    last,
    goTo,
    playing,
    togglePlaying() {
      setAutoplay(!playing);
      if (!playing) setWanted(ply < last ? ply + 1 : 1);
    },
    seconds,
    setSeconds,
    speaking,
    setSpeaking,
  };
}
