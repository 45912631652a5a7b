import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { notationLanguageAtom } from "../../../atoms/settingsAtoms";
import { MARK_SYMBOLS, markOf } from "../../../core/analysis/marks";
import { formatClock } from "../../../core/clock/format";
import { numberedMove } from "../../../core/notation/notation";
import { useGameText } from "../../../hooks/useGameText";
import type { Game, Move } from "../../../models/Game";
import { sideToMove } from "../../../models/Side";
import { MARK_COLORS } from "../../../ui/markColors";
import { space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";

interface Props {
  game: Game;
  ply: number;
  better: Move | null;
}

/** Two lines under the board: the move that led to it or, before the first, who played and how it ended. */
export function MoveCaption({ game, ply, better }: Props) {
  const { t } = useTranslation();
  const text = useGameText();
  const colors = useColors();
  const language = useAtomValue(notationLanguageAtom);
  const index = ply - 1;
  const move = game.moves[index];
  const mark = move ? markOf(move) : null;
  const color = colors[mark ? MARK_COLORS[mark] : "onSurface"];

  let title = text.pairing(game);
  let aside: string = game.result === "ongoing" ? "" : game.result;
  let detail: string = text.ending(game);
  if (move) {
    title = numberedMove(index, move.san, language);
    aside =
      move.clockAfterMs === null
        ? ""
        : t("review.timeLeft", { time: formatClock(move.clockAfterMs) });
    if (ply < game.moves.length) detail = text.player(game, sideToMove(index));
  }
  if (mark) {
    title += MARK_SYMBOLS[mark];
    detail = t(`mark.${mark}`);
  }
  if (better) {
    const san = numberedMove(index, better.san, language);
    detail += `. ${t("review.better", { move: san })}`;
  }

  return (
    <View style={styles.caption} aria-live="polite">
      <View style={styles.row}>
        <Text
          variant="titleMedium"
          numberOfLines={1}
          style={[styles.title, { color }]}
          testID="review-current"
        >
          {title}
        </Text>
        <Text variant="bodyLarge" testID="review-clock">
          {aside}
        </Text>
      </View>
      <Text
        variant="bodyMedium"
        numberOfLines={mark ? 2 : 1}
        style={{ color: colors.onSurfaceVariant }}
        testID="review-comment"
      >
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  row: { flexDirection: "row", gap: space.md },
  title: { flex: 1 },
});
