import { cpSync, existsSync, symlinkSync } from "node:fs";
import path from "node:path";

import { runExpoTool } from "../../expo/runExpoTool";

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, "../../..");
const APP_PATH = "apps/mobile";
const PREBUILD_INPUTS = ["app.config.js", "app.json", "assets", "modules", "package.json", "plugins", "targets"];

/** Prebuilds a copy of the app, because prebuild also edits its inputs. Returns the copy's directory. */
export function generateNativeProjects(outputDirectory: string): string {
  const projectDirectory = path.join(outputDirectory, APP_PATH);
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, APP_PATH, input), path.join(projectDirectory, input), { recursive: true });
  }
  for (const packagesPath of ["node_modules", `${APP_PATH}/node_modules`]) {
    const sourceDirectory = path.join(REPOSITORY_DIRECTORY, packagesPath);
    if (existsSync(sourceDirectory)) symlinkSync(sourceDirectory, path.join(outputDirectory, packagesPath), "junction");
  }
  runExpoTool("cli", ["prebuild", "--no-install"], projectDirectory);
  return projectDirectory;
}
