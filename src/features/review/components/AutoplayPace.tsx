import Slider from "@react-native-community/slider";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { space, TOUCH_TARGET } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { AUTOPLAY_SECONDS } from "../hooks/useReplay";

interface Props {
  seconds: number;
  onChange(seconds: number): void;
}

export function AutoplayPace({ seconds, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t("review.pace", { seconds });
  return (
    <View style={styles.row}>
      <Text
        variant="bodyMedium"
        style={styles.label}
        testID="review-pace-label"
      >
        {label}
      </Text>
      <Slider
        value={seconds}
        minimumValue={AUTOPLAY_SECONDS.min}
        maximumValue={AUTOPLAY_SECONDS.max}
        step={1}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
        accessibilityLabel={label}
        testID="review-pace"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.lg },
  label: { flexShrink: 1 },
  slider: { flex: 1, minWidth: 120, height: TOUCH_TARGET },
});
