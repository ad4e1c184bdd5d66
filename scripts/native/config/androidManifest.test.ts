import { describe, expect, it } from "vitest";

import { getApplicationElements, mergePermissions, parseAndroidXml } from "./androidManifest";

function parseManifests(...bodies) {
  return bodies.map((body) => parseAndroidXml(`<manifest>${body}</manifest>`, "manifest"));
}

describe("mergePermissions", () => {
  it("lists a permission that two manifests request once", () => {
    const manifests = parseManifests(
      '<uses-permission android:name="VIBRATE"/>',
      '<uses-permission android:name="VIBRATE"/><uses-permission android:name="CAMERA"/>',
    );

    expect(mergePermissions(manifests)).toEqual(["VIBRATE", "CAMERA"]);
  });

  it("omits a library's permission that the app removes", () => {
    const manifests = parseManifests(
      '<uses-permission android:name="CAMERA" tools:node="remove"/>',
      '<uses-permission android:name="CAMERA"/>',
    );

    expect(mergePermissions(manifests)).toEqual([]);
  });
});

describe("getApplicationElements", () => {
  it("skips manifests that declare no components", () => {
    const manifests = parseManifests(
      "",
      "<application/>",
      '<application><service android:name=".Sync"/></application>',
    );

    expect(getApplicationElements(manifests, ["service"])).toEqual([{ name: ".Sync" }]);
  });
});
