import { getPlan, type Plan, PLANS, PRODUCT_IDS } from "@lampway/core";

import type { AppStoreBillingModule, AppStoreProduct, AppStoreTransaction } from "../../../modules/store-billing";
import type { Clock } from "../../services/clock";
import type { Logger } from "../../services/services";
import { parsePeriodDays } from "./parsePeriodDays";
import type { ActivePurchase, StorePurchaseResult, StoreClient } from "./storeClient";

function getTrialDays({ introductoryOffer }: AppStoreProduct): number | null {
  if (!introductoryOffer?.isEligible || !introductoryOffer.isFreeTrial) return null;
  return parsePeriodDays(introductoryOffer.period);
}

function createVerificationError({ productId, verificationError }: AppStoreTransaction): Error {
  return new Error(`Transaction for productId ${productId} failed verification: ${verificationError}`);
}

export function createAppStoreClient(nativeModule: AppStoreBillingModule, clock: Clock, logger: Logger): StoreClient {
  // A past expiration date does not exclude a transaction: StoreKit lists it during the billing grace period.
  async function queryActivePurchases(): Promise<ActivePurchase[]> {
    const transactions = await nativeModule.getCurrentEntitlementsAsync();
    const purchases = transactions.flatMap(({ productId, verificationError, expirationTimeMs = null }) => {
      const plan = getPlan(productId);
      return plan !== null && verificationError === undefined ? [{ plan, expirationTimeMs }] : [];
    });
    // An unverified transaction proves neither that the user has Plus nor that they lack it.
    const unverifiedTransaction = transactions.find(({ verificationError }) => verificationError !== undefined);
    if (purchases.length === 0 && unverifiedTransaction) throw createVerificationError(unverifiedTransaction);
    return purchases;
  }

  async function getTransactionResult(plan: Plan, transaction: AppStoreTransaction): Promise<StorePurchaseResult> {
    const { verificationError, expirationTimeMs = null } = transaction;
    if (verificationError !== undefined) throw createVerificationError(transaction);
    if (expirationTimeMs === null || expirationTimeMs > clock.getTimeMs()) {
      return { status: "purchased", purchase: { plan, expirationTimeMs } };
    }
    // Either the device clock is ahead, or StoreKit replayed an unfinished, expired transaction and charged nothing.
    const [purchase] = await queryActivePurchases();
    return purchase ? { status: "purchased", purchase } : { status: "refused" };
  }

  return {
    async getProducts() {
      const products = await nativeModule.getProductsAsync(Object.values(PRODUCT_IDS));
      return PLANS.flatMap((plan) => {
        const product = products.find(({ id }) => id === PRODUCT_IDS[plan]);
        if (product === undefined) return [];
        return [{ id: product.id, plan, displayPrice: product.displayPrice, trialDays: getTrialDays(product) }];
      });
    },
    queryActivePurchases,
    async purchasePlan(plan) {
      const result = await nativeModule.purchaseAsync(PRODUCT_IDS[plan]);
      switch (result.outcome) {
        case "success":
          return getTransactionResult(plan, result.transaction);
        case "pending":
          return { status: "pending" };
        case "userCancelled":
          return { status: "cancelled" };
        case "purchaseError":
          logger.logError("billing.purchase", new Error(`Product.PurchaseError.${result.errorName}`));
          return { status: "refused" };
      }
    },
    syncPurchases: () => nativeModule.syncAsync(),
    openSubscriptionManagement: () => nativeModule.showManageSubscriptionsAsync(),
    addChangeListener(listener) {
      const subscription = nativeModule.addListener("onTransactionUpdated", listener);
      return () => subscription.remove();
    },
  };
}
