import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Dialog, Text } from "react-native-paper";

import { Button } from "./Button";
import { Prompt } from "./Prompt";

interface Props {
  title: string;
  message: string;
  action: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Shown for as long as it is rendered. */
export function ConfirmDialog({
  title,
  message,
  action,
  onConfirm,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  return (
    <Prompt title={title} onDismiss={onCancel}>
      <Dialog.Content>
        <Text variant="bodyMedium">{message}</Text>
      </Dialog.Content>
      <Dialog.Actions style={styles.actions}>
        <Button onPress={onCancel} testID="cancel">
          {t("common.cancel")}
        </Button>
        <Button onPress={onConfirm} testID="confirm">
          {action}
        </Button>
      </Dialog.Actions>
    </Prompt>
  );
}

const styles = StyleSheet.create({ actions: { flexWrap: "wrap" } });
