import { useAtom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Divider, List } from "react-native-paper";

import { preferencesAtom, uiLanguageAtom } from "../../../atoms/settingsAtoms";
import { formatDate } from "../../../core/i18n/dates";
import { localizeSan } from "../../../core/notation/notation";
import { useAccess } from "../../../hooks/useAccess";
import { useNotices } from "../../../hooks/useNotices";
import { MAX_NAME } from "../../../models/Game";
import type { Settings } from "../../../models/Settings";
import { Field } from "../../../ui/Field";
import { Page } from "../../../ui/Page";
import type { ScreenProps } from "../../../ui/routes";
import { space } from "../../../ui/spacing";
import { SwitchRow } from "../../../ui/SwitchRow";
import { LanguageRow } from "../components/LanguageRow";
import { LinkRow } from "../components/LinkRow";

const SWITCH_ICONS = {
  voiceOn: "account-voice",
  vibration: "vibrate",
  clickSound: "volume-medium",
  warningSound: "bell-outline",
  quickEntry: "gesture-tap",
} as const;

export function PreferencesScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  const { warn } = useNotices();
  const { premium, freeGames } = useAccess();
  const language = useAtomValue(uiLanguageAtom);
  const [settings, write] = useAtom(preferencesAtom);
  const change = (part: Partial<Settings>) =>
    write(part).catch(() => warn(t("errors.save")));

  const toggle = (key: keyof typeof SWITCH_ICONS) => (
    <SwitchRow
      title={t(`settings.${key}`)}
      description={t(`settings.${key}Help`)}
      icon={SWITCH_ICONS[key]}
      value={settings[key]}
      onChange={(on) => change({ [key]: on })}
      style={styles.switch}
      testID={`settings-${key}`}
    />
  );
  const link = (
    route: "Account" | "Premium" | "Backup" | "About" | "Licences",
    icon: string,
    description?: string,
  ) => (
    <LinkRow
      {...{ icon, description }}
      title={t(`title.${route}`)}
      onPress={() => navigation.navigate(route)}
      testID={`settings-${route.toLowerCase()}`}
    />
  );

  return (
    <Page flush testID="settings-screen">
      <List.Section title={t("settings.general")}>
        <Field
          label={t("settings.myName")}
          value={settings.myName}
          onChangeText={(myName) => change({ myName })}
          maxLength={MAX_NAME}
          autoCapitalize="words"
          style={styles.name}
          testID="settings-my-name"
        />
        <LanguageRow
          title={t("settings.language")}
          icon="translate"
          automatic={t("settings.sameAsDevice")}
          value={settings.uiLanguage}
          onChange={(uiLanguage) => change({ uiLanguage })}
          testID="settings-language"
        />
        <LanguageRow
          title={t("settings.notation")}
          icon="chess-knight"
          automatic={t("settings.sameAsApp")}
          example={(choice) => localizeSan("K Q R B N", choice)}
          value={settings.notationLanguage}
          onChange={(notationLanguage) => change({ notationLanguage })}
          testID="settings-notation"
        />
        {toggle("voiceOn")}
      </List.Section>
      <Divider />
      <List.Section title={t("settings.clock")}>
        {toggle("vibration")}
        {toggle("clickSound")}
        {toggle("warningSound")}
        {toggle("quickEntry")}
      </List.Section>
      <Divider />
      <List.Section title={t("settings.data")}>
        {link("Account", "account-outline", t("settings.accountHelp"))}
        {link(
          "Premium",
          "star-outline",
          premium
            ? t("home.premium")
            : t("home.freeGames", { count: freeGames }),
        )}
        {link(
          "Backup",
          "cloud-upload-outline",
          settings.lastBackupAt === null
            ? t("settings.neverBackedUp")
            : t("settings.lastBackup", {
                date: formatDate(settings.lastBackupAt, language),
              }),
        )}
      </List.Section>
      <Divider />
      <List.Section>
        {link("About", "information-outline")}
        {link("Licences", "file-document-outline")}
      </List.Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  name: { marginHorizontal: space.lg, marginBottom: space.sm },
  switch: { paddingLeft: space.lg, paddingRight: space.xl },
});
