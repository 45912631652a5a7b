import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Icon } from "react-native-paper";

import { corner, space, TOUCH_TARGET } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { TouchButton } from "../../../ui/TouchButton";
import { Label } from "./Label";

interface Props {
  /** For screen readers, and shown unless `text` is given. */
  label: string;
  /** Null for an icon alone. */
  text?: string | null;
  icon?: string;
  tone?: "plain" | "tonal" | "filled";
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID: string;
}

/** A Material button for the game screen, where two players may touch at once. */
export function Key({ text, icon, tone = "tonal", style, ...button }: Props) {
  const colors = useColors();
  const [backgroundColor, color] = {
    plain: ["transparent", colors.onSurface] as const,
    tonal: [colors.secondaryContainer, colors.onSecondaryContainer] as const,
    filled: [colors.primary, colors.onPrimary] as const,
  }[tone];
  return (
    <TouchButton {...button} style={[styles.key, { backgroundColor }, style]}>
      {icon && (
        <Icon source={icon} size={text === null ? 26 : 20} color={color} />
      )}
      {text !== null && (
        <Label bold color={color} numberOfLines={3} style={styles.text}>
          {text ?? button.label}
        </Label>
      )}
    </TouchButton>
  );
}

const styles = StyleSheet.create({
  key: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: corner.md,
  },
  text: { textAlign: "center" },
});
