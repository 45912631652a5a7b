import "../../support/fakeTts";

import { DeviceEventEmitter, Platform } from "react-native";

import { createSpeaker } from "../../../src/core/platform/speech";
import { endUtterance, nativeTts, spoken } from "../../support/fakeTts";

const settle = () => new Promise((resolve) => setImmediate(resolve));

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = "android";
});

test.each(["tts-finish", "tts-cancel", "tts-error"])(
  "a sentence lasts until its own %s",
  async (event) => {
    const over = jest.fn();
    void createSpeaker().say("cavalier en f3", "fr").then(over);
    await settle();
    expect(nativeTts.setDefaultLanguage).toHaveBeenCalledWith("fr-FR");
    endUtterance("an earlier sentence", event);
    await settle();
    expect(over).not.toHaveBeenCalled();
    endUtterance("cavalier en f3", event);
    await settle();
    expect(over).toHaveBeenCalled();
    expect(DeviceEventEmitter.listenerCount("tts-finish")).toBe(0);
  },
);

test.each([
  ["getInitStatus", "no_engine"],
  ["setDefaultLanguage", "lang_missing_data"],
] as const)("is silent when %s rejects with %s", async (call, code) => {
  nativeTts[call].mockRejectedValueOnce({ code });
  nativeTts.stop.mockRejectedValueOnce({ code: "not_ready" });
  await createSpeaker().say("pawn to e4", "en");
  expect(spoken()).toEqual([]);
});

test("of sentences asked for at once, only the last is said", async () => {
  const speaker = createSpeaker();
  void speaker.say("first", "en");
  void speaker.say("second", "en");
  await settle();
  expect(spoken()).toEqual(["second"]);
  endUtterance("second");
});

test("listens on iOS only for events that iOS has", async () => {
  Platform.OS = "ios";
  void createSpeaker().say("check", "en");
  await settle();
  expect(nativeTts.addListener.mock.calls.flat()).toEqual([
    "tts-finish",
    "tts-cancel",
  ]);
  endUtterance("check");
});
