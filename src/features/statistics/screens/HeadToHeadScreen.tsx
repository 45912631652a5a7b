import { useRoute } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { uiLanguageAtom } from "../../../atoms/settingsAtoms";
import { formatDate } from "../../../core/i18n/dates";
import { readHeadToHead } from "../../../core/storage/statisticsReads";
import { useLibraryQuery } from "../../../hooks/useLibraryQuery";
import { GameRow } from "../../../ui/GameRow";
import { Loaded } from "../../../ui/Loaded";
import { PremiumGate } from "../../../ui/PremiumGate";
import type { ScreenProps } from "../../../ui/routes";
import { CONTENT_WIDTH, space } from "../../../ui/spacing";
import { FormTile } from "../components/FormTile";
import { Note } from "../components/Note";
import { ResultsTile } from "../components/ResultsTile";

const PAGE = 40;

export const HeadToHeadScreen = () => (
  <PremiumGate>
    <Encounters />
  </PremiumGate>
);

function Encounters() {
  const { opponentId, since } =
    useRoute<ScreenProps<"HeadToHead">["route"]>().params;
  const { t } = useTranslation();
  const language = useAtomValue(uiLanguageAtom);
  const { bottom } = useSafeAreaInsets();
  const [limit, setLimit] = useState(PAGE);
  const query = useLibraryQuery(
    useCallback(
      ({ database }) => readHeadToHead(database, opponentId, since, limit),
      [opponentId, since, limit],
    ),
  );
  const period = since
    ? t("statistics.since", { date: formatDate(since, language) })
    : t("statistics.period.all");

  return (
    <Loaded query={query}>
      {({ name, sides, form, games }) => (
        <FlatList
          data={games}
          keyExtractor={(game) => game.id}
          renderItem={({ item }) => <GameRow game={item} />}
          ListHeaderComponent={
            <View style={styles.header}>
              <View>
                <Text variant="headlineSmall" role="heading">
                  {t("statistics.against", { name })}
                </Text>
                <Note>{period}</Note>
              </View>
              <ResultsTile sides={sides} />
              <FormTile form={form} />
            </View>
          }
          onEndReached={() => games.length === limit && setLimit(limit * 2)}
          contentContainerStyle={[
            styles.list,
            { paddingBottom: bottom + space.lg },
          ]}
          testID="head-to-head-screen"
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, marginBottom: space.sm },
  list: {
    alignSelf: "center",
    width: "100%",
    maxWidth: CONTENT_WIDTH,
    gap: space.sm,
    padding: space.lg,
  },
});
