import { readdirSync } from "node:fs";
import path from "node:path";

import { runExpoTool } from "../../expo/runExpoTool";

interface ExpoModule {
  packageName: string;
  /** Android only. */
  projects?: { sourceDir: string }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function resolveExpoModules(projectDirectory: string, platform: "android" | "apple"): ExpoModule[] {
  const output = runExpoTool("autolinking", ["resolve", "--platform", platform, "--json"], projectDirectory);
  return (JSON.parse(output) as { modules: ExpoModule[] }).modules;
}

/** Returns the names of the directories in modules/ that autolinking finds for `platform`. */
export function findLinkedLocalModules(projectDirectory: string, platform: "android" | "apple"): string[] {
  const linkedNames = resolveExpoModules(projectDirectory, platform).map(({ packageName }) => packageName);
  const localNames = readdirSync(path.join(projectDirectory, "modules"));
  return localNames.filter((name) => linkedNames.includes(name));
}

/** Returns the Gradle project directory of every linked Expo module and React Native library. */
export function findAndroidLibraries(projectDirectory: string): string[] {
  const output = runExpoTool(
    "autolinking",
    ["react-native-config", "--platform", "android", "--json"],
    projectDirectory,
  );
  const { dependencies } = JSON.parse(output) as ReactNativeConfig;
  const projects = [
    ...resolveExpoModules(projectDirectory, "android").flatMap((expoModule) => expoModule.projects ?? []),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return [...new Set(projects.map(({ sourceDir }) => sourceDir))];
}
