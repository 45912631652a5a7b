import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { openClaim } from "../../../core/scoresheet/play";
import { otherSide, type Side } from "../../../models/Side";
import { space } from "../../../ui/spacing";
import { useColors } from "../../../ui/theme";
import { useDispatch, useLive } from "../hooks/useLive";
import { Key } from "./Key";
import { Label } from "./Label";

interface Props {
  side: Side;
  /** In a strip above the digits, or over the column of moves. */
  inStrip: boolean;
  offersResync: boolean;
  /** Given while a move is being corrected. */
  onCancelCorrection?(): void;
}

/** The one thing that this player may want to answer now. None of them stops a clock. */
export const Offers = memo(
  ({ side, inStrip, offersResync, onCancelCorrection }: Props) => {
    const { t } = useTranslation();
    const colors = useColors();
    const dispatch = useDispatch();
    const offerBy = useLive((game) => game.drawOfferBy);
    const claim = useLive(openClaim);
    const style = inStrip && styles.stripKey;
    const note = (text: string) => (
      <Label
        size={13}
        numberOfLines={2}
        color={colors.onSurface}
        style={styles.note}
      >
        {text}
      </Label>
    );

    let content;
    if (onCancelCorrection) {
      content = (
        <Key
          label={t("common.cancel")}
          onPress={onCancelCorrection}
          style={style}
          testID="game-cancel-correction"
        />
      );
    } else if (offerBy === otherSide(side)) {
      content = (
        <>
          <Key
            tone="filled"
            label={t("game.acceptDraw")}
            onPress={() => dispatch({ type: "acceptDraw", side })}
            style={style}
            testID="game-accept-draw"
          />
          <Key
            label={t("game.declineDraw")}
            onPress={() => dispatch({ type: "declineDraw" })}
            style={style}
            testID="game-decline-draw"
          />
        </>
      );
    } else if (offersResync) {
      content = (
        <>
          {note(t("game.pressMissed"))}
          <Key
            tone="filled"
            label={t("scoresheet.upToDate")}
            onPress={() => dispatch({ type: "resync" })}
            style={style}
            testID="game-offer-resync"
          />
        </>
      );
    } else if (claim) {
      content = (
        <>
          {note(t(`cause.${claim}`))}
          <Key
            tone="filled"
            label={t("game.claimDraw")}
            onPress={() => dispatch({ type: "claimDraw" })}
            style={style}
            testID={`game-claim-${side}`}
          />
        </>
      );
    } else if (offerBy === side) content = note(t("game.drawOffered"));
    else return null;

    return (
      <View
        aria-live="polite"
        style={[
          inStrip ? styles.strip : styles.column,
          { backgroundColor: colors.background },
        ]}
      >
        {content}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  // Over the oldest of the listed moves, so that the newest stay in view.
  column: {
    position: "absolute",
    left: 0,
    right: 0,
    top: 0,
    gap: space.xs,
    paddingVertical: space.xs,
  },
  strip: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
  },
  stripKey: { paddingHorizontal: space.lg, flexShrink: 1 },
  note: { textAlign: "center" },
});
