import type { PreviewApp, ScreenStates } from "../support/previewApp";

async function walkSteps(app: PreviewApp, stepCount: number) {
  await app.openScenario("plus");
  await app.pressButton("Start guided walk");
  await app.expectText("steps this walk");
  await app.page.clock.fastForward("24:00");
  await app.addSteps(stepCount);
}

async function advanceUntilText(app: PreviewApp, text: string) {
  while (!(await app.page.getByText(text).isVisible())) await app.page.clock.fastForward(3_000);
}

async function endWalk(app: PreviewApp) {
  await app.pressButton("End");
  await app.pressButton("End walk");
}

async function endWalkAfterTwoVerses(app: PreviewApp) {
  await walkSteps(app, 4310);
  await advanceUntilText(app, "Next verse at 6,000");
  await endWalk(app);
}

export const WALK_STATES: ScreenStates = {
  "walk-walking": async (app) => {
    await walkSteps(app, 5280);
    await advanceUntilText(app, "Next verse at 6,000");
  },
  "walk-speaking": (app) => walkSteps(app, 2010),
  "walk-silence": async (app) => {
    await walkSteps(app, 2010);
    await advanceUntilText(app, "Be still");
  },
  "walk-paused": async (app) => {
    await walkSteps(app, 1460);
    await app.pressButton("Pause");
  },
  "walk-all-four-heard": async (app) => {
    await walkSteps(app, 10_480);
    await advanceUntilText(app, "All four verses heard");
  },
  "walk-confirm-end": async (app) => {
    await walkSteps(app, 1460);
    await app.pressButton("End");
  },
  "summary-no-verse": async (app) => {
    await walkSteps(app, 1460);
    await endWalk(app);
  },
  "summary-verses-heard": endWalkAfterTwoVerses,
  "summary-verse-chosen": async (app) => {
    await endWalkAfterTwoVerses(app);
    await app.page.getByRole("radio").last().click();
  },
};
