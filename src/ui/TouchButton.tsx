import { type ReactNode, useRef, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { asButton, type Finger, Touches } from "./Touches";

interface Props {
  label: string;
  onPress(): void;
  children: ReactNode;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID: string;
}

/** How far a finger may slide and still be a tap. */
const SLOP = 20;

/** A button that works while another finger is on the screen. */
export function TouchButton({
  label,
  onPress,
  children,
  disabled,
  style,
  testID,
}: Props) {
  const [pressed, setPressed] = useState(false);
  const start = useRef<Finger | null>(null);
  const hold = (finger: Finger | null) => {
    start.current = finger;
    setPressed(finger !== null);
  };
  const activate = () => {
    if (!disabled) onPress();
  };

  return (
    <Touches
      scrolls
      onDown={hold}
      onMove={({ x, y }) => {
        const from = start.current;
        if (from && Math.hypot(x - from.x, y - from.y) > SLOP) hold(null);
      }}
      onUp={() => {
        const tapped = start.current !== null;
        hold(null);
        if (tapped) activate();
      }}
      onCancel={() => hold(null)}
    >
      <View
        {...asButton(label, activate)}
        aria-disabled={disabled}
        style={[style, pressed && styles.pressed, disabled && styles.disabled]}
        testID={testID}
      >
        {children}
      </View>
    </Touches>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
