import { createKeptVerse, library, VERSE_IDS } from "@lampway/core/test";
import { screen } from "@testing-library/react-native";

import { renderApp, restartApp } from "../renderApp";
import { getAudioTimeline, getToday, listEventTexts, listSpokenIndexes, loadAllRecords } from "../runtimeQueries";
import {
  addSteps,
  advanceTime,
  pressButton,
  pressButtons,
  pressRadio,
  pressTab,
  reopenApp,
  saveMood,
} from "../screenActions";
import { createMetDay, createTodayOptions } from "../screenFixtures";
import { getButton, getHeading, getVerseText, listMountedVerseIds, queryButton } from "../screenQueries";

function listSealLabels() {
  return screen.getAllByRole("button", { name: /^\w+ seal, / }).map((seal) => seal.props.accessibilityLabel);
}

function listTodayVerseIds(app) {
  return getToday(app).milestones.map((milestone) => milestone.verseId);
}

describe("check 1: onboarding at 8,000 with motion allowed", () => {
  beforeEach(async () => {
    await renderApp({ scenario: "fresh" });
    await pressButtons("Continue", "Continue", "Continue", "8,000", "Continue", "Continue", "Not now");
  });

  it("shows 0 of 8,000 on Today", () => {
    expect(screen.getByTestId("step-count")).toHaveTextContent("0");
    expect(screen.getByText("of 8,000 steps")).toBeVisible();
  });

  it("shows four seals, of which the last two are locked", () => {
    expect(listSealLabels()).toEqual([
      "First seal, 2,000 steps, sealed",
      "Second seal, 4,000 steps, sealed",
      "Third seal, 6,000 steps, locked",
      "Fourth seal, 8,000 steps, locked",
    ]);
  });
});

describe("check 2: walking from 1,990 steps past 2,000", () => {
  it("unseals seal 1", async () => {
    const app = await renderApp(createTodayOptions(1990));

    await addSteps(app, 20);
    await pressButton("Close");

    expect(listSealLabels()[0]).toBe("First seal, 2,000 steps, unsealed");
  });

  it("reads the verse aloud within 3 seconds", async () => {
    const app = await renderApp(createTodayOptions(1990));

    await addSteps(app, 20);
    await advanceTime(3000);

    expect(listSpokenIndexes(app)).toEqual([1]);
    expect(screen.getByText(getVerseText("psalm-94-19"))).toBeOnTheScreen();
  });
});

describe("check 3: the free limit", () => {
  it("opens Upgrade from seal 3 without a locked verse's text", async () => {
    await renderApp(createTodayOptions(6100));

    await pressButton(/^Third seal/);

    expect(screen).toHavePathname("/upgrade");
    expect(listMountedVerseIds(["john-14-27", "psalm-119-105"])).toEqual([]);
  });
});

describe("check 4: a mood before any unseal", () => {
  it("tags every sealed verse with that mood", async () => {
    const app = await renderApp(createTodayOptions(0));

    await saveMood("Anxious");

    const hasMoodTags = listTodayVerseIds(app).map((verseId) => library.getVerse(verseId).moods.includes("anxious"));
    expect(hasMoodTags).toEqual([true, true, true, true]);
  });
});

describe("check 5: a mood change after seal 1 has unsealed", () => {
  it("changes only the verses of seals 2 to 4", async () => {
    const app = await renderApp(createTodayOptions(2100, { mood: "anxious" }));

    await saveMood("Joyful");

    expect(listTodayVerseIds(app).map((verseId, index) => verseId === VERSE_IDS[index])).toEqual([
      true,
      false,
      false,
      false,
    ]);
  });
});

describe("check 6: crossing 25% in a guided walk", () => {
  it("ducks the music until the 30 s silence after the verse has ended", async () => {
    const app = await renderApp({ scenario: "plus", ...createTodayOptions(1990) });
    await pressButton("Start guided walk");

    await addSteps(app, 20);
    await advanceTime(45_000);

    expect(getAudioTimeline(app)).toEqual([
      [0, "audioDuck"],
      [0, "chime"],
      [1000, "speechStart"],
      [11_000, "speechEnd"],
      [41_000, "audioRestore"],
    ]);
  });
});

describe("check 7: the summary of a walk that played 2 quarters", () => {
  it("adds verse 2 to Kept Verses with the source walk", async () => {
    await renderApp({ scenario: "plus", ...createTodayOptions(4100) });
    await pressButton("Start guided walk");
    await advanceTime(90_000);

    await pressButtons("End", "End walk");
    await pressRadio("Matthew 11:28");
    await pressButton("Done");

    await pressTab("Kept");
    await pressButton("Matthew 11:28");
    expect(screen.getByText("Kept from a guided walk")).toBeVisible();
  });
});

describe("check 8: meeting the goal after two met days", () => {
  async function meetThirdGoal() {
    const app = await renderApp({ days: ["2027-01-07", "2027-01-08"].map(createMetDay) });
    await addSteps(app, 8000);
    await pressButtons("Stop", "Close");
    return app;
  }

  it("shows a streak of 3", async () => {
    await meetThirdGoal();

    expect(getButton("Streak, 3 days")).toBeVisible();
  });

  it("keeps the streak until the skipped day ends", async () => {
    await reopenApp(await meetThirdGoal(), "2027-01-10T23:59");

    expect(getButton("Streak, 3 days")).toBeVisible();
  });

  it("shows 0 once the skipped day has ended", async () => {
    await reopenApp(await meetThirdGoal(), "2027-01-10T23:59");

    await advanceTime(60_000);

    expect(getButton("Streak, 0 days")).toBeVisible();
  });
});

describe("check 9: a goal change after seal 1 has unsealed", () => {
  async function changeGoal() {
    const app = await renderApp({ ...createTodayOptions(2100), initialUrl: "/settings" });
    await pressButtons("Daily goal, 8,000", "10,000", "Save");
    await pressTab("Today");
    return app;
  }

  function listThresholds() {
    return listSealLabels().map((label) => /[\d,]+(?= steps)/.exec(label)[0]);
  }

  it("leaves today's thresholds unchanged", async () => {
    await changeGoal();

    expect(listThresholds()).toEqual(["2,000", "4,000", "6,000", "8,000"]);
  });

  it("uses the new goal tomorrow", async () => {
    await reopenApp(await changeGoal(), "2027-01-10T07:00");

    expect(listThresholds()).toEqual(["2,500", "5,000", "7,500", "10,000"]);
  });
});

describe("check 10: offline speech", () => {
  // The store is the only service that uses the network.
  it.each(["offline", "timeout"])("reads a verse normally with the store in mode %s", async (billingMode) => {
    const app = await renderApp({ device: { billingMode } });

    await addSteps(app, 2010);
    await advanceTime(3000);

    expect(listSpokenIndexes(app)).toEqual([1]);
    expect(queryButton("Tap to hear")).toBeNull();
  });
});

describe("check 11: motion permission denied", () => {
  const DENIED_OPTIONS = { device: { ...createTodayOptions(3000).device, motionStatus: "denied" } };

  it("shows the banner", async () => {
    await renderApp(DENIED_OPTIONS);

    expect(screen.getByText("Steps unavailable — enable in Settings")).toBeVisible();
  });

  it("shows 0 in the ring", async () => {
    await renderApp(DENIED_OPTIONS);

    expect(screen.getByTestId("step-count")).toHaveTextContent("0");
  });

  it("opens the system settings from the banner", async () => {
    const app = await renderApp(DENIED_OPTIONS);

    await pressButton("Open Settings");

    expect(listEventTexts(app, "openSettings")).toHaveLength(1);
  });
});

describe("check 12: a confirmed reset with kept verses", () => {
  async function resetAllData() {
    const app = await renderApp({ ...createTodayOptions(2100), keptVerses: [createKeptVerse()] });
    await pressTab("Settings");
    await pressButton("Reset all data");
    await advanceTime(1000);
    await pressButton("Reset everything");
    return app;
  }

  it("returns to Onboarding", async () => {
    await resetAllData();

    expect(getHeading("Walk with the Word")).toBeVisible();
  });

  it("leaves no records for the next launch", async () => {
    const app = await restartApp(await resetAllData());

    expect(screen).toHavePathname("/onboarding");
    expect(await loadAllRecords(app)).toEqual({ days: [], keptVerses: [], walks: [] });
  });
});
