import {
  createFreeEntitlement,
  createPlanEntitlement,
  formatTimestamp,
  getPlan,
  PLANS,
  PRODUCT_IDS,
  type Entitlement,
  type Plan,
} from "@lampway/core";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";

import type { Billing } from "../src/services/billing";
import type { Clock } from "../src/services/clock";
import type { DeviceStore } from "./standIns/deviceState";
import { createEmitter } from "./standIns/emitter";

const TRIAL_DAYS = 14;
const STORE_TIMEOUT_MS = 8_000;
const PRICES: Record<Plan, string> = { annual: "$29.99", monthly: "$4.99", lifetime: "$79.99" };

export interface FakeBilling extends Billing {
  approvePendingPurchase(): void;
  /** Ends the purchase at once, as a refund does. */
  revokePurchase(): void;
}

/** A store that charges nothing. Its behaviour follows `billingMode` in the device state. */
export function createFakeBilling(device: DeviceStore, clock: Clock): FakeBilling {
  const changes = createEmitter();

  async function connectToStore(): Promise<void> {
    const { billingMode } = device.getState();
    if (billingMode === "timeout") await new Promise<void>((resolve) => clock.startTimer(STORE_TIMEOUT_MS, resolve));
    if (billingMode === "timeout" || billingMode === "offline") throw new Error(`billingMode is "${billingMode}"`);
  }

  function getEntitlement(): Entitlement {
    const { purchase } = device.getState();
    const nowMs = clock.getTimeMs();
    const lastCheckedAt = formatTimestamp(nowMs);
    if (purchase === null || nowMs >= (purchase.expiresAtMs ?? Infinity)) return createFreeEntitlement(lastCheckedAt);
    return createPlanEntitlement(purchase.plan, purchase.expiresAtMs, lastCheckedAt);
  }

  function getTrialDays(plan: Plan): number | null {
    return plan === "annual" && device.getState().isTrialOffered ? TRIAL_DAYS : null;
  }

  function getExpiryMs(plan: Plan): number | null {
    if (plan === "lifetime") return null;
    const trialDays = getTrialDays(plan);
    if (trialDays !== null) return addDays(clock.getTimeMs(), trialDays).getTime();
    return addMonths(clock.getTimeMs(), plan === "annual" ? 12 : 1).getTime();
  }

  function grantPlan(plan: Plan): void {
    device.setState({ purchase: { plan, expiresAtMs: getExpiryMs(plan) }, pendingPlan: null, isTrialOffered: false });
  }

  async function queryEntitlement(): Promise<Entitlement> {
    await connectToStore();
    return getEntitlement();
  }

  return {
    async getProducts() {
      await connectToStore();
      return PLANS.filter((plan) => plan !== "lifetime" || device.getState().isLifetimeOffered).map((plan) => ({
        id: PRODUCT_IDS[plan],
        plan,
        displayPrice: PRICES[plan],
        trialDays: getTrialDays(plan),
      }));
    },
    async buy(productId) {
      await connectToStore();
      const plan = getPlan(productId);
      const { billingMode } = device.getState();
      if (plan === null || billingMode === "refuse") return { status: "refused" };
      if (billingMode === "cancel") return { status: "cancelled" };
      if (billingMode === "pending") {
        device.setState({ pendingPlan: plan });
        return { status: "pending" };
      }
      grantPlan(plan);
      return { status: "purchased", entitlement: getEntitlement() };
    },
    restore: queryEntitlement,
    currentEntitlement: queryEntitlement,
    openSubscriptionManagement: connectToStore,
    addChangeListener: changes.addListener,
    approvePendingPurchase() {
      const { pendingPlan } = device.getState();
      if (pendingPlan !== null) grantPlan(pendingPlan);
      changes.emit();
    },
    revokePurchase() {
      device.setState({ purchase: null });
      changes.emit();
    },
  };
}
