import { StyleSheet, useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { space } from "./spacing";

interface Props {
  value: string;
  /** What the code is, for screen readers. */
  label: string;
  testID: string;
}

const LARGEST = 420;

/** Black on white in both themes, and as large as the screen allows. */
export function QrCode({ value, label, testID }: Props) {
  const size = Math.min(useWindowDimensions().width - 2 * space.lg, LARGEST);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.code}
      testID={testID}
    >
      <QRCode value={value} size={size} quietZone={space.lg} ecl="L" />
    </View>
  );
}

const styles = StyleSheet.create({ code: { alignSelf: "center" } });
