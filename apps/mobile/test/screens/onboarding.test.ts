import { fireEvent, screen, within } from "@testing-library/react-native";
import { BackHandler, ScrollView } from "react-native";

import { describeOnPlatform } from "../deviceMocks/describeOnPlatform";
import { renderApp, restartApp, setWindowSize } from "../renderApp";
import { listSpokenIndexes } from "../runtimeQueries";
import { advanceTime, dispatchEvent, pressAndroidBack, pressButton, pressButtons, pressTab } from "../screenActions";
import { createTodayOptions } from "../screenFixtures";
import { getButton, getHeading, getMetricValues } from "../screenQueries";

const PAGE_TITLES = [
  "Walk with the Word",
  "Come as you are",
  "Listen as you go",
  "Choose a daily goal",
  "Count your steps",
  "Know when a seal opens",
];
const REPEAT_INTERVAL_MS = 90;

async function openPage(title, device = {}) {
  const app = await renderApp({ scenario: "fresh", device });
  await pressButtons(...Array(PAGE_TITLES.indexOf(title)).fill("Continue"));
  return app;
}

async function completeOnboarding(device = {}, lastButton = "Allow notifications") {
  const app = await openPage("Know when a seal opens", device);
  await pressButton(lastButton);
  return app;
}

describe("the goal stepper", () => {
  beforeEach(() => openPage("Choose a daily goal"));

  /** Each repeat starts its timer from a render, so the time advances one interval at a time. */
  async function advanceRepeats(repeatCount) {
    for (let index = 0; index < repeatCount; index += 1) await advanceTime(REPEAT_INTERVAL_MS);
  }

  async function holdButton(name, repeatCount) {
    await dispatchEvent(() => fireEvent(getButton(name), "longPress"));
    await advanceRepeats(repeatCount);
  }

  it("starts at 10,000", () => {
    expect(getMetricValues("steps a day")).toEqual(["10,000"]);
  });

  it.each([
    ["Increase goal", "10,500"],
    ["Decrease goal", "9,500"],
    ["5,000", "5,000"],
  ])("responds to the button %s with %s", async (name, expectedGoal) => {
    await pressButton(name);

    expect(getMetricValues("steps a day")).toEqual([expectedGoal]);
  });

  it("marks only the chosen preset as selected", async () => {
    await pressButton("3,000");

    expect(screen.getByRole("button", { selected: true })).toHaveTextContent("3,000");
  });

  it("repeats only while a button is held", async () => {
    await holdButton("Increase goal", 4);

    await dispatchEvent(() => fireEvent(getButton("Increase goal"), "pressOut"));
    await advanceRepeats(2);

    expect(getMetricValues("steps a day")).toEqual(["12,000"]);
  });

  it.each([
    ["Decrease goal", "1,000", 20],
    ["Increase goal", "50,000", 82],
  ])("stops %s at %s", async (name, expectedGoal, repeatCount) => {
    await holdButton(name, repeatCount);

    expect(getMetricValues("steps a day")).toEqual([expectedGoal]);
    expect(getButton(name)).toBeDisabled();
  });
});

describe("permissions", () => {
  it("explains motion access before the system asks", async () => {
    const app = await openPage("Count your steps");

    expect(app.device.getState().motionStatus).toBe("undetermined");
  });

  it("ends on Today with the banner when motion access is refused", async () => {
    await completeOnboarding({ motionPromptResult: "denied" });

    expect(screen.getByText("Steps unavailable — enable in Settings")).toBeVisible();
  });

  it("leaves a hint in Settings when notifications are refused", async () => {
    await completeOnboarding({ notificationPromptResult: "denied" });

    await pressTab("Settings");

    expect(screen.getByText("Notifications are off")).toBeVisible();
  });

  it.each([
    ["Allow notifications", "granted"],
    ["Not now", "undetermined"],
  ])("after %s leaves the notification permission %s", async (name, expectedPermission) => {
    const app = await completeOnboarding({}, name);

    expect(app.device.getState().notificationPermission).toBe(expectedPermission);
  });
});

describe("completion", () => {
  it("opens Today on the next launch", async () => {
    await restartApp(await completeOnboarding());

    expect(screen.getByText("of 10,000 steps")).toBeVisible();
  });

  it("starts again when the app is killed before the last page", async () => {
    await restartApp(await openPage("Know when a seal opens"));

    expect(getHeading("Walk with the Word")).toBeVisible();
  });

  it("unseals without autoplay what the day's earlier steps have passed", async () => {
    const app = await completeOnboarding(createTodayOptions(2600).device);

    await advanceTime(3000);

    expect(getButton("First seal, 2,500 steps, unsealed")).toBeVisible();
    expect(listSpokenIndexes(app)).toEqual([]);
  });
});

describe("going back", () => {
  it("keeps the chosen goal", async () => {
    await openPage("Choose a daily goal");

    await pressButtons("5,000", "Continue", "Back");

    expect(getButton("5,000")).toBeSelected();
  });

  describeOnPlatform("android", () => {
    it("shows the previous page on the back button", async () => {
      await openPage("Choose a daily goal");

      await pressAndroidBack();

      expect(getHeading("Listen as you go")).toBeVisible();
    });

    it("leaves the app on the back button from the first page", async () => {
      const exitApp = jest.spyOn(BackHandler, "exitApp");
      await openPage("Walk with the Word");

      await pressAndroidBack();

      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });
});

describe("at 320 × 568 with the largest font scale", () => {
  it.each(PAGE_TITLES)("has every control of “%s” inside a scroll view", async (title) => {
    setWindowSize({ width: 320, height: 568, fontScale: 3.571 });

    await openPage(title);

    const scrollView = within(screen.UNSAFE_getByType(ScrollView));
    expect(scrollView.getByRole("heading", { name: title })).toBeVisible();
    // The pinned Back button is an icon, which does not grow with the font scale.
    const controlQuery = { name: /^(?!Back$)./ };
    expect(scrollView.getAllByRole("button", controlQuery)).toHaveLength(
      screen.getAllByRole("button", controlQuery).length,
    );
  });
});
