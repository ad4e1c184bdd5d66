import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "./scripts/browser/chromium";

const port = Number(process.env.PREVIEW_PORT ?? 8790);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: "e2e",
  testIgnore: "screenshots/**",
  outputDir: `${import.meta.dirname}/test-results/${port}`,
  fullyParallel: true,
  forbidOnly: true,
  // Some states last only seconds, which a stalled machine can miss. A test that needs the retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "dot",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
    locale: "en-US",
    timezoneId: "America/New_York",
    viewport: { width: 390, height: 844 },
  },
  webServer: {
    command: `npx sirv apps/mobile/dev/dist --single --dev --quiet --host 127.0.0.1 --port ${port}`,
    cwd: import.meta.dirname,
    url: baseURL,
  },
});
