import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";

import { useGameText } from "../../../hooks/useGameText";
import type { Game } from "../../../models/Game";
import { EmptyState } from "../../../ui/EmptyState";
import { Page } from "../../../ui/Page";
import { GameActions } from "./GameActions";

/** The review of a game that has no moves to replay. */
export function UnrecordedGame({ game }: { game: Game }) {
  const { t } = useTranslation();
  const text = useGameText();
  return (
    <Page testID="review-screen">
      <View>
        <Text variant="titleMedium" role="heading">
          {text.pairing(game)}
        </Text>
        <Text variant="bodyMedium">{text.ending(game)}</Text>
      </View>
      <EmptyState
        icon="text-box-outline"
        message={t("review.noMoves")}
        testID="review-no-moves"
      />
      <GameActions game={game} />
    </Page>
  );
}
