import { useLayoutEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { START_FEN } from "../../../core/scoresheet/placement";
import type { Lesson } from "../../../models/Lesson";
import { Board } from "../../../ui/board/Board";
import { MoveEntry } from "../../../ui/board/MoveEntry";
import { BoardPage } from "../../../ui/BoardPage";
import { PremiumGate } from "../../../ui/PremiumGate";
import { type ScreenProps, useStack } from "../../../ui/routes";
import { CONTENT_WIDTH, space } from "../../../ui/spacing";
import { Exercise } from "../components/Exercise";
import { LessonText } from "../components/LessonText";
import { Pager } from "../components/Pager";
import { Reading } from "../components/Reading";
import { SectionTabs } from "../components/SectionTabs";
import { usePageTurning } from "../hooks/usePageTurning";
import { useStudy } from "../hooks/useProgress";
import { type Attempt, judge } from "../logic/attempt";
import { lessonById } from "../logic/lessons";
import { movesOf, pagesOf } from "../logic/pages";

function Study({ lesson }: { lesson: Lesson }) {
  const pages = useMemo(() => pagesOf(lesson), [lesson]);
  const { index, page, plies, settled, turnTo } = usePageTurning(pages);
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const complete = useStudy(lesson.id);
  const solving = page.section === "exercise";

  function onMove(uci: string) {
    const judged = judge(lesson, uci);
    setAttempt(judged);
    if (judged?.verdict === "passed") void complete();
  }

  function board(size: number) {
    const lastMove = (solving && attempt?.move) || page.line[plies - 1];
    const shown = {
      id: "lesson",
      size,
      orientation: lesson.color,
      fen: lastMove?.fenAfter ?? START_FEN,
      lastMove,
      animated: true,
    };
    return solving ? (
      <MoveEntry {...shown} enabled={!attempt} onMove={onMove} />
    ) : (
      <Board {...shown} arrows={settled ? page.arrows : undefined} />
    );
  }

  return (
    <BoardPage board={board} testID="lesson-screen">
      <View style={styles.column}>
        {solving ? (
          <Exercise {...{ lesson, attempt }} onChange={setAttempt} />
        ) : (
          <>
            <Pager
              {...{ pages, index }}
              trapName={lesson.trap}
              onTurn={turnTo}
            />
            <Reading key={index}>
              {page.section === "trap" && (
                <Text variant="titleSmall" testID="trap-moves">
                  {movesOf(page)}
                </Text>
              )}
              <LessonText>{page.text}</LessonText>
            </Reading>
          </>
        )}
        <SectionTabs
          current={page.section}
          onChoose={(value) =>
            turnTo(pages.findIndex(({ section }) => section === value))
          }
        />
      </View>
    </BoardPage>
  );
}

export function LessonScreen({ route }: ScreenProps<"Lesson">) {
  const stack = useStack();
  const { lessonId } = route.params;
  const lesson = lessonById(lessonId);
  useLayoutEffect(
    () => stack.setOptions({ title: lesson.title }),
    [stack, lesson],
  );
  return (
    <PremiumGate>
      <Study key={lesson.id} lesson={lesson} />
    </PremiumGate>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: "100%",
    maxWidth: CONTENT_WIDTH,
    alignSelf: "center",
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
