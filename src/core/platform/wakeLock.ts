import KeepAwake from "react-native-keep-awake";

import type { WakeLock } from "./Device";

export const createWakeLock = (): WakeLock => ({
  hold: () => KeepAwake.activate(),
  release: () => KeepAwake.deactivate(),
});
