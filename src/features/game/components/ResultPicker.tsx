import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import {
  type Ending,
  FINAL_RESULTS,
  type FinalResult,
} from "../../../models/Game";
import { space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { Key } from "./Key";
import { Label } from "./Label";

const WIN_CAUSES = ["mate", "resign", "flag"] as const;
const DRAW_CAUSES = [
  "agreement",
  "stalemate",
  "repetition",
  "fiftyMove",
  "insufficient",
] as const;

/** The result, then its cause. */
export function ResultPicker({ onPick }: { onPick(ending: Ending): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [result, setResult] = useState<FinalResult | null>(null);
  const causes = result === "½-½" ? DRAW_CAUSES : WIN_CAUSES;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Label size={15} color={colors.onSurface} numberOfLines={2}>
        {t("game.pickResult")}
      </Label>
      <View style={styles.grid}>
        {FINAL_RESULTS.map((choice) => (
          <Key
            key={choice}
            label={choice}
            tone={choice === result ? "filled" : "tonal"}
            onPress={() => setResult(choice)}
            style={styles.result}
            testID={`result-${choice}`}
          />
        ))}
      </View>
      {result && (
        <View style={styles.grid}>
          {causes.map((termination) => (
            <Key
              key={termination}
              label={t(`cause.${termination}`)}
              onPress={() => onPick({ result, termination })}
              style={styles.cause}
              testID={`cause-${termination}`}
            />
          ))}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, padding: space.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  result: { flex: 1 },
  cause: { flexGrow: 1, flexBasis: "45%" },
});
