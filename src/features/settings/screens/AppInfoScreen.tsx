import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider, List, Text } from "react-native-paper";

import manifest from "../../../../package.json";
import { Page } from "../../../ui/Page";
import { useStack } from "../../../ui/routes";
import { space } from "../../../ui/spacing";
import { LinkRow } from "../components/LinkRow";

const NOTES = [
  { key: "paper", icon: "file-edit-outline" },
  { key: "data", icon: "cellphone" },
] as const;

export function AppInfoScreen() {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <Page flush testID="about-screen">
      <View style={styles.head}>
        <Text variant="headlineSmall" role="heading">
          {t("about.name")}
        </Text>
        <Text variant="bodyMedium" testID="about-version">
          {t("about.version", { version: manifest.version })}
        </Text>
      </View>
      <Divider />
      {NOTES.map(({ key, icon }) => (
        <List.Item
          key={key}
          title={t(`about.${key}`)}
          titleNumberOfLines={0}
          description={t(`about.${key}Help`)}
          descriptionNumberOfLines={0}
          left={(props) => <List.Icon {...props} icon={icon} />}
          testID={`about-${key}`}
        />
      ))}
      <Divider />
      <LinkRow
        title={t("title.Licences")}
        description={t("about.credits")}
        icon="file-document-outline"
        onPress={() => stack.navigate("Licences")}
        testID="about-licences"
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  head: { padding: space.lg, gap: space.xs },
});
