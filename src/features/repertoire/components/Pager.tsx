import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "react-native-paper";

import { space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { type LessonPage, movesOf } from "../logic/pages";

interface Props {
  pages: readonly LessonPage[];
  index: number;
  trapName: string;
  onTurn(index: number): void;
}

/** What the open page is about, between the buttons that turn it. */
export function Pager({ pages, index, trapName, onTurn }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const page = pages[index] as LessonPage;
  const siblings = pages.filter(({ section }) => section === page.section);

  let heading = page.section === "trap" ? trapName : movesOf(page);
  if (page.planOf) heading = t(`lesson.plan.${page.planOf}`);

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        mode="contained-tonal"
        size={28}
        style={styles.button}
        accessibilityLabel={t("lesson.previous")}
        disabled={index === 0}
        onPress={() => onTurn(index - 1)}
        testID="lesson-previous"
      />
      <View style={styles.middle}>
        <Text
          variant="titleMedium"
          style={styles.heading}
          testID="lesson-heading"
        >
          {heading}
        </Text>
        <Text
          variant="bodySmall"
          style={{ color: colors.onSurfaceVariant }}
          testID="lesson-place"
        >
          {siblings.indexOf(page) + 1} / {siblings.length}
        </Text>
      </View>
      <IconButton
        icon="chevron-right"
        mode="contained"
        containerColor={colors.primary}
        iconColor={colors.onPrimary}
        size={28}
        style={styles.button}
        accessibilityLabel={t("lesson.next")}
        onPress={() => onTurn(index + 1)}
        testID="lesson-next"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  button: { margin: 0 },
  middle: { flex: 1, alignItems: "center" },
  heading: { textAlign: "center" },
});
