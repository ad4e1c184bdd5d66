import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { renderApp, renderProcess } from "../renderApp";
import { listEventTexts, listSpokenIndexes } from "../runtimeQueries";
import { addSteps, advanceTime, dispatchEvent, pressButton, pressButtons, pressTab } from "../screenActions";
import { createTodayOptions } from "../screenFixtures";
import { getButton, getHeading, getVerseText, queryButton } from "../screenQueries";
import { createTestProcess, SPEECH_DURATION_MS } from "../testRuntime";

const CHIME_DURATION_MS = 1000;
const READING_DURATION_MS = CHIME_DURATION_MS + SPEECH_DURATION_MS;

/** Walks to `steps` in the foreground, and waits until the chime has ended. */
async function unsealByWalking(steps, device = {}) {
  const app = await renderApp({ ...createTodayOptions(0), device });
  await addSteps(app, steps);
  await advanceTime(CHIME_DURATION_MS);
  return app;
}

async function openFirstSeal() {
  const app = await renderApp(createTodayOptions(2100));
  await pressButton(/^First seal/);
  return app;
}

describe("a seal reached by walking", () => {
  it("reads no further verse after Close", async () => {
    const app = await unsealByWalking(4010);

    await pressButton("Close");
    await advanceTime(2 * READING_DURATION_MS);

    expect(listSpokenIndexes(app)).toEqual([1]);
  });

  it("is marked on Today while its verse has not been heard", async () => {
    await unsealByWalking(4010);
    await advanceTime(SPEECH_DURATION_MS);

    await pressButton("Close");

    expect(screen.getByHintText("Not heard yet")).toHaveAccessibleName(/^Second seal/);
  });

  it("opens its verse", async () => {
    await unsealByWalking(2010);

    expect(getHeading("First seal · 2,000 steps")).toBeVisible();
    expect(screen.getByText(getVerseText("psalm-94-19"))).toBeOnTheScreen();
  });

  it("is announced once to a screen reader", async () => {
    await unsealByWalking(2010);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["A verse is unsealed."]]);
  });

  it("ends the speech on Stop", async () => {
    const app = await unsealByWalking(2010);

    await pressButton("Stop");

    expect(listEventTexts(app, "speechEnd")).toHaveLength(1);
    expect(getButton("Play")).toBeVisible();
  });

  it("is read again on Replay", async () => {
    const app = await unsealByWalking(2010);
    await advanceTime(SPEECH_DURATION_MS);

    await pressButton("Replay");

    expect(listSpokenIndexes(app)).toEqual([1, 1]);
  });

  it("returns to the sheet that it covered", async () => {
    const app = await renderApp({ initialUrl: "/mood" });
    await addSteps(app, 2010);

    await pressButtons("Stop", "Close");

    expect(screen).toHavePathname("/mood");
  });
});

describe("two seals reached at once", () => {
  it("shows each verse while it is read, in order", async () => {
    const app = await unsealByWalking(4100);
    expect(screen.getByTestId("verse-text")).toHaveTextContent(getVerseText("psalm-94-19"));

    await advanceTime(READING_DURATION_MS);

    expect(screen.getByTestId("verse-text")).toHaveTextContent(getVerseText("matthew-11-28"));
    expect(listSpokenIndexes(app)).toEqual([1, 2]);
  });

  it("returns to Today with one Close", async () => {
    await unsealByWalking(4100);
    await advanceTime(READING_DURATION_MS);

    await pressButton("Close");

    expect(screen).toHavePathname("/");
  });

  it("does not read the second after Stop", async () => {
    const app = await unsealByWalking(4100);

    await pressButton("Stop");
    await advanceTime(READING_DURATION_MS);

    expect(listSpokenIndexes(app)).toEqual([1]);
  });
});

describe("a reading that cannot be heard", () => {
  it.each([
    ["muted", "Your volume is off."],
    ["fail", "This verse couldn’t be read aloud."],
    ["timeout", "This verse couldn’t be read aloud."],
  ])("offers Tap to hear over the text in speech mode %s", async (speechMode, expectedMessage) => {
    await unsealByWalking(2010, { speechMode });

    await advanceTime(20_000);

    expect(screen.getByText(getVerseText("psalm-94-19"))).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getButton("Tap to hear")).toBeVisible();
  });

  it("is read on Tap to hear", async () => {
    const app = await unsealByWalking(2010, { speechMode: "muted" });
    app.device.setState({ speechMode: "succeed" });

    await pressButton("Tap to hear");

    expect(listSpokenIndexes(app)).toEqual([1]);
    expect(queryButton("Tap to hear")).toBeNull();
  });
});

describe("a seal opened by a tap", () => {
  it("is read only after Play", async () => {
    const app = await openFirstSeal();
    await advanceTime(3000);
    expect(listSpokenIndexes(app)).toEqual([]);

    await pressButton("Play");

    expect(listSpokenIndexes(app)).toEqual([1]);
  });

  it("adds its verse to Kept Verses once, however often Keep is pressed", async () => {
    await openFirstSeal();

    await pressButtons("Keep", "Already kept", "Close");

    await pressTab("Kept");
    expect(screen.getAllByRole("button", { name: "Psalm 94:19" })).toHaveLength(1);
  });
});

describe("a notification tap", () => {
  /** Unseals seal 1 in a headless run, then launches a new process by its notification at `localTime`. */
  async function launchFromNotification(localTime) {
    const headlessApp = await createTestProcess(createTodayOptions(0));
    headlessApp.stepSource.addSteps(2010);
    await headlessApp.runtime.synchronizeInBackground();
    const app = headlessApp.killProcess();
    jest.setSystemTime(new Date(localTime));
    app.notifier.tapNotification(headlessApp.notifier.scheduleCalls[0].id);
    return renderProcess(app);
  }

  it.each(["2027-01-09T12:00", "2027-01-10T08:00"])(
    "reads its verse once from a cold start at %s",
    async (localTime) => {
      const app = await launchFromNotification(localTime);

      await advanceTime(2 * READING_DURATION_MS);

      expect(screen).toHavePathname("/verse/2027-01-09/1");
      expect(listEventTexts(app, "speechStart")).toEqual([`${getVerseText("psalm-94-19")} Psalm 94, verse 19.`]);
    },
  );

  it("has Today under its verse after a cold start", async () => {
    await launchFromNotification("2027-01-09T12:00");

    await pressButton("Close");

    expect(screen.getByTestId("step-count")).toHaveTextContent("2,010");
  });

  it("opens Today when its day no longer exists", async () => {
    const app = await renderApp({ initialUrl: "/settings" });

    await dispatchEvent(() => app.notifier.tapNotification("milestone_2027-01-02_1"));

    expect(screen).toHavePathname("/");
  });
});

describe("sharing", () => {
  const EXPECTED_TEXT = `“${getVerseText("psalm-94-19")}” — Psalm 94:19`;

  async function openShareSheet() {
    const options = createTodayOptions(2100, { unsealedCount: 1, mood: "anxious", moodNote: "Private note" });
    const app = await renderApp({ ...options, initialUrl: "/verse/2027-01-09/1" });
    jest.spyOn(app.sharing, "copyText");
    await pressButton("Share");
    return app;
  }

  it("previews the image card", async () => {
    await openShareSheet();

    const card = screen.getByRole("img", { name: "Image card of Psalm 94:19" });
    expect(card).toHaveTextContent(getVerseText("psalm-94-19"), { exact: false });
  });

  it("shares exactly the quoted text with its reference", async () => {
    const app = await openShareSheet();

    await pressButton("Share text");

    expect(listEventTexts(app, "share")).toEqual([EXPECTED_TEXT]);
  });

  it("shares an image of 1080 × 1350 pixels", async () => {
    const app = await openShareSheet();

    await pressButton("Share image");

    expect(listEventTexts(app, "share")).toEqual(["image/png 1080x1350"]);
  });

  it.each([
    ["Copy", "Verse copied."],
    ["Share text", "Sharing isn’t available, so we copied the verse instead."],
    ["Share image", "Sharing isn’t available, so we copied the verse instead."],
  ])("copies the text on %s when sharing is unavailable", async (name, expectedMessage) => {
    const app = await openShareSheet();
    app.device.setState({ isSharingAvailable: false });

    await pressButton(name);

    expect(app.sharing.copyText.mock.calls).toEqual([[EXPECTED_TEXT]]);
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it("says so when copying fails", async () => {
    const app = await openShareSheet();
    app.sharing.copyText.mockRejectedValue(new Error("copyText failed"));

    await pressButton("Copy");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "We couldn’t copy this verse. Please try again.",
    );
  });
});
