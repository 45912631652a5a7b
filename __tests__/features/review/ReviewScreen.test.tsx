import "../../support/fakeTts";

import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createStore, Provider } from "jotai";
import { PaperProvider } from "react-native-paper";

import { EngineHost } from "../../../src/app/EngineHost";
import { liveGameAtom } from "../../../src/atoms/gameAtoms";
import { libraryAtom, openLibraryAtom } from "../../../src/atoms/libraryAtoms";
import { preferencesAtom } from "../../../src/atoms/settingsAtoms";
import { config } from "../../../src/core/platform/config";
import { ReviewScreen } from "../../../src/features/review/screens/ReviewScreen";
import type { Game } from "../../../src/models/Game";
import type { Routes } from "../../../src/ui/routes";
import { paperLight } from "../../../src/ui/theme";
import { endUtterance, nativeTts, spoken } from "../../support/fakeTts";
import { finishedGame, Sitting } from "../../support/games";
import { memoryDatabase } from "../../support/memoryDatabase";

const mockPostMessage = jest.fn();
jest.mock("react-native-webview", () => {
  const { Component, createElement } = require("react");
  class WebView extends Component {
    postMessage = mockPostMessage;
    render = () => createElement("WebView", this.props);
  }
  return { WebView };
});
jest.mock("react-native-config", () => ({}));
jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock("../../../src/core/platform/connectDevice", () => ({
  connectDevice: () => ({}),
}));

const Stack = createNativeStackNavigator<Routes>();
const HIDDEN = { includeHiddenElements: true };

const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const shown = () => screen.getByTestId("review-current");
const enginePage = () => screen.queryByTestId("engine-page", HIDDEN);

async function press(testId: string) {
  await fireEvent.press(screen.getByTestId(testId));
  await wait();
}

async function opened(change: Partial<Game> = {}, voiceOn = true) {
  const game = { ...finishedGame("e4 e5 Nf3 Nc6"), ...change };
  const store = createStore();
  await preferencesAtom.load(store);
  await store.set(preferencesAtom, { voiceOn, uiLanguage: "en" });
  await store.set(openLibraryAtom, await memoryDatabase());
  await store.get(libraryAtom).save(game);
  await render(
    <Provider store={store}>
      <PaperProvider theme={paperLight}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen
              name="Review"
              component={ReviewScreen}
              initialParams={{ gameId: game.id }}
            />
          </Stack.Navigator>
        </NavigationContainer>
        <EngineHost />
      </PaperProvider>
    </Provider>,
  );
  await wait();
  const [area] = screen.getByTestId("review-screen").children;
  await fireEvent(area as ReturnType<typeof shown>, "layout", {
    nativeEvent: { layout: { width: 360, height: 576 } },
  });
  return store;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  config.analysisBoardUrl = "https://board.test/";
});
afterEach(() => jest.useRealTimers());

describe("autoplay", () => {
  test("keeps its pace, and is silent when the voice setting is off", async () => {
    await opened({}, false);
    await fireEvent(screen.getByTestId("review-pace"), "valueChange", 5);
    await press("review-autoplay");
    await wait(4999);
    expect(shown()).toHaveTextContent("1. e4");
    await wait(1);
    expect(shown()).toHaveTextContent("1… e5");
    await press("review-autoplay");
    await wait(60_000);
    expect(shown()).toHaveTextContent("1… e5");
    expect(spoken()).toEqual([]);
  });

  test("waits for the commentary, but not for a voice that never ends", async () => {
    await opened();
    await press("review-autoplay");
    await wait(6000);
    expect(shown()).toHaveTextContent("1. e4");
    await act(async () => endUtterance("pawn to e4"));
    expect(spoken()).toEqual(["pawn to e4", "pawn to e5"]);
    await wait(20_000);
    expect(shown()).toHaveTextContent("2. Nf3");
  });

  test("keeps its pace when no voice is installed", async () => {
    await opened();
    nativeTts.setDefaultLanguage.mockRejectedValueOnce({ code: "not_found" });
    await press("review-autoplay");
    await wait(2000);
    expect(shown()).toHaveTextContent("1… e5");
  });
});

describe("the phone's engine", () => {
  const tell = (data: string) =>
    act(async () => enginePage()?.props.onMessage({ nativeEvent: { data } }));

  test("is mounted only for the analysis, and spoken to once its page is ready", async () => {
    await opened();
    expect(enginePage()).toBeNull();
    await press("review-analyze");
    expect(mockPostMessage).not.toHaveBeenCalled();
    await tell("page ready");
    expect(mockPostMessage).toHaveBeenCalledWith(
      "position startpos moves e2e4 e7e5 g1f3 b8c6",
    );
    for (let position = 0; position < 5; position++) {
      await tell("info depth 8 score cp 0");
      await tell("bestmove a2a3");
    }
    await wait();
    expect(screen.getByTestId("review-accuracy-black")).toHaveTextContent(
      "100%",
    );
    expect(enginePage()).toBeNull();
  });

  test.each(["contentProcessDidTerminate", "renderProcessGone"])(
    "says why after %s, and offers a retry",
    async (event) => {
      await opened();
      await press("review-analyze");
      await fireEvent(screen.getByTestId("engine-page", HIDDEN), event);
      await wait();
      expect(screen.getByRole("alert")).toHaveTextContent(/lack of memory/);
      expect(enginePage()).toBeNull();
      await press("review-analyze");
      expect(enginePage()).not.toBeNull();
    },
  );

  test("stops when a clock starts, and cannot start while it runs", async () => {
    const store = await opened();
    await press("review-analyze");
    await act(async () => store.set(liveGameAtom, new Sitting().game));
    await wait();
    expect(enginePage()).toBeNull();
    expect(screen.getByTestId("review-analyze")).toBeDisabled();
  });
});

test.each<[string, Partial<Game>, string, string[]]>([
  [
    "one's own game",
    {},
    "https://board.test/",
    ["scoresheet", "online", "code"],
  ],
  [
    "a member's game",
    { importedFrom: "club" },
    "https://board.test/",
    ["online"],
  ],
  [
    "an abandoned game, with no board set",
    { status: "abandoned" },
    "",
    ["scoresheet"],
  ],
])("%s has its own actions", async (_, change, boardUrl, expected) => {
  config.analysisBoardUrl = boardUrl;
  await opened(change);
  expect(
    ["scoresheet", "online", "code"].filter((action) =>
      screen.queryByTestId(`review-${action}`),
    ),
  ).toEqual(expected);
});
