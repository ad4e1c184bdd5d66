import { createPricingPhase, TRIAL_PHASE } from "../../../test/deviceMocks/playBilling";
import { selectPlayOffer } from "./playOffer";

const BASE_PLAN = { offerToken: "base", pricingPhases: [createPricingPhase()] };

function selectAnnualOffer(subscriptionOffers) {
  return selectPlayOffer("annual", { oneTimeFormattedPrice: null, subscriptionOffers });
}

it("prefers the trial, at the recurring price", () => {
  const trialOffer = { offerToken: "trial", pricingPhases: [TRIAL_PHASE, createPricingPhase()] };

  expect(selectAnnualOffer([BASE_PLAN, trialOffer])).toEqual({
    offerToken: "trial",
    displayPrice: "$29.99",
    trialDays: 14,
  });
});

it("selects the base plan for a user who has had the trial", () => {
  expect(selectAnnualOffer([BASE_PLAN])).toEqual({ offerToken: "base", displayPrice: "$29.99", trialDays: null });
});

it.each([
  ["another billing period", [createPricingPhase({ billingPeriod: "P6M" })]],
  ["a prepaid plan", [createPricingPhase({ recurrenceMode: 3 })]],
  [
    "an introductory price",
    [createPricingPhase({ priceAmountMicros: 990_000, recurrenceMode: 2 }), createPricingPhase()],
  ],
  ["an offer without phases", []],
])("skips %s", (_description, pricingPhases) => {
  expect(selectAnnualOffer([{ offerToken: "other", pricingPhases }])).toBeNull();
});

it("returns null for a one-time product without a price", () => {
  expect(selectPlayOffer("lifetime", { oneTimeFormattedPrice: null, subscriptionOffers: [] })).toBeNull();
});
