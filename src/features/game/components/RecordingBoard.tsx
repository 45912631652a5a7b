import { useAtomValue, useStore } from "jotai";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { liveGameAtom } from "../../../atoms/gameAtoms";
import { preferencesAtom } from "../../../atoms/settingsAtoms";
import { START_FEN } from "../../../core/scoresheet/placement";
import { movesLostBy } from "../../../core/scoresheet/record";
import { holdsOwnPiece } from "../../../core/scoresheet/tap";
import type { Side } from "../../../models/Side";
import { MoveEntry } from "../../../ui/board/MoveEntry";
import { useColors } from "../../../ui/theme";
import { useDispatch, useLive } from "../hooks/useLive";
import type { Rect } from "../logic/halfLayout";
import { mayRecord } from "../logic/halfState";
import { Question } from "./Question";

interface Props {
  side: Side;
  rect: Rect;
  correcting: number | null;
  onCorrected(): void;
  /** The player reached for a piece that they may not record yet. */
  onRefused(): void;
}

export const RecordingBoard = memo(
  ({ side, rect, correcting, onCorrected, onRefused }: Props) => {
    const { t } = useTranslation();
    const colors = useColors();
    const store = useStore();
    const dispatch = useDispatch();
    const { quickEntry } = useAtomValue(preferencesAtom);
    const lastMove = useLive(
      (game) => game.moves[(correcting ?? game.moves.length) - 1],
    );
    const enabled = useLive(
      (game) => correcting !== null || mayRecord(game, side),
    );
    const [costly, setCostly] = useState<{
      index: number;
      uci: string;
      lost: number;
    } | null>(null);
    const fen = lastMove?.fenAfter ?? START_FEN;
    if (costly && costly.index !== correcting) setCostly(null);

    function correct(index: number, uci: string) {
      dispatch({ type: "correct", index, uci });
      onCorrected();
    }

    function onMove(uci: string) {
      if (correcting === null) return dispatch({ type: "record", uci });
      const game = store.get(liveGameAtom);
      const lost = game ? movesLostBy(game, correcting, uci) : 0;
      if (lost > 0) setCostly({ index: correcting, uci, lost });
      else correct(correcting, uci);
    }

    return (
      <View style={[styles.place, rect]}>
        <MoveEntry
          {...{ fen, lastMove, enabled, quickEntry, onMove }}
          id={side}
          orientation={side}
          size={rect.width}
          onRefused={(square) =>
            (quickEntry || holdsOwnPiece(fen, square)) && onRefused()
          }
        />
        {costly && (
          <View
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: colors.elevation.level2 },
            ]}
          >
            <Question
              message={t("scoresheet.dropLater", { count: costly.lost })}
              action={t("scoresheet.correct")}
              onConfirm={() => correct(costly.index, costly.uci)}
              onCancel={onCorrected}
            />
          </View>
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({ place: { position: "absolute" } });
