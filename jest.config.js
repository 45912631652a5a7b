const compiled = [
  "react-native[^/]*",
  "@react-native[^/]*",
  "@react-navigation",
  "standard-navigation",
  "uuid",
  "jotai",
  "i18next",
  "react-i18next",
  "fast-check",
  "pure-rand",
];

module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "react-native-reanimated/jest/resolver",
  roots: ["<rootDir>/__tests__", "<rootDir>/src"],
  testMatch: ["<rootDir>/__tests__/**/*.test.ts?(x)"],
  testPathIgnorePatterns: ["/__tests__/server/"],
  testTimeout: 60_000,
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.ts"],
  moduleNameMapper: { "\\.ttf$": "<rootDir>/__tests__/support/font.ts" },
  transformIgnorePatterns: [`node_modules/(?!(${compiled.join("|")})/)`],
};
