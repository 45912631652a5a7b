import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { List, Text } from "react-native-paper";

import type { LessonProgress } from "../../../core/storage/lessonProgress";
import { LESSON_SIDES } from "../../../models/Lesson";
import { Loaded } from "../../../ui/Loaded";
import { Page } from "../../../ui/Page";
import { PremiumGate } from "../../../ui/PremiumGate";
import { space } from "../../../ui/spacing";
import { LessonRow } from "../components/LessonRow";
import { useProgress } from "../hooks/useProgress";
import { LESSONS } from "../logic/lessons";

function Lessons({ saved }: { saved: readonly LessonProgress[] }) {
  const { t } = useTranslation();
  const rows = LESSONS.map((lesson) => ({
    lesson,
    progress: saved.find(({ lessonId }) => lessonId === lesson.id),
  }));
  const done = rows.filter(
    ({ progress }) => progress && progress.completedAt !== null,
  ).length;

  return (
    <Page flush testID="repertoire-screen">
      <View style={styles.summary}>
        <Text variant="titleMedium" testID="repertoire-progress">
          {t("repertoire.progress", { done, total: rows.length })}
        </Text>
        <Text variant="bodyMedium">{t("repertoire.howToComplete")}</Text>
      </View>
      {LESSON_SIDES.map((side) => (
        <Fragment key={side}>
          <List.Subheader role="heading">
            {t(`repertoire.${side}`)}
          </List.Subheader>
          {rows
            .filter(({ lesson }) => lesson.side === side)
            .map((row) => (
              <LessonRow key={row.lesson.id} {...row} />
            ))}
        </Fragment>
      ))}
    </Page>
  );
}

export const RepertoireScreen = () => (
  <PremiumGate>
    <Loaded query={useProgress()}>
      {(saved) => <Lessons saved={saved} />}
    </Loaded>
  </PremiumGate>
);

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
