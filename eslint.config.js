import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

import { deviceFaultRules } from "./scripts/eslint/deviceFaultRules.js";
import { importBoundaries } from "./scripts/eslint/importBoundaries.js";

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/test/**", "e2e/**"];

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "apps/mobile/{ios,android}/", "test-results/", "playwright-report/"]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      // Metro resolves assets, and evaluates data lazily, only through `require`.
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(json|png|ttf|wav)$"] }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "*.config.ts"],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/switch-exhaustiveness-check": ["error", { considerDefaultExhaustiveForUnions: true }],
    },
  },
  { files: ["apps/mobile/**/*.{ts,tsx}"], extends: [reactHooks.configs.flat.recommended] },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  { files: ["apps/mobile/**/*.js", ...TEST_FILES], rules: { "@typescript-eslint/no-require-imports": "off" } },
  [...importBoundaries, deviceFaultRules].map((config) => ({ ...config, ignores: TEST_FILES })),
);
