import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import type { LessonProgress } from "../../../core/storage/lessonProgress";
import type { Lesson } from "../../../models/Lesson";
import { useStack } from "../../../ui/routes";
import { SideDisc } from "../../../ui/SideDisc";
import { space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { FrenchOnlyTag } from "./FrenchOnlyTag";

interface Props {
  lesson: Lesson;
  progress: LessonProgress | undefined;
}

export function LessonRow({ lesson, progress }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const stack = useStack();
  const completed = !!progress && progress.completedAt !== null;
  const details = [
    t(`repertoire.with.${lesson.color}`),
    progress && t(completed ? "repertoire.completed" : "repertoire.started"),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <TouchableRipple
      role="button"
      aria-label={`${lesson.title}. ${details}`}
      onPress={() => stack.navigate("Lesson", { lessonId: lesson.id })}
      testID={`lesson-row-${lesson.id}`}
    >
      <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
        <SideDisc side={lesson.color} size={20} />
        <View style={styles.fill}>
          <Text variant="titleMedium">{lesson.title}</Text>
          <View style={styles.details}>
            <Text
              variant="bodyMedium"
              style={{ color: colors.onSurfaceVariant }}
            >
              {details}
            </Text>
            <FrenchOnlyTag />
          </View>
        </View>
        <Icon
          source={completed ? "check-circle" : "chevron-right"}
          size={24}
          color={completed ? colors.success : colors.onSurfaceVariant}
        />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
  },
  fill: { flex: 1 },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
});
