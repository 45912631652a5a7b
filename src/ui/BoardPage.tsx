import { type ReactNode, useState } from "react";
import { type LayoutRectangle, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

interface Props {
  board(size: number): ReactNode;
  /** Fills the rest of the screen, and scrolls by itself where it needs to. */
  children: ReactNode;
  /** Leaves more of a small screen to the companion, where the board is only looked at. */
  modest?: boolean;
  testID?: string;
}

/** A board that stays in view: above its companion in portrait, and beside it in landscape. */
export function BoardPage({ board, children, modest, testID }: Props) {
  const [area, setArea] = useState<LayoutRectangle | null>(null);
  const wide = !!area && area.width > area.height;
  const [along, across] = wide
    ? [area.width, area.height]
    : [area?.height ?? 0, area?.width ?? 0];
  const size =
    Math.floor(Math.min(across, along * (modest && !wide ? 0.45 : 0.56)) / 8) *
    8;

  return (
    <SafeAreaView
      edges={["left", "right", "bottom"]}
      style={styles.fill}
      testID={testID}
    >
      <View
        style={[styles.fill, wide && styles.wide]}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that another one covers reports no size in a browser.
          if (layout.width > 0) setArea(layout);
        }}
      >
        {area && (
          <>
            <View style={styles.board}>{board(size)}</View>
            <View style={styles.fill}>{children}</View>
          </>
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wide: { flexDirection: "row" },
  board: { alignItems: "center", justifyContent: "center" },
});
