import { memo } from "react";
import Svg, { Path, Rect, Text } from "react-native-svg";

import { BOARD_COLORS, FONT } from "../theme";
import type { BoardView } from "./geometry";

/** In squares: every other rank and every other file, which cancel where they cross. */
const DARK_SQUARES = [1, 3, 5, 7]
  .map((n) => `M${n} 0h1v8h-1zM0 ${n}h8v1h-8z`)
  .join("");

/** The empty board, with the files along its bottom edge and the ranks up its left. */
export const Chequers = memo(({ size, orientation }: BoardView) => {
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
    <Svg width={size} height={size} aria-hidden>
      <Rect width={size} height={size} fill={BOARD_COLORS.light} />
      <Path
        d={DARK_SQUARES}
        transform={`scale(${square})`}
        fillRule="evenodd"
        fill={BOARD_COLORS.dark}
      />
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
  );
});
