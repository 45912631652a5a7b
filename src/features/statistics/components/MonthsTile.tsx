import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "react-native-paper";

import { uiLanguageAtom } from "../../../atoms/settingsAtoms";
import { formatDate } from "../../../core/i18n/dates";
import type { MonthTally } from "../../../core/storage/statisticsReads";
import { TOUCH_TARGET } from "../../../ui/spacing";
import { chartPage, monthStart } from "../logic/months";
import { MonthChart } from "./MonthChart";
import { Note } from "./Note";
import { Tile } from "./Tile";

export function MonthsTile({ played }: { played: MonthTally[] }) {
  const { t } = useTranslation();
  const language = useAtomValue(uiLanguageAtom);
  const [wanted, setPage] = useState(0);
  const { months, start, end, page, lastPage } = chartPage(played, wanted);
  const range = (start === end ? [start] : [start, end])
    .map((month) => formatDate(monthStart(month), language, "LLL y"))
    .join(" – ");

  const turn = (to: "earlier" | "later") =>
    lastPage > 0 && (
      <IconButton
        icon={to === "earlier" ? "chevron-left" : "chevron-right"}
        disabled={page === (to === "earlier" ? lastPage : 0)}
        onPress={() => setPage(page + (to === "earlier" ? 1 : -1))}
        accessibilityLabel={t(`statistics.${to}`)}
        style={styles.turn}
        testID={`stats-months-${to}`}
      />
    );

  return (
    <Tile
      title={t("statistics.months")}
      empty={played.length === 0 && t("statistics.empty.months")}
      testID="stats-months"
    >
      <MonthChart months={months} />
      <View style={styles.pager}>
        {turn("earlier")}
        <Text variant="labelLarge" style={styles.range}>
          {range}
        </Text>
        {turn("later")}
      </View>
      <Note>{t("statistics.monthsHelp")}</Note>
    </Tile>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: "row", alignItems: "center" },
  range: { flex: 1, textAlign: "center" },
  turn: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0 },
});
