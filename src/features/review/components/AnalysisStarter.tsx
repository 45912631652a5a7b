import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar, Text } from "react-native-paper";

import type { Game } from "../../../models/Game";
import { Button } from "../../../ui/Button";
import { PremiumGate } from "../../../ui/PremiumGate";
import { space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { useAnalysis } from "../hooks/useAnalysis";

/** Starts, follows, cancels and resumes the analysis of a game that has no finished one. */
export function AnalysisStarter({ game }: { game: Game }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { progress, problem, clockRunning, start, cancel } = useAnalysis(game);

  if (progress !== null) {
    const label = t("analysis.progress", {
      percent: Math.floor(100 * progress),
    });
    return (
      <View style={styles.row}>
        <View style={[styles.column, styles.grow]}>
          <Text variant="bodyMedium" testID="review-progress">
            {label}
          </Text>
          <View>
            <ProgressBar animatedValue={progress} aria-label={label} />
          </View>
        </View>
        <Button onPress={cancel} testID="review-cancel">
          {t("common.cancel")}
        </Button>
      </View>
    );
  }

  const begun = game.moves.some((move) => move.evalCp !== null);
  const failure = problem ?? (game.analysisStatus === "failed" && "earlier");
  const action = begun ? "analysis.resume" : "analysis.start";
  return (
    <PremiumGate>
      <View style={styles.column}>
        {failure && (
          <Text
            role="alert"
            style={{ color: colors.error }}
            testID="review-analysis-failed"
          >
            {t(`analysis.problem.${failure}`)}
          </Text>
        )}
        {clockRunning && <Text>{t("analysis.clockRunning")}</Text>}
        <Button
          mode="contained"
          icon="chart-line"
          disabled={clockRunning}
          onPress={start}
          testID="review-analyze"
        >
          {t(failure ? "common.retry" : action)}
        </Button>
      </View>
    </PremiumGate>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  column: { gap: space.sm },
  grow: { flex: 1 },
});
