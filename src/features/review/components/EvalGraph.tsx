import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Polygon, Polyline } from "react-native-svg";

import { markOf } from "../../../core/analysis/marks";
import { evalAt, winChance } from "../../../core/analysis/winChance";
import type { Move } from "../../../models/Game";
import { MARK_COLORS } from "../../../ui/markColors";
import { corner } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";

interface Props {
  moves: readonly Move[];
  ply: number;
  onSelect(ply: number): void;
}

const HEIGHT = 72;
const DOT = 4;
const INSET = DOT + 2;

/** White's win chance through the game: above the middle line, White stands better. A tap jumps there. */
export function EvalGraph({ moves, ply, onSelect }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const step = (width - 2 * INSET) / moves.length;
  const middle = HEIGHT / 2;
  const chance = (plies: number) =>
    winChance(evalAt(moves, plies) ?? 0, "white");
  const x = (plies: number) => INSET + plies * step;
  const y = (plies: number) =>
    HEIGHT - INSET - (chance(plies) / 100) * (HEIGHT - 2 * INSET);
  const curve = Array.from(
    { length: moves.length + 1 },
    (_, plies) => `${x(plies)},${y(plies)}`,
  ).join(" ");

  return (
    <View
      accessible
      role="img"
      aria-label={t("analysis.graph", { percent: Math.round(chance(ply)) })}
      style={[styles.graph, { backgroundColor: colors.surfaceVariant }]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setWidth(layout.width);
      }}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onSelect(Math.round((nativeEvent.locationX - INSET) / step))
      }
      testID="review-graph"
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT} style={styles.drawing}>
          <Polygon
            points={`${x(0)},${middle} ${curve} ${x(moves.length)},${middle}`}
            fill={colors.secondary}
            opacity={0.3}
          />
          <Line
            x1={0}
            x2={width}
            y1={middle}
            y2={middle}
            stroke={colors.outline}
          />
          <Polyline
            points={curve}
            fill="none"
            stroke={colors.secondary}
            strokeWidth={1.5}
          />
          <Line
            x1={x(ply)}
            x2={x(ply)}
            y1={0}
            y2={HEIGHT}
            stroke={colors.primary}
            strokeWidth={2}
          />
          {moves.map((move, index) => {
            const mark = markOf(move);
            return (
              mark && (
                <Circle
                  key={index}
                  cx={x(index + 1)}
                  cy={y(index + 1)}
                  r={DOT}
                  fill={colors[MARK_COLORS[mark]]}
                />
              )
            );
          })}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { height: HEIGHT, borderRadius: corner.md, overflow: "hidden" },
  drawing: { pointerEvents: "none" },
});
