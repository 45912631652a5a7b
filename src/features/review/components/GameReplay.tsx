import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Text } from "react-native-paper";

import { betterMove } from "../../../core/analysis/marks";
import { fenAt } from "../../../core/scoresheet/legalMoves";
import { useAccess } from "../../../hooks/useAccess";
import type { Game } from "../../../models/Game";
import { Board } from "../../../ui/board/Board";
import { BoardPage } from "../../../ui/BoardPage";
import { MoveList } from "../../../ui/MoveList";
import { CONTENT_WIDTH, corner, space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { useReplay } from "../hooks/useReplay";
import { Accuracies } from "./Accuracies";
import { AnalysisStarter } from "./AnalysisStarter";
import { AutoplayPace } from "./AutoplayPace";
import { EvalGraph } from "./EvalGraph";
import { GameActions } from "./GameActions";
import { MistakeTable } from "./MistakeTable";
import { MoveCaption } from "./MoveCaption";
import { ReplayControls } from "./ReplayControls";

/** The move list scrolls by itself, so it stays shorter than the pane that it sits in. */
const LIST_SHARE_OF_WINDOW = 0.22;

/** The review of a game that has at least one move. */
export function GameReplay({ game }: { game: Game }) {
  const { t } = useTranslation();
  const colors = useColors();
  const maxHeight = useWindowDimensions().height * LIST_SHARE_OF_WINDOW;
  const { moves } = game;
  const replay = useReplay(moves);
  const { ply, goTo } = replay;
  const better = useMemo(() => betterMove(moves, ply - 1), [moves, ply]);
  const onSelect = useCallback((index: number) => goTo(index + 1), [goTo]);
  const analysed = game.analysisStatus === "done";
  const { unlocked } = useAccess();
  const starter = !analysed && (
    <AnalysisStarter key={game.revision} game={game} />
  );

  return (
    <BoardPage
      modest
      testID="review-screen"
      board={(size) => (
        <Board
          id="review"
          size={size}
          fen={fenAt(moves, ply)}
          lastMove={moves[ply - 1]}
          arrows={better ? [better.uci] : undefined}
          orientation={game.userColor === "black" ? "black" : "white"}
        />
      )}
    >
      <View style={styles.pane}>
        <MoveCaption {...{ game, ply, better }} />
        <ReplayControls replay={replay} />
        <ScrollView contentContainerStyle={styles.content}>
          {game.ecoCode && (
            <Text variant="titleSmall" testID="review-opening">
              {game.ecoCode} {game.openingName}
            </Text>
          )}
          {analysed && (
            <>
              <Accuracies moves={moves} />
              <EvalGraph {...{ moves, ply }} onSelect={goTo} />
            </>
          )}
          {unlocked && starter}
          <MoveList
            {...{ moves, onSelect }}
            current={ply - 1}
            style={[
              styles.list,
              { maxHeight, borderColor: colors.outlineVariant },
            ]}
            testID="review-move"
          />
          {game.recordIncomplete && (
            <Text variant="bodyMedium" testID="review-incomplete">
              {t("review.incomplete")}
            </Text>
          )}
          <AutoplayPace seconds={replay.seconds} onChange={replay.setSeconds} />
          {analysed && <MistakeTable game={game} />}
          <GameActions game={game} />
          {/* The paywall comes last, so that it stands in the way of nothing that is free. */}
          {!unlocked && starter}
        </ScrollView>
      </View>
    </BoardPage>
  );
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    width: "100%",
    maxWidth: CONTENT_WIDTH,
    alignSelf: "center",
  },
  content: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    gap: space.sm,
  },
  list: { flexGrow: 0, borderWidth: 1, borderRadius: corner.md },
});
