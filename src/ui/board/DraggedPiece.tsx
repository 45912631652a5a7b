import { type Ref, useImperativeHandle, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { PieceCode } from "../../core/scoresheet/placement";
import { Piece } from "./Piece";

export interface Drag {
  code: PieceCode;
  x: number;
  y: number;
}

export interface DragLayer {
  show(drag: Drag | null): void;
}

/** Holds its own state, so that following a finger renders nothing else. */
export function DraggedPiece({
  size,
  ref,
}: {
  size: number;
  ref: Ref<DragLayer>;
}) {
  const [drag, show] = useState<Drag | null>(null);
  useImperativeHandle(ref, () => ({ show }), []);
  if (!drag) return null;
  const transform = [
    { translateX: drag.x - size / 2 },
    { translateY: drag.y - size / 2 },
  ];
  return (
    <View style={[styles.piece, { transform }]} testID="dragged-piece">
      <Piece code={drag.code} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  piece: { position: "absolute", left: 0, top: 0, pointerEvents: "none" },
});
