import { memo, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { CONTAINED } from "../../core/platform/drawing";
import type { PieceCode } from "../../core/scoresheet/placement";
import { type BoardView, originOf } from "./geometry";
import { Piece } from "./Piece";
import { type TrackedPiece, trackPieces } from "./trackPieces";

interface Props extends BoardView {
  fen: string;
  animated: boolean;
}

interface PlacedProps {
  code: PieceCode;
  size: number;
  x: number;
  y: number;
}

const SLIDE = { duration: 220 };

const Placed = memo(({ code, size, x, y }: PlacedProps) => (
  <View style={[styles.piece, { left: x, top: y }]}>
    <Piece code={code} size={size} />
  </View>
));

const Sliding = memo(({ code, size, x, y }: PlacedProps) => {
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x, SLIDE) },
      { translateY: withTiming(y, SLIDE) },
    ],
  }));
  return (
    <Animated.View style={[styles.piece, position]}>
      <Piece code={code} size={size} />
    </Animated.View>
  );
});

export const Pieces = memo(({ fen, animated, ...view }: Props) => {
  const tracked = useRef<TrackedPiece[]>([]);
  const pieces = useMemo(
    () => (tracked.current = trackPieces(tracked.current, fen)),
    [fen],
  );
  const Shown = animated ? Sliding : Placed;
  return (
    <View style={styles.layer} aria-hidden>
      {pieces.map(({ id, code, square }) => (
        <Shown
          key={id}
          code={code}
          size={view.size / 8}
          {...originOf(square, view)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, ...CONTAINED },
  piece: { position: "absolute", left: 0, top: 0 },
});
