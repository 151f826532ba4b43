const { existsSync } = require("node:fs");
const { delimiter, join } = require("node:path");
const { defineConfig } = require("@playwright/test");

const PORT = Number(process.env.TEST_PORT ?? 8419);

/** Where none is found, Playwright falls back on its own download. */
const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  (process.env.PATH ?? "")
    .split(delimiter)
    .map((folder) => join(folder, "chromium"))
    .find(existsSync);

module.exports = defineConfig({
  testDir: "tests/e2e",
  testMatch: "*.spec.js",
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 5000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 5000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-background-networking"],
    },
  },
  webServer: {
    command: `node build/command.cjs --port ${PORT}`,
    port: PORT,
  },
});
