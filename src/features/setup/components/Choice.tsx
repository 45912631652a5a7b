import { StyleSheet } from "react-native";
import { Chip } from "react-native-paper";

import { TOUCH_TARGET } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";

interface Props {
  label: string;
  selected?: boolean;
  icon?: string;
  onPress(): void;
  testID: string;
}

export function Choice({ label, selected = false, ...chip }: Props) {
  const colors = useColors();
  return (
    <Chip
      {...chip}
      mode="outlined"
      selected={selected}
      showSelectedCheck={false}
      selectedColor={selected ? colors.onPrimary : colors.onSurface}
      accessibilityLabel={label}
      textStyle={styles.text}
      style={[styles.chip, selected && { backgroundColor: colors.primary }]}
    >
      {label}
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: "100%" },
  text: {
    marginVertical: (TOUCH_TARGET - 20) / 2,
    fontSize: 16,
    flexShrink: 1,
  },
});
