import { memo } from "react";
import { StyleSheet, Text, View } from "react-native";

import { remainingMs } from "../../../core/clock/clock";
import { formatClock } from "../../../core/clock/format";
import type { Side } from "../../../models/Side";
import { FONT } from "../../../ui/theme";
import { useTicking } from "../hooks/useLive";
import { digitSize } from "../logic/halfLayout";

interface Props {
  side: Side;
  /** The box that the digits fill. */
  width: number;
  height: number;
  color: string;
  testID?: string;
}

/** The only thing that a tick renders. */
export const Digits = memo(({ side, width, height, color, testID }: Props) => {
  const reading = useTicking((game, now) =>
    formatClock(remainingMs(game, side, now)),
  );
  const fontSize = digitSize(reading, width, height);
  // iOS cuts the top off a line that is shorter than the font's own, so the line stays whole and its box trims it.
  const lineHeight = Math.ceil(fontSize * 1.43);
  return (
    <View
      style={[styles.box, { height: Math.min(height, fontSize) }]}
      testID={testID}
    >
      <Text
        role="timer"
        allowFontScaling={false}
        style={[
          styles.digits,
          { color, fontSize, lineHeight, height: lineHeight },
        ]}
      >
        {reading}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  box: { justifyContent: "center", overflow: "hidden" },
  digits: {
    flexShrink: 0,
    fontFamily: FONT.bold,
    fontVariant: ["tabular-nums"],
    includeFontPadding: false,
    userSelect: "none",
  },
});
