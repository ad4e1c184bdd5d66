import { defineConfig } from "vitest/config";

// Vitest runs the code that imports no React Native module. Jest runs the rest: see apps/mobile/jest.config.js.
export default defineConfig({
  test: {
    include: [
      "packages/core/src/**/*.test.ts",
      "apps/mobile/src/{controllers,storage,stores}/**/*.test.ts",
      "apps/mobile/test/durability/**/*.test.ts",
      "scripts/**/*.test.ts",
    ],
    // A zone with daylight saving time and a non-zero UTC offset exposes date arithmetic that assumes UTC.
    env: { TZ: "America/New_York" },
    testTimeout: 120_000,
  },
});
