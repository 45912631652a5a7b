import type { WakeLock } from "./Device";

export function createWakeLock(): WakeLock {
  let lock: Promise<WakeLockSentinel | undefined> | undefined;
  // The browser drops the lock whenever the page is hidden, and may refuse it on low battery.
  const request = () => {
    if (document.hidden) return;
    lock = navigator.wakeLock?.request("screen").catch(() => undefined);
  };
  return {
    hold() {
      request();
      document.addEventListener("visibilitychange", request);
    },
    release() {
      document.removeEventListener("visibilitychange", request);
      void lock?.then((sentinel) => sentinel?.release());
    },
  };
}
