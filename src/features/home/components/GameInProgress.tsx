import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Text } from "react-native-paper";

import { pausedGameAtom } from "../../../atoms/gameAtoms";
import { remainingMs } from "../../../core/clock/clock";
import { formatClock } from "../../../core/clock/format";
import { useGameText } from "../../../hooks/useGameText";
import { SIDES } from "../../../models/Side";
import { Button } from "../../../ui/Button";
import { useStack } from "../../../ui/routes";
import { SideDisc } from "../../../ui/SideDisc";
import { space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";

export function GameInProgress() {
  const { t } = useTranslation();
  const colors = useColors();
  const text = useGameText();
  const stack = useStack();
  const game = useAtomValue(pausedGameAtom);
  if (!game) return null;

  return (
    <Card
      mode="contained"
      style={{ backgroundColor: colors.primaryContainer }}
      testID="home-in-progress"
    >
      <Card.Content style={styles.content}>
        <Text variant="labelLarge">
          {t("ending.inProgress")} · {text.control(game.timeControl)}
        </Text>
        {SIDES.map((side) => (
          <View key={side} style={styles.row}>
            <SideDisc side={side} />
            <Text variant="bodyLarge" numberOfLines={1} style={styles.name}>
              {text.player(game, side)}
            </Text>
            <Text variant="titleLarge">
              {formatClock(remainingMs(game, side, 0))}
            </Text>
          </View>
        ))}
        <Button
          mode="contained"
          icon="play"
          onPress={() => stack.navigate("Game")}
          testID="home-resume"
        >
          {t("home.backToGame")}
        </Button>
      </Card.Content>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  name: { flex: 1 },
});
