import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

import { findSyntaxErrors } from "./findSyntaxErrors";

const filePaths = execFileSync("git", ["ls-files", "-z", "*.swift", "*.kt"], { encoding: "utf8" })
  .split("\0")
  .filter((filePath) => filePath !== "");
if (filePaths.length === 0) throw new Error(`git tracks no Swift or Kotlin file under ${process.cwd()}`);

const syntaxErrors = filePaths.flatMap((filePath) => findSyntaxErrors(filePath, readFileSync(filePath, "utf8")));
for (const syntaxError of syntaxErrors) console.error(syntaxError);
console.log(`Swift and Kotlin files parsed: ${filePaths.length}. Syntax errors: ${syntaxErrors.length}.`);
process.exitCode = syntaxErrors.length === 0 ? 0 : 1;
