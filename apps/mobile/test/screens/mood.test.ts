import { createDayRecord, createKeptVerse } from "@lampway/core/test";
import { screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { describeOnPlatform } from "../deviceMocks/describeOnPlatform";
import { renderApp, restartApp } from "../renderApp";
import { getToday } from "../runtimeQueries";
import {
  dispatchEvent,
  enterText,
  pressAndroidBack,
  pressButton,
  pressButtons,
  pressRadio,
  saveMood,
} from "../screenActions";
import { createTodayOptions, createYesterday } from "../screenFixtures";
import { getButton, getHeading, getRadio, getVerseText, queryButton } from "../screenQueries";

function openCheckIn(options = {}) {
  return renderApp({ ...options, initialUrl: "/mood" });
}

describe("choosing a mood", () => {
  it("offers the eight moods", async () => {
    await openCheckIn();

    expect(screen.getByLabelText("Mood")).toHaveTextContent(
      ["Anxious", "Weary", "Grateful", "Joyful", "Lonely", "Hopeful", "Grieving", "Restless"].join(""),
    );
  });

  it("disables Save until a mood is chosen", async () => {
    await openCheckIn();

    expect(getButton("Save")).toBeDisabled();
  });

  it("accepts one selection", async () => {
    await openCheckIn(createTodayOptions(0, { mood: "weary" }));

    await pressRadio("Hopeful");

    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent("Hopeful");
  });

  it("selects yesterday's mood with Same as yesterday", async () => {
    await openCheckIn({ days: [createDayRecord({ date: "2027-01-08", mood: "grieving" })] });

    await pressButton("Same as yesterday · Grieving");

    expect(getRadio("Grieving")).toBeChecked();
  });

  it("omits Same as yesterday when the last mood is older", async () => {
    await openCheckIn({ days: [createDayRecord({ date: "2027-01-07", mood: "grieving" })] });

    expect(queryButton(/^Same as yesterday/)).toBeNull();
  });

  it("says so when no sealed verse is left", async () => {
    await openCheckIn(createTodayOptions(4100));

    expect(screen.getByText("We’ll look among your unsealed verses for one that fits.")).toBeVisible();
  });
});

describe("the note", () => {
  it("survives a restart", async () => {
    const app = await openCheckIn();
    await pressRadio("Weary");
    await enterText("Note", "Long shift");
    await pressButton("Save");

    await restartApp(app, "/mood");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Long shift");
  });

  it("is limited to 140 code points, without splitting an emoji", async () => {
    await openCheckIn();

    await enterText("Note", `a${"🙏".repeat(150)}`);

    expect(screen.getByLabelText("Note")).toHaveDisplayValue(`a${"🙏".repeat(139)}`);
    expect(screen.getByText("140/140")).toBeVisible();
  });

  it("keeps its end when text is inserted at the limit", async () => {
    const fullNote = `${"a".repeat(139)}z`;
    await openCheckIn();
    await enterText("Note", fullNote);

    await enterText("Note", `b${fullNote}`);

    expect(screen.getByLabelText("Note")).toHaveDisplayValue(fullNote);
  });
});

describe("with the keyboard open", () => {
  /** Android sends only the "Did" events. */
  function emitKeyboardEvents(action) {
    const phases = Platform.OS === "ios" ? ["Will", "Did"] : ["Did"];
    return dispatchEvent(() => phases.forEach((phase) => DeviceEventEmitter.emit(`keyboard${phase}${action}`, {})));
  }

  beforeEach(async () => {
    await openCheckIn();
    await pressRadio("Weary");
    await emitKeyboardEvents("Show");
  });

  it("leaves out the moods, so that Save fits above the keyboard", () => {
    expect(screen.queryAllByRole("radio")).toHaveLength(0);
    expect(getButton("Save")).toBeEnabled();
  });

  it("shows the selected mood again when the keyboard closes", async () => {
    await emitKeyboardEvents("Hide");

    expect(getRadio("Weary")).toBeChecked();
  });
});

describe("closing", () => {
  async function enterUnsavedNote() {
    const app = await openCheckIn();
    await pressRadio("Weary");
    await enterText("Note", "Long shift");
    return app;
  }

  it("asks no question without a note", async () => {
    await openCheckIn();
    await pressRadio("Weary");

    await pressButton("Close");

    expect(getButton("Add mood")).toBeVisible();
  });

  it("returns to an unsaved note on Keep writing", async () => {
    await enterUnsavedNote();

    await pressButtons("Close", "Keep writing");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Long shift");
  });

  it("saves nothing on Discard", async () => {
    const app = await enterUnsavedNote();

    await pressButtons("Close", "Discard");

    expect(screen).toHavePathname("/");
    expect(getToday(app)).toMatchObject({ mood: null, moodNote: null });
  });

  describeOnPlatform("android", () => {
    it("returns to Today on the back button", async () => {
      await openCheckIn();

      await pressAndroidBack();

      expect(screen).toHavePathname("/");
    });

    it("asks about an unsaved note on the back button", async () => {
      await enterUnsavedNote();

      await pressAndroidBack();

      expect(getHeading("Discard your note?")).toBeVisible();
    });
  });
});

describe("the verse for now", () => {
  // Psalm 23:1 and Isaiah 41:10 both carry "anxious". Only Isaiah 41:10 carries "lonely", and neither "joyful".
  const days = [createYesterday(2)];

  it("is an unsealed verse that carries the saved mood", async () => {
    await renderApp({ days });

    await saveMood("Lonely");

    expect(getHeading("A verse for now")).toBeVisible();
    expect(screen.getByText(getVerseText("isaiah-41-10"))).toBeVisible();
  });

  it.each(["psalm-23-1", "isaiah-41-10"])("is %s when that one is kept", async (verseId) => {
    await renderApp({ days, keptVerses: [createKeptVerse({ verseId, date: "2027-01-08" })] });

    await saveMood("Anxious");

    expect(screen.getByText(getVerseText(verseId))).toBeVisible();
  });

  it("is absent when only sealed verses carry the mood", async () => {
    await renderApp({ days });

    await saveMood("Joyful");

    expect(screen.queryByText("A verse for now")).toBeNull();
  });

  it("is replaced by an explanation when no verse fits the mood", async () => {
    await renderApp(createTodayOptions(4100));

    await saveMood("Joyful");

    expect(screen.getByText(/^None of your verses fits this mood yet/)).toBeVisible();
  });
});
