import {
  createFreeEntitlement,
  createPlanEntitlement,
  type Entitlement,
  formatTimestamp,
  getPlan,
} from "@lampway/core";

import { appStoreBillingModule, playBillingModule } from "../../../modules/store-billing";
import type { Billing } from "../../services/billing";
import type { Clock } from "../../services/clock";
import type { Logger } from "../../services/services";
import { createAppStoreClient } from "./appStoreClient";
import { createPlayClient } from "./playClient";
import type { ActivePurchase, StoreClient } from "./storeClient";

function rejectMissingModule(): Promise<never> {
  return Promise.reject(new Error("The store-billing native module is not linked into this build"));
}

function createStoreClient(clock: Clock, logger: Logger): StoreClient {
  if (appStoreBillingModule) return createAppStoreClient(appStoreBillingModule, clock, logger);
  if (playBillingModule) return createPlayClient(playBillingModule, clock, logger);
  return {
    getProducts: rejectMissingModule,
    queryActivePurchases: rejectMissingModule,
    purchasePlan: rejectMissingModule,
    openSubscriptionManagement: rejectMissingModule,
    addChangeListener: () => () => {},
  };
}

function selectLongerPurchase(first: ActivePurchase, second: ActivePurchase): ActivePurchase {
  return (second.expirationTimeMs ?? Infinity) > (first.expirationTimeMs ?? Infinity) ? second : first;
}

export function createBilling(clock: Clock, logger: Logger): Billing {
  const storeClient = createStoreClient(clock, logger);

  function createEntitlement(purchase: ActivePurchase | null): Entitlement {
    const lastCheckedAt = formatTimestamp(clock.getTimeMs());
    if (purchase === null) return createFreeEntitlement(lastCheckedAt);
    return createPlanEntitlement(purchase.plan, purchase.expirationTimeMs, lastCheckedAt);
  }

  async function queryLongestPurchase(): Promise<ActivePurchase | null> {
    const purchases = await storeClient.queryActivePurchases();
    return purchases.length === 0 ? null : purchases.reduce(selectLongerPurchase);
  }

  async function queryEntitlement(): Promise<Entitlement> {
    const cachedPurchase = await queryLongestPurchase();
    if (cachedPurchase) return createEntitlement(cachedPurchase);
    // Offline, a store's cache misses a renewal and reports no purchase rather than an error. A product query does
    // fail offline, so an empty answer counts only after one has succeeded.
    await storeClient.getProducts();
    return createEntitlement(await queryLongestPurchase());
  }

  return {
    getProducts: storeClient.getProducts,
    async buy(productId) {
      const plan = getPlan(productId);
      if (plan === null) throw new RangeError(`productId must be one of PRODUCT_IDS, received ${productId}`);
      // The app's cached tier can be stale, and both stores would sell a second plan to someone who has Plus.
      const existingPurchase = await queryLongestPurchase();
      if (existingPurchase) return { status: "purchased", entitlement: createEntitlement(existingPurchase) };
      const result = await storeClient.purchasePlan(plan);
      if (result.status !== "purchased") return result;
      return { status: "purchased", entitlement: createEntitlement(result.purchase) };
    },
    async restore() {
      await storeClient.syncPurchases?.();
      return queryEntitlement();
    },
    currentEntitlement: queryEntitlement,
    openSubscriptionManagement: storeClient.openSubscriptionManagement,
    addChangeListener: storeClient.addChangeListener,
  };
}
