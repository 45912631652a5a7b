import { StyleSheet } from "react-native";
import { SegmentedButtons } from "react-native-paper";

interface Props<Value> {
  value: Value;
  options: readonly { value: Value; label: string; testID: string }[];
  onChange(value: Value): void;
}

/** Paper's segmented buttons, at a height that a thumb can hit. */
export const Segments = <Value extends string>({
  value,
  options,
  onChange,
}: Props<Value>) => (
  <SegmentedButtons<Value>
    value={value}
    onValueChange={onChange}
    buttons={options.map((option) => ({
      ...option,
      accessibilityLabel: option.label,
      labelStyle: styles.label,
    }))}
  />
);

const styles = StyleSheet.create({ label: { paddingVertical: 3 } });
