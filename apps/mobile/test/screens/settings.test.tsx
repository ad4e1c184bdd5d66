import { screen } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { describeOnPlatform } from "../deviceMocks/describeOnPlatform";
import { renderApp, restartApp } from "../renderApp";
import { getAudioTimeline, listEventTexts } from "../runtimeQueries";
import {
  addSteps,
  advanceTime,
  enterText,
  pressAndroidBack,
  pressButton,
  pressButtons,
  pressRadio,
  pressTab,
  setInForeground,
} from "../screenActions";
import { createTodayOptions } from "../screenFixtures";
import { getButton, getHeading, getVerseText } from "../screenQueries";

function TimePicker({ value, onChange }) {
  return <TextInput aria-label="Reminder time" value={value} onChangeText={onChange} />;
}

function openSettings(options = {}) {
  return renderApp({ initialUrl: "/settings", services: { TimePicker }, ...options });
}

async function chooseOption(rowName, optionName) {
  await pressButton(rowName);
  await pressRadio(optionName);
  await pressButton("Close");
}

describe("the daily goal", () => {
  it("applies today when no seal has opened, also after a restart", async () => {
    const app = await openSettings();

    await pressButtons(/^Daily goal/, "5,000", "Save");

    await restartApp(app);
    expect(getButton("First seal, 1,250 steps, sealed")).toBeVisible();
  });

  it("says when it applies from tomorrow", async () => {
    await openSettings(createTodayOptions(2100));

    await pressButton(/^Daily goal/);
    expect(screen.getByText("A seal has opened today, so a new goal applies from tomorrow.")).toBeVisible();

    await pressButtons("5,000", "Save");
    expect(getButton("Daily goal, 5,000 from tomorrow")).toBeVisible();
  });

  it("is unchanged when the editor is closed without Save", async () => {
    await openSettings();

    await pressButtons(/^Daily goal/, "5,000", "Close");

    expect(getButton("Daily goal, 8,000")).toBeVisible();
  });
});

describe.each([
  ["Voice", "Daniel", { voiceId: "en-gb-1" }],
  ["Reading speed", "0.8×", { rate: 0.8 }],
])("%s set to %s", (label, optionName, expectedUtterance) => {
  const rowName = new RegExp(`^${label}, `);

  it("is used for a spoken sample", async () => {
    const speak = jest.spyOn((await openSettings()).speechEngine, "speak");

    await chooseOption(rowName, optionName);

    expect(speak.mock.calls).toMatchObject([[expectedUtterance]]);
  });

  it("is used for verses after a restart", async () => {
    const previousApp = await openSettings();
    await chooseOption(rowName, optionName);
    const app = await restartApp(previousApp, "/settings");
    expect(getButton(`${label}, ${optionName}`)).toBeVisible();
    const speak = jest.spyOn(app.speechEngine, "speak");

    await addSteps(app, 2010);
    await advanceTime(1000);

    expect(speak.mock.calls).toMatchObject([[expectedUtterance]]);
  });
});

describe("the speech sheets", () => {
  it("explains a phone without English voices", async () => {
    await openSettings({ device: { voices: [] } });

    await pressButton("Voice, Phone default");

    expect(screen.getByText("No English voices found")).toBeVisible();
  });

  it("offers speeds from 0.8 to 1.2", async () => {
    await openSettings();

    await pressButton("Reading speed, 1.0×");

    expect(screen.getAllByText(/×$/).map((text) => text.props.children)).toEqual([
      "0.8×",
      "0.9×",
      "1.0×",
      "1.1×",
      "1.2×",
    ]);
  });
});

describe("the silence length", () => {
  it.each([
    ["15s", 26_000],
    ["60s", 71_000],
  ])("at %s restores a walk's music at %i ms, after a restart", async (optionName, expectedMs) => {
    const previousApp = await openSettings({ scenario: "plus", ...createTodayOptions(2100) });
    await pressRadio(optionName);
    const app = await restartApp(previousApp);

    await pressButton("Start guided walk");
    await advanceTime(75_000);

    expect(getAudioTimeline(app).at(-1)).toEqual([expectedMs, "audioRestore"]);
  });
});

describe("the King James translation", () => {
  const EXPECTED_TEXT = getVerseText("psalm-94-19", "kjv");

  async function chooseKingJames() {
    const app = await openSettings(createTodayOptions(2100));
    await chooseOption("Translation, World English", "King James Version");
    await pressTab("Today");
    return app;
  }

  it("is shown after a restart", async () => {
    await restartApp(await chooseKingJames());

    expect(screen.getByText(EXPECTED_TEXT)).toBeVisible();
  });

  it("is read aloud", async () => {
    const app = await chooseKingJames();

    await pressButton("Listen to Psalm 94:19");

    expect(listEventTexts(app, "speechStart")).toEqual([`${EXPECTED_TEXT} Psalm 94, verse 19.`]);
  });

  it("is shared", async () => {
    const app = await chooseKingJames();

    await pressButtons(EXPECTED_TEXT, "Share", "Share text");

    expect(listEventTexts(app, "share")).toEqual([`“${EXPECTED_TEXT}” — Psalm 94:19`]);
  });

  it("is published to the widgets", async () => {
    const app = await chooseKingJames();

    await setInForeground(app, false);

    expect(listEventTexts(app, "widget").at(-1)).toContain(EXPECTED_TEXT);
  });
});

describe("the daily reminder", () => {
  async function saveReminder(device = {}) {
    const app = await openSettings({ device });
    await pressButton("Daily reminder, Off");
    await enterText("Reminder time", "18:15");
    await pressButton("Save");
    return app;
  }

  it("is scheduled at the chosen time", async () => {
    const app = await saveReminder();

    expect(app.notifier.listActive()).toMatchObject([{ time: { type: "daily", timeOfDay: "18:15" } }]);
  });

  it("survives a restart", async () => {
    await restartApp(await saveReminder(), "/settings");

    expect(getButton("Daily reminder, 6:15 PM")).toBeVisible();
  });

  it("is cancelled when it is turned off", async () => {
    const app = await saveReminder();

    await pressButtons("Daily reminder, 6:15 PM", "Turn off reminder");

    expect(app.notifier.listActive()).toEqual([]);
  });

  it("is skipped with a hint when notifications are refused", async () => {
    const app = await saveReminder({ notificationPermission: "denied" });

    expect(app.notifier.scheduleCalls).toEqual([]);
    expect(screen.getByText("Notifications are off")).toBeVisible();
  });

  it("is scheduled once notifications are allowed from the hint", async () => {
    const app = await openSettings({
      settings: { reminderTime: "07:30" },
      device: { notificationPermission: "undetermined" },
    });

    await pressButton("Allow notifications");

    expect(app.notifier.listActive()).toMatchObject([{ time: { type: "daily", timeOfDay: "07:30" } }]);
  });
});

describe("reset", () => {
  it("deletes nothing on Cancel", async () => {
    await openSettings();

    await pressButtons("Reset all data", "Cancel");

    expect(getButton("Daily goal, 8,000")).toBeVisible();
  });

  it("says so when the data cannot be erased", async () => {
    const app = await openSettings();
    app.storage.failWrites = true;

    await pressButton("Reset all data");
    await advanceTime(1000);
    await pressButton("Reset everything");

    expect(screen.getByText("We couldn’t erase your data")).toBeVisible();
  });

  describeOnPlatform("android", () => {
    it("returns to Settings on the back button", async () => {
      await openSettings();
      await pressButton("Reset all data");

      await pressAndroidBack();

      expect(screen).toHavePathname("/settings");
    });
  });
});

describe("about", () => {
  it.each(["Privacy", "Terms", "Credits"])("opens %s", async (name) => {
    await openSettings();

    await pressButton(name);

    expect(getHeading(name)).toBeVisible();
  });

  it("shows the version", async () => {
    await openSettings();

    expect(screen.getByText("Lampway version 1.0.0")).toBeVisible();
  });
});

it("ignores a confirmation of Reset that comes as fast as a double tap", async () => {
  await renderApp({ initialUrl: "/settings" });
  await pressButton("Reset all data");
  await advanceTime(300);

  await pressButton("Reset everything");

  expect(getHeading("Reset all data?")).toBeVisible();
});
