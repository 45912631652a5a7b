import { useTranslation } from "react-i18next";

import { PHASES, type PhaseTime } from "../../../core/analysis/phases";
import { formatSeconds } from "../../../core/clock/format";
import { MINUTE } from "../../../models/TimeControl";
import { useColors } from "../../../ui/theme";
import { FigureRow } from "./FigureRow";
import { Tile } from "./Tile";

export function PhasesTile({ phases }: { phases: PhaseTime[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const totalMs = phases.reduce((sum, { thinkMs }) => sum + thinkMs, 0);
  const inOrder = PHASES.flatMap((phase) =>
    phases.filter((row) => row.phase === phase),
  );
  const duration = (ms: number) =>
    ms < MINUTE
      ? t("statistics.seconds", { seconds: Math.round(ms / 100) / 10 })
      : formatSeconds(ms);

  return (
    <Tile
      title={t("statistics.phases")}
      empty={phases.length === 0 && t("statistics.empty.phases")}
      testID="stats-phases"
    >
      {inOrder.map(({ phase, moves, thinkMs, troubleMoves }) => {
        const share = Math.round((100 * thinkMs) / (totalMs || 1));
        return (
          <FigureRow
            key={phase}
            title={t(`statistics.phase.${phase}`)}
            figure={t("statistics.perMove", {
              time: duration(thinkMs / moves),
            })}
            bar={[
              { size: share, color: colors.primary },
              { size: 100 - share, color: colors.surfaceVariant },
            ]}
            detail={t("statistics.phaseDetail", {
              share,
              troubleMoves,
              count: moves,
            })}
            testID={`stats-phase-${phase}`}
          />
        );
      })}
    </Tile>
  );
}
