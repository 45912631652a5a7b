import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { libraryAtom } from "../../../atoms/libraryAtoms";
import {
  amended,
  mayBeDrawn,
  withCouldNotMate,
} from "../../../core/scoresheet/amend";
import { useNotices } from "../../../hooks/useNotices";
import { type Game, winnerOf } from "../../../models/Game";
import { Button } from "../../../ui/Button";
import { useStack } from "../../../ui/routes";
import { corner, space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";

/** Offers to finish a scoresheet that stops short, and the draw that it could not rule out. */
export function UnfinishedRecord({ game }: { game: Game }) {
  const { t } = useTranslation();
  const colors = useColors();
  const stack = useStack();
  const library = useAtomValue(libraryAtom);
  const { warn } = useNotices();
  if (!game.recordIncomplete) return null;

  const winner = winnerOf(game.result);
  const missing = (game.declaration?.plies ?? 0) - game.moves.length;
  const clockOnly = game.mode === "clockOnly";
  const makeDraw = () => {
    const drawn = amended(game, withCouldNotMate(game));
    if (drawn) library.save(drawn).catch(() => warn(t("errors.save")));
  };

  return (
    <View style={[styles.card, { backgroundColor: colors.tertiaryContainer }]}>
      <Text variant="bodyMedium" style={{ color: colors.onTertiaryContainer }}>
        {clockOnly ? t("end.clockOnly") : t("end.missing", { count: missing })}
      </Text>
      <Button
        mode="contained"
        onPress={() => stack.navigate("Scoresheet", { gameId: game.id })}
        testID="end-finish-record"
      >
        {t(clockOnly ? "scoresheet.enter" : "scoresheet.finish")}
      </Button>
      {winner && mayBeDrawn(game) && (
        <Button
          compact
          textColor={colors.onTertiaryContainer}
          onPress={makeDraw}
          testID="end-could-not-mate"
        >
          {t(`end.couldNotMate.${winner}`)}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, borderRadius: corner.md },
});
