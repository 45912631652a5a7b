import { useAtomValue } from "jotai";
import { memo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { notationLanguageAtom } from "../../../atoms/settingsAtoms";
import { numberedMove } from "../../../core/notation/notation";
import type { Side } from "../../../models/Side";
import { space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { asButton, Touches } from "../../../ui/Touches";
import { useLive } from "../hooks/useLive";
import { Label } from "./Label";

interface Props {
  side: Side;
  height: number;
  correcting: number | null;
  onSelect(index: number): void;
}

interface LineProps extends Pick<Props, "side" | "onSelect"> {
  index: number;
  san: string;
  top: number;
  selected: boolean;
}

const LINE = 32;

const Line = memo(
  ({ side, index, san, top, selected, onSelect }: LineProps) => {
    const { t } = useTranslation();
    const colors = useColors();
    const move = numberedMove(index, san, useAtomValue(notationLanguageAtom));
    return (
      <View
        {...asButton(t("game.correcting", { move }), () => onSelect(index))}
        style={[
          styles.line,
          { top, borderColor: colors.outlineVariant },
          selected && { backgroundColor: colors.errorContainer },
        ]}
        testID={`last-move-${side}-${index + 1}`}
      >
        <Label bold size={move.length > 10 ? 12 : 15} color={colors.onSurface}>
          {move}
        </Label>
      </View>
    );
  },
);

/** The latest plies on ruled lines. A tap on one corrects it. */
export const LastMoves = memo(
  ({ side, height, correcting, onSelect }: Props) => {
    const moves = useLive((game) => game.moves);
    const count = Math.min(moves.length, Math.floor(height / LINE));
    const first = moves.length - count;
    const indexAt = (y: number) => first + Math.floor(y / LINE);
    const touched = useRef(-1);

    return (
      <Touches
        onDown={({ y }) => (touched.current = indexAt(y))}
        onUp={({ y }) => {
          const index = indexAt(y);
          if (index === touched.current && moves[index]) onSelect(index);
        }}
      >
        <View style={[styles.list, { height }]} testID={`moves-${side}`}>
          {/* The sheet slides up under the window, so a new move renders one line, not all of them. */}
          <View style={{ top: -first * LINE, height: moves.length * LINE }}>
            {moves.slice(first).map(({ san }, offset) => {
              const index = first + offset;
              return (
                <Line
                  key={index}
                  {...{ side, index, san, onSelect }}
                  top={index * LINE}
                  selected={index === correcting}
                />
              );
            })}
          </View>
        </View>
      </Touches>
    );
  },
);

const styles = StyleSheet.create({
  list: { overflow: "hidden" },
  line: {
    position: "absolute",
    left: 0,
    right: 0,
    height: LINE,
    justifyContent: "center",
    paddingLeft: space.xs,
    borderBottomWidth: 1,
  },
});
