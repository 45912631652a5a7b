import { usePreventRemove } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ComponentProps, useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { preferencesAtom } from "../../../atoms/settingsAtoms";
import {
  amended,
  withEnding,
  withoutLastMove,
  withRecordClosed,
} from "../../../core/scoresheet/amend";
import { boardEnding } from "../../../core/scoresheet/endings";
import { fenAt } from "../../../core/scoresheet/legalMoves";
import { movesLostBy } from "../../../core/scoresheet/record";
import { useGameText } from "../../../hooks/useGameText";
import { useNotices } from "../../../hooks/useNotices";
import type { Game } from "../../../models/Game";
import { MoveEntry } from "../../../ui/board/MoveEntry";
import { BoardPage } from "../../../ui/BoardPage";
import { Button } from "../../../ui/Button";
import { ConfirmDialog } from "../../../ui/ConfirmDialog";
import { LoadedGame } from "../../../ui/Loaded";
import { MoveList } from "../../../ui/MoveList";
import { Prompt } from "../../../ui/Prompt";
import { type ScreenProps, useStack } from "../../../ui/routes";
import { space } from "../../../ui/spacing";
import { ResultPicker } from "../components/ResultPicker";
import { SheetToolbar } from "../components/SheetToolbar";
import { sameEnding, useScoresheetDraft } from "../hooks/useScoresheetDraft";

type Confirmation = Omit<ComponentProps<typeof ConfirmDialog>, "onCancel">;

function Editor({ game }: { game: Game }) {
  const { t } = useTranslation();
  const text = useGameText();
  const stack = useStack();
  const { warn } = useNotices();
  const { quickEntry } = useAtomValue(preferencesAtom);
  const { saved, draft, setDraft, enter, save } = useScoresheetDraft(game);
  const [correcting, setCorrecting] = useState<number | null>(null);
  const [asking, ask] = useState<Confirmation | "result" | null>(null);
  const [done, setDone] = useState(false);

  const { moves } = draft;
  const index = correcting ?? moves.length;
  const wrong = moves[index];
  const ended = boardEnding(moves);
  const stopsShort = !ended && moves.length < (draft.declaration?.plies ?? 0);

  usePreventRemove(draft !== saved && !done, () =>
    ask({
      title: t("scoresheet.discardTitle"),
      message: t("scoresheet.discardMessage"),
      action: t("scoresheet.discard"),
      onConfirm: () => setDone(true),
    }),
  );
  useEffect(() => {
    if (done) stack.goBack();
  }, [done, stack]);

  function onMove(uci: string) {
    const apply = () => {
      enter(index, uci);
      setCorrecting(null);
    };
    const lost = wrong ? movesLostBy(draft, index, uci) : 0;
    if (lost === 0) return apply();
    ask({
      title: t("scoresheet.correct"),
      message: t("scoresheet.dropLater", { count: lost }),
      action: t("scoresheet.correct"),
      onConfirm: apply,
    });
  }

  function finish(final: Game) {
    if (final === saved) return setDone(true);
    const revised = amended(saved, final);
    if (!revised) return ask("result");
    const store = () =>
      save(revised).then(
        () => setDone(true),
        () => warn(t("errors.save")),
      );
    if (sameEnding(revised, saved)) return store();
    ask({
      title: t("scoresheet.newResult"),
      message: `${revised.result} · ${text.ending(revised)}`,
      action: t("common.save"),
      onConfirm: store,
    });
  }

  const onSelect = useCallback(
    (selected: number) =>
      setCorrecting((current) => (current === selected ? null : selected)),
    [],
  );

  return (
    <BoardPage
      board={(size) => (
        <MoveEntry
          {...{ size, quickEntry, onMove }}
          id="sheet"
          fen={fenAt(moves, index)}
          lastMove={moves[index - 1]}
          orientation={draft.userColor === "black" ? "black" : "white"}
          enabled={!!wrong || !ended}
        />
      )}
    >
      <SheetToolbar
        {...{ draft, index }}
        onUndo={() =>
          wrong ? setCorrecting(null) : setDraft(withoutLastMove(draft))
        }
        onSetResult={() => ask("result")}
      />
      <MoveList
        moves={moves}
        current={correcting ?? moves.length - 1}
        onSelect={onSelect}
        style={styles.grow}
        testID="sheet-move"
      />
      <View style={styles.footer}>
        {stopsShort && moves.length > 0 && (
          <Button
            compact
            onPress={() => finish(withRecordClosed(draft))}
            testID="sheet-close-record"
          >
            {t("scoresheet.upToDate")}
          </Button>
        )}
        <Button
          mode="contained"
          style={styles.grow}
          onPress={() => finish(draft)}
          testID="sheet-done"
        >
          {t("common.done")}
        </Button>
      </View>
      {asking === "result" && (
        <Prompt
          title={t("scoresheet.changeResult")}
          onDismiss={() => ask(null)}
        >
          <View style={styles.picker}>
            <ResultPicker
              onPick={(ending) => {
                ask(null);
                finish(withEnding(draft, ending));
              }}
            />
          </View>
        </Prompt>
      )}
      {asking && asking !== "result" && (
        <ConfirmDialog
          {...asking}
          onCancel={() => ask(null)}
          onConfirm={() => {
            ask(null);
            asking.onConfirm();
          }}
        />
      )}
    </BoardPage>
  );
}

/** Enters a clock-only game afterwards, finishes a record that fell behind, or corrects one. */
export const ScoresheetScreen = ({ route }: ScreenProps<"Scoresheet">) => (
  <LoadedGame id={route.params.gameId}>
    {(game) => <Editor game={game} />}
  </LoadedGame>
);

const styles = StyleSheet.create({
  footer: {
    paddingVertical: space.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  grow: { flex: 1 },
  picker: {
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
});
