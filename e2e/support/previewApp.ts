import { test as baseTest, expect, type Page } from "@playwright/test";

import type { PreviewControls } from "../../apps/mobile/dev/preview/previewControls";
import type { ScenarioName } from "../../apps/mobile/dev/scenarios/scenarios";

const START_TIME = new Date("2027-01-09T09:41:00-05:00");
const LONGEST_ANIMATION_MS = 1_100;

/** Drives the browser preview as a user does, and the stand-in phone through its preview controls. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  async openScenario(scenario: ScenarioName, path = "/") {
    await this.page.goto(`${path}?scenario=${scenario}`);
    await this.page.getByRole("heading").first().waitFor();
  }

  callControl<Name extends keyof PreviewControls>(name: Name, ...args: Parameters<PreviewControls[Name]>) {
    return this.page.evaluate(({ name, args }) => globalThis.lampwayDev[name](...args), { name, args });
  }

  addSteps(stepCount: number) {
    return this.callControl("addSteps", stepCount);
  }

  /** A string matches the whole name. The last match is the one on the top screen. */
  async pressButton(name: string | RegExp) {
    await this.page.getByRole("button", { name, exact: true }).last().click();
  }

  async selectOption(name: string | RegExp) {
    await this.page.getByRole("radio", { name }).last().click();
  }

  async openTab(name: string) {
    await this.page.getByRole("tab", { name }).click();
  }

  async expectText(text: string | RegExp) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  waitForAnimations() {
    return this.page.waitForTimeout(LONGEST_ANIMATION_MS);
  }

  /** Walks past a milestone, then closes its verse, which stops the reading. */
  async unsealAndReturn(stepCount: number) {
    await this.addSteps(stepCount);
    await this.pressButton("Close");
  }

  /** Leaves the mouse button down. */
  async dragDeckCard(distanceX: number) {
    const box = await this.page.getByTestId("deck-card").boundingBox();
    const start = { x: box.x + box.width / 2, y: box.y + box.height - 24 };
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.page.mouse.move(start.x + distanceX, start.y, { steps: 12 });
  }

  async chooseBackupFile(content: string) {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.pressButton("Choose a file");
    await (
      await fileChooser
    ).setFiles({ name: "backup.json", mimeType: "application/json", buffer: Buffer.from(content) });
  }
}

/** Every test also fails on an uncaught error in the page. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await page.clock.install({ time: START_TIME });
    await runTest(new PreviewApp(page));
    expect(pageErrors).toEqual([]);
  },
});

/** Each function leads the app into the state that its key names. */
export type ScreenStates = Record<string, (app: PreviewApp) => Promise<unknown>>;
