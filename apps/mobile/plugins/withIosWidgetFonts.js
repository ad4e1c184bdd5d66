const { cp } = require("node:fs/promises");
const path = require("node:path");

const { withDangerousMod } = require("expo/config-plugins");

const OUTPUT_DIRECTORY = "targets/widget/Fonts";

/** Copies `fonts` into the widget extension, whose bundle holds only the files in its own directory. */
module.exports = function withIosWidgetFonts(config, { fonts }) {
  return withDangerousMod(config, [
    "ios",
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      for (const fontPath of fonts) {
        await cp(path.join(projectRoot, fontPath), path.join(projectRoot, OUTPUT_DIRECTORY, path.basename(fontPath)));
      }
      return modConfig;
    },
  ]);
};
