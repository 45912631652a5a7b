import { useAtomValue } from "jotai";
import { type ComponentRef, memo, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import {
  Pressable,
  ScrollView,
  type StyleProp,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";

import { notationLanguageAtom } from "../atoms/settingsAtoms";
import { MARK_SYMBOLS, markOf } from "../core/analysis/marks";
import { formatClock } from "../core/clock/format";
import { localizeSan, numberedMove } from "../core/notation/notation";
import type { Move } from "../models/Game";
import { moveNumber } from "../models/Side";
import { MARK_COLORS } from "./markColors";
import { space, TOUCH_TARGET } from "./spacing";
import { FONT, useColors } from "./theme";

interface Props {
  moves: readonly Move[];
  /** The index of the highlighted move, which is kept in view. */
  current: number;
  /** Must be a stable function. */
  onSelect(index: number): void;
  /** Each move gets `<testID>-<ply>`. */
  testID: string;
  style?: StyleProp<ViewStyle>;
}

interface CellProps extends Pick<Props, "onSelect" | "testID"> {
  move: Move;
  index: number;
  selected: boolean;
}

const Cell = memo(({ move, index, selected, onSelect, testID }: CellProps) => {
  const colors = useColors();
  const language = useAtomValue(notationLanguageAtom);
  const { t } = useTranslation();
  const mark = markOf(move);
  const name = numberedMove(index, move.san, language);
  return (
    <Pressable
      role="button"
      aria-label={mark ? `${name}, ${t(`mark.${mark}`)}` : name}
      aria-selected={selected}
      onPress={() => onSelect(index)}
      style={({ pressed }) => [
        styles.cell,
        (selected || pressed) && { backgroundColor: colors.primaryContainer },
      ]}
      testID={`${testID}-${index + 1}`}
    >
      <Text
        numberOfLines={1}
        style={[
          styles.san,
          { color: colors[mark ? MARK_COLORS[mark] : "onSurface"] },
        ]}
      >
        {localizeSan(move.san, language)}
        {mark && MARK_SYMBOLS[mark]}
      </Text>
      {move.clockAfterMs !== null && (
        <Text
          numberOfLines={1}
          style={[styles.small, { color: colors.onSurfaceVariant }]}
        >
          {formatClock(move.clockAfterMs)}
        </Text>
      )}
    </Pressable>
  );
});

/** A ruled scoresheet: one line for each pair of moves, with the time left beside them. */
export function MoveList({ moves, current, onSelect, testID, style }: Props) {
  const colors = useColors();
  const height = TOUCH_TARGET * Math.max(1, useWindowDimensions().fontScale);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);

  useEffect(() => {
    const y = Math.max(0, moveNumber(current) - 2) * height;
    scroller.current?.scrollTo({ y, animated: false });
  }, [current, height]);

  const lines = Array.from(
    { length: Math.ceil(moves.length / 2) },
    (_, line) => (
      <View
        key={line}
        style={[styles.line, { height, borderColor: colors.outlineVariant }]}
      >
        <Text
          style={[
            styles.small,
            styles.number,
            { color: colors.onSurfaceVariant },
          ]}
        >
          {line + 1}
        </Text>
        {[2 * line, 2 * line + 1].map((index) => {
          const move = moves[index];
          return move ? (
            <Cell
              key={index}
              {...{ move, index, onSelect, testID }}
              selected={index === current}
            />
          ) : (
            <View key={index} style={styles.cell} />
          );
        })}
      </View>
    ),
  );

  return (
    <ScrollView ref={scroller} style={style} nestedScrollEnabled>
      {lines}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", borderBottomWidth: 1 },
  number: { minWidth: 32, alignSelf: "center", textAlign: "center" },
  cell: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
  san: { fontFamily: FONT.bold, fontSize: 17, flexShrink: 0 },
  small: {
    fontFamily: FONT.regular,
    fontSize: 13,
    flexShrink: 1,
    fontVariant: ["tabular-nums"],
  },
});
