import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { getApplicationElements, mergePermissions, parseAndroidXml, type AndroidManifest } from "./androidManifest";
import { findAndroidLibraries, findLinkedLocalModules } from "./autolinking";
import type { expectedAndroidConfig } from "./expectedConfig";
import { getMavenPermissions } from "./mavenPermissions";

const MAIN_ACTIVITY_PATH = "src/main/java/app/lampway/mobile/MainActivity.kt";

type DataExtractionRules = Record<"cloud-backup" | "device-transfer", { exclude: { domain: string }[] }>;

interface WidgetProvider {
  previewImage: string;
  updatePeriodMillis: string;
}

function readExistingFiles(directory: string, relativePaths: readonly string[]): string[] {
  const filePaths = relativePaths.map((relativePath) => path.join(directory, relativePath));
  return filePaths.filter(existsSync).map((filePath) => readFileSync(filePath, "utf8"));
}

/** Returns what one Gradle project contributes to the manifest of a release build. */
function readReleaseManifests(gradleDirectory: string): AndroidManifest[] {
  const sources = readExistingFiles(gradleDirectory, [
    "src/main/AndroidManifest.xml",
    "src/release/AndroidManifest.xml",
  ]);
  const gradleScripts = readExistingFiles(gradleDirectory, ["build.gradle", "build.gradle.kts"]);
  return [
    ...sources.map((xml) => parseAndroidXml<AndroidManifest>(xml, "manifest")),
    { "uses-permission": gradleScripts.flatMap(getMavenPermissions).map((name) => ({ name })) },
  ];
}

/** `reference` has the form "@xml/name". */
function readXmlResource<Root>(appDirectory: string, reference: string, rootTag: string): Root {
  const filePath = path.join(appDirectory, "src/main/res", `${reference.slice(1)}.xml`);
  return parseAndroidXml(readFileSync(filePath, "utf8"), rootTag);
}

function readBackupPolicy(appDirectory: string): object {
  const { allowBackup, dataExtractionRules } = readReleaseManifests(appDirectory)[0]?.application ?? {};
  if (dataExtractionRules === undefined) return { allowBackup };
  const rules = readXmlResource<DataExtractionRules>(appDirectory, dataExtractionRules, "data-extraction-rules");
  return {
    allowBackup,
    cloudBackupExclusions: rules["cloud-backup"].exclude.map(({ domain }) => domain),
    deviceTransferExclusions: rules["device-transfer"].exclude.map(({ domain }) => domain),
  };
}

function readWidgets(appDirectory: string): object[] {
  return getApplicationElements(readReleaseManifests(appDirectory), ["receiver"]).flatMap((receiver) => {
    const reference = receiver["meta-data"]?.find(({ name }) => name === "android.appwidget.provider")?.resource;
    if (reference === undefined) return [];
    const provider = readXmlResource<WidgetProvider>(appDirectory, reference, "appwidget-provider");
    return {
      name: receiver.name,
      previewImage: provider.previewImage,
      updatePeriodMillis: provider.updatePeriodMillis,
    };
  });
}

export function readAndroidConfig(projectDirectory: string): Record<keyof typeof expectedAndroidConfig, unknown> {
  const appDirectory = path.join(projectDirectory, "android/app");
  const manifests = [appDirectory, ...findAndroidLibraries(projectDirectory)].flatMap(readReleaseManifests);
  const services = getApplicationElements(manifests, ["service"]);
  const components = getApplicationElements(manifests, ["activity", "provider", "receiver", "service"]);
  const metaData = getApplicationElements(manifests, ["meta-data"]);
  const gradleProperties = readFileSync(path.join(projectDirectory, "android/gradle.properties"), "utf8");
  const mainActivity = readFileSync(path.join(appDirectory, MAIN_ACTIVITY_PATH), "utf8");

  return {
    permissions: mergePermissions(manifests),
    foregroundTypeByService: Object.fromEntries(
      services.map((service) => [service.name, service.foregroundServiceType ?? null]),
    ),
    exportedComponents: components.filter(({ exported }) => exported === "true").map(({ name }) => name),
    backupPolicy: readBackupPolicy(appDirectory),
    isActivityRetainedOnBack: mainActivity.includes("if (moveTaskToBack(false)) return"),
    firebaseAutoInit: metaData.find(({ name }) => name === "firebase_messaging_auto_init_enabled")?.value,
    storageSizeMegabytes: /^AsyncStorage_db_size_in_MB=(.*)$/m.exec(gradleProperties)?.[1],
    widgets: readWidgets(appDirectory),
    widgetFonts: readdirSync(path.join(appDirectory, "src/main/assets/fonts")),
    localModules: findLinkedLocalModules(projectDirectory, "android"),
  };
}
