import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { List, Text } from "react-native-paper";

import { isOfficialName, PRESETS } from "../../../core/clock/presets";
import { corner, space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { describeTiming } from "../logic/describeTiming";
import { Choice } from "./Choice";

interface Props {
  selectedId: string;
  onSelect(id: string): void;
}

const CASUAL = ["bullet", "blitz", "rapid", "classical"] as const;

export const CasualControls = memo(({ selectedId, onSelect }: Props) => {
  const { t } = useTranslation();
  return CASUAL.map((category) => (
    <View key={category} style={styles.section}>
      <Text variant="labelLarge">{t(`category.${category}`)}</Text>
      <View style={styles.wrap}>
        {PRESETS.filter((preset) => preset.category === category).map(
          ({ id, name }) => (
            <Choice
              key={id}
              label={name}
              selected={id === selectedId}
              onPress={() => onSelect(id)}
              testID={`preset-${name}`}
            />
          ),
        )}
      </View>
    </View>
  ));
});

export const OfficialControls = memo(({ selectedId, onSelect }: Props) => {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View>
      <Text variant="labelLarge">{t("category.official")}</Text>
      {PRESETS.map((preset) => {
        const { id, name } = preset;
        if (!isOfficialName(name)) return null;
        const selected = id === selectedId;
        return (
          <List.Item
            key={id}
            role="radio"
            aria-checked={selected}
            title={t(`official.${name}`)}
            titleNumberOfLines={2}
            description={describeTiming(preset, t)}
            descriptionNumberOfLines={4}
            left={({ color, style }) => (
              <List.Icon
                style={[style, styles.radio]}
                color={selected ? colors.primary : color}
                icon={selected ? "radiobox-marked" : "radiobox-blank"}
              />
            )}
            onPress={() => onSelect(id)}
            style={[
              styles.official,
              selected && { backgroundColor: colors.primaryContainer },
            ]}
            testID={`official-${name}`}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: space.xs },
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  official: {
    borderRadius: corner.md,
    paddingVertical: 0,
    paddingRight: space.sm,
  },
  radio: { marginLeft: space.sm },
});
