import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { corner, TOUCH_TARGET } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { type Section, SECTIONS } from "../logic/pages";

interface Props {
  current: Section;
  onChoose(section: Section): void;
}

/** Four segmented buttons would cut their labels short on a phone. */
export function SectionTabs({ current, onChoose }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="tablist" style={styles.row}>
      {SECTIONS.map((section) => {
        const selected = section === current;
        const label = t(`lesson.section.${section}`);
        const color = selected
          ? colors.onSecondaryContainer
          : colors.onSurfaceVariant;
        return (
          <TouchableRipple
            key={section}
            borderless
            role="tab"
            aria-label={label}
            aria-selected={selected}
            onPress={() => onChoose(section)}
            style={[
              styles.tab,
              selected && { backgroundColor: colors.secondaryContainer },
            ]}
            testID={`lesson-${section}`}
          >
            <Text variant="labelLarge" style={{ color }}>
              {label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.md,
  },
});
