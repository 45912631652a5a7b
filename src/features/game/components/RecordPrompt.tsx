import { useAtomValue } from "jotai";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { notationLanguageAtom } from "../../../atoms/settingsAtoms";
import { numberedMove } from "../../../core/notation/notation";
import { backlog } from "../../../core/scoresheet/record";
import { moveNumber, type Side, sideToMove } from "../../../models/Side";
import { corner, space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { useLive } from "../hooks/useLive";
import type { Rect } from "../logic/halfLayout";
import { mayRecord } from "../logic/halfState";
import { Label } from "./Label";

interface Props {
  side: Side;
  rect: Rect;
  /** The index of the move being corrected. */
  correcting: number | null;
}

/** Asks for the oldest missing move, and warns when the scoresheet is behind. */
export const RecordPrompt = memo(({ side, rect, correcting }: Props) => {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useAtomValue(notationLanguageAtom);
  const behind = useLive((game) =>
    mayRecord(game, side) ? Math.max(0, backlog(game)) : 0,
  );
  const missing = useLive((game) => (behind ? game.moves.length : null));
  const wrong = useLive((game) =>
    correcting === null ? undefined : game.moves[correcting],
  );

  let question = "";
  if (wrong && correcting !== null) {
    question = t("game.correcting", {
      move: numberedMove(correcting, wrong.san, language),
    });
  } else if (missing !== null) {
    question = t(`game.missing.${sideToMove(missing)}`, {
      move: moveNumber(missing),
    });
  }

  return (
    <View
      style={[styles.prompt, rect]}
      aria-live="polite"
      testID={`prompt-${side}`}
    >
      <Label
        bold
        size={15}
        numberOfLines={2}
        color={wrong ? colors.error : colors.primary}
        style={styles.question}
      >
        {question}
      </Label>
      {behind >= 2 && !wrong && (
        <View style={[styles.badge, { backgroundColor: colors.lowTime }]}>
          <Label
            bold
            size={13}
            color={colors.onLowTime}
            testID={`behind-${side}`}
          >
            {t("game.behind", { plies: behind })}
          </Label>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  prompt: {
    position: "absolute",
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    columnGap: space.sm,
    rowGap: 2,
  },
  question: { textAlign: "center" },
  badge: {
    borderRadius: corner.sm,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
  },
});
