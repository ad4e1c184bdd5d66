import { formatTimestamp } from "../dates/localDate";

const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

export type Tier = "free" | "plus";

export const PLANS = ["annual", "monthly", "lifetime"] as const;

export type Plan = (typeof PLANS)[number];

/** The same ids are configured in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<Plan, string> = {
  annual: "lampway.plus.annual",
  monthly: "lampway.plus.monthly",
  lifetime: "lampway.plus.lifetime",
};

/** The store's latest successful answer. */
export interface Entitlement {
  tier: Tier;
  productId: string | null;
  expiresAt: string | null;
  lifetime: boolean;
  lastCheckedAt: string;
}

export function createFreeEntitlement(lastCheckedAt: string): Entitlement {
  return { tier: "free", productId: null, expiresAt: null, lifetime: false, lastCheckedAt };
}

/** `expirationTimeMs` is null for the lifetime plan. */
export function createPlanEntitlement(plan: Plan, expirationTimeMs: number | null, lastCheckedAt: string): Entitlement {
  return {
    tier: "plus",
    productId: PRODUCT_IDS[plan],
    expiresAt: expirationTimeMs === null ? null : formatTimestamp(expirationTimeMs),
    lifetime: plan === "lifetime",
    lastCheckedAt,
  };
}

export function getPlan(productId: string | null): Plan | null {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId) ?? null;
}

export function getTier(entitlement: Entitlement | null, nowMs: number): Tier {
  if (entitlement === null || entitlement.tier === "free") return "free";
  if (entitlement.lifetime) return "plus";
  const { expiresAt, lastCheckedAt } = entitlement;
  // While it retries a payment, a store lists the subscription as active although its expiry date has passed.
  const activeUntilMs = Math.max(Date.parse(expiresAt ?? lastCheckedAt), Date.parse(lastCheckedAt));
  return nowMs < activeUntilMs + GRACE_PERIOD_MS ? "plus" : "free";
}
