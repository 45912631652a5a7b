import { createStore, Provider } from "jotai";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useColorScheme, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { StorageRefusal } from "../core/storage/StorageRefusal";
import { EmptyState } from "../ui/EmptyState";
import { carbonDark, paperLight } from "../ui/theme";
import { Shell } from "./Shell";
import { startUp } from "./startUp";

type Stage = "starting" | "ready" | "open" | StorageRefusal["reason"];

// Android can rebuild the activity while JavaScript lives on, so the store and its start-up outlive the tree.
const store = createStore();
let started: Promise<unknown> | undefined;

export function App({ onReady }: { onReady?(): void }) {
  const { t } = useTranslation();
  const theme = useColorScheme() === "dark" ? carbonDark : paperLight;
  const [stage, setStage] = useState<Stage>("starting");

  useEffect(() => {
    if (stage === "ready") onReady?.();
    if (stage !== "starting") return;
    (started ??= startUp(store)).then(
      () => setStage("ready"),
      (error: unknown) => {
        started = undefined;
        setStage(error instanceof StorageRefusal ? error.reason : "open");
      },
    );
  }, [stage, onReady]);

  return (
    <GestureHandlerRootView
      style={[styles.fill, { backgroundColor: theme.colors.background }]}
    >
      <SafeAreaProvider>
        <Provider store={store}>
          <PaperProvider theme={theme}>
            {stage === "ready" && <Shell />}
            {stage !== "ready" && stage !== "starting" && (
              <View style={styles.centre}>
                <EmptyState
                  icon="database-lock-outline"
                  message={t(`errors.${stage}`)}
                  action={{
                    label: t("common.retry"),
                    onPress: () => setStage("starting"),
                  }}
                  testID="start-failed"
                />
              </View>
            )}
          </PaperProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { flex: 1, justifyContent: "center" },
});
