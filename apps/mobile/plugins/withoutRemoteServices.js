const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require("expo/config-plugins");

const withAndroidSourceFile = require("./withAndroidSourceFile");

// Only a debug build needs the network, to reach the dev server. Play Billing goes through the Play Store app.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** expo-notifications adds the entitlement, which local notifications do not need. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

/** expo-task-manager adds the "fetch" mode. expo-background-task uses only "processing". */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return modConfig;
  });
}

/** expo-notifications links Firebase Messaging, which by default registers the device at launch. */
function withoutFirebaseAutoInit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const name of ["firebase_messaging_auto_init_enabled", "firebase_analytics_collection_enabled"]) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, "false");
    }
    return modConfig;
  });
}

/** Must be first in `plugins`: mods run in reverse order, and these remove what the other plugins add. */
module.exports = function withoutRemoteServices(config) {
  return withPlugins(config, [
    withoutPushEntitlement,
    withoutBackgroundFetch,
    withoutFirebaseAutoInit,
    [withAndroidSourceFile, { relativePath: "release/AndroidManifest.xml", contents: RELEASE_MANIFEST }],
  ]);
};
