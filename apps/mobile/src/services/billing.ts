import type { Entitlement, Plan } from "@lampway/core";

import type { Unsubscribe } from "./subscription";

export interface Product {
  id: string;
  plan: Plan;
  /** Localized by the store. For a subscription, the recurring price. */
  displayPrice: string;
  /** Null unless the store offers this user a free trial. */
  trialDays: number | null;
}

export type PurchaseResult =
  { status: "purchased"; entitlement: Entitlement } | { status: "cancelled" | "refused" | "pending" };

/** Every call rejects when the store cannot be reached: a failed query never means that the user owns nothing. */
export interface Billing {
  /** Lists only the plans that the store offers to this user. */
  getProducts(): Promise<Product[]>;
  buy(productId: string): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt. */
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
  openSubscriptionManagement(): Promise<void>;
  /** Fires when purchases change outside `buy`: a renewal, a refund, or a pending purchase that completes. */
  addChangeListener(listener: () => void): Unsubscribe;
}
