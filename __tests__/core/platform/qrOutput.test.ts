import { useBarcodeScannerOutput } from "react-native-vision-camera-barcode-scanner";

jest.mock("react-native-vision-camera-barcode-scanner", () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

// Jest resolves as iOS does, so Android's file is named in full.
const android: typeof import("../../../src/core/platform/qrOutput") = require("../../../src/core/platform/qrOutput.ts");

test("Android passes on the codes that have text, and its reader's failure", () => {
  const [onRead, onError] = [jest.fn(), jest.fn()];
  android.useQrOutput(onRead, onError);
  const [reader] = (useBarcodeScannerOutput as jest.Mock).mock.lastCall;
  reader.onBarcodeScanned([{ rawValue: "A" }, {}, { rawValue: "B" }]);
  expect(onRead.mock.calls).toEqual([["A"], ["B"]]);
  reader.onError(new Error("No frame"));
  expect(onError).toHaveBeenCalledTimes(1);
});
