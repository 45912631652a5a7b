import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Dialog } from "react-native-paper";

import {
  type Game,
  nameOf,
  USER_COLORS,
  type UserColor,
} from "../../../models/Game";
import { Button } from "../../../ui/Button";
import { Prompt } from "../../../ui/Prompt";
import { space } from "../../../ui/spacing";

interface Props {
  game: Game;
  onChoose(side: UserColor): void;
  onCancel(): void;
}

/** For a code from a device that played neither side, such as a club's clock. */
export function SideQuestion({ game, onChoose, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <Prompt title={t("handover.whichSide")} onDismiss={onCancel}>
      <Dialog.Content style={styles.choices}>
        {USER_COLORS.map((side) => (
          <Button
            key={side}
            mode="outlined"
            labelStyle={styles.label}
            onPress={() => onChoose(side)}
            testID={`scan-side-${side}`}
          >
            {[t(`side.${side}`), side !== "none" && nameOf(game, side)]
              .filter(Boolean)
              .join(" · ")}
          </Button>
        ))}
      </Dialog.Content>
      <Dialog.Actions>
        <Button onPress={onCancel} testID="cancel">
          {t("common.cancel")}
        </Button>
      </Dialog.Actions>
    </Prompt>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm },
  label: { paddingHorizontal: space.md },
});
