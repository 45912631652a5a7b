import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import type { GameEvent } from "../../../core/scoresheet/play";
import { backlog, isRecording } from "../../../core/scoresheet/record";
import { otherSide, type Side } from "../../../models/Side";
import { space } from "../../../ui/spacing";
import { useDispatch, useLive } from "../hooks/useLive";
import { type PanelKind, useTable } from "../hooks/useTable";
import { Key } from "./Key";
import { TimeKeys } from "./TimeKeys";

interface Action {
  id: string;
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export function ActionsPanel({ side }: { side: Side }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { show } = useTable();
  const game = useLive((live) => live);
  const recording = isRecording(game);

  const send = (event: GameEvent) => () => {
    show(null);
    dispatch(event);
  };
  const open = (kind: PanelKind) => () => show({ side, kind });

  const actions: (Action | false)[] = [
    {
      id: "undo",
      label: t("game.undo"),
      onPress: send({ type: "undo" }),
      disabled: game.presses.length + game.moves.length === 0,
    },
    {
      id: "switch-sides",
      label: t("game.switchSides"),
      onPress: send({ type: "switchSides" }),
    },
    {
      id: "offer-draw",
      label: t("game.offerDraw"),
      onPress: send({ type: "offerDraw", side }),
    },
    { id: "resign", label: t("game.resign"), onPress: open("resign") },
    recording
      ? {
          id: "resync",
          label: t("scoresheet.upToDate"),
          onPress: send({ type: "resync" }),
          disabled: backlog(game) === 0,
        }
      : { id: "end", label: t("game.endGame"), onPress: open("endGame") },
    game.mode === "record" && {
      id: recording ? "stop-recording" : "resume-recording",
      label: t(recording ? "game.stopRecording" : "game.resumeRecording"),
      onPress: send({ type: "setRecording", on: !recording }),
    },
    recording && {
      id: "all-moves",
      label: t("game.allMoves"),
      onPress: open("moves"),
      disabled: game.moves.length === 0,
    },
    { id: "abandon", label: t("game.abandon"), onPress: open("abandon") },
  ];

  // With the clock running, the players want their boards back; in a pause they may go on adjusting.
  const onAdjusted = () => game.status === "active" && show(null);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <TimeKeys side={side} onAdjusted={onAdjusted} />
      <TimeKeys side={otherSide(side)} onAdjusted={onAdjusted} />
      <View style={styles.grid}>
        {actions.map(
          (action) =>
            action && (
              <Key
                key={action.id}
                {...action}
                style={styles.action}
                testID={`game-${action.id}`}
              />
            ),
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: space.xs,
    padding: space.xs,
  },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  action: { flexGrow: 1, flexBasis: "45%" },
});
