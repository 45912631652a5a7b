import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "react-native-paper";

import { space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import type { Replay } from "../hooks/useReplay";

export function ReplayControls({ replay }: { replay: Replay }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { ply, last, playing, speaking } = replay;

  const step = (
    name: "first" | "previous" | "next" | "last",
    icon: string,
    target: number,
  ) => (
    <IconButton
      icon={icon}
      size={28}
      style={styles.icon}
      accessibilityLabel={t(`review.${name}`)}
      disabled={target === ply}
      onPress={() => replay.goTo(target)}
      testID={`review-${name}`}
    />
  );

  return (
    <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
      {step("first", "page-first", 0)}
      {step("previous", "chevron-left", Math.max(0, ply - 1))}
      <IconButton
        icon={playing ? "pause" : "play"}
        mode="contained-tonal"
        iconColor={colors.primary}
        size={28}
        style={styles.icon}
        accessibilityLabel={t(playing ? "review.pause" : "review.play")}
        onPress={replay.togglePlaying}
        testID="review-autoplay"
      />
      {step("next", "chevron-right", Math.min(last, ply + 1))}
      {step("last", "page-last", last)}
      <IconButton
        icon={speaking ? "volume-high" : "volume-off"}
        size={28}
        style={styles.icon}
        accessibilityLabel={t(
          speaking ? "review.speechOff" : "review.speechOn",
        )}
        onPress={() => replay.setSpeaking(!speaking)}
        testID="review-speech"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    justifyContent: "space-evenly",
    paddingBottom: space.xs,
    borderBottomWidth: 1,
  },
  icon: { margin: 0 },
});
