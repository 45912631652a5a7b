import type { Device } from "./Device";
import { createFeedback } from "./feedback";
import { isOnline } from "./network";
import { createShareSheet } from "./shareSheet";
import { createWakeLock } from "./wakeLock";

export const connectDevice = (): Device => ({
  // Rounding the readings, not the differences, keeps the sum of all thoughts exact.
  now: () => Math.round(performance.now()),
  isOnline,
  feedback: createFeedback(),
  wakeLock: createWakeLock(),
  shareSheet: createShareSheet(),
});
