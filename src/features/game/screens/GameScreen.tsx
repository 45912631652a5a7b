import { usePreventRemove } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useCallback, useEffect, useMemo, useState } from "react";
import {
  type LayoutRectangle,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { hideMessage } from "react-native-flash-message";
import { SafeAreaView } from "react-native-safe-area-context";

import { deviceAtom } from "../../../atoms/deviceAtoms";
import { preferencesAtom } from "../../../atoms/settingsAtoms";
import { isRecording } from "../../../core/scoresheet/record";
import { isInProgress } from "../../../models/Game";
import { otherSide, type Side } from "../../../models/Side";
import type { ScreenProps } from "../../../ui/routes";
import { isTablet } from "../../../ui/spacing";
import { Bar, BAR_HEIGHT } from "../components/Bar";
import { Half } from "../components/Half";
import { useDispatch, useLive } from "../hooks/useLive";
import { type OpenPanel, TableContext } from "../hooks/useTable";

/** A hand already on its way to the clock lands here, not on a button of the next screen. */
const LINGER_MS = 700;

export function GameScreen({ navigation }: ScreenProps<"Game">) {
  const dispatch = useDispatch();
  const { wakeLock, feedback } = useAtomValue(deviceAtom);
  const { clickSound, warningSound } = useAtomValue(preferencesAtom);
  const tablet = isTablet(useWindowDimensions());
  const gameId = useLive((game) => game.id);
  const near = useLive((game): Side => (game.whiteOnTop ? "black" : "white"));
  const recording = useLive(isRecording);
  const over = useLive((game) => !isInProgress(game) && game.status);

  const [area, setArea] = useState<LayoutRectangle | null>(null);
  const [panel, show] = useState<OpenPanel | null>(null);
  const [boards, setBoards] = useState({ white: false, black: false });
  const [leaving, setLeaving] = useState(false);

  useEffect(() => {
    // A notice from the last screen would lie over the far clock.
    hideMessage();
    wakeLock.hold();
    return () => {
      wakeLock.release();
      // No clock runs where it cannot be pressed.
      dispatch({ type: "pause" });
    };
  }, [wakeLock, dispatch]);

  useEffect(() => {
    if (clickSound || warningSound) feedback.prepareTones();
  }, [feedback, clickSound, warningSound]);

  usePreventRemove(!over && !leaving, () =>
    show({ side: near, kind: "leave" }),
  );

  useEffect(() => {
    if (leaving || over === "abandoned") return navigation.popToTop();
    if (!over) return;
    const timer = setTimeout(
      () => navigation.replace("GameEnd", { gameId }),
      LINGER_MS,
    );
    return () => clearTimeout(timer);
  }, [leaving, over, gameId, navigation]);

  const table = useMemo(
    () => ({
      show,
      leave() {
        dispatch({ type: "pause" });
        setLeaving(true);
      },
    }),
    [dispatch],
  );
  const onToggleBoard = useCallback(
    (side: Side) => setBoards((open) => ({ ...open, [side]: !open[side] })),
    [],
  );

  const half = (side: Side, { width, height }: LayoutRectangle) => (
    <Half
      key={side}
      side={side}
      width={width}
      height={(height - BAR_HEIGHT) / 2}
      turned={side !== near}
      boardOpen={!tablet || boards[side]}
      panel={!over && panel?.side === side ? panel.kind : null}
    />
  );

  return (
    <SafeAreaView style={styles.fill}>
      <View
        style={styles.table}
        onLayout={(event) => setArea(event.nativeEvent.layout)}
        testID="game-table"
      >
        {area && (
          <TableContext value={table}>
            {half(otherSide(near), area)}
            <Bar
              {...{ near, panel, onToggleBoard }}
              boards={tablet && recording ? boards : null}
            />
            {half(near, area)}
          </TableContext>
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  table: { flex: 1, overflow: "hidden" },
});
