// A zone behind UTC exposes date code that assumes UTC. Workers inherit it.
process.env.TZ = "America/New_York";

const ES_MODULE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@bacons",
  "@shopify/flash-list",
  "lucide-react-native",
  "uuid",
];

function createProject(platform) {
  const babelTransform = [
    "babel-jest",
    { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", platform } },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    transform: { "\\.[jt]sx?$": babelTransform, "\\.mjs$": babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setUpJest.ts"],
    // Vitest runs these directories: see vitest.config.ts.
    testPathIgnorePatterns: ["/node_modules/", "/src/(controllers|storage|stores)/", "/test/durability/"],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first render in a worker transforms React Native, which takes about a minute with a cold cache.
  testTimeout: 180_000,
};
