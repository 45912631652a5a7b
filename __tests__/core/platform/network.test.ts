let mockConnected: boolean | null;

// As on iOS, the system does not say whether the internet is reachable, which is when the library would probe.
jest.mock(
  "@react-native-community/netinfo/lib/commonjs/internal/nativeModule",
  () => ({
    configure: () => {},
    addListener: () => {},
    removeListeners: () => {},
    getCurrentState: async () => ({ type: "wifi", isConnected: mockConnected }),
  }),
);

test.each([
  [true, true],
  [false, false],
  [null, true],
])(
  "connected: %s is online: %s, and no third party is asked",
  async (connected, online) => {
    const fetch = jest
      .spyOn(globalThis, "fetch")
      .mockRejectedValue(new Error());
    mockConnected = connected;
    jest.resetModules();
    const { isOnline } = require("../../../src/core/platform/network");
    expect(await isOnline()).toBe(online);
    expect(fetch).not.toHaveBeenCalled();
  },
);
