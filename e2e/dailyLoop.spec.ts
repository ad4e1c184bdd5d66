import { expect } from "@playwright/test";

import { test, type PreviewApp } from "./support/previewApp";

async function completeOnboarding(app: PreviewApp) {
  await app.page.goto("/");
  for (const name of ["Continue", "Continue", "Continue", "8,000", "Continue", "Continue", "Allow notifications"]) {
    await app.pressButton(name);
  }
}

async function checkInAnxious(app: PreviewApp) {
  await app.pressButton("Add mood");
  await app.selectOption("Anxious");
  await app.page.getByRole("textbox", { name: "Note" }).pressSequentially("A long day");
  await app.pressButton("Save");
}

async function listAudioEventTypes(app: PreviewApp) {
  const events = await app.callControl("getEvents");
  return events.map((event) => event.type).filter((type) => type !== "widget");
}

test("a new user hears a verse after the first quarter", async ({ app }) => {
  await completeOnboarding(app);
  await checkInAnxious(app);

  await app.addSteps(2010);

  await expect
    .poll(() => listAudioEventTypes(app))
    .toEqual(["audioDuck", "chime", "speechStart", "speechEnd", "audioRestore"]);
});

test("the day survives a reload", async ({ app, page }) => {
  await completeOnboarding(app);
  await checkInAnxious(app);
  await app.unsealAndReturn(2010);
  await expect(page).toHaveURL("/");

  await page.reload();

  await expect(page.getByTestId("step-count")).toHaveText("2,010");
  await expect(page.getByTestId("seal-1")).toHaveAccessibleName("First seal, 2,000 steps, unsealed");
  await app.pressButton("Today’s mood: Anxious");
  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("A long day");
});

test("a scenario replaces the stored data only once", async ({ app, page }) => {
  await app.openScenario("free");
  await app.addSteps(500);

  await page.reload();

  await expect(page.getByTestId("step-count")).toHaveText("500");
});

test("a whole day sends no request outside the origin", async ({ app, page, baseURL }) => {
  const requestedOrigins = new Set<string>();
  page.on("request", (request) => requestedOrigins.add(new URL(request.url()).origin));
  page.on("websocket", (socket) => requestedOrigins.add(socket.url()));

  await completeOnboarding(app);
  await checkInAnxious(app);
  await app.addSteps(2010);
  for (const name of ["Keep", "Share", "Share text", "Close"]) await app.pressButton(name);
  for (const name of ["Start guided walk", "Start 14-day free trial", "Done", "Start guided walk"])
    await app.pressButton(name);
  await app.expectText("Be still");
  await app.addSteps(6100);
  for (const name of ["End", "End walk", "Done", /^Streak/, "Back"]) await app.pressButton(name);
  for (const name of ["Deck", "Kept", "Settings"]) await app.openTab(name);
  await app.callControl("setAppState", "background");
  await page.clock.fastForward("24:00:00");
  await app.callControl("runBackgroundTask");

  expect([...requestedOrigins]).toEqual([baseURL]);
});

test("Reset leaves none of the app's keys in storage", async ({ app, page }) => {
  await app.openScenario("free", "/settings");
  await app.unsealAndReturn(2010);

  await app.pressButton("Reset all data");
  await app.pressButton("Reset everything");

  await app.expectText("Walk with the Word");
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(["preview-device"]);
});
