import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider, Text } from "react-native-paper";

import { preferencesAtom, uiLanguageAtom } from "../../../atoms/settingsAtoms";
import { formatDate } from "../../../core/i18n/dates";
import { Button } from "../../../ui/Button";
import { Page } from "../../../ui/Page";
import { space } from "../../../ui/spacing";
import { BackupOutcome, BackupProgress } from "../components/BackupStatus";
import { useBackup } from "../hooks/useBackup";

export function SafekeepingScreen() {
  const { t } = useTranslation();
  const { lastBackupAt } = useAtomValue(preferencesAtom);
  const language = useAtomValue(uiLanguageAtom);
  const { backUp, restore, stop, busy, progress, outcome } = useBackup();

  const status = progress ? (
    <BackupProgress progress={progress} onStop={stop} />
  ) : (
    outcome && <BackupOutcome outcome={outcome} />
  );

  return (
    <Page footer={status} testID="backup-screen">
      <View style={styles.section}>
        <Text variant="titleMedium" role="heading" testID="backup-date">
          {lastBackupAt === null
            ? t("settings.neverBackedUp")
            : t("settings.lastBackup", {
                date: formatDate(lastBackupAt, language, "PPp"),
              })}
        </Text>
        <Text variant="bodyMedium">{t("backup.saveHelp")}</Text>
        <Button
          mode="contained"
          icon="cloud-upload-outline"
          disabled={busy}
          onPress={backUp}
          testID="backup-save"
        >
          {t("backup.save")}
        </Button>
      </View>
      <Divider />
      <View style={styles.section}>
        <Text variant="titleMedium" role="heading">
          {t("backup.restoreTitle")}
        </Text>
        <Text variant="bodyMedium">{t("backup.restoreHelp")}</Text>
        <Button
          mode="outlined"
          icon="cloud-download-outline"
          disabled={busy}
          onPress={restore}
          testID="backup-restore"
        >
          {t("backup.restore")}
        </Button>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ section: { gap: space.md } });
