import { defineConfig } from "@playwright/test";

import {
  launchOptions,
  ORIGIN,
  PORT,
} from "./__tests__/browser/support/chromium";

export default defineConfig({
  testDir: "__tests__/browser",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  reporter: "list",
  use: {
    baseURL: ORIGIN,
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    locale: "en-GB",
    actionTimeout: 20_000,
    launchOptions,
  },
  webServer: {
    command: `vite preview --port ${PORT} --strictPort`,
    url: ORIGIN,
  },
});
