import { StyleSheet, View } from "react-native";
import Svg, { Polygon } from "react-native-svg";

import { splitUci } from "../../core/scoresheet/placement";
import { BOARD_COLORS } from "../theme";
import { type BoardView, originOf } from "./geometry";

interface Props extends BoardView {
  arrows: readonly string[];
}

/** An arrow's outline, in squares, from the centre of one square to that of another. */
function outline(uci: string, orientation: BoardView["orientation"]): string {
  const { from, to } = splitUci(uci);
  const tail = originOf(from, { size: 8, orientation });
  const tip = originOf(to, { size: 8, orientation });
  const length = Math.hypot(tip.x - tail.x, tip.y - tail.y);
  const dx = (tip.x - tail.x) / length;
  const dy = (tip.y - tail.y) / length;
  const point = (along: number, across: number) =>
    `${tail.x + 0.5 + along * dx - across * dy},${tail.y + 0.5 + along * dy + across * dx}`;
  const neck = length - 0.42;
  const edge = (side: number) => [
    point(0.25, 0.09 * side),
    point(neck, 0.09 * side),
    point(neck, 0.26 * side),
  ];
  return [...edge(1), point(length, 0), ...edge(-1).reverse()].join(" ");
}

export const Arrows = ({ arrows, size, orientation }: Props) => (
  <View style={styles.layer} aria-hidden testID="board-arrows">
    <Svg width={size} height={size} viewBox="0 0 8 8">
      {arrows.map((uci) => (
        <Polygon
          key={uci}
          points={outline(uci, orientation)}
          fill={BOARD_COLORS.arrow}
          opacity={0.8}
        />
      ))}
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  layer: StyleSheet.absoluteFill,
});
