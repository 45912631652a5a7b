import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { accuracyOf } from "../../../core/analysis/winChance";
import type { Move } from "../../../models/Game";
import { SIDES } from "../../../models/Side";
import { space } from "../../../ui/spacing";

export const Accuracies = memo(({ moves }: { moves: readonly Move[] }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="titleSmall" style={styles.grow}>
        {t("analysis.accuracy")}
      </Text>
      {SIDES.map((side) => {
        const accuracy = accuracyOf(moves, side);
        const shown =
          accuracy === null
            ? "–"
            : t("analysis.percent", { percent: Math.round(accuracy) });
        return (
          <View key={side} style={styles.side}>
            <Text variant="bodyMedium">{t(`side.${side}`)}</Text>
            <Text variant="titleMedium" testID={`review-accuracy-${side}`}>
              {shown}
            </Text>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.lg,
  },
  side: { flexDirection: "row", alignItems: "center", gap: space.xs },
  grow: { flexGrow: 1 },
});
