const APP_GROUPS = "com.apple.security.application-groups";

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "widget",
  name: "LampwayWidgets",
  displayName: config.name,
  // The app's own minimum. The default of 18.0 would hide the widgets on older systems.
  deploymentTarget: "16.4",
  frameworks: ["CoreMotion"],
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
});
