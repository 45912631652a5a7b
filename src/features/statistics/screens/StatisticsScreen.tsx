import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { readStatistics } from "../../../core/storage/statisticsReads";
import { useLibraryQuery } from "../../../hooks/useLibraryQuery";
import { Loaded } from "../../../ui/Loaded";
import { Page } from "../../../ui/Page";
import { PremiumGate } from "../../../ui/PremiumGate";
import { useStack } from "../../../ui/routes";
import { Segments } from "../../../ui/Segments";
import { FormTile } from "../components/FormTile";
import { MonthsTile } from "../components/MonthsTile";
import { OpeningsTile } from "../components/OpeningsTile";
import { OpponentsTile } from "../components/OpponentsTile";
import { PhasesTile } from "../components/PhasesTile";
import { RatingsCard } from "../components/RatingsCard";
import { ResultsTile } from "../components/ResultsTile";
import { type Period, PERIODS, periodStart } from "../logic/periods";

export const StatisticsScreen = () => (
  <PremiumGate>
    <Tiles />
  </PremiumGate>
);

function Tiles() {
  const { t } = useTranslation();
  const stack = useStack();
  const [period, setPeriod] = useState<Period>("all");
  const since = useMemo(() => periodStart(period, Date.now()), [period]);
  const query = useLibraryQuery(
    useCallback(({ database }) => readStatistics(database, since), [since]),
  );
  // What starts off screen renders a frame after the first tiles, so that it does not hold them up.
  const settled = useDeferredValue(query.data !== undefined || query.failed);

  return (
    <Page testID="statistics-screen">
      <Segments<Period>
        value={period}
        options={PERIODS.map((value) => ({
          value,
          label: t(`statistics.period.${value}`),
          testID: `stats-period-${value}`,
        }))}
        onChange={setPeriod}
      />
      <Loaded query={query}>
        {({ sides, form, months, openings, phases, regulars }) => (
          <>
            <ResultsTile sides={sides} />
            <FormTile form={form} />
            <MonthsTile played={months} />
            {settled && (
              <>
                <OpeningsTile openings={openings} />
                <PhasesTile phases={phases} />
                <OpponentsTile
                  regulars={regulars}
                  onOpen={(opponentId) =>
                    stack.navigate("HeadToHead", { opponentId, since })
                  }
                />
              </>
            )}
          </>
        )}
      </Loaded>
      {settled && <RatingsCard />}
    </Page>
  );
}
