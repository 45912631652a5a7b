import { StyleSheet, View, type ViewProps } from "react-native";

import { corner } from "./spacing";
import { useColors } from "./theme";

export function OutlinedCard({ style, ...view }: ViewProps) {
  const { elevation, outlineVariant } = useColors();
  const colors = {
    backgroundColor: elevation.level1,
    borderColor: outlineVariant,
  };
  return <View {...view} style={[styles.card, colors, style]} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: corner.md },
});
