import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import plist from "plist";

import { findLinkedLocalModules } from "./autolinking";
import type { expectedIosConfig } from "./expectedConfig";

interface PrivacyManifest {
  NSPrivacyTracking: boolean;
  NSPrivacyCollectedDataTypes: unknown[];
  NSPrivacyAccessedAPITypes: { NSPrivacyAccessedAPIType: string; NSPrivacyAccessedAPITypeReasons: string[] }[];
}

function readPlist<Root = Record<string, unknown>>(...pathSegments: string[]): Root {
  return plist.parse(readFileSync(path.join(...pathSegments), "utf8")) as Root;
}

function readPrivacyDeclarations(targetDirectory: string): object {
  const infoKeys = Object.keys(readPlist(targetDirectory, "Info.plist"));
  const manifest = readPlist<PrivacyManifest>(targetDirectory, "PrivacyInfo.xcprivacy");
  return {
    usageDescriptionKeys: infoKeys.filter((key) => key.endsWith("UsageDescription")),
    isTracking: manifest.NSPrivacyTracking,
    collectedDataTypes: manifest.NSPrivacyCollectedDataTypes,
    reasonsByApi: Object.fromEntries(
      manifest.NSPrivacyAccessedAPITypes.map((api) => [
        api.NSPrivacyAccessedAPIType,
        api.NSPrivacyAccessedAPITypeReasons,
      ]),
    ),
  };
}

function readAppTarget(projectDirectory: string): object {
  const targetDirectory = path.join(projectDirectory, "ios/Lampway");
  const info = readPlist(targetDirectory, "Info.plist");
  const appDelegate = readFileSync(path.join(targetDirectory, "AppDelegate.swift"), "utf8");
  return {
    entitlements: readPlist(targetDirectory, "Lampway.entitlements"),
    privacy: readPrivacyDeclarations(targetDirectory),
    hasSceneManifest: "UIApplicationSceneManifest" in info,
    backgroundModes: info.UIBackgroundModes,
    backgroundTaskIds: info.BGTaskSchedulerPermittedIdentifiers,
    isStorageExcludedFromBackup: info.RCTAsyncStorageExcludeFromBackup,
    isAppGroupExcludedFromBackup: appDelegate.includes("AppGroup.excludeFromBackup()"),
  };
}

function readWidgetTarget(projectDirectory: string): object {
  const targetDirectory = path.join(projectDirectory, "targets/widget");
  return {
    entitlements: readPlist(projectDirectory, "ios/.targets/LampwayWidgets/generated.entitlements"),
    privacy: readPrivacyDeclarations(targetDirectory),
    declaredFonts: readPlist(targetDirectory, "Info.plist").UIAppFonts,
    bundledFonts: readdirSync(path.join(targetDirectory, "Fonts")),
  };
}

/** Returns the distinct values of a build setting over all targets and configurations. */
function getBuildSettingValues(xcodeProject: string, settingName: string): unknown[] {
  const matches = xcodeProject.matchAll(new RegExp(`\\b${settingName} = "?([^";]+)`, "g"));
  return [...new Set(Array.from(matches, ([, value]) => value))];
}

export function readIosConfig(projectDirectory: string): Record<keyof typeof expectedIosConfig, unknown> {
  const xcodeProject = readFileSync(path.join(projectDirectory, "ios/Lampway.xcodeproj/project.pbxproj"), "utf8");
  return {
    bundleIds: getBuildSettingValues(xcodeProject, "PRODUCT_BUNDLE_IDENTIFIER"),
    deploymentTargets: getBuildSettingValues(xcodeProject, "IPHONEOS_DEPLOYMENT_TARGET"),
    appTarget: readAppTarget(projectDirectory),
    widgetTarget: readWidgetTarget(projectDirectory),
    localModules: findLinkedLocalModules(projectDirectory, "apple"),
  };
}
