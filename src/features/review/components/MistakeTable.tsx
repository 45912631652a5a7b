import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { MARK_SYMBOLS, MARKS } from "../../../core/analysis/marks";
import { timeTroubleMs } from "../../../core/analysis/phases";
import { formatSeconds } from "../../../core/clock/format";
import type { Game } from "../../../models/Game";
import { bySide, SIDES } from "../../../models/Side";
import { SECOND } from "../../../models/TimeControl";
import { space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import {
  QUICK_MOVE_MS,
  type SideSummary,
  sideSummary,
} from "../logic/sideSummary";

/** Each side's marked moves, and what the clock had to do with them. */
export const MistakeTable = memo(({ game }: { game: Game }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const summaries = bySide((side) => sideSummary(game, side));
  const timed = game.moves.filter((move) => move.clockAfterMs !== null).length;
  const under = bySide((side) =>
    formatSeconds(timeTroubleMs(game.timeControl, side)),
  );
  const ruled = [styles.row, { borderColor: colors.outlineVariant }];

  const heading = (title: string) => (
    <View style={ruled}>
      <Text variant="titleSmall" role="heading" style={styles.label}>
        {title}
      </Text>
      {SIDES.map((side) => (
        <Text key={side} variant="titleSmall" style={styles.count}>
          {t(`side.${side}`)}
        </Text>
      ))}
    </View>
  );

  const row = (field: keyof SideSummary, label: string) => (
    <View key={field} style={ruled}>
      <Text variant="bodyMedium" style={styles.label}>
        {label}
      </Text>
      {SIDES.map((side) => (
        <Text
          key={side}
          variant="bodyMedium"
          style={styles.count}
          aria-label={`${t(`side.${side}`)} ${summaries[side][field]}`}
          testID={`review-${field}-${side}`}
        >
          {summaries[side][field]}
        </Text>
      ))}
    </View>
  );

  const notes = [
    timed > 0 &&
      (under.white === under.black
        ? t("analysis.threshold", { time: under.white })
        : t("analysis.thresholds", under)),
    timed < game.moves.length &&
      t(timed > 0 ? "analysis.someUntimed" : "analysis.untimed"),
  ];

  return (
    <View style={styles.tables}>
      <View>
        {heading(t("analysis.marked"))}
        {MARKS.map((mark) =>
          row(mark, `${t(`analysis.marks.${mark}`)} ${MARK_SYMBOLS[mark]}`),
        )}
      </View>
      {timed > 0 && (
        <View>
          {heading(t("analysis.clock"))}
          {row("troubleMoves", t("analysis.troubleMoves"))}
          {row("troubleErrors", t("analysis.troubleErrors"))}
          {row(
            "quickErrors",
            t("analysis.quickErrors", { seconds: QUICK_MOVE_MS / SECOND }),
          )}
        </View>
      )}
      <Text
        variant="bodySmall"
        style={{ color: colors.onSurfaceVariant }}
        testID="review-clock-note"
      >
        {notes.filter(Boolean).join(" ")}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  tables: { gap: space.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: space.sm,
    borderBottomWidth: 1,
  },
  label: { flex: 3 },
  count: { flex: 1, textAlign: "center" },
});
