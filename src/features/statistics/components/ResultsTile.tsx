import { useTranslation } from "react-i18next";

import type { SideTally } from "../../../core/storage/statisticsReads";
import { SIDES } from "../../../models/Side";
import { gamesIn, sumOf } from "../logic/tally";
import { Note } from "./Note";
import { TallyRow } from "./TallyRow";
import { Tile } from "./Tile";

export function ResultsTile({ sides }: { sides: SideTally[] }) {
  const { t } = useTranslation();
  const total = sumOf(sides);
  return (
    <Tile
      title={t("statistics.results")}
      summary={t("statistics.games", { count: gamesIn(total) })}
      empty={sides.length === 0 && t("statistics.empty.results")}
      testID="stats-results"
    >
      <TallyRow
        title={t("statistics.overall")}
        tally={total}
        testID="stats-total"
      />
      {SIDES.map((side) => {
        const tally = sides.find((row) => row.side === side);
        const testID = `stats-${side}`;
        return tally ? (
          <TallyRow
            key={side}
            title={t(`statistics.as.${side}`)}
            {...{ side, tally, testID }}
          />
        ) : (
          <Note key={side} testID={testID}>
            {t(`statistics.empty.${side}`)}
          </Note>
        );
      })}
    </Tile>
  );
}
