/** Constructs that pass in Node or a browser but fail on a phone, and switches that belong in the dev entry. */
export const deviceFaultRules = {
  files: ["apps/mobile/index.ts", "apps/mobile/{app,src,modules}/**/*.{ts,tsx}", "packages/core/src/**/*.ts"],
  rules: {
    "no-restricted-globals": [
      "error",
      { name: "crypto", message: "Hermes has no global crypto. Use the `random` service." },
      { name: "__DEV__", message: "Development behaviour belongs in the dev entry." },
      { name: "setInterval", message: "Android stops JavaScript timers in the background. Use `clock.startTimer`." },
      { name: "setTimeout", message: "Android stops JavaScript timers in the background. Use `clock.startTimer`." },
    ],
    "no-restricted-properties": [
      "error",
      { object: "Intl", property: "Segmenter", message: "Hermes has no Intl.Segmenter." },
      { property: "toSorted", message: "Hermes has no Array.prototype.toSorted. Sort a copy." },
    ],
    "no-restricted-syntax": [
      "error",
      {
        selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
        message: "Browser behaviour belongs in the dev entry.",
      },
      {
        selector: "NewExpression[callee.name='Date'] > :matches(Identifier[name='date'], [property.name='date'])",
        message: 'new Date("YYYY-MM-DD") parses as UTC. Use parseLocalDate.',
      },
    ],
  },
};
