import { expect } from "@playwright/test";

import { test, type PreviewApp } from "./support/previewApp";

async function openDeckOfTwo(app: PreviewApp) {
  await app.openScenario("free", "/deck");
  await app.unsealAndReturn(4010);
  await app.expectText("1 of 2");
}

async function swipeCard(app: PreviewApp, distanceX: number) {
  await app.dragDeckCard(distanceX);
  await app.page.mouse.up();
  await app.expectText("2 of 2");
}

test("a swipe to the right keeps the verse", async ({ app }) => {
  await openDeckOfTwo(app);

  await swipeCard(app, 160);

  await app.openTab("Kept");
  await app.expectText("1 verse");
});

test("a swipe to the left keeps nothing", async ({ app }) => {
  await openDeckOfTwo(app);

  await swipeCard(app, -160);

  await app.openTab("Kept");
  await app.expectText("Nothing kept yet");
});

test("a short, slow drag springs back", async ({ app, page }) => {
  await openDeckOfTwo(app);
  await page.mouse.move(195, 400);
  await page.mouse.down();

  for (let x = 199; x <= 235; x += 4) {
    await page.mouse.move(x, 400);
    await page.waitForTimeout(50);
  }
  await page.mouse.up();

  await app.waitForAnimations();
  await app.expectText("1 of 2");
  await expect.poll(async () => Math.round((await page.getByTestId("deck-card").boundingBox()).x)).toBe(20);
});

test("holding the stepper lowers the goal to its minimum", async ({ app, page }) => {
  await app.openScenario("free", "/settings/goal");
  const decreaseButton = page.getByRole("button", { name: "Decrease goal" });
  await app.waitForAnimations();

  await decreaseButton.hover();
  await page.mouse.down();

  await expect(decreaseButton).toBeDisabled();
  await expect(page.getByRole("img", { name: "First seal, 250 steps, sealed" })).toBeVisible();
});

test("a swipe turns an introduction page", async ({ app, page }) => {
  await app.openScenario("fresh");

  await page.mouse.move(320, 240);
  await page.mouse.down();
  await page.mouse.move(80, 240, { steps: 12 });
  await page.mouse.up();

  await app.expectText("Come as you are");
});
