import type { PreviewApp, ScreenStates } from "../support/previewApp";

async function openKeptDetail(app: PreviewApp) {
  await app.openScenario("month", "/kept");
  await app.pressButton(/Jan 7/);
}

async function openPreviousMonth(app: PreviewApp) {
  await app.openScenario("year", "/history");
  await app.pressButton("Previous month");
}

export const LIBRARY_STATES: ScreenStates = {
  "deck-empty": (app) => app.openScenario("free", "/deck"),
  "deck-cards": (app) => app.openScenario("month", "/deck"),
  "deck-mid-swipe": async (app) => {
    await app.openScenario("month", "/deck");
    await app.dragDeckCard(96);
  },
  "deck-end": async (app) => {
    await app.openScenario("free", "/deck");
    await app.unsealAndReturn(2010);
    await app.pressButton("Skip");
  },
  "kept-empty": (app) => app.openScenario("free", "/kept"),
  "kept-list": (app) => app.openScenario("month", "/kept"),
  "kept-no-match": async (app) => {
    await app.openScenario("month", "/kept");
    await app.page.getByRole("textbox").fill("umbrella");
  },
  "kept-detail": openKeptDetail,
  "kept-removed": async (app) => {
    await openKeptDetail(app);
    await app.pressButton("Remove");
  },
  "history-first-day": (app) => app.openScenario("free", "/history"),
  "history-full-month": openPreviousMonth,
  "history-day-detail": async (app) => {
    await openPreviousMonth(app);
    await app.pressButton(/December 24/);
    await app.page.getByRole("button").last().scrollIntoViewIfNeeded();
  },
};
