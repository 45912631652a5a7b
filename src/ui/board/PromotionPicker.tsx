import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "react-native-paper";

import { pieceOf } from "../../core/scoresheet/placement";
import type { Side } from "../../models/Side";
import { corner, space, TOUCH_TARGET } from "../spacing";
import { BOARD_COLORS } from "../theme";
import { TouchButton } from "../TouchButton";
import { Piece } from "./Piece";

interface Props {
  side: Side;
  boardSize: number;
  onChoose(role: string): void;
  onCancel(): void;
}

const ROLES = ["q", "r", "b", "n"] as const;

export function PromotionPicker({
  side,
  boardSize,
  onChoose,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.veil}>
      <View style={styles.row}>
        {ROLES.map((role) => (
          <TouchButton
            key={role}
            label={t("board.promote", { piece: t(`piece.${side}.${role}`) })}
            onPress={() => onChoose(role)}
            style={styles.choice}
            testID={`promote-${role}`}
          >
            <Piece code={pieceOf(side, role)} size={boardSize * 0.21} />
          </TouchButton>
        ))}
      </View>
      <TouchButton
        label={t("common.cancel")}
        onPress={onCancel}
        style={styles.choice}
        testID="promote-cancel"
      >
        <Icon source="close" size={24} color={BOARD_COLORS.coordinate} />
      </TouchButton>
    </View>
  );
}

const styles = StyleSheet.create({
  veil: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    backgroundColor: BOARD_COLORS.veil,
  },
  row: { flexDirection: "row", gap: space.xs },
  choice: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.md,
    backgroundColor: BOARD_COLORS.light,
  },
});
