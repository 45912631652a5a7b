import "../../src/core/i18n/translator";

import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus, Linking } from "react-native";
import { PaperProvider } from "react-native-paper";

import { CodeScanner } from "../../src/ui/CodeScanner";
import { paperLight } from "../../src/ui/theme";

const mockPhone = {
  status: "authorized",
  request: jest.fn(),
  cameras: ["back"],
  see: (_codes: { value?: string }[]) => {},
};

jest.mock("react-native-vision-camera", () => ({
  VisionCamera: {
    get cameraPermissionStatus() {
      return mockPhone.status;
    },
    requestCameraPermission: () => mockPhone.request(),
  },
  getDefaultCameraDevice: async (position: string) =>
    mockPhone.cameras.includes(position) ? { position } : undefined,
  Camera: (props: object) =>
    require("react").createElement("View", { ...props, testID: "camera" }),
  isScannedCode: (object: object) => "value" in object,
  useObjectOutput(options: { onObjectsScanned(): void }) {
    mockPhone.see = options.onObjectsScanned;
    return {};
  },
}));

const onCode = jest.fn();
const scanner = (active = true) => (
  <PaperProvider theme={paperLight}>
    <NavigationContainer>
      <CodeScanner onCode={onCode} active={active} />
    </NavigationContainer>
  </PaperProvider>
);
const appBecomes = (state: AppStateStatus) =>
  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock
      .calls) {
      listener(state);
    }
  });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Object.assign(mockPhone, { status: "authorized", cameras: ["back"] });
});

test("a code held in view is passed on once, and again after it has left", async () => {
  await render(scanner());
  for (let frame = 0; frame < 10; frame++) {
    mockPhone.see([{ value: "A" }, {}]);
    jest.advanceTimersByTime(1000);
  }
  expect(onCode.mock.calls).toEqual([["A"]]);
  jest.advanceTimersByTime(3000);
  mockPhone.see([{ value: "A" }]);
  expect(onCode).toHaveBeenCalledTimes(2);
});

test("a code that appears while another is dealt with waits its turn", async () => {
  await render(scanner(false));
  mockPhone.see([{ value: "B" }]);
  expect(onCode).not.toHaveBeenCalled();
  await screen.rerender(scanner());
  mockPhone.see([{ value: "B" }]);
  expect(onCode.mock.calls).toEqual([["B"]]);
});

test("the camera is asked for, and stops in the background", async () => {
  mockPhone.status = "not-determined";
  mockPhone.request.mockResolvedValueOnce(true);
  await render(scanner());
  expect(screen.getByTestId("camera").props.isActive).toBe(true);
  await appBecomes("background");
  expect(screen.getByTestId("camera").props.isActive).toBe(false);
});

test("a refusal gets the settings shortcut, and the camera starts on return", async () => {
  mockPhone.status = "not-determined";
  mockPhone.request.mockResolvedValueOnce(false);
  jest.mocked(Linking.openSettings).mockResolvedValueOnce();
  await render(scanner());
  await appBecomes("active");
  expect(mockPhone.request).toHaveBeenCalledTimes(1);

  await fireEvent.press(screen.getByText("Open settings"));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  mockPhone.status = "authorized";
  await appBecomes("active");
  expect(screen.getByTestId("camera")).toBeTruthy();
});

test.each(["denied", "restricted"])("%s is not asked again", async (status) => {
  mockPhone.status = status;
  await render(scanner());
  expect(screen.getByText("Open settings")).toBeTruthy();
  expect(mockPhone.request).not.toHaveBeenCalled();
});

test("a device without a camera says so, and one with only a front camera uses it", async () => {
  mockPhone.cameras = [];
  await render(scanner());
  expect(screen.getByTestId("camera-missing")).toBeTruthy();
  mockPhone.cameras = ["front"];
  await fireEvent.press(screen.getByText("Retry"));
  expect(screen.getByTestId("camera").props.device.position).toBe("front");
});

test("a camera that fails offers a retry", async () => {
  await render(scanner());
  await fireEvent(screen.getByTestId("camera"), "error", new Error("In use"));
  expect(screen.getByTestId("camera-failed")).toHaveTextContent(/Retry/);
});
