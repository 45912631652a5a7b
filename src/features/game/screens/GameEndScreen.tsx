import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";

import {
  gameInProgressAtom,
  liveGameAtom,
  startGameAtom,
} from "../../../atoms/gameAtoms";
import { saveFailingAtom } from "../../../atoms/libraryAtoms";
import { lastSetupAtom } from "../../../atoms/setupAtoms";
import { reopened } from "../../../core/scoresheet/amend";
import { rematchOf } from "../../../core/scoresheet/newGame";
import { useExport } from "../../../hooks/useExport";
import { useGameText } from "../../../hooks/useGameText";
import type { Game } from "../../../models/Game";
import { Button } from "../../../ui/Button";
import { HandoverCode } from "../../../ui/HandoverCode";
import { LoadedGame } from "../../../ui/Loaded";
import { Page } from "../../../ui/Page";
import { type ScreenProps, useStack } from "../../../ui/routes";
import { space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { UnfinishedRecord } from "../components/UnfinishedRecord";

function Summary({ game }: { game: Game }) {
  const { t } = useTranslation();
  const colors = useColors();
  const text = useGameText();
  const stack = useStack();
  const exportGame = useExport();
  const startGame = useSetAtom(startGameAtom);
  const setLiveGame = useSetAtom(liveGameAtom);
  const { blackStarts } = useAtomValue(lastSetupAtom);
  const clockTaken = useAtomValue(gameInProgressAtom);
  const saveFailing = useAtomValue(saveFailingAtom);
  const gameId = game.id;

  const toClock = (prepare: () => void) => () => {
    if (!clockTaken) prepare();
    stack.replace("Game");
  };

  return (
    <Page>
      <View style={styles.heading}>
        <Text
          variant="displaySmall"
          style={{ color: colors.primary }}
          testID="end-result"
        >
          {game.result}
        </Text>
        <View style={styles.grow}>
          <Text variant="titleMedium" role="heading" testID="end-cause">
            {text.ending(game)}
          </Text>
          <Text variant="bodyMedium" numberOfLines={1}>
            {text.pairing(game)}
          </Text>
        </View>
      </View>
      {saveFailing && (
        <Text role="alert" style={{ color: colors.error }}>
          {t("errors.saveRetrying")}
        </Text>
      )}
      <UnfinishedRecord game={game} />
      <View style={styles.grid}>
        <Button
          mode="contained"
          icon="magnify"
          style={styles.cell}
          onPress={() => stack.navigate("Review", { gameId })}
          testID="end-review"
        >
          {t("end.review")}
        </Button>
        <Button
          mode="contained-tonal"
          icon="swap-vertical"
          style={styles.cell}
          onPress={toClock(() => startGame(rematchOf(game), blackStarts))}
          testID="end-rematch"
        >
          {t("end.rematch")}
        </Button>
        <Button
          mode="outlined"
          icon="export-variant"
          style={styles.cell}
          onPress={() => exportGame(game)}
          testID="end-export"
        >
          {t("common.export")}
        </Button>
        <Button
          mode="outlined"
          icon="home-outline"
          style={styles.cell}
          onPress={() => stack.popToTop()}
          testID="end-home"
        >
          {t("common.home")}
        </Button>
      </View>
      <HandoverCode game={game} testID="end-qr" />
      <View>
        <Button
          icon="undo"
          onPress={toClock(() => setLiveGame(reopened(game)))}
          testID="end-take-back"
        >
          {t("end.takeBack")}
        </Button>
        <Button
          icon="pencil-outline"
          onPress={() => stack.navigate("Scoresheet", { gameId })}
          testID="end-edit"
        >
          {t("scoresheet.edit")}
        </Button>
      </View>
    </Page>
  );
}

export const GameEndScreen = ({ route }: ScreenProps<"GameEnd">) => (
  <SafeAreaView edges={["top"]} style={styles.grow}>
    <LoadedGame id={route.params.gameId}>
      {(game) => <Summary game={game} />}
    </LoadedGame>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  heading: { flexDirection: "row", alignItems: "center", gap: space.lg },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  cell: { flexGrow: 1, minWidth: "45%" },
});
