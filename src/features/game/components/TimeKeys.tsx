import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { canAdjust } from "../../../core/scoresheet/play";
import type { Side } from "../../../models/Side";
import { MINUTE, SECOND } from "../../../models/TimeControl";
import { SideDisc } from "../../../ui/SideDisc";
import { space } from "../../../ui/spacing";
import { useDispatch, useLive } from "../hooks/useLive";
import { Key } from "./Key";

const STEPS = [
  { id: "add-minute", ms: MINUTE },
  { id: "add-seconds", ms: 10 * SECOND },
  { id: "remove-seconds", ms: -10 * SECOND },
  { id: "remove-minute", ms: -MINUTE },
] as const;

interface Props {
  /** Whose time the keys change. */
  side: Side;
  onAdjusted(): void;
}

export function TimeKeys({ side, onAdjusted }: Props) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const game = useLive((live) => live);
  return (
    <View style={styles.row}>
      <SideDisc side={side} size={18} />
      {STEPS.filter(({ ms }) => ms > 0 || game.status === "paused").map(
        ({ id, ms }) => (
          <Key
            key={id}
            label={`${t(`side.${side}`)}: ${t(`game.adjust.${id}`)}`}
            text={t(`game.adjust.${id}`)}
            disabled={!canAdjust(game, side, ms)}
            onPress={() => {
              dispatch({ type: "adjustTime", side, ms });
              onAdjusted();
            }}
            style={styles.key}
            testID={`${id}-${side}`}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.xs },
  key: { flex: 1, paddingHorizontal: 0 },
});
