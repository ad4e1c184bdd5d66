import { readdirSync } from "node:fs";
import path from "node:path";

import { runExpoTool } from "../expo/runExpoTool";

const ENTRY_DIRECTORIES = { production: "../../apps/mobile", dev: "../../apps/mobile/dev" };

export function exportBundles(entry: "production" | "dev", outputDirectory: string, flags: readonly string[]): void {
  const projectDirectory = path.join(import.meta.dirname, ENTRY_DIRECTORIES[entry]);
  runExpoTool("cli", ["export", "--output-dir", outputDirectory, ...flags], projectDirectory);
}

export function getBundlePath(outputDirectory: string, platform: string, extension: ".hbc" | ".map"): string {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const fileNames = readdirSync(bundleDirectory).filter((fileName) => fileName.endsWith(extension));
  if (fileNames.length !== 1) {
    throw new Error(`Expected 1 ${extension} file in ${bundleDirectory}, found ${fileNames.length}`);
  }
  return path.join(bundleDirectory, ...fileNames);
}
