import type { Product } from "../../services/billing";

interface ProductDescription {
  price: string;
  note: string;
  actionLabel: string;
  terms: string;
}

export function describeProduct({ plan, displayPrice, trialDays }: Product): ProductDescription {
  if (plan === "lifetime") {
    return {
      price: displayPrice,
      note: "Pay once",
      actionLabel: "Buy lifetime",
      terms: `One payment of ${displayPrice}. Nothing renews.`,
    };
  }

  const period = plan === "annual" ? "year" : "month";
  const price = `${displayPrice} / ${period}`;
  const terms = `${displayPrice} a ${period}. Renews until you cancel.`;
  if (trialDays === null) return { price, note: "Cancel any time", actionLabel: "Subscribe", terms };
  return {
    price,
    note: `${trialDays} days free`,
    actionLabel: `Start ${trialDays}-day free trial`,
    terms: `Then ${terms}`,
  };
}
