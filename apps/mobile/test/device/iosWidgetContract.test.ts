// The Swift is not compiled in CI. These tests compare the values that it repeats with their TypeScript originals.
// They are not in targets/widget, since Xcode bundles every file there.

import { readFileSync } from "node:fs";
import path from "node:path";

import { createWidgetSnapshot, EMPTY_HISTORY_SUMMARY } from "@lampway/core";
import { createDayRecord, library } from "@lampway/core/test";

import appConfig from "../../app.json";
import { publishToIosWidgets } from "../../src/platform/widgets/publishToIosWidgets";
import { landscapeColors } from "../../src/theme/colors";
import { getProgressPaletteName, palettes } from "../../src/theme/palettes";
import { fontFamilies } from "../../src/theme/typography";
import { getStepsWidgetText, getVerseWidgetText } from "../../src/widgets/widgetText";
import previewSnapshot from "../../targets/widget/PreviewSnapshot.json";
import { widgetExtension } from "../deviceMocks/extensionStorage";

jest.mock("@bacons/apple-targets", () => require("../deviceMocks/extensionStorage").requireAppleTargets());

const JSON_TYPE_BY_SWIFT_TYPE = { Int: "number", String: "string", PaletteName: "string", WidgetVerse: "object" };

/** Returns the capture groups of every match of `pattern` in one of the extension's files. */
function matchSwift(fileName, pattern) {
  const source = readFileSync(path.join(__dirname, "../../targets/widget", fileName), "utf8");
  return Array.from(source.matchAll(pattern), (match) => match.slice(1));
}

function readStructFields(structName) {
  const [[body]] = matchSwift("WidgetSnapshot.swift", new RegExp(`struct ${structName}: Decodable {([^}]*)}`, "g"));
  return Array.from(body.matchAll(/let (\w+): (\w+)(\?)?/g), ([, name, swiftType, optionalMark]) => ({
    name,
    jsonType: JSON_TYPE_BY_SWIFT_TYPE[swiftType],
    isOptional: optionalMark !== undefined,
  }));
}

function createSnapshot(dayOptions) {
  const today = createDayRecord(dayOptions);
  return createWidgetSnapshot({ today, pastSummary: EMPTY_HISTORY_SUMMARY, nextGoalSteps: 8000, library });
}

const emptySnapshot = createSnapshot({});
const fullSnapshot = createSnapshot({ steps: 8000, unsealedCount: 2 });

describe("snapshot decoding", () => {
  it.each([
    ["WidgetSnapshot", "a published snapshot", fullSnapshot],
    ["WidgetVerse", "a published verse", fullSnapshot.verse],
    ["WidgetSnapshot", "the preview snapshot", previewSnapshot],
    ["WidgetVerse", "the preview verse", previewSnapshot.verse],
  ])("%s has the fields of %s", (structName, _description, value) => {
    const swiftFields = readStructFields(structName).map(({ name, jsonType }) => [name, jsonType]);

    expect(swiftFields).toEqual(Object.entries(value).map(([name, fieldValue]) => [name, typeof fieldValue]));
  });

  it("makes exactly the nullable fields optional", () => {
    const optionalFields = readStructFields("WidgetSnapshot").filter(({ isOptional }) => isOptional);

    expect(optionalFields.map(({ name }) => name)).toEqual(
      Object.keys(emptySnapshot).filter((name) => emptySnapshot[name] === null),
    );
  });
});

describe("snapshot storage", () => {
  const [[appGroup]] = matchSwift("_shared/AppGroup.swift", /identifier = "(.+)"/g);

  it("uses the app group of the entitlements", () => {
    expect(appConfig.expo.ios.entitlements["com.apple.security.application-groups"]).toEqual([appGroup]);
  });

  it("reads the key that the publisher writes", async () => {
    const [[storageKey]] = matchSwift("WidgetSnapshot.swift", /storageKey = "(.+)"/g);

    await publishToIosWidgets(fullSnapshot);

    expect(Object.keys(widgetExtension.userDefaults)).toEqual([`${appGroup}/${storageKey}`]);
  });
});

describe("theme", () => {
  it("has the app's palettes", () => {
    const swiftPalettes = matchSwift("Palette.swift", /case \.(\w+):\s+return (.+)/g).map(([name, initializer]) => {
      const colors = Array.from(initializer.matchAll(/0x(\w{6})/g), ([, digits]) => `#${digits}`);
      return [name, { sky: colors.slice(0, 3), sun: colors[3], ridges: colors.slice(4) }];
    });

    expect(Object.fromEntries(swiftPalettes)).toEqual(palettes);
  });

  it.each(["twilight", "dawn", "sunrise"])("changes to %s at the app's progress threshold", (name) => {
    const [[threshold]] = matchSwift("Palette.swift", new RegExp(`progress >= (\\S+) {\\s+self = .${name}`, "g"));

    expect(getProgressPaletteName(Number(threshold))).toBe(name);
    expect(getProgressPaletteName(Number(threshold) - 0.001)).not.toBe(name);
  });

  it.each(["text", "accentText", "ringStart", "ringEnd"])("has the app's %s colour", (name) => {
    const [[digits]] = matchSwift("Theme.swift", new RegExp(`let ${name} = Color\\(rgb: 0x(\\w{6})`, "g"));

    expect(`#${digits}`).toBe(landscapeColors[name]);
  });

  it.each(["display", "scripture", "semibold"])("has the app's %s font", (name) => {
    expect(matchSwift("Theme.swift", new RegExp(`let ${name} = "(.+)"`, "g"))).toEqual([[fontFamilies[name]]]);
  });
});

describe("views", () => {
  it("link to Today", () => {
    expect(matchSwift("WidgetFrame.swift", /widgetURL\(URL\(string: "(.+)"/g)).toEqual([["lampway://today"]]);
  });

  it.each([
    getStepsWidgetText(null).caption,
    getVerseWidgetText(null).heading,
    getVerseWidgetText(null).body,
    getVerseWidgetText(emptySnapshot).body,
  ])("have the Android widgets' empty-state text %j", (text) => {
    expect(matchSwift("WidgetText.swift", /"([^"]*)"/g).flat()).toContain(text);
  });
});
