import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar, Text } from "react-native-paper";

import { MAX_BACKUP_MB } from "../../../core/codes/backupFile";
import type { Progress } from "../../../core/library/Progress";
import { TALLIES } from "../../../core/library/restoring";
import { Button } from "../../../ui/Button";
import { space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import type { Outcome } from "../hooks/useBackup";

export function BackupProgress(props: { progress: Progress; onStop(): void }) {
  const { t } = useTranslation();
  const { stage, done, total } = props.progress;
  return (
    <View style={styles.column}>
      <Text variant="bodyLarge" testID="backup-progress">
        {t(`backup.stage.${stage}`)}
        {total > 0 && ` ${done} / ${total}`}
      </Text>
      <View style={styles.bar}>
        <ProgressBar
          key={stage}
          aria-label={t(`backup.stage.${stage}`)}
          indeterminate={total === 0}
          progress={total && done / total}
        />
      </View>
      <Button
        disabled={stage === "saving"}
        onPress={props.onStop}
        testID="backup-stop"
      >
        {t("common.cancel")}
      </Button>
    </View>
  );
}

export function BackupOutcome({ outcome }: { outcome: Outcome }) {
  const { t } = useTranslation();
  const colors = useColors();

  function lines(): string[] {
    if (outcome.type === "saved") return [t("backup.saved")];
    if (outcome.type === "failed") {
      return [t(`backup.problem.${outcome.problem}`, { limit: MAX_BACKUP_MB })];
    }
    const changes = TALLIES.filter((name) => outcome.tally[name] > 0).map(
      (name) => t(`backup.tally.${name}`, { count: outcome.tally[name] }),
    );
    return changes.length > 0 ? changes : [t("backup.nothingNew")];
  }

  return (
    <Text
      variant="bodyLarge"
      role="alert"
      style={outcome.type === "failed" && { color: colors.error }}
      testID="backup-outcome"
    >
      {lines().join("\n")}
    </Text>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.sm },
  bar: { height: space.xs },
});
