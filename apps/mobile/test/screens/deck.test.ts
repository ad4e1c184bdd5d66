import { createDayRecord, createKeptVerse, library } from "@lampway/core/test";
import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "../renderApp";
import { listEventTexts, listSpokenIndexes, loadAllRecords } from "../runtimeQueries";
import { dispatchEvent, pressButton, pressButtons, pressTab } from "../screenActions";
import { createYesterday } from "../screenFixtures";
import { getButton, getHeading, listMountedVerseIds } from "../screenQueries";

/** The cards are Psalm 94:19, from today, then Isaiah 41:10 and Psalm 23:1, from yesterday. */
function openDeck(options = {}) {
  const days = [createYesterday(2), createDayRecord({ steps: 2000, unsealedCount: 1 })];
  return renderApp({ days, initialUrl: "/deck", ...options });
}

function getTopCard() {
  return screen.getByTestId("deck-card");
}

function performAccessibilityAction(label) {
  const { name } = getTopCard().props.accessibilityActions.find((action) => action.label === label);
  return dispatchEvent(() => fireEvent(getTopCard(), "accessibilityAction", { nativeEvent: { actionName: name } }));
}

it("asks for a walk when no verse has unsealed", async () => {
  await renderApp({ initialUrl: "/deck" });

  expect(getHeading("Walk to unseal your first verse.")).toBeVisible();
});

it("shows the verses of all days, newest first", async () => {
  await openDeck();

  for (const expectedReference of ["Psalm 94:19", "Isaiah 41:10", "Psalm 23:1"]) {
    expect(getTopCard()).toHaveTextContent(expectedReference, { exact: false });
    await pressButton("Skip");
  }
});

it("hides the covered card from a screen reader", async () => {
  await openDeck();

  expect(screen.getByText("Isaiah 41:10", { includeHiddenElements: true })).not.toBeVisible();
});

describe.each([
  ["button", pressButton],
  ["accessibility action", performAccessibilityAction],
])("by %s", (_input, performAction) => {
  it("moves past a kept card", async () => {
    const app = await openDeck();

    await performAction("Keep");

    expect(screen.getByText("2 of 3")).toBeVisible();
    expect((await loadAllRecords(app)).keptVerses).toMatchObject([{ verseId: "psalm-94-19", source: "deck" }]);
  });

  it("moves past a skipped card without keeping it", async () => {
    const app = await openDeck();

    await performAction("Skip");

    expect(screen.getByText("2 of 3")).toBeVisible();
    expect((await loadAllRecords(app)).keptVerses).toEqual([]);
  });
});

it("gives a haptic on Keep", async () => {
  const playSuccess = jest.spyOn((await openDeck()).haptics, "playSuccess");

  await pressButton("Keep");

  expect(playSuccess).toHaveBeenCalledTimes(1);
});

it("says so when a kept card cannot be stored", async () => {
  const app = await openDeck();
  app.storage.failWrites = true;

  await pressButton("Keep");

  expect(screen.getByText(/^We couldn’t save that/)).toBeVisible();
});

it("marks a card that is already kept", async () => {
  await openDeck({ keptVerses: [createKeptVerse()] });

  expect(getButton("Already kept")).toBeVisible();
});

it("reads the top card on Listen", async () => {
  const app = await openDeck();

  await pressButton("Listen");

  expect(listSpokenIndexes(app)).toEqual([1]);
});

it("stops reading a card when it is skipped", async () => {
  const app = await openDeck();

  await pressButtons("Listen", "Skip");

  expect(listEventTexts(app, "speechEnd")).toHaveLength(1);
});

it("offers every card again from the end state", async () => {
  await openDeck();
  await pressButtons("Skip", "Keep", "Skip");
  expect(getHeading("That’s every verse so far")).toBeVisible();

  await pressButton("Start again");

  expect(screen.getByText("1 of 3")).toBeVisible();
});

it("starts from the first card on the next visit", async () => {
  await openDeck();
  await pressButton("Skip");

  await pressTab("Kept");
  await pressTab("Deck");

  expect(screen.getByText("1 of 3")).toBeVisible();
});

it("mounts three cards with ten years of history", async () => {
  await renderApp({ scenario: "decade", initialUrl: "/deck" });

  await pressButtons("Skip", "Skip", "Skip", "Skip");

  expect(listMountedVerseIds(library.verses.map((verse) => verse.id))).toHaveLength(3);
});
