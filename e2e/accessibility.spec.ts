import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { SCREEN_STATES } from "./states";
import { test } from "./support/previewApp";

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

for (const [name, enterState] of Object.entries(SCREEN_STATES)) {
  test(`${name} has no serious accessibility violation`, async ({ app, page }) => {
    await enterState(app);
    // axe runs on timers, and a state can leave the clock paused.
    await page.clock.resume();
    await app.waitForAnimations();

    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
