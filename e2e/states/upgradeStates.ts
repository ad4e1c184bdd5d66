import type { BillingMode, DeviceState } from "../../apps/mobile/dev/standIns/deviceState";
import type { PreviewApp, ScreenStates } from "../support/previewApp";

async function openUpgrade(app: PreviewApp, deviceState: Partial<DeviceState> = {}) {
  await app.openScenario("free");
  await app.callControl("setDeviceState", deviceState);
  await app.page.getByTestId("seal-3").click();
}

async function buyInMode(app: PreviewApp, billingMode: BillingMode) {
  await openUpgrade(app);
  await app.expectText("14 days free");
  await app.callControl("setBillingMode", billingMode);
  await app.pressButton("Start 14-day free trial");
}

export const UPGRADE_STATES: ScreenStates = {
  "upgrade-all-plans": (app) => openUpgrade(app),
  "upgrade-no-lifetime-or-trial": (app) => openUpgrade(app, { isLifetimeOffered: false, isTrialOffered: false }),
  "upgrade-loading": (app) => openUpgrade(app, { billingMode: "timeout" }),
  "upgrade-no-prices": (app) => openUpgrade(app, { billingMode: "offline" }),
  "upgrade-buying": (app) => buyInMode(app, "timeout"),
  "upgrade-pending": (app) => buyInMode(app, "pending"),
  "upgrade-cancelled": (app) => buyInMode(app, "cancel"),
  "upgrade-refused": (app) => buyInMode(app, "refuse"),
  "upgrade-nothing-to-restore": async (app) => {
    await openUpgrade(app);
    await app.pressButton("Restore purchases");
  },
  "upgrade-subscribed": (app) => buyInMode(app, "succeed"),
};
