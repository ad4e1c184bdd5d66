const PRODUCTION_ENTRY_PATH = "/apps/mobile/index.ts";

/** `modulePaths` is a source map's `sources`, which Metro writes relative to the repository root. */
export function findDevelopmentModules(modulePaths: readonly string[]): string[] {
  if (!modulePaths.includes(PRODUCTION_ENTRY_PATH)) {
    throw new Error(`modulePaths does not include the production entry ${PRODUCTION_ENTRY_PATH}`);
  }
  return modulePaths.filter(
    (modulePath) => !modulePath.includes("/node_modules/") && /\/(dev|test)\//.test(modulePath),
  );
}
