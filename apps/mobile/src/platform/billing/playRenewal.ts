import type { Plan } from "@lampway/core";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";

/** These match the Play Console. A purchase does not name its offer, so an annual one is assumed to have the trial. */
const SUBSCRIPTION_TERMS = {
  annual: { trialDays: 14, periodMonths: 12 },
  monthly: { trialDays: 0, periodMonths: 1 },
};

/** Returns the first renewal after `nowMs`, or null for the lifetime plan. Play gives the client no expiry date. */
export function estimateRenewalTimeMs(plan: Plan, purchaseTimeMs: number, nowMs: number): number | null {
  if (plan === "lifetime") return null;
  const { trialDays, periodMonths } = SUBSCRIPTION_TERMS[plan];
  const firstChargeDate = addDays(purchaseTimeMs, trialDays);
  // `purchaseTimeMs` comes from Play's clock, which can be ahead of the device's.
  const lowerBoundMs = Math.max(nowMs, purchaseTimeMs);
  let renewalTimeMs = firstChargeDate.getTime();
  for (let periodCount = 1; renewalTimeMs <= lowerBoundMs; periodCount += 1) {
    renewalTimeMs = addMonths(firstChargeDate, periodCount * periodMonths).getTime();
  }
  return renewalTimeMs;
}
