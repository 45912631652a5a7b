import { StyleSheet, Text, type TextProps } from "react-native";

import { FONT } from "../../../ui/theme";

interface Props extends TextProps {
  color: string;
  size?: number;
  bold?: boolean;
}

/** Text for the game screen, whose boxes are fixed: it grows with the system's text only as far as they allow. */
export const Label = ({ color, size = 14, bold, style, ...text }: Props) => (
  <Text
    numberOfLines={1}
    maxFontSizeMultiplier={1.15}
    {...text}
    style={[
      bold ? styles.bold : styles.regular,
      { color, fontSize: size, lineHeight: Math.round(size * 1.3) },
      style,
    ]}
  />
);

const shared = { flexShrink: 1, userSelect: "none" } as const;

const styles = StyleSheet.create({
  regular: { ...shared, fontFamily: FONT.regular },
  bold: { ...shared, fontFamily: FONT.bold },
});
