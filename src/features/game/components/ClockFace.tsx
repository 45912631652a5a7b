import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "react-native-paper";

import { formatSeconds } from "../../../core/clock/format";
import { useGameText } from "../../../hooks/useGameText";
import { otherSide, type Side } from "../../../models/Side";
import { SideDisc } from "../../../ui/SideDisc";
import { corner, space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { asButton, Touches } from "../../../ui/Touches";
import { useLive, useTicking } from "../hooks/useLive";
import type { Rect } from "../logic/halfLayout";
import {
  delaySecondsLeft,
  faceHint,
  faceLook,
  ownMoveNumber,
  stageJustAdded,
} from "../logic/halfState";
import { Digits } from "./Digits";
import { Label } from "./Label";

interface Props {
  side: Side;
  rect: Rect;
  onPress(): void;
}

interface LineProps {
  side: Side;
  color: string;
  size: number;
  lines: number;
}

const Hint = memo(({ side, color, size, lines }: LineProps) => {
  const { t } = useTranslation();
  const hint = useTicking((game, now) => faceHint(game, side, now));
  const seconds = useTicking((game, now) => delaySecondsLeft(game, side, now));
  const added = useLive((game) => stageJustAdded(game, side));
  return (
    <Label
      bold
      {...{ color, size }}
      numberOfLines={lines}
      style={styles.hint}
      testID={`hint-${side}`}
    >
      {hint && t(`game.hint.${hint}`, { seconds, time: formatSeconds(added) })}
    </Label>
  );
});

/** The clock button. All of it presses, at touch-down. */
export const ClockFace = memo(({ side, rect, onPress }: Props) => {
  const { t } = useTranslation();
  const colors = useColors();
  const { player } = useGameText();
  const look = useTicking((game, now) => faceLook(game, side, now));
  const name = useLive((game) => player(game, side));
  const move = useLive((game) => ownMoveNumber(game, side));

  const [backgroundColor, color] = {
    idle: [colors.surfaceVariant, colors.onSurfaceVariant] as const,
    next: [colors.primaryContainer, colors.onPrimaryContainer] as const,
    running: [colors.primary, colors.onPrimary] as const,
    low: [colors.lowTime, colors.onLowTime] as const,
    flag: [colors.error, colors.onError] as const,
  }[look];
  const running = look === "running" || look === "low";

  const narrow = rect.width < 200;
  const size = narrow
    ? 12
    : Math.round(Math.min(28, Math.max(14, rect.height / 16)));
  const line = Math.ceil(size * 1.4);
  const padding = narrow ? 6 : Math.max(space.md, size * 0.7);
  const digitsHeight = rect.height - 2 * space.xs - (narrow ? 5 : 2) * line;
  const label = t(running ? "game.clockRunning" : "game.clockStopped", {
    name,
  });

  return (
    <Touches onDown={onPress}>
      <View
        {...asButton(label, onPress)}
        aria-selected={running}
        style={[styles.button, rect]}
        testID={`clock-${side}`}
      >
        {/* Inside the button, whose own corners stay square so that they press too. */}
        <View
          style={[styles.face, { backgroundColor, paddingHorizontal: padding }]}
        >
          <View style={[styles.line, { height: line }]}>
            <SideDisc side={side} size={size - 2} />
            <Label bold {...{ color, size }} style={styles.grow}>
              {name}
            </Label>
            {!narrow && (
              <>
                <Hint {...{ side, color, size }} lines={1} />
                <View style={!running && styles.hidden}>
                  <Icon source="play" size={size + 4} color={color} />
                </View>
              </>
            )}
          </View>
          {narrow && (
            <View style={[styles.centre, { height: 2 * line }]}>
              <Hint {...{ side, color, size }} lines={2} />
            </View>
          )}
          <View style={[styles.centre, { height: digitsHeight }]}>
            <Digits
              {...{ side, color }}
              width={rect.width - 2 * padding}
              height={digitsHeight}
              testID={`time-${side}`}
            />
          </View>
          <View style={narrow ? styles.centre : styles.line}>
            <Label {...{ color, size }} style={!narrow && styles.grow}>
              {t("game.move", { move })}
            </Label>
            <View style={[styles.line, { height: line }]}>
              <SideDisc side={otherSide(side)} size={size - 4} />
              <Digits
                side={otherSide(side)}
                color={color}
                width={size * 4}
                height={size * 0.9}
              />
            </View>
          </View>
          <View style={[styles.lever, running && { backgroundColor: color }]} />
        </View>
      </View>
    </Touches>
  );
});

const styles = StyleSheet.create({
  button: { position: "absolute" },
  face: { flex: 1, borderRadius: corner.lg, paddingVertical: space.xs },
  line: { flexDirection: "row", alignItems: "center", gap: space.xs },
  centre: { alignItems: "center", justifyContent: "center" },
  grow: { flex: 1 },
  hint: { textAlign: "center" },
  hidden: { opacity: 0 },
  // A bar on the running face, so that the turn does not rest on colour alone.
  lever: {
    position: "absolute",
    bottom: 0,
    left: "30%",
    right: "30%",
    height: 3,
  },
});
