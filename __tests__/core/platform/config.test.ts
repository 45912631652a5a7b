function apiUrlOf(file: string, globals: object): string {
  Object.assign(globalThis, globals);
  jest.resetModules();
  return require(`../../../src/core/platform/${file}`).config.apiUrl;
}

test.each([
  ["release", " https://club.example/api ", "https://club.example/api"],
  ["release", "http://club.example", ""],
  ["release", "http://127.0.0.1:8787", ""],
  ["release", undefined, ""],
  ["debug", "http://10.0.2.2:8787", "http://10.0.2.2:8787"],
])("a phone's %s build given %j calls %j", (build, API_URL, expected) => {
  jest.doMock("react-native-config", () => ({ API_URL }));
  expect(apiUrlOf("config", { __DEV__: build === "debug" })).toBe(expected);
});

test.each([
  ["https://club.example/app/", "", "https://club.example/app/api"],
  ["http://127.0.0.1:8080/", undefined, "http://127.0.0.1:8080/api"],
  ["http://127.0.0.1:8080/", "http://localhost:8787", "http://localhost:8787/"],
  ["http://club.example/", "", ""],
  ["https://club.example/", "http://localhost.example", ""],
  ["https://club.example/", "http://127.0.0.1@other.example", ""],
])("a page at %s given %j calls %j", (href, API_URL, expected) => {
  const globals = { location: { href }, BUILD_ENV: { API_URL } };
  expect(apiUrlOf("config.web", globals)).toBe(expected);
});
