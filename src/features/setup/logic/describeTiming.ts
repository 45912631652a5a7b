import type { TFunction } from "i18next";

import { stagesOf } from "../../../core/clock/timing";
import { MINUTE, SECOND, type Timing } from "../../../models/TimeControl";

/** The control in a sentence or two. */
export function describeTiming(timing: Timing, t: TFunction): string {
  const duration = (ms: number) => {
    const minutes = Math.floor(ms / MINUTE);
    const seconds = (ms % MINUTE) / SECOND;
    return [
      minutes > 0 && t("control.minutes", { minutes }),
      seconds > 0 && t("control.seconds", { seconds }),
    ]
      .filter(Boolean)
      .join(" ");
  };
  const start = (ms: number) => duration(ms || timing.incrementMs);
  const { baseMs, blackBaseMs, incrementMs, bonusKind } = timing;

  const parts: string[] = [
    blackBaseMs === null
      ? t("control.each", { time: start(baseMs) })
      : t("control.odds", { white: start(baseMs), black: start(blackBaseMs) }),
    ...stagesOf(timing).map(({ afterMove, addMs }) =>
      t("control.stage", { time: duration(addMs), move: afterMove }),
    ),
    incrementMs === 0
      ? t("control.noBonus")
      : t(`control.${bonusKind}`, { seconds: incrementMs / SECOND }),
  ];
  return `${parts.join(", ")}.`;
}
