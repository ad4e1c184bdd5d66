import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import type { SourceMapPayload } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";

import { exportBundles, getBundlePath } from "./exportBundles";
import { findDevelopmentModules } from "./findDevelopmentModules";

const PLATFORMS = ["ios", "android"];

const outputDirectory = mkdtempSync(path.join(tmpdir(), "lampway-bundles-"));
try {
  // A separate export, because --source-maps would change the bytecode of `npm run build`, and the source map of
  // bytecode omits JSON modules.
  const platformFlags = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  exportBundles("production", outputDirectory, [...platformFlags, "--no-bytecode", "--no-minify", "--source-maps"]);

  for (const platform of PLATFORMS) {
    const sourceMapPath = getBundlePath(outputDirectory, platform, ".map");
    const { sources }: SourceMapPayload = JSON.parse(readFileSync(sourceMapPath, "utf8"));
    const developmentModules = findDevelopmentModules(sources);
    for (const modulePath of developmentModules) console.error(`The ${platform} bundle includes ${modulePath}`);
    console.log(
      `Modules from dev/ or test/ in the ${platform} bundle: ${developmentModules.length} of ${sources.length}.`,
    );
    if (developmentModules.length > 0) process.exitCode = 1;
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
