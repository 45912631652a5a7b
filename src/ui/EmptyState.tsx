import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { Button } from "./Button";
import { space } from "./spacing";
import { useColors } from "./theme";

interface Props {
  icon: string;
  message: string;
  action?: { label: string; onPress(): void };
  testID?: string;
}

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({ icon, message, action, testID }: Props) {
  const color = useColors().onSurfaceVariant;
  return (
    <View style={styles.box} testID={testID}>
      <Icon source={icon} size={40} color={color} />
      <Text variant="bodyLarge" style={[styles.message, { color }]}>
        {message}
      </Text>
      {action && (
        <Button mode="outlined" onPress={action.onPress}>
          {action.label}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", gap: space.md, padding: space.xxl },
  message: { textAlign: "center" },
});
