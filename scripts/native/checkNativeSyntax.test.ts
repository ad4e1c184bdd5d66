import { execFileSync, spawnSync } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterEach, beforeEach, expect, it } from "vitest";

const TSX_PATH = path.join(import.meta.dirname, "../../node_modules/.bin/tsx");
const SCRIPT_PATH = path.join(import.meta.dirname, "checkNativeSyntax.ts");

let repositoryDirectory;

beforeEach(() => {
  repositoryDirectory = mkdtempSync(path.join(tmpdir(), "native-syntax-"));
  mkdirSync(path.join(repositoryDirectory, "modules"));
  execFileSync("git", ["init", "--quiet"], { cwd: repositoryDirectory });
});

afterEach(() => rmSync(repositoryDirectory, { recursive: true }));

function addTrackedFile(filePath, source) {
  writeFileSync(path.join(repositoryDirectory, filePath), source);
  execFileSync("git", ["add", filePath], { cwd: repositoryDirectory });
}

function runCheck() {
  return spawnSync(TSX_PATH, [SCRIPT_PATH], { cwd: repositoryDirectory, encoding: "utf8" });
}

it("parses only the tracked Swift and Kotlin files", () => {
  addTrackedFile("modules/Timer.kt", "val delayMs = 1\n");
  addTrackedFile("modules/Timer.swift", "let delayMs = 1\n");
  addTrackedFile("modules/notes.txt", "(((");
  writeFileSync(path.join(repositoryDirectory, "Generated.kt"), "(((");

  expect(runCheck()).toMatchObject({ status: 0, stdout: "Swift and Kotlin files parsed: 2. Syntax errors: 0.\n" });
});

it("fails with the location of a syntax error", () => {
  addTrackedFile("modules/Timer.kt", "val delayMs = = 1\n");

  expect(runCheck()).toMatchObject({ status: 1, stderr: 'modules/Timer.kt:1:15: cannot parse "="\n' });
});

it("fails when there is no file to parse", () => {
  expect(runCheck()).toMatchObject({ status: 1, stderr: expect.stringContaining("tracks no Swift or Kotlin file") });
});
