import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";

import { libraryAtom } from "../../../atoms/libraryAtoms";
import { uiLanguageAtom } from "../../../atoms/settingsAtoms";
import { formatDate } from "../../../core/i18n/dates";
import { fileClubCopy } from "../../../core/library/clubCopies";
import { useNotices } from "../../../hooks/useNotices";
import type { Member, Membership, SharedGame } from "../../../models/Club";
import { Button } from "../../../ui/Button";
import { EmptyState } from "../../../ui/EmptyState";
import { Spinner } from "../../../ui/Loaded";
import { useStack } from "../../../ui/routes";
import { ServerProblem } from "../../../ui/ServerProblem";
import { useClubGames } from "../hooks/useClubGames";
import { GameLine } from "./GameLine";

interface Props {
  membership: Membership;
  /** Only this member's games. */
  player?: Member;
}

export function SharedGames({ membership, player }: Props) {
  const { t } = useTranslation();
  const stack = useStack();
  const { warn } = useNotices();
  const library = useAtomValue(libraryAtom);
  const language = useAtomValue(uiLanguageAtom);
  const { club, role, members } = membership;
  const games = useClubGames(club.id, player?.userId);
  const { list } = games;

  const open = (game: SharedGame) =>
    fileClubCopy(library, game).then(
      (gameId) => stack.navigate("Review", { gameId }),
      () => warn(t("club.cannotOpen")),
    );

  function detailsOf({ userId, sharedAt }: SharedGame) {
    const sharer = members.find((member) => member.userId === userId);
    const date = formatDate(Date.parse(sharedAt), language);
    return [sharer?.username, date].filter(Boolean).join(" · ");
  }

  return (
    <>
      {player && (
        <Text variant="titleMedium" role="heading">
          {t("club.sharedBy", { name: player.username })}
        </Text>
      )}
      {list?.games.length === 0 ? (
        <EmptyState
          icon="chess-pawn"
          message={t(`club.noGames.${role}`)}
          testID="club-no-games"
        />
      ) : (
        <View>
          {list?.games.map((game) => (
            <GameLine
              key={game.id}
              game={game}
              details={detailsOf(game)}
              onPress={() => open(game)}
              testID="club-game"
            />
          ))}
        </View>
      )}
      {games.busy && <Spinner />}
      <ServerProblem
        problem={games.problem}
        onRetry={games.retry}
        testID="games-problem"
      />
      {!!list?.next && !games.busy && !games.problem && (
        <Button onPress={games.readMore} testID="club-more">
          {t("club.more")}
        </Button>
      )}
    </>
  );
}
