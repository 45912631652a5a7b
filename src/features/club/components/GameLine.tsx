import { StyleSheet } from "react-native";
import { List, Text } from "react-native-paper";

import { useGameText } from "../../../hooks/useGameText";
import type { Game } from "../../../models/Game";
import { useColors } from "../../../ui/theme";

interface Props {
  game: Pick<Game, "whiteName" | "blackName" | "result">;
  details: string;
  onPress(): void;
  testID: string;
}

export function GameLine({ game, details, onPress, testID }: Props) {
  const text = useGameText();
  const borderColor = useColors().outlineVariant;
  return (
    <List.Item
      role="button"
      title={text.pairing(game)}
      description={details}
      left={() => (
        <Text variant="titleMedium" style={styles.result}>
          {game.result === "ongoing" ? "–" : game.result}
        </Text>
      )}
      onPress={onPress}
      style={[styles.line, { borderColor }]}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  line: { borderBottomWidth: 1 },
  result: { minWidth: 40, alignSelf: "center", textAlign: "center" },
});
