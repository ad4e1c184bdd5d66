import { SCREEN_STATES } from "../states";
import { test } from "../support/previewApp";

/** The status bar and home indicator of an iPhone of each width. */
const SAFE_AREA_INSETS = { 390: { top: 47, bottom: 34 }, 320: { top: 20, bottom: 0 } };

for (const [name, enterState] of Object.entries(SCREEN_STATES)) {
  test(name, async ({ app, page, viewport }, testInfo) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS[viewport.width] });

    await enterState(app);

    await app.waitForAnimations();
    await page.screenshot({ path: `screenshots/${testInfo.project.name}/${name}.png` });
  });
}
