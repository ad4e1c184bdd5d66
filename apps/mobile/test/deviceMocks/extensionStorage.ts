export const widgetExtension = {
  /** Keyed by "suite/key". */
  userDefaults: {} as Record<string, string>,
  /** What the widgets could read when their timelines were last reloaded. */
  reloadedDefaults: {} as Record<string, string>,
};

/** Returns the real @bacons/apple-targets over a mock of its native module. */
export function requireAppleTargets() {
  globalThis.expo.modules.ExtensionStorage = {
    setString(key, value, suiteName) {
      widgetExtension.userDefaults[`${suiteName}/${key}`] = value;
    },
    remove(key, suiteName) {
      delete widgetExtension.userDefaults[`${suiteName}/${key}`];
    },
    reloadWidget() {
      widgetExtension.reloadedDefaults = { ...widgetExtension.userDefaults };
    },
  };
  return jest.requireActual("@bacons/apple-targets");
}

export function resetWidgetExtension() {
  Object.assign(widgetExtension, { userDefaults: {}, reloadedDefaults: {} });
}
