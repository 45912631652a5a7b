import { useTranslation } from "react-i18next";

import type { Tally } from "../../../core/storage/statisticsReads";
import { OUTCOMES, scoreOf } from "../logic/tally";

export function useTallyText() {
  const { t } = useTranslation();
  return {
    /** "3 wins · 1 draw · 0 losses" */
    record: (tally: Tally) =>
      OUTCOMES.map((outcome) =>
        t(`statistics.count.${outcome}`, { count: tally[outcome] }),
      ).join(" · "),
    score: (tally: Tally) => t("statistics.percent", { value: scoreOf(tally) }),
  };
}
