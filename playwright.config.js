import { defineConfig } from "@playwright/test";
import { findChromium } from "./e2e/support/chromium.js";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/build.js",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    locale: "en-US",
    // Far from the property's zone, so that a date shifted by the device shows.
    timezoneId: "America/Los_Angeles",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    {
      name: "phone",
      use: { viewport: { width: 390, height: 844 }, hasTouch: true },
    },
    {
      name: "desktop",
      grepInvert: /@phone-only/,
      use: { viewport: { width: 1440, height: 900 } },
    },
  ],
});
