import { StyleSheet, View } from "react-native";

import type { Side } from "../models/Side";

/** A white or black counter that reads on any ground. */
export const SideDisc = ({
  side,
  size = 12,
}: {
  side: Side;
  size?: number;
}) => (
  <View
    style={[
      styles.disc,
      styles[side],
      { width: size, height: size, borderRadius: size },
    ]}
  />
);

const styles = StyleSheet.create({
  disc: { borderWidth: 1 },
  white: { backgroundColor: "#FFFFFF", borderColor: "#171C26" },
  black: { backgroundColor: "#000000", borderColor: "#E4E6EC" },
});
