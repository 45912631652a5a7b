import { useAtomValue } from "jotai";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Icon, IconButton, Text, TouchableRipple } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { gameInProgressAtom } from "../../../atoms/gameAtoms";
import { libraryAtom, saveFailingAtom } from "../../../atoms/libraryAtoms";
import {
  type GameSummary,
  listPastGames,
} from "../../../core/storage/gameReads";
import { useAccess } from "../../../hooks/useAccess";
import { useGameText } from "../../../hooks/useGameText";
import { useLibraryQuery } from "../../../hooks/useLibraryQuery";
import { useNotices } from "../../../hooks/useNotices";
import { Button } from "../../../ui/Button";
import { ConfirmDialog } from "../../../ui/ConfirmDialog";
import { EmptyState } from "../../../ui/EmptyState";
import { GameRow } from "../../../ui/GameRow";
import { Loaded } from "../../../ui/Loaded";
import type { ScreenProps } from "../../../ui/routes";
import { CONTENT_WIDTH, space, TOUCH_TARGET } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { GameInProgress } from "../components/GameInProgress";

const PAGE = 40;

export function HomeScreen({ navigation }: ScreenProps<"Home">) {
  const { t } = useTranslation();
  const colors = useColors();
  const text = useGameText();
  const { bottom } = useSafeAreaInsets();
  const { warn } = useNotices();
  const { premium, freeGames } = useAccess();
  const library = useAtomValue(libraryAtom);
  const playing = useAtomValue(gameInProgressAtom);
  const saveFailing = useAtomValue(saveFailingAtom);
  const [limit, setLimit] = useState(PAGE);
  const [deleting, setDeleting] = useState<GameSummary | null>(null);
  const games = useLibraryQuery(
    useCallback(({ database }) => listPastGames(database, limit), [limit]),
  );

  const header = (
    <View style={styles.header}>
      <GameInProgress />
      <Button
        mode={playing ? "outlined" : "contained"}
        icon="plus"
        contentStyle={styles.newGame}
        labelStyle={styles.newGameLabel}
        onPress={() => navigation.navigate("Setup")}
        testID="home-new-game"
      >
        {t("title.Setup")}
      </Button>
      <TouchableRipple
        role="button"
        onPress={() => navigation.navigate("Premium")}
        testID="home-plan"
      >
        <View style={styles.plan}>
          <Icon
            source={premium ? "star" : "star-outline"}
            size={20}
            color={colors.primary}
          />
          <Text variant="labelLarge">
            {t(premium ? "home.premium" : "home.freePlan")}
          </Text>
          <Text
            variant="bodyMedium"
            style={styles.quota}
            testID="home-free-games"
          >
            {t("home.freeGames", { count: freeGames })}
          </Text>
        </View>
      </TouchableRipple>
      {saveFailing && (
        <Text role="alert" style={{ color: colors.error }}>
          {t("errors.saveRetrying")}
        </Text>
      )}
    </View>
  );

  return (
    <>
      <FlatList
        data={games.data}
        keyExtractor={(game) => game.id}
        renderItem={({ item }) => (
          <GameRow
            game={item}
            trailing={
              <IconButton
                icon="delete-outline"
                style={styles.delete}
                accessibilityLabel={t("home.deleteGame", {
                  game: text.pairing(item),
                })}
                onPress={() => setDeleting(item)}
                testID="game-delete"
              />
            }
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Loaded query={games}>
            {() =>
              !playing && (
                <EmptyState
                  icon="chess-pawn"
                  message={t("home.empty")}
                  testID="home-empty"
                />
              )
            }
          </Loaded>
        }
        onEndReached={() => games.data?.length === limit && setLimit(limit * 2)}
        windowSize={5}
        contentContainerStyle={[
          styles.list,
          { paddingBottom: bottom + space.lg },
        ]}
      />
      {deleting && (
        <ConfirmDialog
          title={t("home.deleteTitle")}
          message={t("home.deleteMessage", { game: text.pairing(deleting) })}
          action={t("common.delete")}
          onCancel={() => setDeleting(null)}
          onConfirm={() => {
            setDeleting(null);
            library.remove(deleting.id).catch(() => warn(t("errors.save")));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {
    width: "100%",
    maxWidth: CONTENT_WIDTH,
    alignSelf: "center",
    padding: space.lg,
    gap: space.sm,
  },
  header: { gap: space.sm },
  newGame: { minHeight: 60 },
  newGameLabel: { fontSize: 19, lineHeight: 26 },
  plan: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: TOUCH_TARGET,
  },
  quota: { flex: 1, textAlign: "right" },
  delete: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
