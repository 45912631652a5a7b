import { NativeModules } from "react-native";

import { createWakeLock } from "../../../src/core/platform/wakeLock";

test("the screen stays on from hold to release", () => {
  let awake = false;
  NativeModules.KCKeepAwake = {
    activate: () => (awake = true),
    deactivate: () => (awake = false),
  };
  const lock = createWakeLock();
  expect(awake).toBe(false);
  lock.hold();
  expect(awake).toBe(true);
  lock.release();
  expect(awake).toBe(false);
});
