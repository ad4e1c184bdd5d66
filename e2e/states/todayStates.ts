import type { StepSourceStatus } from "../../apps/mobile/src/services/stepSource";
import type { PreviewApp, ScreenStates } from "../support/previewApp";

async function openWithMotionStatus(app: PreviewApp, motionStatus: StepSourceStatus) {
  await app.openScenario("free");
  await app.callControl("setDeviceState", { motionStatus });
}

async function walkOnFreeTier(app: PreviewApp, stepCount: number) {
  await app.openScenario("free");
  await app.unsealAndReturn(stepCount);
}

async function chooseWeary(app: PreviewApp) {
  await app.openScenario("month");
  await app.pressButton("Add mood");
  await app.selectOption("Weary");
}

async function typeNote(app: PreviewApp, note: string) {
  await chooseWeary(app);
  await app.page.getByRole("textbox", { name: "Note" }).fill(note);
}

export const TODAY_STATES: ScreenStates = {
  "today-no-steps": (app) => app.openScenario("free"),
  "today-under-way": async (app) => {
    await app.openScenario("month");
    await app.addSteps(3240);
    await app.expectText("Replay");
    await app.pressButton("Close");
    await app.addSteps(2040);
    await app.expectText("Replay");
    await app.pressButton("Close");
  },
  "today-free-verses-used": (app) => walkOnFreeTier(app, 6100),
  "today-goal-met": (app) => walkOnFreeTier(app, 8412),
  "today-sealed-seal-tapped": async (app) => {
    await walkOnFreeTier(app, 3240);
    await app.page.getByTestId("seal-2").click();
  },
  "today-verse-for-now": async (app) => {
    await chooseWeary(app);
    await app.pressButton("Save");
    await app.page.getByRole("button", { name: /^History/ }).scrollIntoViewIfNeeded();
  },
  "today-permission-denied": (app) => openWithMotionStatus(app, "denied"),
  "today-no-sensor": (app) => openWithMotionStatus(app, "noSensor"),
  "today-live-only": (app) => openWithMotionStatus(app, "liveOnly"),
  "today-walk-in-progress": async (app) => {
    await app.openScenario("plus");
    await app.pressButton("Start guided walk");
    await app.pressButton("Back to Today");
    await app.addSteps(1240);
  },
  "today-write-failed": async (app) => {
    await chooseWeary(app);
    await app.page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error("The storage quota is exceeded");
      };
    });
    await app.pressButton("Save");
    await app.page.getByText("aren’t saved yet").scrollIntoViewIfNeeded();
  },
  "mood-nothing-chosen": (app) => app.openScenario("free", "/mood"),
  "mood-chosen": chooseWeary,
  "mood-keyboard-open": async (app) => {
    await typeNote(app, "Long shift. Walking home anyway.");
    // A browser has no soft keyboard, so the window shrinks to the part that one leaves visible.
    const { width, height } = app.page.viewportSize();
    await app.page.setViewportSize({ width, height: Math.round(height * 0.6) });
    await app.callControl("setKeyboardVisible", true);
  },
  "mood-note-at-limit": (app) => typeNote(app, "It has been a long week, and I need some air. ".repeat(4)),
  "mood-confirm-discard": async (app) => {
    await typeNote(app, "Long shift.");
    await app.pressButton("Close");
  },
  "mood-no-sealed-verse": async (app) => {
    await walkOnFreeTier(app, 4500);
    await app.pressButton("Add mood");
  },
};
