import { expect, type Page } from "@playwright/test";

import { test, type PreviewApp } from "./support/previewApp";

function getRows(page: Page) {
  return page.getByTestId("kept-row");
}

/** Returns the text of the row that was opened. */
async function openRowAtScreenCenter(app: PreviewApp) {
  await app.waitForAnimations();
  const rowText = await app.page.evaluate(
    () => [400, 420].map((y) => document.elementFromPoint(195, y).closest("button")).find(Boolean).textContent,
  );
  await getRows(app.page).filter({ hasText: rowText }).click();
  await app.expectText("Kept from");
  await app.waitForAnimations();
  return rowText;
}

test("a covered list of ten years mounts only a few rows", async ({ app, page }) => {
  await app.openScenario("decade", "/kept");

  await app.addSteps(2010);
  await app.expectText("Replay");

  expect(await getRows(page).count()).toBeLessThan(40);
});

test("the list keeps its position while a verse is open", async ({ app, page }) => {
  await app.openScenario("year", "/kept");
  await getRows(page).first().hover();
  await page.mouse.wheel(0, 3000);
  const firstRowText = await openRowAtScreenCenter(app);

  await app.pressButton("Close");

  expect(await openRowAtScreenCenter(app)).toBe(firstRowText);
});
