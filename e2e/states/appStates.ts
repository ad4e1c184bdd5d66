import type { PreviewApp, ScreenStates } from "../support/previewApp";

async function launchWithStoredMonth(app: PreviewApp, value: string, expectedText: string) {
  await app.openScenario("month");
  await app.page.evaluate((text) => localStorage.setItem("lampway/days/2026-12", text), value);
  await app.page.reload();
  await app.expectText(expectedText);
}

export const APP_STATES: ScreenStates = {
  "app-damaged-storage": (app) => launchWithStoredMonth(app, '{"version":1,"da', "couldn’t be read"),
  "app-newer-storage": (app) => launchWithStoredMonth(app, '{"version":2,"data":[]}', "Please update"),
  "app-unreadable-storage": async (app) => {
    await app.page.addInitScript(() => {
      Storage.prototype.key = () => {
        throw new Error("The storage cannot be read");
      };
      localStorage.setItem("lampway/settings", "");
    });
    await app.page.goto("/");
    await app.expectText("couldn’t open your history");
  },
  "app-error-boundary": async (app) => {
    await app.openScenario("free");
    await app.page.evaluate(() => Object.defineProperty(Intl.NumberFormat.prototype, "format", { value: undefined }));
    await app.openTab("Settings");
    await app.expectText("Something went wrong");
  },
  "app-unknown-link": (app) => app.openScenario("free", "/no-such-page"),
};
