const WIDGET_FONTS = ["Inter-SemiBold.ttf", "Newsreader-Regular.ttf", "PlusJakartaSans-Bold.ttf"];
const BACKUP_DOMAINS = ["root", "file", "database", "sharedpref", "external"];
const ENTITLEMENTS = { "com.apple.security.application-groups": ["group.app.lampway.mobile"] };

/** A release build, with the manifests of all linked libraries merged in. */
export const expectedAndroidConfig = {
  permissions: [
    "android.permission.ACCESS_NETWORK_STATE", // expo-background-task schedules its work with a network constraint.
    "android.permission.ACTIVITY_RECOGNITION",
    "android.permission.FOREGROUND_SERVICE",
    "android.permission.FOREGROUND_SERVICE_HEALTH",
    "android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    "android.permission.MODIFY_AUDIO_SETTINGS", // expo-audio sets the audio mode.
    "android.permission.POST_NOTIFICATIONS",
    "android.permission.RECEIVE_BOOT_COMPLETED", // The reminder and the background task are rescheduled after a reboot.
    "android.permission.VIBRATE",
    "android.permission.WAKE_LOCK",
    "com.android.vending.BILLING",
  ],
  foregroundTypeByService: {
    ".service.ExpoFirebaseMessagingService": null,
    "com.reactnativeandroidwidget.RNWidgetCollectionService": null,
    "expo.modules.audioruntime.WalkService": "health|mediaPlayback",
    "expo.modules.taskManager.TaskJobService": null,
  },
  // The launcher reads the widgets' images through the provider, and so can any other app.
  exportedComponents: [".MainActivity", ".RNWidgetImageProvider"],
  backupPolicy: {
    allowBackup: "false",
    cloudBackupExclusions: BACKUP_DOMAINS,
    deviceTransferExclusions: BACKUP_DOMAINS,
  },
  isActivityRetainedOnBack: true,
  firebaseAutoInit: "false",
  storageSizeMegabytes: "64",
  widgets: [
    { name: ".widget.StepsWidget", previewImage: "@drawable/stepswidget_preview", updatePeriodMillis: "1800000" },
    { name: ".widget.VerseWidget", previewImage: "@drawable/versewidget_preview", updatePeriodMillis: "1800000" },
  ],
  widgetFonts: WIDGET_FONTS,
  localModules: ["audio-runtime", "step-counter", "store-billing"],
};

export const expectedIosConfig = {
  bundleIds: ["app.lampway.mobile", "app.lampway.mobile.widget"],
  deploymentTargets: ["16.4"],
  appTarget: {
    entitlements: ENTITLEMENTS,
    privacy: {
      usageDescriptionKeys: [
        "NSLocalNetworkUsageDescription", // expo-dev-client adds it, and removes it from release builds.
        "NSMotionUsageDescription",
        "NSPhotoLibraryAddUsageDescription", // Without it, Save Image in the share sheet terminates the app.
      ],
      isTracking: false,
      collectedDataTypes: [],
      reasonsByApi: {
        NSPrivacyAccessedAPICategoryDiskSpace: ["E174.1"],
        NSPrivacyAccessedAPICategoryFileTimestamp: ["C617.1", "3B52.1"],
        NSPrivacyAccessedAPICategorySystemBootTime: ["35F9.1"],
        NSPrivacyAccessedAPICategoryUserDefaults: ["CA92.1", "1C8F.1"],
      },
    },
    // An app built with the iOS 27 SDK terminates at launch unless it adopts the scene lifecycle.
    hasSceneManifest: true,
    backgroundModes: ["audio", "processing"],
    backgroundTaskIds: ["com.expo.modules.backgroundtask.processing"],
    isStorageExcludedFromBackup: true,
    isAppGroupExcludedFromBackup: true,
  },
  widgetTarget: {
    entitlements: ENTITLEMENTS,
    privacy: {
      usageDescriptionKeys: ["NSMotionUsageDescription"],
      isTracking: false,
      collectedDataTypes: [],
      reasonsByApi: { NSPrivacyAccessedAPICategoryUserDefaults: ["1C8F.1"] },
    },
    declaredFonts: WIDGET_FONTS,
    bundledFonts: WIDGET_FONTS,
  },
  localModules: ["audio-runtime", "store-billing"],
};
