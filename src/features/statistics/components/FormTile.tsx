import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import {
  FORM_GAMES,
  type Outcome,
} from "../../../core/storage/statisticsReads";
import { corner, space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { pointsOf, tallyOf } from "../logic/tally";
import { Note } from "./Note";
import { Tile } from "./Tile";

const MARKS = { win: "1", draw: "½", loss: "0" };

export function FormTile({ form }: { form: Outcome[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const looks = {
    win: { backgroundColor: colors.success, color: colors.surface },
    draw: { backgroundColor: colors.surfaceVariant, color: colors.onSurface },
    loss: { backgroundColor: colors.error, color: colors.onError },
  };
  return (
    <Tile
      title={t("statistics.form")}
      summary={`${pointsOf(tallyOf(form))} / ${form.length}`}
      empty={
        form.length === 0 && t("statistics.empty.form", { games: FORM_GAMES })
      }
      testID="stats-form"
    >
      <View
        accessible
        role="img"
        aria-label={form
          .map((outcome) => t(`statistics.outcome.${outcome}`))
          .join(", ")}
        style={styles.marks}
        testID="stats-form-marks"
      >
        {form.map((outcome, index) => (
          <Text
            key={index}
            variant="titleMedium"
            style={[styles.mark, looks[outcome]]}
          >
            {MARKS[outcome]}
          </Text>
        ))}
      </View>
      <Note>{t("statistics.formHelp", { count: form.length })}</Note>
    </Tile>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: "row", gap: space.xs },
  mark: {
    flex: 1,
    maxWidth: 40,
    paddingVertical: space.xs,
    borderRadius: corner.sm,
    overflow: "hidden",
    textAlign: "center",
  },
});
