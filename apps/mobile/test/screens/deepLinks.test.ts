import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { TAB_ROLE } from "../../src/components/shell/TabBar";
import { renderApp } from "../renderApp";
import { listSpokenIndexes } from "../runtimeQueries";
import { advanceTime, openLink, pressButton, pressTab } from "../screenActions";
import { createTodayOptions, createYesterday, YESTERDAY_VERSE_IDS } from "../screenFixtures";
import { getButton, getHeading, listMountedVerseIds } from "../screenQueries";

/** Today's sealed verse, today's two locked verses, and those that stayed sealed yesterday. */
const HIDDEN_VERSE_IDS = ["matthew-11-28", "john-14-27", "psalm-119-105", ...YESTERDAY_VERSE_IDS];

function launchByLink(initialUrl) {
  const { days, device } = createTodayOptions(2100, { unsealedCount: 1 });
  return renderApp({ days: [createYesterday(0), ...days], device, initialUrl });
}

describe("a cold start on the free tier", () => {
  it.each([
    ["a sealed verse", "/verse/2027-01-09/2", "/"],
    ["a locked verse", "/verse/2027-01-09/3", "/upgrade"],
    ["a past day's sealed verse", "/verse/2027-01-08/1", "/"],
    ["a future date", "/verse/2027-01-10/1", "/"],
    ["an index out of range", "/verse/2027-01-09/5", "/"],
    ["a malformed date", "/verse/2027-13-45/1", "/"],
    ["sharing a sealed verse", "/share/matthew-11-28", "/"],
    ["sharing a locked verse", "/share/john-14-27", "/"],
    ["sharing an unknown verse", "/share/no-such-verse", "/"],
    ["the detail of a verse that is not kept", "/kept/matthew-11-28", "/"],
    ["the guided walk", "/walk", "/upgrade"],
    ["Today", "/today", "/"],
    ["Onboarding", "/onboarding", "/"],
  ])("reveals no hidden verse by a link to %s", async (_target, path, expectedPathname) => {
    await launchByLink(path);

    expect(screen).toHavePathname(expectedPathname);
    expect(listMountedVerseIds(HIDDEN_VERSE_IDS)).toEqual([]);
  });

  it.each(["/verse/2027-01-09/1", "/share/psalm-94-19", "/deck", "/history"])(
    "mounts only the unsealed verse at %s",
    async (path) => {
      await launchByLink(path);

      expect(screen).toHavePathname(path);
      expect(listMountedVerseIds(["psalm-94-19", ...HIDDEN_VERSE_IDS])).toEqual(["psalm-94-19"]);
    },
  );

  it("does not read a linked verse aloud", async () => {
    const app = await launchByLink("/verse/2027-01-09/1");

    await advanceTime(3000);

    expect(listSpokenIndexes(app)).toEqual([]);
  });

  it.each([
    ["/verse/2027-01-09/3", "Close"],
    ["/no/such/page", "Back to Lampway"],
  ])("leads from %s to Today by %s", async (path, name) => {
    await launchByLink(path);

    await pressButton(name);

    expect(screen.getByTestId("step-count")).toHaveTextContent("2,100");
  });
});

describe("a link while the app is running", () => {
  it("opens Today from a widget over another tab's sheet", async () => {
    await renderApp();
    await pressTab("Settings");
    await pressButton(/^Daily goal/);

    await openLink("/today");

    expect(screen.getByRole(TAB_ROLE, { name: "Today" })).toBeSelected();
    expect(router.canDismiss()).toBe(false);
  });

  it("never starts a guided walk", async () => {
    await renderApp({ scenario: "plus" });

    await openLink("/walk");

    expect(getButton("Start guided walk")).toBeVisible();
  });
});

describe("a link before onboarding", () => {
  it.each(["/today", "/verse/2027-01-09/1"])("opens Onboarding in place of %s", async (initialUrl) => {
    await renderApp({ scenario: "fresh", initialUrl });

    expect(getHeading("Walk with the Word")).toBeVisible();
  });

  it.each([
    ["/no/such/page", "Back to Lampway"],
    ["/privacy", "Back"],
    ["/backup/import", "Close"],
  ])("leads from %s to Onboarding by %s", async (initialUrl, name) => {
    await renderApp({ scenario: "fresh", initialUrl });

    await pressButton(name);

    expect(getHeading("Walk with the Word")).toBeVisible();
  });
});
