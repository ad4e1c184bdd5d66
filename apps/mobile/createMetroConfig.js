const { getDefaultConfig } = require("expo/metro-config");

/**
 * Expo's configuration, except that Babel compiles imports, as it does in React Native's own default and in Jest.
 * Expo's default gives every export a getter, which adds about 130 KB of bytecode.
 */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });
  return config;
};
