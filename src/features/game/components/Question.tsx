import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { Key } from "./Key";
import { Label } from "./Label";

interface Props {
  message: string;
  action: string;
  onConfirm(): void;
  onCancel(): void;
}

/** A confirmation inside one half: it faces its player and leaves both clocks in play. */
export function Question({ message, action, onConfirm, onCancel }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.box} role="alert">
      <Label
        size={17}
        numberOfLines={6}
        color={colors.onSurface}
        style={styles.message}
      >
        {message}
      </Label>
      <Key tone="filled" label={action} onPress={onConfirm} testID="confirm" />
      <Key label={t("common.cancel")} onPress={onCancel} testID="cancel" />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: "center", gap: space.sm, padding: space.lg },
  message: { textAlign: "center", marginBottom: space.sm },
});
