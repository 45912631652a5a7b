import { useCallback, useLayoutEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import { isPromotion } from "../../core/scoresheet/legalMoves";
import {
  placementOf,
  type Square,
  turnOf,
} from "../../core/scoresheet/placement";
import {
  type BoardPoint,
  centreOf,
  resolveTap,
  type Selection,
  squareUnder,
  targetAt,
} from "../../core/scoresheet/tap";
import { type Finger, Touches } from "../Touches";
import { Board, type BoardProps } from "./Board";
import { DraggedPiece, type DragLayer } from "./DraggedPiece";
import { pointAt } from "./geometry";
import { PromotionPicker } from "./PromotionPicker";

interface Props extends BoardProps {
  onMove(uci: string): void;
  enabled?: boolean;
  quickEntry?: boolean;
  /** A touch on the board while it is not enabled. */
  onRefused?(square: Square): void;
}

/** A move half entered. It holds only for the position that it was begun in. */
interface Draft {
  fen: string;
  selection: Selection;
  promotingOn?: Square;
}

interface Grip {
  start: Finger;
  dragging: boolean;
  /** The piece was already selected, so a plain tap on it is decided at the release. */
  again: boolean;
}

/** The board, taking legal moves by two taps or a drag. Taps act at touch-down. */
export function MoveEntry(props: Props) {
  const {
    onMove,
    enabled = true,
    quickEntry = false,
    onRefused,
    ...board
  } = props;
  const { fen, size } = board;
  const { t } = useTranslation();
  const [shown, setShown] = useState<Draft | null>(null);
  // Two touches can arrive before React renders, so the handlers read the draft from here.
  const latest = useRef(shown);
  const grip = useRef<Grip | null>(null);
  const dragLayer = useRef<DragLayer>(null);

  const current = (draft: Draft | null) =>
    enabled && draft?.fen === fen ? draft : null;
  const setDraft = (draft: Draft | null) => setShown((latest.current = draft));

  function play(selection: Selection, to: Square) {
    if (isPromotion(fen, selection.from, to)) {
      setDraft({ fen, selection, promotingOn: to });
    } else finish(selection.from + to);
  }

  function finish(uci: string) {
    setDraft(null);
    onMove(uci);
  }

  function tap(point: BoardPoint) {
    const square = squareUnder(point);
    if (!enabled) return square && onRefused?.(square);
    const selection = current(latest.current)?.selection ?? null;
    const result = resolveTap(fen, selection, point, quickEntry);
    if (result.type === "move") {
      play({ from: result.from, targets: [] }, result.to);
    } else {
      setDraft(
        result.type === "select" ? { fen, selection: result.selection } : null,
      );
    }
  }

  function onDown(finger: Finger) {
    const point = pointAt(finger, board);
    const held = () => {
      const draft = current(latest.current);
      return (
        !!draft &&
        !draft.promotingOn &&
        draft.selection.from === squareUnder(point)
      );
    };
    const again = held();
    if (!again) tap(point);
    release();
    if (held()) grip.current = { start: finger, dragging: false, again };
  }

  function onDrag({ id, x, y }: Finger) {
    const held = grip.current;
    const from = current(latest.current)?.selection.from;
    const code = from && placementOf(fen).get(from);
    if (held?.start.id !== id || !code) return;
    // Half a square: a hurried tap slides a little, and must not become a move.
    held.dragging ||=
      Math.hypot(x - held.start.x, y - held.start.y) > size / 16;
    if (held.dragging) dragLayer.current?.show({ code, x, y });
  }

  function onUp(finger: Finger) {
    const held = grip.current;
    const selection = current(latest.current)?.selection;
    if (held?.start.id !== finger.id) return;
    release();
    if (!selection) return;
    const point = pointAt(finger, board);
    if (!held.dragging) return held.again && tap(pointAt(held.start, board));
    const putBack = squareUnder(point) === selection.from;
    const to = !putBack && targetAt(fen, selection, point);
    if (to) play(selection, to);
  }

  function release() {
    if (grip.current?.dragging) dragLayer.current?.show(null);
    grip.current = null;
  }

  const latestTap = useRef(tap);
  useLayoutEffect(() => {
    latestTap.current = tap;
  });
  const onActivate = useCallback(
    (square: Square) => {
      latestTap.current(centreOf(square));
      // A screen reader cannot see the lit squares.
      const targets = latest.current?.selection.targets.join(", ");
      if (targets !== undefined) {
        AccessibilityInfo.announceForAccessibility(
          targets ? t("board.targets", { targets }) : t("board.noTargets"),
        );
      }
    },
    [t],
  );

  const draft = current(shown);
  return (
    <View style={{ width: size, height: size }}>
      <Touches onDown={onDown} onMove={onDrag} onUp={onUp} onCancel={release}>
        <View>
          <Board
            {...board}
            selection={draft?.selection}
            onActivate={onActivate}
          />
        </View>
      </Touches>
      <DraggedPiece size={size / 5} ref={dragLayer} />
      {draft?.promotingOn && (
        <PromotionPicker
          side={turnOf(fen)}
          boardSize={size}
          onChoose={(role) =>
            finish(draft.selection.from + draft.promotingOn + role)
          }
          onCancel={() => setDraft(null)}
        />
      )}
    </View>
  );
}
