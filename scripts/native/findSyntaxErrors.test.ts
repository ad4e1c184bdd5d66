import { expect, it } from "vitest";

import { findSyntaxErrors } from "./findSyntaxErrors";

it.each([
  ["Timer.kt", "fun startTimer() {\n  postDelayed(1)\n}\n"],
  ["Timer.swift", "func startTimer() {\n  guard let delay else { return }\n}\n"],
])("accepts valid source in %s", (filePath, source) => {
  expect(findSyntaxErrors(filePath, source)).toEqual([]);
});

it.each([
  ["Timer.kt", "fun startTimer() {\n  postDelayed(1\n}\n", 'Timer.kt:2:16: missing ")"'],
  ["Timer.swift", "func startTimer() {\n  postDelayed(1\n}\n", 'Timer.swift:2:16: missing ")"'],
])("reports a missing token in %s", (filePath, source, expectedError) => {
  expect(findSyntaxErrors(filePath, source)).toEqual([expectedError]);
});

it.each([
  ["Timer.kt", "class Timer {\n  fun startTimer() {}\n", 'Timer.kt:1:1: cannot parse "class Timer {"'],
  ["Timer.swift", "class Timer {\n  func startTimer() {\n", 'Timer.swift:1:1: cannot parse "class Timer {"'],
])("reports an unclosed class in %s", (filePath, source, expectedError) => {
  expect(findSyntaxErrors(filePath, source)).toEqual([expectedError]);
});
