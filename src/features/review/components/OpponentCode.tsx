import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Modal, Portal } from "react-native-paper";

import type { Game } from "../../../models/Game";
import { Button } from "../../../ui/Button";
import { HandoverCode } from "../../../ui/HandoverCode";
import { corner, space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";

/** The code opens over the screen, because it needs more room than the board leaves. */
export function OpponentCode({ game }: { game: Game }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button icon="qrcode" onPress={() => setOpen(true)} testID="review-code">
        {t("review.code")}
      </Button>
      {open && (
        <Portal>
          <Modal
            visible
            onDismiss={close}
            overlayAccessibilityLabel={t("common.close")}
            contentContainerStyle={[
              styles.sheet,
              { backgroundColor: colors.surface },
            ]}
          >
            <ScrollView contentContainerStyle={styles.content}>
              <HandoverCode game={game} testID="review-qr" />
              <Button onPress={close} testID="review-code-close">
                {t("common.close")}
              </Button>
            </ScrollView>
          </Modal>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 520,
    maxHeight: "100%",
    borderRadius: corner.md,
  },
  content: { padding: space.lg, gap: space.sm },
});
