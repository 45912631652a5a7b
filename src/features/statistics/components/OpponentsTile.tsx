import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, TouchableRipple } from "react-native-paper";

import {
  type OpponentTally,
  REGULAR_GAMES,
} from "../../../core/storage/statisticsReads";
import { space } from "../../../ui/spacing";
import { ShortList } from "./ShortList";
import { TallyRow } from "./TallyRow";
import { Tile } from "./Tile";

interface Props {
  regulars: OpponentTally[];
  onOpen(opponentId: string): void;
}

export function OpponentsTile({ regulars, onOpen }: Props) {
  const { t } = useTranslation();
  return (
    <Tile
      title={t("statistics.opponents")}
      empty={
        regulars.length === 0 &&
        t("statistics.empty.opponents", { games: REGULAR_GAMES })
      }
      testID="stats-opponents"
    >
      <ShortList items={regulars} testID="stats-opponents">
        {(opponent) => (
          <TouchableRipple
            key={opponent.id}
            role="button"
            onPress={() => onOpen(opponent.id)}
            testID="stats-opponent"
          >
            <View style={styles.row}>
              <View style={styles.fill}>
                <TallyRow title={opponent.name} tally={opponent} />
              </View>
              <Icon source="chevron-right" size={24} />
            </View>
          </TouchableRipple>
        )}
      </ShortList>
    </Tile>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  fill: { flex: 1 },
});
