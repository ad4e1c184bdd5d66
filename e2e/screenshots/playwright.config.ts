import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testIgnore: [],
  projects: VIEWPORTS.flatMap((viewport) =>
    (["light", "dark"] as const).map((colorScheme) => ({
      name: `${viewport.width}-${colorScheme}`,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
