import { useTranslation } from "react-i18next";
import { Linking, ScrollView, StyleSheet } from "react-native";
import { Dialog, Text } from "react-native-paper";

import { useNotices } from "../../../hooks/useNotices";
import type { Licence } from "../../../models/Licence";
import { Button } from "../../../ui/Button";
import { Prompt } from "../../../ui/Prompt";
import { space } from "../../../ui/spacing";

interface Props {
  work: Licence;
  onClose(): void;
}

export function LicenceDialog({ work, onClose }: Props) {
  const { t } = useTranslation();
  const { warn } = useNotices();
  const { name, licence, source, paragraphs } = work;
  const text = paragraphs.length
    ? paragraphs
    : [t("licences.noText", { licence })];

  return (
    <Prompt title={name} onDismiss={onClose}>
      <Dialog.ScrollArea style={styles.area}>
        <ScrollView contentContainerStyle={styles.text} testID="licence-text">
          {[source, ...text].map((paragraph, index) => (
            <Text key={index} variant="bodySmall" selectable>
              {paragraph}
            </Text>
          ))}
        </ScrollView>
      </Dialog.ScrollArea>
      <Dialog.Actions>
        <Button
          icon="open-in-new"
          onPress={() =>
            Linking.openURL(source).catch(() => warn(t("licences.noBrowser")))
          }
          testID="licence-source"
        >
          {t("licences.source")}
        </Button>
        <Button onPress={onClose} testID="licence-close">
          {t("common.close")}
        </Button>
      </Dialog.Actions>
    </Prompt>
  );
}

const styles = StyleSheet.create({
  area: { flexShrink: 1, paddingHorizontal: 0 },
  text: {
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    gap: space.sm,
  },
});
