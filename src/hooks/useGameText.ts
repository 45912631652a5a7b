import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { formatTiming } from "../core/clock/format";
import { type Game, nameOf, winnerOf } from "../models/Game";
import type { Side } from "../models/Side";
import type { TimeControl } from "../models/TimeControl";

type Players = Pick<Game, "whiteName" | "blackName">;

/** How a game is put into words, the same on every screen. */
export function useGameText() {
  const { t } = useTranslation();
  return useMemo(() => {
    const player = (game: Players, side: Side) =>
      nameOf(game, side) || t(`side.${side}`);
    return {
      player,
      pairing: (game: Players) =>
        `${player(game, "white")} – ${player(game, "black")}`,
      control: (control: TimeControl) =>
        (control.category === "custom" && control.name) ||
        formatTiming(control),
      /** "White wins by checkmate", "Draw by agreement". */
      ending({ result, termination }: Pick<Game, "result" | "termination">) {
        if (termination === null) return t("ending.inProgress");
        if (termination === "abandoned") return t("ending.abandoned");
        const winner = winnerOf(result);
        if (winner) {
          const cause =
            termination === "mate" || termination === "flag"
              ? termination
              : "resign";
          return t(`ending.win.${winner}.${cause}`);
        }
        return t(
          `ending.draw.${termination === "mate" ? "agreement" : termination}`,
        );
      },
    };
  }, [t]);
}
