import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { corner, space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { Note } from "./Note";

interface Props {
  title: string;
  /** Shown beside the title. */
  summary?: string;
  /** Shown in place of the summary and the children, when there is nothing to show. */
  empty: string | false;
  children: ReactNode;
  testID: string;
}

export function Tile({ title, summary, empty, children, testID }: Props) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        {
          backgroundColor: colors.elevation.level1,
          borderColor: colors.outlineVariant,
        },
      ]}
      testID={testID}
    >
      <View style={styles.head}>
        <Text variant="titleMedium" role="heading" style={styles.title}>
          {title}
        </Text>
        {!empty && summary && <Note>{summary}</Note>}
      </View>
      {empty ? <Note testID={`${testID}-empty`}>{empty}</Note> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderWidth: 1,
    borderRadius: corner.md,
    padding: space.lg,
    gap: space.md,
  },
  head: { flexDirection: "row", alignItems: "baseline", gap: space.sm },
  title: { flex: 1 },
});
