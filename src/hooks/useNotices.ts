import { useMemo } from "react";
import { showMessage } from "react-native-flash-message";
import { useTheme } from "react-native-paper";

/** Short notices over the current screen. */
export function useNotices() {
  const { colors } = useTheme();
  return useMemo(
    () => ({
      inform: (message: string) =>
        showMessage({
          message,
          backgroundColor: colors.inverseSurface,
          color: colors.inverseOnSurface,
        }),
      warn: (message: string) =>
        showMessage({
          message,
          backgroundColor: colors.error,
          color: colors.onError,
          duration: 6000,
        }),
    }),
    [colors],
  );
}
