import { createKeptVerse, library } from "@lampway/core/test";
import { screen } from "@testing-library/react-native";

import { renderApp, restartApp } from "../renderApp";
import { listEventTexts } from "../runtimeQueries";
import { enterText, pressButton, pressButtons, pressRadio } from "../screenActions";
import { getButton, getHeading, getVerseText } from "../screenQueries";

const KEPT_VERSES = [
  createKeptVerse({ verseId: "psalm-118-24", date: "2026-12-29", mood: "joyful" }),
  createKeptVerse({ verseId: "psalm-23-1", date: "2027-01-05", mood: "anxious" }),
  createKeptVerse({ verseId: "isaiah-41-10", date: "2027-01-08", mood: "anxious", source: "deck" }),
];

function openKeptVerses(keptVerses = KEPT_VERSES) {
  return renderApp({ keptVerses, initialUrl: "/kept" });
}

/** FlashList positions recycled rows absolutely, so only the first render's tree order is the visual order. */
function listReferences() {
  return screen.queryAllByText(/ \d+:[\d-]+$/).map((element) => element.props.children);
}

describe("the list", () => {
  it("leads to the deck when it is empty", async () => {
    await openKeptVerses([]);

    await pressButton("Open the deck");

    expect(screen).toHavePathname("/deck");
  });

  it("is ordered newest first", async () => {
    await openKeptVerses();

    expect(listReferences()).toEqual(["Isaiah 41:10", "Psalm 23:1", "Psalm 118:24"]);
  });

  it("shows each row's date with its mood", async () => {
    await openKeptVerses();

    expect(getButton("Isaiah 41:10")).toHaveTextContent(/Yesterday · Anxious/);
    expect(getButton("Psalm 118:24")).toHaveTextContent(/Dec 29, 2026 · Joyful/);
  });

  it("mounts only the first rows of 500", async () => {
    await openKeptVerses(library.verses.slice(0, 500).map((verse) => createKeptVerse({ verseId: verse.id })));

    expect(screen.getByText("500 verses")).toBeVisible();
    expect(listReferences().length).toBeLessThan(15);
  });
});

describe("searching", () => {
  beforeEach(() => openKeptVerses());

  it.each([
    ["SHEPHERD", "Psalm 23:1"],
    ["psalm 118", "Psalm 118:24"],
    ["don't", "Isaiah 41:10"],
    ["don’t", "Isaiah 41:10"],
  ])("matches %s to %s", async (query, expectedReference) => {
    await enterText("Search kept verses", query);

    expect(listReferences()).toEqual([expectedReference]);
  });

  it("filters by mood", async () => {
    await pressRadio("Joyful");

    expect(listReferences()).toEqual(["Psalm 118:24"]);
  });

  it("applies the query within the mood filter", async () => {
    await pressRadio("Anxious");

    await enterText("Search kept verses", "psalm");

    expect(listReferences()).toEqual(["Psalm 23:1"]);
  });

  it("treats pattern characters as text", async () => {
    await enterText("Search kept verses", "(.*");

    expect(getHeading("No verses match")).toBeVisible();
  });

  it("clears both filters on Show all verses", async () => {
    await pressRadio("Joyful");
    await enterText("Search kept verses", "isaiah");

    await pressButton("Show all verses");

    expect(listReferences()).toHaveLength(3);
  });
});

describe("the detail", () => {
  async function openDetail() {
    const app = await openKeptVerses();
    await pressButton("Isaiah 41:10");
    return app;
  }

  it("shows the verse with its source", async () => {
    await openDetail();

    expect(screen.getByText(getVerseText("isaiah-41-10"))).toBeVisible();
    expect(screen.getByText("Kept from the deck")).toBeVisible();
  });

  it("reads the verse on Listen", async () => {
    const app = await openDetail();

    await pressButton("Listen");

    expect(listEventTexts(app, "speechStart")).toEqual([
      `${getVerseText("isaiah-41-10")} Isaiah, chapter 41, verse 10.`,
    ]);
  });

  it("shares the verse", async () => {
    const app = await openDetail();

    await pressButtons("Share", "Share text");

    expect(listEventTexts(app, "share")).toEqual([`“${getVerseText("isaiah-41-10")}” — Isaiah 41:10`]);
  });

  it("deletes the stored verse on Remove", async () => {
    const app = await openDetail();

    await pressButton("Remove");

    await restartApp(app, "/kept");
    expect(listReferences()).toEqual(["Psalm 23:1", "Psalm 118:24"]);
  });

  it("restores a removed verse to the list on Undo", async () => {
    await openDetail();
    await pressButton("Remove");
    expect(listReferences()).toHaveLength(2);

    await pressButton("Undo");

    expect(getButton("Isaiah 41:10")).toHaveTextContent(/Yesterday · Anxious/);
  });
});
