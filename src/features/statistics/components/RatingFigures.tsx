import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { uiLanguageAtom } from "../../../atoms/settingsAtoms";
import { formatDate } from "../../../core/i18n/dates";
import { type RatingLink, SPEEDS } from "../../../models/RatingLink";
import { space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";

export function RatingFigures({ link }: { link: RatingLink }) {
  const { t } = useTranslation();
  const color = useColors().onSurfaceVariant;
  const language = useAtomValue(uiLanguageAtom);
  const { site, username, ratings, fetchedAt } = link;
  const played = SPEEDS.filter((speed) => speed in ratings);
  return (
    <>
      <View style={styles.figures} testID={`rating-figures-${site}`}>
        {played.map((speed) => (
          <View key={speed} accessible>
            <Text variant="labelLarge" style={{ color }}>
              {speed === "correspondence"
                ? t("ratings.correspondence")
                : t(`category.${speed}`)}
            </Text>
            <Text variant="titleLarge">{ratings[speed]}</Text>
          </View>
        ))}
        {played.length === 0 && <Text>{t("ratings.none")}</Text>}
      </View>
      <Text
        variant="bodyMedium"
        style={{ color }}
        testID={`rating-date-${site}`}
      >
        {t("ratings.fetched", {
          name: username,
          date: formatDate(Date.parse(fetchedAt), language, "PPp"),
        })}
      </Text>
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
