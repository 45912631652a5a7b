import { useState } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { useCodeFrame } from "./useCodeFrame";

interface Props {
  value: string;
  /** What the code is, for screen readers. */
  label: string;
  testID: string;
}

/** The white margin that the standard asks for, and that a dark theme does not give. */
const QUIET_MODULES = 4;

/** Roughly: a character takes 8 modules with its error correction, and the fixed patterns 300. */
const modulesAcross = (value: string) => Math.sqrt(8 * value.length + 300);

/** Black on white in both themes, and as large as the screen allows. */
export function QrCode({ value, label, testID }: Props) {
  const frame = useCodeFrame();
  const [room, setRoom] = useState(0);
  const size = room || frame.width;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={frame}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      testID={testID}
    >
      <QRCode
        value={value}
        size={size}
        quietZone={(size * QUIET_MODULES) / modulesAcross(value)}
        ecl="L"
      />
    </View>
  );
}
