import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "react-native-paper";

import { notationLanguageAtom } from "../../../atoms/settingsAtoms";
import { numberedMove } from "../../../core/notation/notation";
import { boardEnding } from "../../../core/scoresheet/endings";
import { useGameText } from "../../../hooks/useGameText";
import type { Game } from "../../../models/Game";
import { moveNumber, sideToMove } from "../../../models/Side";
import { space } from "../../../ui/spacing";

interface Props {
  draft: Game;
  /** The move that the board is asking for: the next one, or one being corrected. */
  index: number;
  /** Cancels the correction, or else takes the last move off. */
  onUndo(): void;
  onSetResult(): void;
}

export function SheetToolbar({ draft, index, onUndo, onSetResult }: Props) {
  const { t } = useTranslation();
  const text = useGameText();
  const language = useAtomValue(notationLanguageAtom);
  const wrong = draft.moves[index];
  const ended = boardEnding(draft.moves);

  let prompt: string = t(`game.missing.${sideToMove(index)}`, {
    move: moveNumber(index),
  });
  if (wrong) {
    prompt = t("game.correcting", {
      move: numberedMove(index, wrong.san, language),
    });
  } else if (ended) prompt = text.ending(ended);

  return (
    <View style={styles.row}>
      <Text
        variant="titleMedium"
        numberOfLines={2}
        style={styles.prompt}
        aria-live="polite"
        testID="sheet-prompt"
      >
        {prompt}
      </Text>
      <IconButton
        icon={wrong ? "close" : "undo"}
        size={28}
        style={styles.icon}
        accessibilityLabel={t(wrong ? "common.cancel" : "game.undo")}
        disabled={draft.moves.length === 0}
        onPress={onUndo}
        testID="sheet-undo"
      />
      <IconButton
        icon="flag-checkered"
        size={28}
        style={styles.icon}
        accessibilityLabel={t("scoresheet.changeResult")}
        disabled={!!ended || draft.status !== "finished"}
        onPress={onSetResult}
        testID="sheet-result"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  prompt: { flex: 1 },
  icon: { margin: 0 },
});
