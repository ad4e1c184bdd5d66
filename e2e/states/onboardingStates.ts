import type { PreviewApp, ScreenStates } from "../support/previewApp";

async function openPage(app: PreviewApp, pageIndex: number) {
  await app.openScenario("fresh");
  for (let index = 0; index < pageIndex; index += 1) await app.pressButton("Continue");
}

export const ONBOARDING_STATES: ScreenStates = {
  "onboarding-1-seals": (app) => openPage(app, 0),
  "onboarding-2-moods": (app) => openPage(app, 1),
  "onboarding-3-listening": (app) => openPage(app, 2),
  "onboarding-4-goal": (app) => openPage(app, 3),
  "onboarding-5-motion": (app) => openPage(app, 4),
  "onboarding-6-notifications": (app) => openPage(app, 5),
};
