import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState, StyleSheet, View } from "react-native";

import { codeReaderAtom } from "../atoms/cameraAtoms";
import type { CameraProblem } from "../core/platform/CodeReader";
import { useNotices } from "../hooks/useNotices";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { corner, space } from "./spacing";
import { useColors } from "./theme";

interface Props {
  /** Called with the text of each code that comes into view. */
  onCode(text: string): void;
  /** False while a code is being dealt with. */
  active: boolean;
}

/** A code counts as new once it has been out of view for this long. */
const FORGET_MS = 3000;

/** A camera reads the same code many times a second. The returned function passes on the first. */
function useFirstSight(props: Props) {
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });
  const [seenAt] = useState(() => new Map<string, number>());
  return useCallback(
    (text: string) => {
      const now = Date.now();
      const known = now - (seenAt.get(text) ?? -Infinity) < FORGET_MS;
      if (!known && !latest.current.active) return;
      seenAt.set(text, now);
      if (!known) latest.current.onCode(text);
    },
    [seenAt],
  );
}

export function CodeScanner({ onCode, active }: Props) {
  const { t } = useTranslation();
  const { warn } = useNotices();
  const { Viewfinder, openSettings, readPicture } =
    useAtomValue(codeReaderAtom);
  const backgroundColor = useColors().surfaceVariant;
  const focused = useIsFocused();
  const onRead = useFirstSight({ onCode, active });
  const [problem, setProblem] = useState<CameraProblem | null>(null);
  const [inFront, setInFront] = useState(true);
  const leftForSettings = useRef(false);

  useEffect(() => {
    const listener = AppState.addEventListener("change", (state) => {
      setInFront(state !== "background");
      // Android's permission prompt also leaves and re-enters the app, and must not bring up another.
      if (state !== "active" || !leftForSettings.current) return;
      leftForSettings.current = false;
      setProblem(null);
    });
    return () => listener.remove();
  }, []);

  const toSettings = problem === "denied" &&
    openSettings && {
      label: t("scanner.openSettings"),
      onPress() {
        leftForSettings.current = true;
        openSettings().catch(() => warn(t("scanner.noSettings")));
      },
    };
  const retry = { label: t("common.retry"), onPress: () => setProblem(null) };

  async function pickPicture() {
    const codes = await readPicture?.().catch(() => []);
    if (!codes) return;
    if (codes[0] === undefined) warn(t("scanner.noCode"));
    else onCode(codes[0]);
  }

  return (
    <View style={styles.column}>
      {problem ? (
        <EmptyState
          icon="camera-off-outline"
          message={t(
            problem === "denied" && !openSettings
              ? "scanner.blocked"
              : `scanner.${problem}`,
          )}
          action={toSettings || retry}
          testID={`camera-${problem}`}
        />
      ) : (
        <View
          accessible
          role="img"
          aria-label={t("scanner.view")}
          style={[styles.view, { backgroundColor }]}
          testID="camera-view"
        >
          <Viewfinder
            running={focused && inFront}
            onRead={onRead}
            onProblem={setProblem}
          />
        </View>
      )}
      {readPicture && (
        <Button
          mode="outlined"
          icon="image-outline"
          disabled={!active}
          onPress={pickPicture}
          testID="scan-picture"
        >
          {t("scanner.picture")}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: 480, alignSelf: "center", gap: space.lg },
  view: { aspectRatio: 1, borderRadius: corner.md, overflow: "hidden" },
});
