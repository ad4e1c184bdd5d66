import { createPlusEntitlement } from "@lampway/core/test";
import { screen } from "@testing-library/react-native";

import { renderApp, restartApp } from "../renderApp";
import { getCurrentTier, listSpokenIndexes } from "../runtimeQueries";
import {
  advanceTime,
  dispatchEvent,
  doublePressButton,
  pressButton,
  pressButtons,
  pressRadio,
  reopenApp,
} from "../screenActions";
import { createTodayOptions } from "../screenFixtures";
import { getButton, getHeading, getRadio } from "../screenQueries";

const TRIAL_BUTTON = "Start 14-day free trial";

function openUpgrade(device = {}) {
  return renderApp({ device, initialUrl: "/upgrade" });
}

async function buyTrial(billingMode) {
  const app = await openUpgrade();
  app.device.setState({ billingMode });
  await pressButton(TRIAL_BUTTON);
  return app;
}

describe("the offer", () => {
  it("lists the store's prices", async () => {
    await openUpgrade();

    expect(getRadio("Annual")).toHaveTextContent("$29.99 / year", { exact: false });
    expect(getRadio("Monthly")).toHaveTextContent("$4.99 / month", { exact: false });
    expect(getRadio("Lifetime")).toHaveTextContent("$79.99", { exact: false });
  });

  it.each([
    ["isLifetimeOffered", /Lifetime/],
    ["isTrialOffered", /trial|days free/],
  ])("omits the option when %s is false", async (flag, optionPattern) => {
    await openUpgrade({ [flag]: false });

    expect(getRadio("Annual")).toBeChecked();
    expect(screen.queryByText(optionPattern)).toBeNull();
  });

  it("disables buying while prices load", async () => {
    await openUpgrade({ billingMode: "timeout" });

    expect(screen.getByText("Asking the store for prices…")).toBeVisible();
    expect(getButton("Subscribe")).toBeDisabled();
  });

  it("shows only the comparison when prices cannot load", async () => {
    await openUpgrade({ billingMode: "offline" });

    expect(screen.getByLabelText("Verses read aloud each day. Free: 2. Plus: 4.")).toBeVisible();
    expect(screen.queryByText(/\$/)).toBeNull();
    expect(getButton("Subscribe")).toBeDisabled();
  });

  it("loads the prices on Try again", async () => {
    const app = await openUpgrade({ billingMode: "offline" });
    app.device.setState({ billingMode: "succeed" });

    await pressButton("Try again");

    expect(getButton(TRIAL_BUTTON)).toBeEnabled();
  });

  it.each(["Terms", "Privacy"])("opens %s inside the app", async (name) => {
    await openUpgrade();

    await pressButton(name);

    expect(getHeading(name)).toBeVisible();
  });
});

describe("buying", () => {
  it.each([
    ["Annual", "Then $29.99 a year. Renews until you cancel.", TRIAL_BUTTON],
    ["Monthly", "$4.99 a month. Renews until you cancel.", "Subscribe"],
    ["Lifetime", "One payment of $79.99. Nothing renews.", "Buy lifetime"],
  ])("grants the %s plan under the terms “%s”", async (plan, expectedTerms, buttonName) => {
    await openUpgrade();
    await pressRadio(plan);
    expect(screen.getByText(expectedTerms)).toBeVisible();

    await pressButton(buttonName);

    expect(getHeading(`${plan} plan`)).toBeVisible();
  });

  it.each([
    ["cancel", "Purchase cancelled. Nothing was charged."],
    ["refuse", "The store couldn’t complete this purchase."],
    ["offline", "The store didn’t answer. Please try again."],
    ["pending", /^Your purchase is pending/],
  ])("stays on the free tier in billing mode %s", async (billingMode, expectedMessage) => {
    const app = await buyTrial(billingMode);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getCurrentTier(app)).toBe("free");
  });

  it("is busy until the store times out", async () => {
    await buyTrial("timeout");
    expect(getButton(TRIAL_BUTTON)).toBeBusy();

    await advanceTime(8000);

    expect(getButton(TRIAL_BUTTON)).not.toBeBusy();
    expect(screen.getByText("The store didn’t answer. Please try again.")).toBeVisible();
  });

  it("confirms Plus when a pending purchase is approved", async () => {
    const app = await buyTrial("pending");

    await dispatchEvent(app.billing.approvePendingPurchase);

    expect(getHeading("You have Lampway Plus")).toBeVisible();
  });

  it("starts one purchase on a double tap", async () => {
    const buy = jest.spyOn((await openUpgrade()).billing, "buy");

    await doublePressButton(TRIAL_BUTTON);

    expect(buy).toHaveBeenCalledTimes(1);
  });

  it("unseals a passed third seal without autoplay", async () => {
    const app = await renderApp(createTodayOptions(6100));

    await pressButtons(/^Third seal/, TRIAL_BUTTON, "Done");
    await advanceTime(3000);

    expect(getButton("Third seal, 6,000 steps, unsealed")).toBeVisible();
    expect(listSpokenIndexes(app)).toEqual([]);
  });
});

describe("expiry", () => {
  it("locks the third seal again when the trial has ended", async () => {
    const app = await restartApp(await buyTrial("succeed"));

    await reopenApp(app, "2027-01-23T09:01");

    expect(getButton("Third seal, 6,000 steps, locked")).toBeVisible();
  });

  it.each([
    ["2027-01-06T09:01", "sealed"],
    ["2027-01-06T08:59", "locked"],
  ])("offline, with an expiry at %s, shows the third seal %s", async (localTime, expectedState) => {
    const entitlement = createPlusEntitlement({ expiresAt: new Date(localTime).toISOString() });

    await renderApp({ entitlement, device: { billingMode: "offline" } });

    expect(getButton(`Third seal, 6,000 steps, ${expectedState}`)).toBeVisible();
  });
});

describe("restoring", () => {
  it.each([
    ["succeed", "There’s nothing to restore on this store account."],
    ["offline", "We couldn’t reach the store. Please try again."],
  ])("explains an empty result in billing mode %s", async (billingMode, expectedMessage) => {
    await openUpgrade({ billingMode });

    await pressButton("Restore purchases");

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it("shows the restored plan in Settings", async () => {
    const app = await renderApp({ initialUrl: "/settings" });
    app.device.setState({ purchase: { plan: "lifetime", expiresAtMs: null } });

    await pressButton("Restore purchases");

    expect(getButton("Manage subscription, Lifetime")).toBeVisible();
  });
});

describe("Manage subscription in Settings", () => {
  it("opens the store for a subscriber", async () => {
    const app = await renderApp({ scenario: "plus", initialUrl: "/settings" });
    const openManagement = jest.spyOn(app.billing, "openSubscriptionManagement");

    await pressButton("Manage subscription, Annual");

    expect(openManagement).toHaveBeenCalledTimes(1);
  });

  it("opens Upgrade on the free tier", async () => {
    await renderApp({ initialUrl: "/settings" });

    await pressButton("Manage subscription, Free");

    expect(screen).toHavePathname("/upgrade");
  });
});
