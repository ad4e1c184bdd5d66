import { readFileSync } from "node:fs";

import type { PreviewApp, ScreenStates } from "../support/previewApp";

const verses = JSON.parse(readFileSync("packages/core/src/verses/data/world-english-bible.json", "utf8"));
const [longestVerse] = verses.sort((first, second) => second.text.length - first.text.length);

/** Puts `verseId` behind the first seal, by editing today's stored record. */
async function openWithFirstVerse(app: PreviewApp, verseId: string) {
  await app.openScenario("free");
  await app.page.waitForFunction(() => "lampway/days/2027-01" in localStorage);
  await app.page.evaluate((id) => {
    const value = JSON.parse(localStorage["lampway/days/2027-01"]);
    value.data[0].milestones[0].verseId = id;
    localStorage["lampway/days/2027-01"] = JSON.stringify(value);
  }, verseId);
  await app.page.reload();
  await app.page.getByTestId("seal-1").waitFor();
}

async function unsealVerse(app: PreviewApp, verseId: string) {
  await openWithFirstVerse(app, verseId);
  await app.addSteps(2010);
  await app.page.getByTestId("verse-text").waitFor();
}

async function unsealAndPress(app: PreviewApp, verseId: string, buttonName: string) {
  await unsealVerse(app, verseId);
  await app.pressButton(buttonName);
}

export const VERSE_STATES: ScreenStates = {
  "reveal-unsealing": async (app) => {
    await openWithFirstVerse(app, "john-14-27");
    await app.page.clock.pauseAt(new Date("2027-01-09T10:00:00-05:00"));
    await app.addSteps(2010);
    await app.page.getByTestId("verse-text").waitFor();
    await app.page.clock.runFor(420);
  },
  "reveal-speaking": (app) => unsealVerse(app, "john-14-27"),
  "reveal-idle": (app) => unsealAndPress(app, "psalm-119-105", "Stop"),
  "reveal-kept": async (app) => {
    await unsealAndPress(app, "matthew-11-28", "Keep");
    await app.expectText("Replay");
  },
  "reveal-tap-to-hear": async (app) => {
    await openWithFirstVerse(app, "psalm-147-3");
    await app.callControl("setSpeechMode", "muted");
    await app.addSteps(2010);
    await app.expectText("Tap to hear");
  },
  "reveal-longest-verse": (app) => unsealVerse(app, longestVerse.id),
  "share-choices": (app) => unsealAndPress(app, "psalm-119-105", "Share"),
  "share-longest-verse": (app) => unsealAndPress(app, longestVerse.id, "Share"),
  "deck-longest-verse": async (app) => {
    await unsealAndPress(app, longestVerse.id, "Close");
    await app.openTab("Deck");
  },
  "deck-already-kept": async (app) => {
    await unsealAndPress(app, "psalm-119-105", "Keep");
    await app.pressButton("Close");
    await app.openTab("Deck");
  },
};
