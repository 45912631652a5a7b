import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import type { Lesson } from "../../../models/Lesson";
import { Button } from "../../../ui/Button";
import { useStack } from "../../../ui/routes";
import { space, TOUCH_TARGET } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { type Attempt, reveal } from "../logic/attempt";
import { LessonText } from "./LessonText";
import { Reading } from "./Reading";

interface Props {
  lesson: Lesson;
  attempt: Attempt | null;
  onChange(attempt: Attempt | null): void;
}

/** The question, or the verdict on the move that answered it. */
export function Exercise({ lesson, attempt, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const stack = useStack();
  const { prompt, hint, explanation } = lesson.exercise;
  const state = attempt?.verdict ?? "asking";
  const { text, color } = {
    asking: { text: prompt, color: colors.onSurface },
    failed: { text: hint, color: colors.error },
    shown: { text: explanation, color: colors.onSurface },
    passed: { text: explanation, color: colors.success },
  }[state];

  return (
    <>
      <View style={styles.row}>
        <Text
          variant="titleMedium"
          style={[styles.fill, { color }]}
          aria-live="polite"
          testID="exercise-verdict"
        >
          {t(
            state === "asking"
              ? `lesson.toPlay.${lesson.color}`
              : `lesson.${state}`,
          )}
        </Text>
        {state === "failed" && (
          <Button
            compact
            onPress={() => onChange(reveal(lesson))}
            testID="exercise-solution"
          >
            {t("lesson.shown")}
          </Button>
        )}
        {attempt && state !== "passed" && (
          <Button
            mode="contained"
            onPress={() => onChange(null)}
            testID="exercise-retry"
          >
            {t("common.retry")}
          </Button>
        )}
        {state === "passed" && (
          <Button
            mode="contained"
            onPress={() => stack.goBack()}
            testID="exercise-done"
          >
            {t("common.done")}
          </Button>
        )}
      </View>
      <Reading key={state}>
        <LessonText>{text}</LessonText>
      </Reading>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: TOUCH_TARGET,
  },
  fill: { flex: 1 },
});
