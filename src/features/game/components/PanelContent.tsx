import { useTranslation } from "react-i18next";

import type { Side } from "../../../models/Side";
import { MoveList } from "../../../ui/MoveList";
import { useDispatch, useLive } from "../hooks/useLive";
import { type PanelKind, useTable } from "../hooks/useTable";
import { ActionsPanel } from "./ActionsPanel";
import { Question } from "./Question";
import { ResultPicker } from "./ResultPicker";

interface Props {
  side: Side;
  kind: PanelKind;
  onCorrect(index: number): void;
}

function AllMoves({ onCorrect }: Pick<Props, "onCorrect">) {
  const moves = useLive((game) => game.moves);
  return (
    <MoveList
      moves={moves}
      current={moves.length - 1}
      onSelect={onCorrect}
      testID="game-move"
    />
  );
}

export function PanelContent({ side, kind, onCorrect }: Props) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { show, leave } = useTable();

  if (kind === "actions") return <ActionsPanel side={side} />;
  if (kind === "moves") return <AllMoves onCorrect={onCorrect} />;
  if (kind === "endGame") {
    return (
      <ResultPicker
        onPick={(ending) => dispatch({ type: "declare", ending })}
      />
    );
  }
  const confirm = {
    resign: () => dispatch({ type: "resign", side }),
    abandon: () => dispatch({ type: "abandon" }),
    leave,
  };
  return (
    <Question
      message={t(`game.ask.${kind}`)}
      action={t(`game.${kind}`)}
      onConfirm={confirm[kind]}
      onCancel={() => show(null)}
    />
  );
}
