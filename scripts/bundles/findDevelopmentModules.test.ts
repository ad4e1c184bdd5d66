import { expect, it } from "vitest";

import { findDevelopmentModules } from "./findDevelopmentModules";

it.each([
  "/apps/mobile/dev/fakeBilling.ts",
  "/apps/mobile/test/fixtures/backup-v1.json",
  "/packages/core/test/builders.ts",
])("reports %s", (modulePath) => {
  expect(findDevelopmentModules(["/apps/mobile/index.ts", modulePath])).toEqual([modulePath]);
});

it.each(["/apps/mobile/src/platform/deviceServices.ts", "/node_modules/library/dev/index.js"])(
  "accepts %s",
  (modulePath) => {
    expect(findDevelopmentModules(["/apps/mobile/index.ts", modulePath])).toEqual([]);
  },
);

it("throws when the production entry is missing", () => {
  expect(() => findDevelopmentModules([])).toThrow("/apps/mobile/index.ts");
});
