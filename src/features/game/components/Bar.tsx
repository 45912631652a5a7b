import { useAtomValue } from "jotai";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { saveFailingAtom } from "../../../atoms/libraryAtoms";
import { canResume } from "../../../core/scoresheet/play";
import { type BySide, otherSide, type Side } from "../../../models/Side";
import { space, TOUCH_TARGET } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { useDispatch, useLive } from "../hooks/useLive";
import { type OpenPanel, useTable } from "../hooks/useTable";
import { Key } from "./Key";
import { Label } from "./Label";

export const BAR_HEIGHT = TOUCH_TARGET + space.xs;

interface Props {
  /** The side in the lower half. */
  near: Side;
  panel: OpenPanel | null;
  /** Which boards are open, where players may open and close them. */
  boards: BySide<boolean> | null;
  onToggleBoard(side: Side): void;
}

/** Between the halves, so at the top for both players. Each has their own keys at their right hand. */
export const Bar = memo(({ near, panel, boards, onToggleBoard }: Props) => {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useDispatch();
  const { show } = useTable();
  const paused = useLive((game) => game.status === "paused");
  const resumable = useLive(canResume);
  const saveFailing = useAtomValue(saveFailingAtom);

  const keysOf = (side: Side) => {
    const open = panel?.side === side;
    return (
      <View style={[styles.keys, side !== near && styles.turned]}>
        {boards && (
          <Key
            icon="checkerboard"
            label={t(boards[side] ? "game.hideBoard" : "game.showBoard")}
            onPress={() => onToggleBoard(side)}
            style={styles.wide}
            testID={`game-board-${side}`}
          />
        )}
        <Key
          icon={open ? "close" : "dots-horizontal"}
          text={null}
          tone={open ? "filled" : "tonal"}
          label={t(open ? "common.close" : `game.actions.${side}`)}
          onPress={() => show(open ? null : { side, kind: "actions" })}
          style={styles.wide}
          testID={`game-actions-${side}`}
        />
      </View>
    );
  };

  return (
    <View style={styles.bar}>
      {keysOf(otherSide(near))}
      <View style={styles.keys}>
        <Key
          icon="home-outline"
          text={null}
          tone="plain"
          label={t("common.home")}
          onPress={() => show({ side: near, kind: "leave" })}
          style={styles.flank}
          testID="game-home"
        />
        <Key
          icon={paused ? "play" : "pause"}
          text={null}
          tone={paused ? "filled" : "tonal"}
          label={t(paused ? "game.resume" : "game.pause")}
          disabled={paused && !resumable}
          onPress={() => {
            dispatch({ type: paused ? "resume" : "pause" });
            if (paused) show(null);
          }}
          style={styles.pause}
          testID={paused ? "game-resume" : "game-pause"}
        />
        <View style={styles.flank} aria-live="polite">
          {saveFailing && (
            <Label
              bold
              size={11}
              numberOfLines={3}
              color={colors.error}
              testID="game-save-failing"
            >
              {t("game.notSaved")}
            </Label>
          )}
        </View>
      </View>
      {keysOf(near)}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    height: BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: space.xs,
  },
  keys: { flexDirection: "row", alignItems: "center", gap: space.xs },
  turned: { transform: [{ rotate: "180deg" }] },
  wide: { paddingHorizontal: space.md },
  pause: { width: 80 },
  flank: { width: 56 },
});
