import type { LaunchOptions } from "@playwright/test";
import which from "which";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

export function getChromiumLaunchOptions(): LaunchOptions {
  const pathMatches = CHROMIUM_COMMANDS.flatMap((command) => which.sync(command, { nothrow: true }) ?? []);
  const executablePath = process.env.CHROMIUM_PATH ?? pathMatches[0];
  if (executablePath === undefined) {
    throw new Error(`CHROMIUM_PATH is not set, and PATH holds none of: ${CHROMIUM_COMMANDS.join(", ")}`);
  }
  return { executablePath, args: ["--disable-gpu", "--disable-quic", "--font-render-hinting=none"] };
}
