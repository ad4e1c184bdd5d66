import type { Plan } from "@lampway/core";

import type { Billing } from "../../services/billing";

export interface ActivePurchase {
  plan: Plan;
  /** Null for the lifetime plan. */
  expirationTimeMs: number | null;
}

export type StorePurchaseResult =
  { status: "purchased"; purchase: ActivePurchase } | { status: "cancelled" | "refused" | "pending" };

/** The part of billing that differs between the App Store and Google Play. */
export interface StoreClient extends Pick<Billing, "getProducts" | "openSubscriptionManagement" | "addChangeListener"> {
  /** Can answer from the store's cache on the device. */
  queryActivePurchases(): Promise<ActivePurchase[]>;
  purchasePlan(plan: Plan): Promise<StorePurchaseResult>;
  /** Reloads that cache, where the store has a call for it. May prompt. */
  syncPurchases?(): Promise<void>;
}
