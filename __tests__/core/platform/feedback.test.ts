import { existsSync } from "node:fs";
import { join } from "node:path";

import type { Feedback } from "../../../src/core/platform/Device";

const SOUNDS = join(__dirname, "../../../assets/sounds");

type Loaded = (error: object | null, facts?: object) => void;

/** The real libraries, over stand-ins for their native halves. */
function phone(os: "android" | "ios") {
  jest.resetModules();
  const haptics = { trigger: jest.fn() };
  const loads: { file: string; key: number; done: Loaded }[] = [];
  const played: (string | undefined)[] = [];
  const player = {
    getDirectories: () => ({ MainBundlePath: "/App.app" }),
    setCategory: jest.fn(),
    prepare: (file: string, key: number, _options: object, done: Loaded) =>
      loads.push({ file, key, done }),
    play: (key: number) =>
      played.push(loads.find((load) => load.key === key)?.file),
    addListener() {},
    removeListeners() {},
  };
  const { NativeModules, Platform } = require("react-native");
  Platform.OS = os;
  Object.assign(NativeModules, { RNSound: player, RNHapticFeedback: haptics });
  const feedback: Feedback =
    require("../../../src/core/platform/feedback").createFeedback();
  return { feedback, haptics, player, loads, played };
}

test.each([
  ["android", ["clock_click", "clock_warning"]],
  ["ios", ["/App.app/clock_click.wav", "/App.app/clock_warning.wav"]],
] as const)("%s loads each tone once and plays it", (os, files) => {
  const { feedback, player, loads, played } = phone(os);
  feedback.prepareTones();
  feedback.prepareTones();
  expect(loads.map(({ file }) => file)).toEqual(files);
  expect(player.setCategory.mock.calls).toEqual([["Playback", true]]);

  for (const { done } of loads) done(null, { duration: 0.1 });
  feedback.play("warning");
  feedback.play("click");
  expect(played).toEqual([files[1], files[0]]);
});

test("the tones that are loaded are in the repository", () => {
  const { feedback, loads } = phone("android");
  feedback.prepareTones();
  expect(
    loads.map(({ file }) => existsSync(join(SOUNDS, `${file}.wav`))),
  ).toEqual([true, true]);
});

test("a tone that is not prepared, still loading or missing is silent", () => {
  const { feedback, loads, played } = phone("android");
  feedback.play("click");
  feedback.prepareTones();
  feedback.play("click");
  loads[0]?.done({ code: -1, message: "resource not found" });
  feedback.play("click");
  expect(played).toEqual([]);
});

test("each cue has its own vibration, also on a silenced phone", () => {
  const { feedback, haptics } = phone("android");
  for (const cue of ["press", "behind", "lowTime", "flag"] as const) {
    feedback.vibrate(cue);
  }
  const options = {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: true,
  };
  expect(haptics.trigger.mock.calls).toEqual([
    ["impactMedium", options],
    ["notificationWarning", options],
    ["impactHeavy", options],
    ["notificationError", options],
  ]);
});
