import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon, Switch, Text, TouchableRipple } from "react-native-paper";

import { space } from "./spacing";
import { useColors } from "./theme";

interface Props {
  title: string;
  description?: string;
  icon?: string;
  value: boolean;
  onChange(value: boolean): void;
  style?: StyleProp<ViewStyle>;
  testID: string;
}

/** The whole row is the switch. */
export function SwitchRow(props: Props) {
  const { title, description, icon, value, onChange, style, testID } = props;
  const { onSurfaceVariant: color, inversePrimary, outline } = useColors();
  return (
    <TouchableRipple
      role="switch"
      aria-checked={value}
      aria-label={title}
      onPress={() => onChange(!value)}
      testID={testID}
    >
      <View style={[styles.row, style]}>
        {icon && <Icon source={icon} size={24} color={color} />}
        <View style={styles.text}>
          <Text variant="bodyLarge">{title}</Text>
          {description && (
            <Text variant="bodyMedium" style={{ color }}>
              {description}
            </Text>
          )}
        </View>
        <View style={styles.inert} aria-hidden>
          <Switch
            value={value}
            trackColor={{ true: inversePrimary, false: outline }}
          />
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    minHeight: 48,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
  inert: { pointerEvents: "none" },
});
