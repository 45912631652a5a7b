import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Divider, Text } from "react-native-paper";

import type { OpeningTally } from "../../../core/storage/statisticsReads";
import { useColors } from "../../../ui/theme";
import { VERDICT_GAMES, verdictOf, VERDICTS } from "../logic/openings";
import { Note } from "./Note";
import { ShortList } from "./ShortList";
import { TallyRow } from "./TallyRow";
import { Tile } from "./Tile";

export function OpeningsTile({ openings }: { openings: OpeningTally[] }) {
  const { t } = useTranslation();
  const { success, error, onSurfaceVariant } = useColors();
  const inks = { strong: success, weak: error, other: onSurfaceVariant };
  const groups = VERDICTS.map((verdict) => ({
    verdict,
    items: openings.filter((opening) => verdictOf(opening) === verdict),
  })).filter(({ items }) => items.length > 0);
  const judged = groups[0]?.verdict !== "other";

  return (
    <Tile
      title={t("statistics.openings")}
      empty={openings.length === 0 && t("statistics.empty.openings")}
      testID="stats-openings"
    >
      {groups.map(({ verdict, items }, index) => (
        <Fragment key={verdict}>
          {index > 0 && <Divider />}
          {judged && (
            <Text
              variant="labelLarge"
              role="heading"
              style={{ color: inks[verdict] }}
            >
              {t(`statistics.verdict.${verdict}`)}
            </Text>
          )}
          <ShortList items={items} testID={`stats-openings-${verdict}`}>
            {(opening) => (
              <TallyRow
                key={opening.side + opening.family}
                title={t(`statistics.openingAs.${opening.side}`, {
                  family: opening.family,
                })}
                side={opening.side}
                tally={opening}
                testID={`stats-opening-${verdict}`}
              />
            )}
          </ShortList>
        </Fragment>
      ))}
      {!judged && (
        <Note>{t("statistics.verdictHelp", { games: VERDICT_GAMES })}</Note>
      )}
    </Tile>
  );
}
