import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useStore } from "jotai";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import FlashMessage from "react-native-flash-message";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { gameInProgressAtom } from "../atoms/gameAtoms";
import { AppStack } from "../navigation/AppStack";
import { FONT } from "../ui/theme";
import { EngineHost } from "./EngineHost";

export function Shell() {
  const store = useStore();
  const { dark, colors } = useTheme();
  const { top } = useSafeAreaInsets();
  // A game that was interrupted comes back on the table, paused.
  const [initialState] = useState(() =>
    store.get(gameInProgressAtom)
      ? { routes: [{ name: "Home" }, { name: "Game" }] }
      : undefined,
  );
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [dark, colors],
  );

  return (
    <>
      <NavigationContainer theme={theme} initialState={initialState}>
        <AppStack />
      </NavigationContainer>
      <EngineHost />
      <FlashMessage
        position="top"
        floating
        duration={2500}
        statusBarHeight={top}
        titleStyle={styles.notice}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    fontFamily: FONT.bold,
    fontWeight: "normal",
    fontSize: 16,
    lineHeight: 22,
  },
});
