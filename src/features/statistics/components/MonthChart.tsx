import { useAtomValue } from "jotai";
import { View } from "react-native";
import Svg, { G, Line, Rect, Text } from "react-native-svg";

import { uiLanguageAtom } from "../../../atoms/settingsAtoms";
import { formatDate } from "../../../core/i18n/dates";
import type { MonthTally } from "../../../core/storage/statisticsReads";
import { FONT, useColors } from "../../../ui/theme";
import { useOutcomeColors } from "../hooks/useOutcomeColors";
import { useTallyText } from "../hooks/useTallyText";
import { monthStart } from "../logic/months";
import { gamesIn, OUTCOMES, scoreOf } from "../logic/tally";

const LABEL = 20;
const BARS = 110;
const BASE = LABEL + BARS;
/** With more months than this, a phone has room for their initials only. */
const NAMED_MONTHS = 7;

/** A column of wins, draws and losses for each month, under its score. Widths are shares of the tile's. */
export function MonthChart({ months }: { months: MonthTally[] }) {
  const language = useAtomValue(uiLanguageAtom);
  const colors = useColors();
  const fills = useOutcomeColors();
  const text = useTallyText();
  const perGame = BARS / Math.max(1, ...months.map(gamesIn));
  const slot = 100 / months.length;
  const width = Math.min(slot * 0.7, 12);
  const named = (month: number, pattern: string) =>
    formatDate(monthStart(month), language, pattern);

  const spoken = months
    .filter(gamesIn)
    .map(
      (tally) =>
        `${named(tally.month, "LLLL y")}: ${text.score(tally)}, ${text.record(tally)}`,
    );

  return (
    <View
      accessible
      role="img"
      aria-label={spoken.join(". ")}
      testID="stats-chart"
    >
      <Svg width="100%" height={BASE + LABEL}>
        <G fontFamily={FONT.regular} fontSize={13} textAnchor="middle">
          {months.map((tally, index) => {
            const centre = (index + 0.5) * slot;
            let top = BASE;
            return (
              <G key={tally.month}>
                {OUTCOMES.filter((outcome) => tally[outcome]).map((outcome) => {
                  const height = tally[outcome] * perGame;
                  top -= height;
                  return (
                    <Rect
                      key={outcome}
                      x={`${centre - width / 2}%`}
                      y={top}
                      width={`${width}%`}
                      height={height}
                      fill={fills[outcome]}
                      stroke={colors.elevation.level1}
                    />
                  );
                })}
                {gamesIn(tally) > 0 && (
                  <Text x={`${centre}%`} y={top - 5} fill={colors.onSurface}>
                    {scoreOf(tally)}
                  </Text>
                )}
                <Text
                  x={`${centre}%`}
                  y={BASE + 16}
                  fill={colors.onSurfaceVariant}
                >
                  {named(
                    tally.month,
                    months.length > NAMED_MONTHS ? "LLLLL" : "LLL",
                  )}
                </Text>
              </G>
            );
          })}
        </G>
        <Line x1="0" x2="100%" y1={BASE} y2={BASE} stroke={colors.outline} />
      </Svg>
    </View>
  );
}
