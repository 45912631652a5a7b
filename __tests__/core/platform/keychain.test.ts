import { createSessionVault } from "../../../src/core/platform/keychain";

const mockEntries = new Map<string, object>();
const mockNative = {
  setGenericPasswordForOptions: jest.fn(),
  getGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};

// The library's own JavaScript runs, over a stand-in for its native module.
jest.mock("react-native/Libraries/TurboModule/TurboModuleRegistry", () => {
  const registry = jest.requireActual(
    "react-native/Libraries/TurboModule/TurboModuleRegistry",
  );
  const keychain = new Proxy(
    {},
    { get: (_, name) => mockNative[name as keyof typeof mockNative] },
  );
  const find = (method: string) => (name: string) =>
    name === "RNKeychainManager" ? keychain : registry[method](name);
  return { get: find("get"), getEnforcing: find("getEnforcing") };
});

const SESSION = { username: "Zoé", token: "token" };
const vault = createSessionVault("https://club.example");

beforeEach(() => {
  mockEntries.clear();
  mockNative.setGenericPasswordForOptions.mockImplementation(
    async ({ service }, username, password) => {
      mockEntries.set(service, { service, username, password });
      return { service, storage: "keychain" };
    },
  );
  mockNative.getGenericPasswordForOptions.mockImplementation(
    async ({ service }) => mockEntries.get(service) ?? false,
  );
  mockNative.resetGenericPasswordForOptions.mockImplementation(
    async ({ service }) => mockEntries.delete(service),
  );
});

test("a session is kept for its server, on this device only, until it is cleared", async () => {
  expect(await vault.read()).toBeNull();
  await vault.keep(SESSION);
  expect(await vault.read()).toEqual(SESSION);
  expect(await createSessionVault("https://other.example").read()).toBeNull();
  expect(
    mockNative.setGenericPasswordForOptions.mock.lastCall[0],
  ).toMatchObject({
    accessible: "AccessibleWhenUnlockedThisDeviceOnly",
  });
  await vault.clear();
  expect(await vault.read()).toBeNull();
});

test("an entry that cannot be decrypted reads as signed out", async () => {
  mockNative.getGenericPasswordForOptions.mockRejectedValue(
    new Error("E_CRYPTO_FAILED"),
  );
  expect(await vault.read()).toBeNull();
});

test("a refused write is not taken for a sign-in", async () => {
  mockNative.setGenericPasswordForOptions.mockResolvedValue(false);
  await expect(vault.keep(SESSION)).rejects.toThrow("refused");
});
