import { shiftDate } from "@lampway/core";
import { createDayRecord, createWalkSession } from "@lampway/core/test";
import { screen } from "@testing-library/react-native";

import { getMonthKey } from "../../src/storage/storageKeys";
import { renderApp, renderProcess } from "../renderApp";
import { pressButton, pressButtons } from "../screenActions";
import { createMetDay } from "../screenFixtures";
import { getButton, getHeading, getMetricValues, getVerseText, queryButton } from "../screenQueries";
import { createTestProcess, launchApp } from "../testRuntime";

function openHistory(options = {}) {
  return renderApp({ ...options, initialUrl: "/history" });
}

it.each(["Streak, 1 day", "History. Goal met on 1 day this week"])("opens from Today's button “%s”", async (name) => {
  await renderApp({ days: [createMetDay("2027-01-08")] });

  await pressButton(name);

  expect(getHeading("January 2027")).toBeVisible();
});

it("shows the best streak after a missed week, with no message about the loss", async () => {
  await openHistory({ days: Array.from({ length: 21 }, (_, index) => createMetDay(shiftDate("2026-12-12", index))) });

  expect(getMetricValues("Streak", "Best")).toEqual(["0 days", "21 days"]);
  expect(screen.queryByText(/lost|broke|missed|ended/i)).toBeNull();
});

it("counts the verses unsealed on all days", async () => {
  await openHistory({
    days: [createDayRecord({ date: "2027-01-08", unsealedCount: 2 }), createDayRecord({ unsealedCount: 1 })],
  });

  expect(getMetricValues("Verses")).toEqual(["3"]);
});

describe("the calendar", () => {
  it.each([
    [0, "SMTWTFS"],
    [1, "MTWTFSS"],
  ])("starts the week on the locale's weekday %i", async (firstWeekday, expectedInitials) => {
    const app = await createTestProcess();
    jest.spyOn(app.runtime.services.system, "getFirstWeekday").mockReturnValue(firstWeekday);

    await renderProcess(app, "/history");

    // Today's week of rings is mounted under History, so the initials occur twice.
    const initials = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true }).map((text) => text.props.children);
    expect(initials.join("")).toBe(expectedInitials.repeat(2));
  });

  it("offers no other month or later day on the first day", async () => {
    await openHistory();

    expect(getButton("Previous month")).toBeDisabled();
    expect(getButton("Next month")).toBeDisabled();
    expect(queryButton(/January 10/)).toBeNull();
  });
});

describe("a day's detail", () => {
  const DAY_BUTTON = "Tuesday, January 5, 8,400 steps, goal met";

  beforeEach(() =>
    openHistory({
      days: [
        createDayRecord({ date: "2027-01-05", steps: 8400, unsealedCount: 1, mood: "weary", moodNote: "Long shift" }),
      ],
      walks: [createWalkSession({ date: "2027-01-05" })],
    }),
  );

  it("shows the day's whole record", async () => {
    await pressButton(DAY_BUTTON);

    expect(screen.getByText("8,400 of 8,000 steps · Weary")).toBeVisible();
    expect(screen.getByText("Long shift")).toBeVisible();
    expect(screen.getByText("Guided walk · 30 min · 3,000 steps")).toBeVisible();
    expect(screen.getByText(getVerseText("psalm-94-19"))).toBeVisible();
  });

  it("opens a verse of that day", async () => {
    await pressButtons(DAY_BUTTON, "Psalm 94:19");

    expect(screen).toHavePathname("/verse/2027-01-05/1");
  });

  it("says so when the day has no record", async () => {
    await pressButton("Monday, January 4, 0 steps");

    expect(screen.getByText("No steps recorded")).toBeVisible();
  });
});

describe("an old month", () => {
  const OLD_DAY_BUTTON = "Monday, November 30, 8,000 steps, goal met";

  /** The first launch writes the history checkpoint, which lets the second leave November in storage. */
  async function openDecember() {
    const firstProcess = await launchApp({ days: [createMetDay("2026-11-30")] });
    const app = await renderProcess(firstProcess.killProcess(), "/history");
    await pressButton("Previous month");
    return app;
  }

  it("is read from storage when it is opened", async () => {
    const multiGet = jest.spyOn((await openDecember()).storage, "multiGet");

    await pressButton("Previous month");

    expect(multiGet).toHaveBeenCalledWith([getMonthKey("days", "2026-11")]);
    expect(getButton(OLD_DAY_BUTTON)).toBeVisible();
  });

  it("is read again on Try again after a failure", async () => {
    const app = await openDecember();
    app.storage.failReads = true;
    await pressButton("Previous month");
    expect(screen.getByText("We couldn’t open this month")).toBeVisible();
    app.storage.failReads = false;

    await pressButton("Try again");

    expect(getButton(OLD_DAY_BUTTON)).toBeVisible();
  });
});
