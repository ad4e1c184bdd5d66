import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { expectedAndroidConfig, expectedIosConfig } from "./config/expectedConfig";
import { generateNativeProjects } from "./config/generateNativeProjects";
import { listDifferences } from "./config/listDifferences";
import { readAndroidConfig } from "./config/readAndroidConfig";
import { readIosConfig } from "./config/readIosConfig";

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "lampway-prebuild-"));
try {
  const projectDirectory = generateNativeProjects(temporaryDirectory);
  const differences = [
    ...listDifferences("android", readAndroidConfig(projectDirectory), expectedAndroidConfig),
    ...listDifferences("ios", readIosConfig(projectDirectory), expectedIosConfig),
  ];
  for (const difference of differences) console.error(difference);
  console.log(`Differences from scripts/native/config/expectedConfig.ts: ${differences.length}.`);
  if (differences.length > 0) process.exitCode = 1;
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
