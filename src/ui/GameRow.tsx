import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { uiLanguageAtom } from "../atoms/settingsAtoms";
import { formatDate } from "../core/i18n/dates";
import type { GameSummary } from "../core/storage/gameReads";
import { useGameText } from "../hooks/useGameText";
import { winnerOf } from "../models/Game";
import { OutlinedCard } from "./OutlinedCard";
import { useStack } from "./routes";
import { space } from "./spacing";
import { useColors } from "./theme";

interface Props {
  game: GameSummary;
  /** A control at the end of the row. */
  trailing?: ReactNode;
}

/** A card for a past game, which opens it in Review. */
export function GameRow({ game, trailing }: Props) {
  const { t } = useTranslation();
  const text = useGameText();
  const colors = useColors();
  const language = useAtomValue(uiLanguageAtom);
  const stack = useStack();

  const winner = winnerOf(game.result);
  let color = colors.onSurface;
  if (winner && game.userColor !== "none") {
    color = winner === game.userColor ? colors.success : colors.error;
  }
  const details = [
    formatDate(game.createdAt, language),
    text.control(game.timeControl),
    game.status === "abandoned" && t("ending.abandoned"),
    game.recordIncomplete && t("scoresheet.incompleteTag"),
  ];

  return (
    <OutlinedCard style={styles.card}>
      <TouchableRipple
        role="button"
        aria-label={`${text.pairing(game)}. ${text.ending(game)}. ${details[0]}`}
        onPress={() => stack.navigate("Review", { gameId: game.id })}
        style={styles.fill}
        testID="game-row"
      >
        <View style={styles.row}>
          <Text variant="titleMedium" style={[styles.result, { color }]}>
            {game.result === "ongoing" ? "–" : game.result}
          </Text>
          <View style={styles.fill}>
            <Text variant="titleMedium" numberOfLines={1}>
              {text.pairing(game)}
            </Text>
            <Text
              variant="bodyMedium"
              numberOfLines={2}
              style={{ color: colors.onSurfaceVariant }}
            >
              {details.filter(Boolean).join(" · ")}
            </Text>
          </View>
        </View>
      </TouchableRipple>
      {trailing}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
  },
  fill: { flex: 1 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
  },
  result: { minWidth: 40, textAlign: "center" },
});
