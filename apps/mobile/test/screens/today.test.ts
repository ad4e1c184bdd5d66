import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { getMonthKey, SETTINGS_KEY } from "../../src/storage/storageKeys";
import { renderApp, renderProcess, restartApp } from "../renderApp";
import { listSpokenIndexes } from "../runtimeQueries";
import { addSteps, advanceTime, pressButton, reopenApp, saveMood } from "../screenActions";
import { createMetDay, createTodayOptions } from "../screenFixtures";
import { getButton, getHeading, getVerseText } from "../screenQueries";
import { createTestProcess } from "../testRuntime";

describe("progress", () => {
  it.each([
    [0, "2,000 to first verse"],
    [2500, "1,500 to next verse"],
    [6100, "1,900 to your goal"],
    [8200, "Goal reached"],
  ])("at %i steps on the free tier says “%s”", async (steps, expectedCaption) => {
    await renderApp(createTodayOptions(steps));

    expect(screen.getByText(expectedCaption)).toBeVisible();
  });

  it("follows the pedometer", async () => {
    const app = await renderApp(createTodayOptions(1200));

    await addSteps(app, 34);

    expect(screen.getByTestId("step-count")).toHaveTextContent("1,234");
  });

  it("shows the streak before today's goal is met", async () => {
    await renderApp({ days: ["2027-01-05", "2027-01-06", "2027-01-07", "2027-01-08"].map(createMetDay) });

    expect(getButton("Streak, 4 days")).toBeVisible();
  });

  it("announces a met goal on the free tier", async () => {
    const app = await renderApp(createTodayOptions(7990, { unsealedCount: 2 }));

    await addSteps(app, 20);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["Goal reached."]]);
  });

  it("starts a new day at midnight while it is open", async () => {
    await reopenApp(await renderApp(createTodayOptions(2500)), "2027-01-09T23:59:50");

    await advanceTime(11_000);

    expect(screen.getByText("Sunday, January 10")).toBeVisible();
    expect(screen.getByTestId("step-count")).toHaveTextContent("0");
  });

  it("shows the same day after a restart", async () => {
    const app = await renderApp();
    await saveMood("Weary");
    await addSteps(app, 2010);

    await restartApp(app);

    expect(getButton("Today’s mood: Weary")).toBeVisible();
    expect(getButton("First seal, 2,000 steps, unsealed")).toBeVisible();
  });
});

describe("seals", () => {
  it("says how many steps remain to a sealed seal", async () => {
    await renderApp(createTodayOptions(1250));

    await pressButton(/^Second seal/);

    expect(screen.getByText("2,750 more steps to open this seal.")).toBeVisible();
  });

  it("removes that message after 5 seconds", async () => {
    await renderApp();
    await pressButton(/^First seal/);

    await advanceTime(5000);

    expect(screen.queryByText(/to open this seal/)).toBeNull();
  });

  it("shows the latest unsealed verse", async () => {
    await renderApp(createTodayOptions(4100));

    expect(screen.getByText(getVerseText("matthew-11-28"))).toBeVisible();
  });

  it("reads the latest unsealed verse on a tap", async () => {
    const app = await renderApp(createTodayOptions(4100));

    await pressButton("Listen to Matthew 11:28");

    expect(listSpokenIndexes(app)).toEqual([2]);
  });
});

describe("the step source", () => {
  it.each([
    ["noSensor", "This phone has no step counter, so new verses can’t unseal on it."],
    ["liveOnly", "Counting while Lampway is open"],
    ["undetermined", "Lampway needs your permission to count steps"],
  ])("explains the status %s", async (motionStatus, expectedText) => {
    await renderApp({ device: { motionStatus } });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it("counts steps once the banner's permission request is granted", async () => {
    await renderApp({ device: { ...createTodayOptions(900).device, motionStatus: "undetermined" } });

    await pressButton("Count my steps");

    expect(screen.getByTestId("step-count")).toHaveTextContent("900");
  });

  it("clears the banner on return from granting access in the system settings", async () => {
    const app = await renderApp({ device: { motionStatus: "denied" } });
    app.device.setState({ motionStatus: "available" });

    await reopenApp(app);

    expect(screen.queryByText(/^Steps unavailable/)).toBeNull();
  });

  it("keeps today's count under the banner when access is revoked", async () => {
    const app = await renderApp(createTodayOptions(1500));
    app.device.setState({ motionStatus: "denied" });

    await reopenApp(app);

    expect(screen.getByText("Steps unavailable — enable in Settings")).toBeVisible();
    expect(screen.getByTestId("step-count")).toHaveTextContent("1,500");
  });
});

describe("storage failures", () => {
  async function renderWithStorageFault(applyFault) {
    const app = await createTestProcess(createTodayOptions(1500));
    applyFault(app.storage);
    return renderProcess(app);
  }

  const failReads = (storage) => (storage.failReads = true);
  const damageKeptVerses = (storage) => storage.entries.set(getMonthKey("kept", "2027-01"), "{not json");

  async function saveMoodWithFailingWrites() {
    const app = await renderApp();
    app.storage.failWrites = true;
    await saveMood("Weary");
    return app;
  }

  it("shows a failure screen, not Onboarding, when storage cannot be read", async () => {
    await renderWithStorageFault(failReads);

    expect(getHeading("We couldn’t open your history")).toBeVisible();
  });

  it("opens Today when a retried read succeeds", async () => {
    const app = await renderWithStorageFault(failReads);
    app.storage.failReads = false;

    await pressButton("Try again");

    expect(screen.getByTestId("step-count")).toHaveTextContent("1,500");
  });

  it("asks for an update when the stored format is newer", async () => {
    await renderWithStorageFault((storage) => storage.entries.set(SETTINGS_KEY, '{"version":2,"data":{}}'));

    expect(getHeading("Please update Lampway")).toBeVisible();
  });

  it("opens Today with a notice when one value is damaged", async () => {
    await renderWithStorageFault(damageKeptVerses);

    expect(screen.getByText("Some saved data couldn’t be read")).toBeVisible();
  });

  it("does not repeat a dismissed damage notice after a restart", async () => {
    const app = await renderWithStorageFault(damageKeptVerses);
    await pressButton("OK");

    await restartApp(app);

    expect(screen.queryByText("Some saved data couldn’t be read")).toBeNull();
  });

  it("shows a banner when a write fails", async () => {
    await saveMoodWithFailingWrites();

    expect(screen.getByText("Your latest changes aren’t saved yet")).toBeVisible();
  });

  it("stores the change when a retried write succeeds", async () => {
    const app = await saveMoodWithFailingWrites();
    app.storage.failWrites = false;

    await pressButton("Try again");

    await restartApp(app);
    expect(getButton("Today’s mood: Weary")).toBeVisible();
  });
});

describe("an error during rendering", () => {
  // React also reports a caught error to the console.
  beforeEach(() => void jest.spyOn(console, "error").mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  it("recovers through the error screen's retry button", async () => {
    const app = await createTestProcess();
    const getFirstWeekday = jest.spyOn(app.runtime.services.system, "getFirstWeekday").mockImplementation(() => {
      throw new Error("getFirstWeekday failed");
    });
    await renderProcess(app);
    expect(getHeading("Something went wrong")).toBeVisible();
    getFirstWeekday.mockRestore();

    await pressButton("Try again");

    expect(screen.getByText("of 8,000 steps")).toBeVisible();
  });
});
