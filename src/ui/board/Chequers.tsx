import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Text } from "react-native-svg";

import { BOARD_COLORS, FONT } from "../theme";
import type { BoardView } from "./geometry";

/** The files along the bottom edge and the ranks up the left, inside the squares. */
export const Coordinates = memo(({ size, orientation }: BoardView) => {
  const square = size / 8;
  const fontSize = Math.max(9, square / 5);
  const ink = {
    fontSize,
    fontFamily: FONT.bold,
    fill: BOARD_COLORS.coordinate,
  };
  const inOrder = (labels: string) =>
    orientation === "white" ? [...labels] : [...labels].reverse();
  return (
    <View style={styles.layer} aria-hidden>
      <Svg width={size} height={size}>
        {inOrder("abcdefgh").map((file, column) => (
          <Text
            key={file}
            {...ink}
            x={(column + 1) * square - 1}
            y={size - 2}
            textAnchor="end"
          >
            {file}
          </Text>
        ))}
        {inOrder("87654321").map((rank, row) => (
          <Text key={rank} {...ink} x={1} y={row * square + fontSize - 1}>
            {rank}
          </Text>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
