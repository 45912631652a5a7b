import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { config } from "../../../core/platform/config";
import { useExport } from "../../../hooks/useExport";
import type { Game } from "../../../models/Game";
import { Button } from "../../../ui/Button";
import { useStack } from "../../../ui/routes";
import { space } from "../../../ui/spacing";
import { OnlineBoard } from "./OnlineBoard";
import { OpponentCode } from "./OpponentCode";

export const GameActions = memo(({ game }: { game: Game }) => {
  const { t } = useTranslation();
  const stack = useStack();
  const exportGame = useExport();
  // A coach only looks at a member's game.
  const own = game.importedFrom !== "club";
  const empty = game.moves.length === 0;
  const task = game.recordIncomplete ? "finish" : "edit";

  return (
    <View style={styles.actions}>
      {own && (
        <Button
          mode={empty ? "contained" : "outlined"}
          icon="pencil-outline"
          onPress={() => stack.navigate("Scoresheet", { gameId: game.id })}
          testID="review-scoresheet"
        >
          {t(`scoresheet.${empty ? "enter" : task}`)}
        </Button>
      )}
      <Button
        mode="outlined"
        icon="export-variant"
        onPress={() => exportGame(game)}
        testID="review-export"
      >
        {t("common.export")}
      </Button>
      {!empty && config.analysisBoardUrl !== "" && (
        <OnlineBoard game={game} url={config.analysisBoardUrl} />
      )}
      {own && game.status === "finished" && <OpponentCode game={game} />}
    </View>
  );
});

const styles = StyleSheet.create({ actions: { gap: space.sm } });
