import { writeFileSync } from "node:fs";

import { createVerseLibrary, createWidgetVerse, type Verse, type WidgetSnapshot } from "@lampway/core";
import worldEnglishBible from "@lampway/core/data/world-english-bible.json";

import { createAdaptiveBackgroundSvg, createAdaptiveForegroundSvg, createIconSvg, createLogoSvg } from "./iconSvg";
import { removeAlphaChannel, renderPng } from "./renderPng";
import { createStepsPreviewSvg, createVersePreviewSvg } from "./widgetPreviewSvg";

const APP_DIRECTORY = new URL("../../apps/mobile/", import.meta.url);
/** Android tints a monochrome icon, using only its alpha channel. */
const MASK_COLOR = "#FFFFFF";

/** What the widget picker shows on both platforms. */
const previewSnapshot: WidgetSnapshot = {
  date: "2027-01-02",
  steps: 5280,
  goalSteps: 8000,
  nextGoalSteps: 8000,
  streak: 12,
  lastGoalMetDate: "2027-01-01",
  verse: createWidgetVerse(createVerseLibrary(worldEnglishBible as Verse[]).getVerse("matthew-11-28")),
};

const outputFiles = {
  // App Store Connect rejects an icon that has an alpha channel.
  "assets/images/icon.png": removeAlphaChannel(renderPng(createIconSvg(), 1024)),
  "assets/images/adaptive-icon-background.png": renderPng(createAdaptiveBackgroundSvg(), 432),
  "assets/images/adaptive-icon-foreground.png": renderPng(createAdaptiveForegroundSvg(), 432),
  "assets/images/adaptive-icon-monochrome.png": renderPng(createAdaptiveForegroundSvg(MASK_COLOR), 432),
  "assets/images/notification-icon.png": renderPng(createLogoSvg(MASK_COLOR), 96),
  "assets/images/splash-icon.png": renderPng(createLogoSvg(), 512),
  "assets/images/steps-widget-preview.png": renderPng(createStepsPreviewSvg(previewSnapshot), 425),
  "assets/images/verse-widget-preview.png": renderPng(createVersePreviewSvg(previewSnapshot), 910),
  "targets/widget/PreviewSnapshot.json": `${JSON.stringify(previewSnapshot, null, 2)}\n`,
};

for (const [relativePath, contents] of Object.entries(outputFiles)) {
  writeFileSync(new URL(relativePath, APP_DIRECTORY), contents);
  console.log(`Wrote apps/mobile/${relativePath}`);
}
