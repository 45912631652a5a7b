import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { type Game, isInProgress } from "../models/Game";
import { onDemand } from "./onDemand";
import { space } from "./spacing";
import { useColors } from "./theme";
import { useCodeFrame } from "./useCodeFrame";

const EmptyFrame = () => <View style={useCodeFrame()} />;

// The end screen is loaded at start-up, and the encoders are not needed until a game is over.
const GameQr = onDemand("GameQr", () => import("./GameQr"), EmptyFrame);

/** The whole game as a QR code, for the opponent to scan. */
export function HandoverCode({ game, testID }: { game: Game; testID: string }) {
  const { t } = useTranslation();
  const color = useColors().onSurfaceVariant;
  // A club member's game is only on loan, under an id that no code can hold.
  if (isInProgress(game) || game.importedFrom === "club") return null;
  return (
    <View style={styles.column}>
      <GameQr game={game} testID={testID} />
      <Text variant="bodyMedium" style={[styles.caption, { color }]}>
        {t("handover.caption", { screen: t("title.Scan") })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.sm },
  caption: { textAlign: "center" },
});
