import { DeviceEventEmitter, NativeModules } from "react-native";

/** react-native-tts's native module, with a voice installed. Import this before the library. */
export const nativeTts = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getInitStatus: jest.fn(async () => "success"),
  setDefaultLanguage: jest.fn(async (_: string) => "success"),
  speak: jest.fn(async (text: string) => `id of ${text}`),
  stop: jest.fn(async () => true),
};
NativeModules.TextToSpeech = nativeTts;

export const spoken = () => nativeTts.speak.mock.calls.map(([text]) => text);

export const endUtterance = (text: string, event = "tts-finish") =>
  DeviceEventEmitter.emit(event, { utteranceId: `id of ${text}` });
