import { memo } from "react";
import { StyleSheet, Text } from "react-native";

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
  return (
    <Text
      role="timer"
      allowFontScaling={false}
      style={[styles.digits, { color, fontSize, lineHeight: fontSize }]}
      testID={testID}
    >
      {reading}
    </Text>
  );
});

const styles = StyleSheet.create({
  digits: {
    fontFamily: FONT.bold,
    fontVariant: ["tabular-nums"],
    includeFontPadding: false,
    userSelect: "none",
  },
});
