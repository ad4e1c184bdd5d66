import { PRODUCT_IDS } from "@lampway/core";
import { createDayRecord } from "@lampway/core/test";
import { describe, expect, it, vi } from "vitest";

import { advanceTime, delayCalls, flushPromises, installFakeTime } from "../../test/fakeTime";
import { reopenApp } from "../../test/runtimeActions";
import { getAudioTimeline, getCurrentTier, getTodayVerses, loadAllRecords } from "../../test/runtimeQueries";
import { launchApp, relaunchApp } from "../../test/testRuntime";

installFakeTime();

describe("buyProduct", () => {
  it.each([
    ["succeed", "purchased", "plus"],
    ["cancel", "cancelled", "free"],
    ["refuse", "refused", "free"],
    ["pending", "pending", "free"],
    ["timeout", "unreachable", "free"],
    ["offline", "unreachable", "free"],
  ])("in the mode %s resolves to %s on the %s tier", async (billingMode, expectedOutcome, expectedTier) => {
    const app = await launchApp({ device: { billingMode } });

    const outcome = app.runtime.purchases.buyProduct(PRODUCT_IDS.monthly);
    await advanceTime(10_000);

    expect([await outcome, getCurrentTier(app)]).toEqual([expectedOutcome, expectedTier]);
  });

  it("starts one purchase on a double tap", async () => {
    const app = await launchApp();
    const buy = vi.spyOn(app.billing, "buy");
    const { buyProduct } = app.runtime.purchases;

    await Promise.all([buyProduct(PRODUCT_IDS.annual), buyProduct(PRODUCT_IDS.annual)]);

    expect(buy).toHaveBeenCalledOnce();
  });

  it("grants a purchase that completes after the wait has timed out", async () => {
    const app = await launchApp();
    delayCalls(app.billing, "buy", 600_000);

    const outcome = app.runtime.purchases.buyProduct(PRODUCT_IDS.annual);
    await advanceTime(600_000);

    expect([await outcome, getCurrentTier(app)]).toEqual(["unreachable", "plus"]);
  });

  it("grants a pending purchase when the store approves it", async () => {
    const app = await launchApp({ device: { billingMode: "pending" } });
    await app.runtime.purchases.buyProduct(PRODUCT_IDS.annual);

    app.billing.approvePendingPurchase();
    await flushPromises();

    expect(getCurrentTier(app)).toBe("plus");
  });

  it("is not undone by the answer to an earlier query", async () => {
    const app = await launchApp();
    const freeEntitlement = await app.billing.currentEntitlement();
    app.billing.currentEntitlement = async () => freeEntitlement;
    delayCalls(app.billing, "currentEntitlement", 5000);
    await reopenApp(app);

    await app.runtime.purchases.buyProduct(PRODUCT_IDS.annual);
    await advanceTime(5000);

    expect(getCurrentTier(app)).toBe("plus");
  });
});

describe("an upgrade", () => {
  const yesterday = createDayRecord({ date: "2027-01-08", steps: 8000, unsealedCount: 2 });

  async function upgradeAt6100Steps() {
    const app = await launchApp({ days: [yesterday, createDayRecord({ steps: 6100, unsealedCount: 2 })] });
    await app.runtime.purchases.buyProduct(PRODUCT_IDS.monthly);
    return app;
  }

  it("unseals today's passed milestones", async () => {
    expect(getTodayVerses(await upgradeAt6100Steps())).toHaveLength(3);
  });

  it("autoplays nothing", async () => {
    const app = await upgradeAt6100Steps();

    await advanceTime(60_000);

    expect(getAudioTimeline(app)).toEqual([]);
  });

  it("unseals nothing on a past day", async () => {
    expect((await loadAllRecords(await upgradeAt6100Steps())).days[0]).toEqual(yesterday);
  });
});

describe("a plan bought on 2027-01-09 at 09:00", () => {
  it.each([
    ["the last minute of the trial", "annual", "succeed", "2027-01-23T08:59", "plus"],
    ["the end of the trial", "annual", "succeed", "2027-01-23T09:00", "free"],
    ["the last minute of offline grace", "monthly", "offline", "2027-02-12T08:59", "plus"],
    ["the end of offline grace", "monthly", "offline", "2027-02-12T09:00", "free"],
    ["ten offline years of lifetime", "lifetime", "offline", "2037-01-09T09:00", "plus"],
  ])("has the right tier after a relaunch at %s", async (_case, plan, billingMode, localTime, expectedTier) => {
    const firstApp = await launchApp();
    await firstApp.runtime.purchases.buyProduct(PRODUCT_IDS[plan]);
    firstApp.device.setState({ billingMode });
    vi.setSystemTime(localTime);

    const app = await relaunchApp(firstApp);
    await flushPromises();

    expect(getCurrentTier(app)).toBe(expectedTier);
  });
});

describe("the store", () => {
  it("lowers the tier at once on a refund", async () => {
    const app = await launchApp({ scenario: "plus" });

    app.billing.revokePurchase();
    await flushPromises();

    expect(getCurrentTier(app)).toBe("free");
  });

  it.each([
    ["restored", "free", { purchase: { plan: "lifetime", expiresAtMs: null } }, "plus"],
    ["nothingToRestore", "free", {}, "free"],
    ["unreachable", "plus", { billingMode: "offline" }, "plus"],
  ])("answers a restore with %s", async (expectedOutcome, scenario, deviceState, expectedTier) => {
    const app = await launchApp({ scenario });
    app.device.setState(deviceState);

    const outcome = await app.runtime.purchases.restorePurchases();

    expect([outcome, getCurrentTier(app)]).toEqual([expectedOutcome, expectedTier]);
  });

  it("lists no products when it never answers", async () => {
    const app = await launchApp();
    app.billing.getProducts = () => new Promise(() => {});

    const products = app.runtime.purchases.loadProducts();
    await advanceTime(15_000);

    expect(await products).toEqual([]);
  });
});
