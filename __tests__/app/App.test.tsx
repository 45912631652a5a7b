// The phone's own source, with no `.web` twin: only the native libraries are faked.
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, Dimensions } from "react-native";
import KeepAwake from "react-native-keep-awake";

import { App } from "../../src/app/App";
import * as halfLayout from "../../src/features/game/logic/halfLayout";
import * as theme from "../../src/ui/theme";

const mockPhone = { diskFull: false, faultyScreen: false, loaded: [] };

jest.mock("@op-engineering/op-sqlite", () => ({
  async openAsync() {
    const sqlite = new (require("better-sqlite3"))(":memory:");
    const run = (sql, params = []) => {
      const statement = sqlite.prepare(sql);
      return statement.reader
        ? statement.all(params)
        : (statement.run(params), []);
    };
    return {
      execute: async (sql, params) => ({ rows: run(sql, params) }),
      async executeBatch(commands) {
        if (mockPhone.diskFull) throw new Error("database or disk is full");
        sqlite.transaction(() =>
          commands.forEach(([sql, params]) => run(sql, params)),
        )();
      },
    };
  },
}));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-config", () => ({
  API_URL: "https://backend.invalid",
}));
jest.mock("react-native-fs", () => ({}));
jest.mock("react-native-share", () => ({}));
jest.mock("react-native-sound", () => ({}));
jest.mock("react-native-haptic-feedback", () => ({ trigger: jest.fn() }));
jest.mock("react-native-keep-awake", () => ({
  activate: jest.fn(),
  deactivate: jest.fn(),
}));
jest.mock("react-native-keychain", () => ({
  getGenericPassword: async () => false,
}));
jest.mock("react-native-tts", () => ({}));
jest.mock("@react-native-documents/picker", () => ({}));
jest.mock("react-native-vision-camera", () => ({
  VisionCamera: { cameraPermissionStatus: "denied" },
  useObjectOutput: () => ({}),
}));
jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock("../../src/features/settings/screens/AppInfoScreen", () => ({
  AppInfoScreen(props) {
    if (mockPhone.faultyScreen) throw new Error("A fault in another screen");
    return jest
      .requireActual("../../src/features/settings/screens/AppInfoScreen")
      .AppInfoScreen(props);
  },
}));

function mockWatched(name, path) {
  mockPhone.loaded.push(name);
  return jest.requireActual(path);
}
jest.mock("../../src/generated/engine.json", () =>
  mockWatched("engine", "../../src/generated/engine.json"),
);
jest.mock("../../assets/openings/catalogue.json", () =>
  mockWatched("catalogue", "../../assets/openings/catalogue.json"),
);
jest.mock("../../src/features/repertoire/logic/lessons", () =>
  mockWatched("lessons", "../../src/features/repertoire/logic/lessons"),
);

const settle = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

async function open(...testIds) {
  for (const testId of testIds) {
    await fireEvent.press(screen.getByTestId(testId));
    await settle(500);
  }
  // Nothing is laid out here, so the game screen is told its size.
  const table = screen.queryByTestId("game-table");
  if (table) {
    await fireEvent(table, "layout", {
      nativeEvent: { layout: { width: 390, height: 763 } },
    });
  }
}

/** As a screen reader does. */
async function activate(...testIds) {
  for (const testId of testIds) {
    await fireEvent(screen.getByTestId(testId), "accessibilityAction");
  }
  await settle();
}

beforeAll(() => {
  jest.useFakeTimers();
  const size = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
});

describe("during a game", () => {
  // The store outlives the tree, as it does when Android rebuilds the activity, so each test ends its game.
  let backListeners;
  beforeEach(async () => {
    jest.clearAllMocks();
    backListeners = jest.spyOn(BackHandler, "addEventListener");
    await render(<App />);
    await settle(100);
    await open("home-new-game", "preset-3+0", "setup-start");
  });
  afterEach(async () => {
    await activate("game-actions-white", "game-abandon", "confirm");
    await settle(2000);
    jest.restoreAllMocks();
  });

  test("start-up and play load no engine, catalogue or lesson", async () => {
    await activate("clock-white", "square-white-e2", "square-white-e4");
    expect(mockPhone.loaded).toEqual([]);
  });

  test("the screen stays awake for the game, and back asks before it leaves", async () => {
    expect(KeepAwake.activate).toHaveBeenCalledTimes(1);
    const [, onBack] = backListeners.mock.calls[0];
    await act(() => onBack());
    expect(
      screen.getByText("Leave the table? The game waits for you, paused."),
    ).toBeOnTheScreen();
    await activate("confirm");
    expect(KeepAwake.deactivate).toHaveBeenCalledTimes(1);
    await open("home-resume");
  });

  test("a tick renders only the running digits, and only when they change", async () => {
    const digits = jest.spyOn(halfLayout, "digitSize");
    const anythingElse = jest.spyOn(theme, "useColors");
    for (let tick = 0; tick < 30; tick++) await settle(100);
    expect(digits.mock.calls.map(([reading]) => reading).join(" ")).toBe(
      "2:59 2:59 2:58 2:58 2:57 2:57",
    );
    expect(anythingElse).not.toHaveBeenCalled();
  });

  test("a screen reader is told where the selected piece can go", async () => {
    await activate("square-white-g1");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Can move to f3, h3",
    );
  });

  test("a failing save is shown while the clock runs on, until it succeeds", async () => {
    mockPhone.diskFull = true;
    await activate("clock-white");
    await settle(2000);
    expect(screen.getByTestId("game-save-failing")).toHaveTextContent(
      "Not saved, retrying",
    );
    expect(screen.getByTestId("time-black")).toHaveTextContent("2:58");
    mockPhone.diskFull = false;
    await settle(1000);
    expect(screen.queryByTestId("game-save-failing")).toBeNull();
  });

  test("a crash in another screen leaves the game whole", async () => {
    mockPhone.faultyScreen = true;
    const logged = jest.spyOn(console, "error").mockImplementation(() => {});
    await activate(
      "clock-white",
      "square-white-e2",
      "square-white-e4",
      "game-home",
      "confirm",
    );
    await open("home-menu", "menu-settings", "settings-about");
    expect(screen.getByTestId("screen-crashed")).toBeOnTheScreen();
    expect(logged.mock.calls.join()).toContain("A fault in another screen");
    mockPhone.faultyScreen = false;
    await open("back", "back", "home-resume");
    expect(screen.getByTestId("moves-white")).toHaveTextContent("1. e4");
  });
});

test.each([
  ["statistics-screen", "home-menu menu-statistics"],
  ["lesson-screen", "home-menu menu-repertoire lesson-row-1"],
  ["account-username", "home-menu menu-club club-sign-in"],
  ["scan-screen", "home-menu menu-scan"],
  ["premium-screen", "home-plan"],
  ["backup-screen", "home-menu menu-settings settings-backup"],
  ["about-screen", "home-menu menu-settings settings-about"],
  ["licences-screen", "home-menu menu-settings settings-licences"],
])("%s renders from the phone's source", async (shown, taps) => {
  await render(<App />);
  await settle(100);
  await open(...taps.split(" "));
  expect(screen.getByTestId(shown)).toBeOnTheScreen();
});
