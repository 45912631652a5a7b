import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { OutlinedCard } from "../../../ui/OutlinedCard";
import { space } from "../../../ui/spacing";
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
  return (
    <OutlinedCard style={styles.tile} testID={testID}>
      <View style={styles.head}>
        <Text variant="titleMedium" role="heading" style={styles.title}>
          {title}
        </Text>
        {!empty && summary && <Note>{summary}</Note>}
      </View>
      {empty ? <Note testID={`${testID}-empty`}>{empty}</Note> : children}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: space.lg,
    gap: space.md,
  },
  head: { flexDirection: "row", alignItems: "baseline", gap: space.sm },
  title: { flex: 1 },
});
