const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withPlugins,
} = require("expo/config-plugins");

const withAndroidSourceFile = require("./withAndroidSourceFile");

const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `<exclude domain="${domain}" path="."/>`)
  .join("\n    ");

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
    ${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` stops cloud backup but not device-to-device transfer. */
function withDataExtractionRules(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    application.$["android:fullBackupContent"] = "false";
    return modConfig;
  });
}

/** AsyncStorage excludes its own directory on iOS, but the widget snapshot is in the app group's container. */
function withoutAppGroupBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "app-group-backup",
      src: modConfig.modResults.contents,
      // Defined in targets/widget/_shared, which the app target also compiles.
      newSrc: "    AppGroup.excludeFromBackup()",
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
}

module.exports = function withoutSystemBackup(config) {
  return withPlugins(config, [
    withDataExtractionRules,
    [
      withAndroidSourceFile,
      { relativePath: "main/res/xml/data_extraction_rules.xml", contents: DATA_EXTRACTION_RULES },
    ],
    withoutAppGroupBackup,
  ]);
};
