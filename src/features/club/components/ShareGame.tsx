import { useAtomValue } from "jotai";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { Dialog } from "react-native-paper";

import { libraryAtom } from "../../../atoms/libraryAtoms";
import { uiLanguageAtom } from "../../../atoms/settingsAtoms";
import { formatDate } from "../../../core/i18n/dates";
import { makeSharedPgn } from "../../../core/pgn/sharedPgn";
import { selectSummaries } from "../../../core/storage/gameReads";
import { useLibraryQuery } from "../../../hooks/useLibraryQuery";
import { useNotices } from "../../../hooks/useNotices";
import { Button } from "../../../ui/Button";
import { EmptyState } from "../../../ui/EmptyState";
import { Loaded } from "../../../ui/Loaded";
import { Prompt } from "../../../ui/Prompt";
import { ServerProblem } from "../../../ui/ServerProblem";
import { space } from "../../../ui/spacing";
import { useClubCall } from "../hooks/useClubCall";
import { GameLine } from "./GameLine";

const PAGE = 40;
const OWN_FINISHED =
  "WHERE status = 'finished' AND importedFrom <> 'club' ORDER BY createdAt DESC, id DESC LIMIT ?";

interface Props {
  clubId: string;
  onClose(): void;
}

export function ShareGame({ clubId, onClose }: Props) {
  const { t } = useTranslation();
  const { inform, warn } = useNotices();
  const library = useAtomValue(libraryAtom);
  const language = useAtomValue(uiLanguageAtom);
  const call = useClubCall();
  const [limit, setLimit] = useState(PAGE);
  const games = useLibraryQuery(
    useCallback(
      ({ database }) => selectSummaries(database, OWN_FINISHED, [limit]),
      [limit],
    ),
  );

  const share = (id: string) =>
    call.run(async (backend) => {
      const game = await library.load(id);
      if (!game) return warn(t("errors.gameGone"));
      await backend.shareGame(clubId, makeSharedPgn(game));
      inform(t("club.shared"));
      onClose();
    });

  return (
    <Prompt title={t("club.share")} onDismiss={onClose}>
      <Dialog.ScrollArea style={styles.list}>
        <FlatList
          data={games.data}
          keyExtractor={(game) => game.id}
          renderItem={({ item }) => (
            <GameLine
              game={item}
              details={formatDate(item.createdAt, language, "PPp")}
              onPress={() => share(item.id)}
              testID="share-game"
            />
          )}
          ListEmptyComponent={
            <Loaded query={games}>
              {() => (
                <EmptyState icon="chess-pawn" message={t("club.noneToShare")} />
              )}
            </Loaded>
          }
          onEndReached={() =>
            games.data?.length === limit && setLimit(limit * 2)
          }
        />
      </Dialog.ScrollArea>
      {call.problem && (
        <Dialog.Content>
          <ServerProblem
            problem={call.problem}
            onRetry={call.retry}
            testID="share-problem"
          />
        </Dialog.Content>
      )}
      <Dialog.Actions>
        <Button loading={call.busy} onPress={onClose} testID="cancel">
          {t("common.close")}
        </Button>
      </Dialog.Actions>
    </Prompt>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, paddingHorizontal: space.lg },
});
