const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

/**
 * Makes Back on the root screen move the task to the background. Recent Android versions otherwise destroy an activity
 * that a widget or notification started, which shuts down the speech engine and interrupts a guided walk.
 */
module.exports = function withRetainedActivity(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "retained-activity",
      src: modConfig.modResults.contents,
      newSrc: "      if (moveTaskToBack(false)) return",
      anchor: /override fun invokeDefaultOnBackPressed\(\) \{/,
      offset: 1,
      comment: "//",
    }).contents;
    return modConfig;
  });
};
