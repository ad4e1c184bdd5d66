import type { Plan } from "@lampway/core";

import { type PlayProduct, PlayRecurrenceMode, type PlaySubscriptionOffer } from "../../../modules/store-billing";
import { parsePeriodDays } from "./parsePeriodDays";

const BILLING_PERIODS = { annual: "P1Y", monthly: "P1M" };

export interface PlayOffer {
  /** Null for the one-time product. */
  offerToken: string | null;
  displayPrice: string;
  trialDays: number | null;
}

/** Returns null for terms that Upgrade cannot state: another period, a prepaid plan or an introductory price. */
function parseSubscriptionOffer(offer: PlaySubscriptionOffer, billingPeriod: string): PlayOffer | null {
  const recurringPhase = offer.pricingPhases.at(-1);
  if (recurringPhase?.recurrenceMode !== PlayRecurrenceMode.INFINITE_RECURRING) return null;
  if (recurringPhase.billingPeriod !== billingPeriod) return null;
  const introductoryPhases = offer.pricingPhases.slice(0, -1);
  if (introductoryPhases.some((phase) => phase.priceAmountMicros > 0)) return null;
  const [trialPhase] = introductoryPhases;
  return {
    offerToken: offer.offerToken,
    displayPrice: recurringPhase.formattedPrice,
    trialDays: trialPhase ? parsePeriodDays(trialPhase.billingPeriod) : null,
  };
}

/** Selects the offer that is both displayed and purchased: a free trial if Play lists one, otherwise the base plan. */
export function selectPlayOffer(plan: Plan, product: PlayProduct): PlayOffer | null {
  if (plan === "lifetime") {
    const displayPrice = product.oneTimeFormattedPrice;
    return displayPrice ? { offerToken: null, displayPrice, trialDays: null } : null;
  }
  const offers = product.subscriptionOffers.flatMap(
    (offer) => parseSubscriptionOffer(offer, BILLING_PERIODS[plan]) ?? [],
  );
  return offers.find(({ trialDays }) => trialDays !== null) ?? offers[0] ?? null;
}
