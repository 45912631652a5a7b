import type { Tally } from "../../../core/storage/statisticsReads";
import type { Side } from "../../../models/Side";
import { useOutcomeColors } from "../hooks/useOutcomeColors";
import { useTallyText } from "../hooks/useTallyText";
import { OUTCOMES } from "../logic/tally";
import { FigureRow } from "./FigureRow";

interface Props {
  title: string;
  side?: Side;
  tally: Tally;
  testID?: string;
}

export function TallyRow({ tally, ...row }: Props) {
  const text = useTallyText();
  const colors = useOutcomeColors();
  return (
    <FigureRow
      {...row}
      figure={text.score(tally)}
      bar={OUTCOMES.map((outcome) => ({
        size: tally[outcome],
        color: colors[outcome],
      }))}
      detail={text.record(tally)}
    />
  );
}
