import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import type { Side } from "../../../models/Side";
import { SideDisc } from "../../../ui/SideDisc";
import { space } from "../../../ui/spacing";
import { Note } from "./Note";

interface Props {
  title: string;
  side?: Side;
  figure: string;
  /** The parts of the bar, from the left; their sizes are relative. */
  bar: readonly { size: number; color: string }[];
  detail: string;
  testID?: string;
}

/** A name with its headline figure, a bar, and the numbers behind it. */
export const FigureRow = ({
  title,
  side,
  figure,
  bar,
  detail,
  testID,
}: Props) => (
  <View style={styles.row} testID={testID}>
    <View style={styles.head}>
      {side && <SideDisc side={side} />}
      <Text variant="bodyLarge" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <Text variant="titleMedium">{figure}</Text>
    </View>
    <View style={styles.bar}>
      {bar.map(
        ({ size, color }) =>
          size > 0 && (
            <View key={color} style={{ flex: size, backgroundColor: color }} />
          ),
      )}
    </View>
    <Note>{detail}</Note>
  </View>
);

const styles = StyleSheet.create({
  row: { gap: space.xs },
  head: { flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { flex: 1 },
  bar: { flexDirection: "row", height: 6, gap: 2 },
});
