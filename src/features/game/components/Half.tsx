import { useStore } from "jotai";
import { memo, useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { liveGameAtom } from "../../../atoms/gameAtoms";
import { isRecording } from "../../../core/scoresheet/record";
import type { Game } from "../../../models/Game";
import type { Side } from "../../../models/Side";
import { useColors } from "../../../ui/theme";
import { useDispatch, useLive } from "../hooks/useLive";
import { type PanelKind, useTable } from "../hooks/useTable";
import { boardLayout, digitsLayout } from "../logic/halfLayout";
import { wouldBeTwoAhead } from "../logic/halfState";
import { ClockFace } from "./ClockFace";
import { LastMoves } from "./LastMoves";
import { Offers } from "./Offers";
import { PanelContent } from "./PanelContent";
import { RecordingBoard } from "./RecordingBoard";
import { RecordPrompt } from "./RecordPrompt";

interface Props {
  side: Side;
  width: number;
  height: number;
  /** The far half, which faces the player across the table. */
  turned: boolean;
  boardOpen: boolean;
  panel: PanelKind | null;
}

/** One player's side of the table. */
export const Half = memo(
  ({ side, width, height, turned, boardOpen, panel }: Props) => {
    const colors = useColors();
    const store = useStore();
    const dispatch = useDispatch();
    const { show } = useTable();
    const recording = useLive(isRecording);

    const [picked, setPicked] = useState<number | null>(null);
    const stillThere = useLive(
      (game) => picked !== null && picked < game.moves.length,
    );
    if (picked !== null && !(stillThere && recording)) setPicked(null);
    const correcting = stillThere ? picked : null;

    // The offer lapses as soon as the scoresheet changes, which the missing press does too.
    const [refusedAt, setRefusedAt] = useState<Game["moves"] | null>(null);
    const offersResync = useLive(
      (game) => game.moves === refusedAt && wouldBeTwoAhead(game, side),
    );

    const showsBoard = recording && (boardOpen || correcting !== null);
    const compact = showsBoard || panel !== null;
    const layout = useMemo(
      () =>
        compact
          ? boardLayout(width, height)
          : digitsLayout(width, height, recording),
      [compact, width, height, recording],
    );

    const endCorrection = useCallback(() => setPicked(null), []);
    const onRefused = useCallback(
      () => setRefusedAt(store.get(liveGameAtom)?.moves ?? null),
      [store],
    );
    const onCorrect = useCallback(
      (index: number) => {
        setPicked((current) => (current === index ? null : index));
        if (panel) show(null);
      },
      [panel, show],
    );
    // A player who presses is playing again: whatever they had open gives way to the board.
    const onPress = useCallback(() => {
      dispatch({ type: "press", side });
      setPicked(null);
      if (panel) show(null);
    }, [dispatch, side, panel, show]);

    return (
      <View
        style={[{ width, height }, turned && styles.turned]}
        testID={`half-${side}`}
      >
        {showsBoard && layout.board && (
          <RecordingBoard
            {...{ side, correcting, onRefused }}
            rect={layout.board}
            onCorrected={endCorrection}
          />
        )}
        {recording && (
          <RecordPrompt {...{ side, correcting }} rect={layout.prompt} />
        )}
        <View style={[styles.place, layout.notes]}>
          {showsBoard && (
            <LastMoves
              {...{ side, correcting }}
              height={layout.notes.height}
              onSelect={onCorrect}
            />
          )}
          <Offers
            {...{ side, offersResync }}
            inStrip={!compact}
            onCancelCorrection={correcting === null ? undefined : endCorrection}
          />
        </View>
        <ClockFace side={side} rect={layout.clock} onPress={onPress} />
        {panel && (
          <View
            style={[
              styles.place,
              layout.panel,
              { backgroundColor: colors.elevation.level2 },
            ]}
          >
            <PanelContent side={side} kind={panel} onCorrect={onCorrect} />
          </View>
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  turned: { transform: [{ rotate: "180deg" }] },
  place: { position: "absolute" },
});
