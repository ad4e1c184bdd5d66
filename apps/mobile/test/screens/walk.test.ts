import { screen } from "@testing-library/react-native";

import { describeOnPlatform } from "../deviceMocks/describeOnPlatform";
import { renderApp, restartApp } from "../renderApp";
import { listEventTexts, listSpokenIndexes, loadAllRecords } from "../runtimeQueries";
import {
  addSteps,
  advanceTime,
  dispatchEvent,
  doublePressButton,
  pressAndroidBack,
  pressButton,
  pressButtons,
  pressRadio,
  setInForeground,
} from "../screenActions";
import { createTodayOptions } from "../screenFixtures";
import { getButton, getHeading, getMetricValues, getVerseText, queryButton } from "../screenQueries";

/** The chime and the speech. */
const READING_DURATION_MS = 11_000;
const QUARTER_DURATION_MS = 41_000;

async function startWalk(steps, services = {}) {
  const app = await renderApp({ scenario: "plus", ...createTodayOptions(steps), services });
  await pressButton("Start guided walk");
  return app;
}

describe("starting", () => {
  it("opens Upgrade on the free tier", async () => {
    await renderApp();

    await pressButton("Start guided walk");

    expect(screen).toHavePathname("/upgrade");
  });

  it("is refused without motion access", async () => {
    await renderApp({ scenario: "plus", device: { motionStatus: "denied" } });

    await pressButton("Start guided walk");

    expect(screen.getByText("A guided walk needs your phone to count steps.")).toBeVisible();
  });

  it("opens one walk on a double tap", async () => {
    const app = await renderApp({ scenario: "plus" });

    await doublePressButton("Start guided walk");

    await pressButton("Back to Today");
    expect(screen).toHavePathname("/");
    expect((await loadAllRecords(app)).walks).toHaveLength(1);
  });
});

describe("the walk screen", () => {
  it("counts the session's steps apart from the day's", async () => {
    const app = await startWalk(1200);

    await addSteps(app, 300);

    expect(screen.getByTestId("session-steps")).toHaveTextContent("300");
    expect(screen.getByText("1,500 of 8,000 today")).toBeVisible();
  });

  it("shows the verse while it is read", async () => {
    await startWalk(2100);

    expect(screen.getByText(getVerseText("psalm-94-19"))).toBeVisible();
  });

  it.each([
    ["the remaining silence", 2100, READING_DURATION_MS + 10_000, "0:20"],
    ["the next threshold after the silence", 2100, QUARTER_DURATION_MS, "Next verse at 4,000"],
    ["that every verse was heard", 8000, 4 * QUARTER_DURATION_MS, "All four verses heard"],
  ])("shows %s", async (_state, steps, elapsedMs, expectedText) => {
    await startWalk(steps);

    await advanceTime(elapsedMs);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it("continues the walk while Today is shown", async () => {
    const app = await startWalk(0);
    await pressButton("Back to Today");
    await addSteps(app, 400);

    await pressButton("Return to walk");

    expect(screen.getByTestId("session-steps")).toHaveTextContent("400");
  });

  it("offers a new walk after the app is killed", async () => {
    await restartApp(await startWalk(2100));

    expect(getButton("Start guided walk")).toBeVisible();
  });
});

describe("pausing", () => {
  it("stops the walk's timer", async () => {
    await startWalk(0);
    await advanceTime(5000);

    await pressButton("Pause");
    await advanceTime(20_000);

    expect(getHeading("Guided walk · 0:05")).toBeVisible();
  });

  it("defers a quarter passed in the pause until Resume", async () => {
    const app = await startWalk(1990);
    await pressButton("Pause");
    await addSteps(app, 20);
    await advanceTime(3000);
    expect(listSpokenIndexes(app)).toEqual([]);

    await pressButton("Resume");
    await advanceTime(1000);

    expect(listSpokenIndexes(app)).toEqual([1]);
  });

  it.each([
    ["interruption", "A call or other audio interrupted the walk."],
    ["headphonesRemoved", "Your headphones were disconnected."],
  ])("explains the cause %s", async (cause, expectedMessage) => {
    const app = await startWalk(2100);

    await dispatchEvent(() => app.audioSession.emitInterruption(cause));

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});

describe("the screen's wake lock", () => {
  it.each([
    ["leaving the screen", () => pressButton("Back to Today")],
    ["moving to the background", (app) => setInForeground(app, false)],
    ["pausing", () => pressButton("Pause")],
    ["ending the walk", () => pressButtons("End", "End walk")],
  ])("is held until %s", async (_event, performAction) => {
    let lockCount = 0;
    function keepScreenAwake() {
      lockCount += 1;
      return () => void (lockCount -= 1);
    }
    const app = await startWalk(0, { keepAwake: { keepScreenAwake } });
    expect(lockCount).toBe(1);

    await performAction(app);

    expect(lockCount).toBe(0);
  });
});

describe("the end confirmation", () => {
  beforeEach(async () => {
    await startWalk(0);
    await pressButton("End");
  });

  it("returns to the walk on Keep walking", async () => {
    await pressButton("Keep walking");

    expect(getButton("Pause")).toBeVisible();
  });

  it("opens the summary on a double tap", async () => {
    await doublePressButton("End walk");

    expect(getHeading("Walk complete")).toBeVisible();
  });

  describeOnPlatform("android", () => {
    it("returns to the walk on the back button", async () => {
      await pressAndroidBack();

      expect(getButton("Pause")).toBeVisible();
    });
  });
});

describe("the summary", () => {
  /** Ends a walk during its first verse, Psalm 94:19, and selects that verse. */
  async function selectHeardVerse() {
    const app = await startWalk(2100);
    await pressButtons("End", "End walk");
    await pressRadio("Psalm 94:19");
    return app;
  }

  it("shows the walk's metrics", async () => {
    const app = await startWalk(1900);
    await addSteps(app, 250);
    await advanceTime(60_000);

    await pressButtons("End", "End walk");

    expect(getMetricValues("Time", "Steps", "Verses")).toEqual(["1 min", "250", "1"]);
  });

  it("offers nothing to share when no verse was heard", async () => {
    await startWalk(0);

    await pressButtons("End", "End walk");

    expect(screen.getByText("Your next verse is waiting at 2,000 steps.")).toBeVisible();
    expect(queryButton("Share")).toBeNull();
  });

  it("shares the selected verse without losing the selection", async () => {
    const app = await selectHeardVerse();

    await pressButtons("Share", "Share text");

    expect(listEventTexts(app, "share")).toEqual([`“${getVerseText("psalm-94-19")}” — Psalm 94:19`]);
    expect(screen.getByRole("radio")).toBeChecked();
  });

  it("keeps nothing when the selection is cleared", async () => {
    const app = await selectHeardVerse();

    await pressRadio("Psalm 94:19");
    await pressButton("Done");

    expect(screen).toHavePathname("/");
    expect((await loadAllRecords(app)).keptVerses).toEqual([]);
  });

  describeOnPlatform("android", () => {
    it("keeps the selected verse on the back button", async () => {
      const app = await selectHeardVerse();

      await pressAndroidBack();

      expect((await loadAllRecords(app)).keptVerses).toMatchObject([{ verseId: "psalm-94-19", source: "walk" }]);
    });
  });
});

describe("device faults", () => {
  it("says that steps are unavailable after motion permission is revoked", async () => {
    const app = await startWalk(0);
    await setInForeground(app, false);

    app.device.setState({ motionStatus: "denied" });
    await setInForeground(app, true);

    expect(screen.getByText("Steps unavailable — enable in Settings")).toBeVisible();
  });

  it("does not carry Tap to hear into the summary", async () => {
    const app = await startWalk(0);
    app.device.setState({ speechMode: "muted" });
    await addSteps(app, 2000);
    expect(getButton("Tap to hear")).toBeVisible();

    await pressButtons("End", "End walk");

    expect(queryButton("Tap to hear")).toBeNull();
  });
});
