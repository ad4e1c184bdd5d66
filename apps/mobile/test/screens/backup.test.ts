import { DEFAULT_SETTINGS, serializeBackup, shiftDate } from "@lampway/core";
import { createKeptVerse, createWalkSession, library } from "@lampway/core/test";
import { screen } from "@testing-library/react-native";

import { renderApp } from "../renderApp";
import { flushUpdates, pressButton, pressButtons, pressRadio, pressTab } from "../screenActions";
import { createMetDay, createTodayOptions } from "../screenFixtures";
import { getButton, getHeading, getMetricValues, listMountedVerseIds, queryButton } from "../screenQueries";

/** 30 met days that end yesterday, 12 kept verses and one walk. */
const BACKUP_TEXT = serializeBackup({
  exportedAt: "2027-01-08T12:00:00.000Z",
  settings: { ...DEFAULT_SETTINGS, goalSteps: 6000, onboarded: true, onboardedDate: "2026-12-10" },
  days: Array.from({ length: 30 }, (_, index) => createMetDay(shiftDate("2026-12-10", index))),
  keptVerses: library.verses.slice(0, 12).map((verse) => createKeptVerse({ verseId: verse.id, date: "2027-01-08" })),
  walks: [createWalkSession({ date: "2027-01-08" })],
});

function openSettings(options = {}) {
  return renderApp({ ...options, initialUrl: "/settings" });
}

async function chooseFile(app, content = BACKUP_TEXT, sizeBytes = undefined) {
  app.fileTransfer.setPickedFile(content, sizeBytes);
  await pressButtons("Import a backup", "Choose a file");
}

async function importFile(app, content = BACKUP_TEXT) {
  await chooseFile(app, content);
  await pressButton("Import");
}

describe("export", () => {
  it("warns about the mood notes before it writes a file", async () => {
    const app = await openSettings();

    await pressButton("Export a backup");

    expect(screen.getByText("It holds your mood notes")).toBeVisible();
    expect(app.fileTransfer.cachedFiles).toEqual([]);
  });

  it("shares one dated file with the records", async () => {
    const app = await openSettings(createTodayOptions(1500, { mood: "weary", moodNote: "Long shift" }));

    await pressButtons("Export a backup", "Export");

    expect(app.fileTransfer.cachedFiles.map(({ fileName, json }) => [fileName, JSON.parse(json)])).toMatchObject([
      ["lampway-backup-2027-01-09.json", { version: 1, days: [{ steps: 1500, moodNote: "Long shift" }] }],
    ]);
  });

  it("says so when the file cannot be written", async () => {
    const app = await openSettings();
    jest.spyOn(app.fileTransfer, "exportJsonFile").mockRejectedValue(new Error("exportJsonFile failed"));

    await pressButtons("Export a backup", "Export");

    expect(screen.getByText("We couldn’t make the backup")).toBeVisible();
  });
});

describe("import in Settings", () => {
  const reorderedBackup = Object.fromEntries(Object.entries(JSON.parse(BACKUP_TEXT)).reverse());
  const editedText = `\uFEFF${JSON.stringify(reorderedBackup, null, 4).replaceAll("\n", "\r\n")}`;

  it.each([
    ["an exported file", BACKUP_TEXT],
    ["a file saved again by an editor", editedText],
  ])("previews the contents of %s", async (_file, content) => {
    await chooseFile(await openSettings(), content);

    expect(screen.getByText("Saved on Jan 8, 2027")).toBeVisible();
    expect(getMetricValues("Days", "Kept", "Walks")).toEqual(["30", "12", "1"]);
  });

  it("adds each record once when a file is imported twice", async () => {
    const app = await openSettings();

    await importFile(app);
    await importFile(app);

    await pressTab("Today");
    expect(getButton("Streak, 30 days")).toBeVisible();
    await pressTab("Kept");
    expect(screen.getByText("12 verses")).toBeVisible();
  });

  it("retains the phone's own kept verses", async () => {
    await importFile(await openSettings({ keptVerses: [createKeptVerse()] }));

    await pressTab("Kept");
    expect(screen.getByText("13 verses")).toBeVisible();
  });

  it("leaves today's locked verses locked when the file comes from Plus", async () => {
    const plusApp = await openSettings({ scenario: "plus", ...createTodayOptions(8000) });
    await pressButtons("Export a backup", "Export");
    screen.unmount();

    await importFile(await openSettings(), plusApp.fileTransfer.cachedFiles[0].json);

    await pressTab("Today");
    expect(getButton("Third seal, 6,000 steps, locked")).toBeVisible();
    expect(listMountedVerseIds(["matthew-11-28", "john-14-27", "psalm-119-105"])).toEqual(["matthew-11-28"]);
  });

  it("says that the import is unsaved while writes fail", async () => {
    const app = await openSettings();
    app.storage.failWrites = true;
    await pressRadio("15s");

    await importFile(app);

    expect(screen.getByText("Your backup is imported, but isn’t saved yet. We’ll keep trying.")).toBeVisible();
  });

  it("offers the picker again when it is dismissed", async () => {
    await openSettings();

    await pressButtons("Import a backup", "Choose a file");

    expect(getButton("Choose a file")).not.toBeBusy();
  });

  it("says so when the file cannot be read", async () => {
    const app = await openSettings();
    jest.spyOn(app.fileTransfer, "pickFile").mockRejectedValue(new Error("pickFile failed"));

    await chooseFile(app);

    expect(screen.getByText("We couldn’t open that file")).toBeVisible();
  });

  it.each([
    { expectedTitle: "This file is incomplete or damaged", content: BACKUP_TEXT.slice(0, 500) },
    { expectedTitle: "This isn’t a Lampway backup", content: '{"workouts":[]}' },
    {
      expectedTitle: "This backup is from a newer version",
      content: BACKUP_TEXT.replace('"version":1', '"version":2'),
    },
    { expectedTitle: "This file is too large", content: BACKUP_TEXT, sizeBytes: 50_000_001 },
    { expectedTitle: "This file is empty", content: "" },
    { expectedTitle: "This file isn’t UTF-8 text", content: Uint8Array.of(0xff, 0xfe, 0x7b, 0x00) },
    { expectedTitle: "Part of this backup is damaged", content: BACKUP_TEXT.replace('"steps":8000', '"steps":-1') },
  ])("refuses a file with “$expectedTitle”", async ({ expectedTitle, content, sizeBytes }) => {
    const app = await openSettings();
    const storedEntries = new Map(app.storage.entries);

    await chooseFile(app, content, sizeBytes);

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(queryButton("Import")).toBeNull();
    expect(app.storage.entries).toEqual(storedEntries);
  });
});

describe("import in Onboarding", () => {
  beforeEach(async () => importFile(await renderApp({ scenario: "fresh" })));

  it("continues with the permissions", () => {
    expect(getHeading("Count your steps")).toBeVisible();
  });

  it("ends on Today with the file's data", async () => {
    await pressButtons("Continue", "Not now");

    expect(screen.getByText("of 6,000 steps")).toBeVisible();
    expect(getButton("Streak, 30 days")).toBeVisible();
  });
});

describe("an unseal while the file picker is open", () => {
  it("shows its verse only after the picker closes", async () => {
    const app = await openSettings();
    let closePicker;
    app.fileTransfer.pickFile = () => new Promise((resolve) => (closePicker = () => resolve(null)));
    await pressButtons("Import a backup", "Choose a file");
    app.stepSource.addSteps(2000);
    await flushUpdates();
    expect(screen.queryByTestId("verse-text")).toBeNull();

    closePicker();
    await flushUpdates();

    expect(screen.getByTestId("verse-text")).toBeOnTheScreen();
  });
});
