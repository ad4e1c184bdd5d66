import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";

/** Runs one of the `expo` package's executables offline, and returns its standard output. */
export function runExpoTool(
  toolName: "cli" | "autolinking",
  args: readonly string[],
  projectDirectory: string,
): string {
  const toolPath = createRequire(import.meta.url).resolve(`expo/bin/${toolName}`);
  return execFileSync(process.execPath, [toolPath, ...args], {
    cwd: projectDirectory,
    encoding: "utf8",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
}
