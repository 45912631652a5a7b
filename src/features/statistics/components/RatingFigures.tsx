import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { uiLanguageAtom } from "../../../atoms/settingsAtoms";
import { formatDate } from "../../../core/i18n/dates";
import { type RatingLink, SPEEDS } from "../../../models/RatingLink";
import { space } from "../../../ui/spacing";
import { Note } from "./Note";

export function RatingFigures({ link }: { link: RatingLink }) {
  const { t } = useTranslation();
  const language = useAtomValue(uiLanguageAtom);
  const { site, username, ratings, fetchedAt } = link;
  const played = SPEEDS.filter((speed) => speed in ratings);
  return (
    <>
      <View style={styles.figures} testID={`rating-figures-${site}`}>
        {played.map((speed) => (
          <View key={speed} accessible>
            <Note>
              {speed === "correspondence"
                ? t("ratings.correspondence")
                : t(`category.${speed}`)}
            </Note>
            <Text variant="titleLarge">{ratings[speed]}</Text>
          </View>
        ))}
        {played.length === 0 && <Note>{t("ratings.none")}</Note>}
      </View>
      <Note testID={`rating-date-${site}`}>
        {t("ratings.fetched", {
          name: username,
          date: formatDate(Date.parse(fetchedAt), language, "PPp"),
        })}
      </Note>
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.xl,
    rowGap: space.sm,
  },
});
