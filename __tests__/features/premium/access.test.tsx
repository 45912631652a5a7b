import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createStore, Provider } from "jotai";
import { AppState, Text } from "react-native";
import { PaperProvider } from "react-native-paper";

import { finishedGamesAtom } from "../../../src/atoms/libraryAtoms";
import {
  askStoreAtom,
  billingAtom,
  subscriptionAtom,
} from "../../../src/atoms/premiumAtoms";
import { preferencesAtom } from "../../../src/atoms/settingsAtoms";
import { translator } from "../../../src/core/i18n/translator";
import type {
  StoreAnswer,
  StoreProblem,
} from "../../../src/core/platform/Billing";
import { connectBilling } from "../../../src/core/platform/connectBilling";
import { createLocalBilling } from "../../../src/core/platform/localBilling";
import { PremiumScreen } from "../../../src/features/premium/screens/PremiumScreen";
import { followStore } from "../../../src/features/premium/services/followStore";
import {
  NO_SUBSCRIPTION,
  type Subscription,
} from "../../../src/models/Entitlement";
import { PremiumGate } from "../../../src/ui/PremiumGate";
import { paperLight } from "../../../src/ui/theme";

let mockOnline = true;
jest.mock("../../../src/core/platform/connectDevice", () => ({
  connectDevice: () => ({ isOnline: async () => mockOnline }),
}));

const TODAY = new Date(2027, 0, 6, 12).getTime();
const PAID = { premium: true, expiresAt: TODAY + 60_000 };

beforeEach(async () => {
  mockOnline = true;
  jest.useFakeTimers({ now: TODAY });
  await AsyncStorage.clear();
  await translator.changeLanguage("en");
});
afterEach(() => jest.useRealTimers());

/** The app just started, with `held` both on the device and at the store. */
async function started(finishedGames: number, held?: Subscription) {
  const store = createStore();
  const billing = createLocalBilling();
  store.set(billingAtom, billing);
  store.set(finishedGamesAtom, finishedGames);
  await preferencesAtom.load(store);
  await store.set(preferencesAtom, { uiLanguage: "en" });
  await subscriptionAtom.load(store);
  if (held) {
    billing.set(held);
    await store.set(subscriptionAtom, held);
  }
  const show = (
    content = (
      <PremiumGate>
        <Text>Lessons</Text>
      </PremiumGate>
    ),
  ) =>
    render(
      <Provider store={store}>
        <PaperProvider theme={paperLight}>{content}</PaperProvider>
      </Provider>,
    );
  return { store, billing, show };
}

const isOpen = () => screen.queryByText("Lessons") !== null;
const press = (name: string) =>
  fireEvent.press(screen.getByTestId(`premium-${name}`));
const notice = () => screen.queryByTestId("premium-notice");
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

test.each([
  [0, NO_SUBSCRIPTION, true],
  [20, NO_SUBSCRIPTION, true],
  [21, NO_SUBSCRIPTION, false],
  [21, PAID, true],
  [21, { premium: true, expiresAt: null }, true],
  [21, { premium: true, expiresAt: TODAY }, false],
  [21, { ...PAID, premium: false }, false],
])("after %i games with %j, open is %s", async (games, held, open) => {
  await (await started(games, held)).show();
  expect(isOpen()).toBe(open);
  expect(screen.queryByTestId("paywall") === null).toBe(open);
});

test("a purchase opens the gate, and outlasts a restart without a connection", async () => {
  await (await started(21)).show();
  expect(screen.getByTestId("premium-simulated")).toHaveTextContent(
    /simulated/,
  );
  await press("subscribe");
  expect(isOpen()).toBe(true);

  await screen.unmount();
  mockOnline = false;
  await (await started(21)).show(<PremiumScreen />);
  expect(screen.getByTestId("premium-status")).toHaveTextContent(
    /Paid until 6 Feb 2027/,
  );
  expect(screen.queryByTestId("premium-subscribe")).toBeNull();
});

test("Restore purchase says when there is none, and opens the gate when there is one", async () => {
  const { billing, show } = await started(21);
  await show();
  await press("restore");
  expect(notice()).toHaveTextContent(/no active subscription/);
  billing.set(PAID);
  await press("restore");
  expect(isOpen()).toBe(true);
});

const PROBLEMS: [StoreProblem, string][] = [
  [{ kind: "offline" }, "No connection"],
  [{ kind: "unavailable" }, "The store is unavailable."],
  [
    { kind: "refused", message: "Card expired" },
    "The store refused: Card expired",
  ],
];

test.each(PROBLEMS)(
  "%j is shown, and Retry repeats the purchase",
  async (problem, message) => {
    const { billing, show } = await started(21);
    await show();
    billing.failWith(problem);
    await press("subscribe");
    expect(notice()).toHaveTextContent(message);
    billing.failWith(null);
    await press("retry");
    expect(isOpen()).toBe(true);
  },
);

test.each(PROBLEMS)("%j takes no subscription away", async (problem) => {
  const { store, billing } = await started(21, PAID);
  billing.failWith(problem);
  for (const request of ["getStatus", "purchase", "restore"] as const) {
    expect(await store.set(askStoreAtom, request)).toEqual({
      ok: false,
      problem,
    });
    expect(store.get(subscriptionAtom)).toEqual(PAID);
  }
});

test("closing the store's sheet is no error, and an adapter that throws is an unavailable store", async () => {
  const { billing, show } = await started(21);
  await show();
  billing.failWith({ kind: "cancelled" });
  await press("subscribe");
  expect([notice(), isOpen()]).toEqual([null, false]);
  billing.purchase = () => Promise.reject(new Error("Service disconnected"));
  await press("subscribe");
  expect(notice()).toHaveTextContent("The store is unavailable.");
});

test("a purchase under way cannot be started twice, and one that is deferred says so", async () => {
  const { billing, show } = await started(21);
  let answer = (_: StoreAnswer) => {};
  billing.purchase = () => new Promise((resolve) => (answer = resolve));
  await show();
  await press("subscribe");
  expect(screen.getByTestId("premium-subscribe")).toBeDisabled();
  await act(async () => answer({ ok: true, value: NO_SUBSCRIPTION }));
  expect(notice()).toHaveTextContent(/not confirmed the payment/);
});

test("expiry closes the gate in a running app, offline", async () => {
  mockOnline = false;
  await (await started(21, PAID)).show();
  await pass(59_000);
  expect(isOpen()).toBe(true);
  await pass(11_000);
  expect(isOpen()).toBe(false);
  expect(notice()).toHaveTextContent("No connection");
});

test("at expiry, a subscription that the store has renewed stays open", async () => {
  const { billing, show } = await started(21, PAID);
  await show();
  billing.set({ premium: true, expiresAt: TODAY + 600_000 });
  await pass(70_000);
  expect(isOpen()).toBe(true);
});

test("a slow status from before a purchase does not take it back", async () => {
  const { store, billing } = await started(21);
  let answer = (_: StoreAnswer) => {};
  billing.getStatus = () => new Promise((resolve) => (answer = resolve));
  const status = store.set(askStoreAtom, "getStatus");
  await store.set(askStoreAtom, "purchase");
  answer({ ok: true, value: NO_SUBSCRIPTION });
  await status;
  expect(store.get(subscriptionAtom).premium).toBe(true);
});

test("the store is asked at start-up, and again on return to the front", async () => {
  const { store, billing } = await started(21);
  billing.set(PAID);
  const stop = followStore(store);
  await pass(0);
  expect(store.get(subscriptionAtom)).toEqual(PAID);

  billing.set(NO_SUBSCRIPTION);
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("active");
  await pass(0);
  expect(store.get(subscriptionAtom)).toEqual(NO_SUBSCRIPTION);
  stop();
});

test("only a development build has the local store", async () => {
  expect(connectBilling().simulated).toBe(true);
  const dev = jest.replaceProperty(
    globalThis as typeof globalThis & { __DEV__: boolean },
    "__DEV__",
    false,
  );
  const release = connectBilling();
  dev.restore();
  expect(release.simulated).toBe(false);
  expect(
    await Promise.all([
      release.getStatus(),
      release.purchase(),
      release.restore(),
    ]),
  ).toEqual(Array(3).fill({ ok: false, problem: { kind: "unavailable" } }));
});

test.each([
  [19, /open for 1 more game\./],
  [20, /until you finish your next game/],
  [21, /played your 20 free games/],
])(
  "after %i games, the Premium screen says where the user stands",
  async (games, status) => {
    await (await started(games)).show(<PremiumScreen />);
    expect(screen.getByTestId("premium-status")).toHaveTextContent(status);
  },
);
