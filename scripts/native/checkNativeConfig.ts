import assert from "node:assert/strict";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { expectedAndroidConfig, expectedIosConfig } from "./config/expectedConfig";
import { generateNativeProjects } from "./config/generateNativeProjects";
import { readAndroidConfig } from "./config/readAndroidConfig";
import { readIosConfig } from "./config/readIosConfig";

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "lampway-prebuild-"));
try {
  const projectDirectory = generateNativeProjects(temporaryDirectory);
  assert.deepEqual(
    { android: readAndroidConfig(projectDirectory), ios: readIosConfig(projectDirectory) },
    { android: expectedAndroidConfig, ios: expectedIosConfig },
  );
  console.log("The generated Android and iOS projects match scripts/native/config/expectedConfig.ts.");
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
