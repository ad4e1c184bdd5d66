import { type Plan, PLANS, PRODUCT_IDS } from "@lampway/core";
import { openURL } from "expo-linking";

import {
  type PlayBillingModule,
  type PlayProductType,
  type PlayPurchase,
  type PlayPurchasesResult,
  PlayPurchaseState,
  PlayResponseCode,
  type PlayResult,
} from "../../../modules/store-billing";
import type { Product } from "../../services/billing";
import type { Clock } from "../../services/clock";
import type { Logger } from "../../services/services";
import { type PlayOffer, selectPlayOffer } from "./playOffer";
import { estimateRenewalTimeMs } from "./playRenewal";
import type { ActivePurchase, StorePurchaseResult, StoreClient } from "./storeClient";

const SUBSCRIPTIONS_URL = "https://play.google.com/store/account/subscriptions";

function getProductType(plan: Plan): PlayProductType {
  return plan === "lifetime" ? "inapp" : "subs";
}

function findPurchase(purchases: PlayPurchase[], plan: Plan): PlayPurchase | undefined {
  return purchases.find(({ productIds }) => productIds.includes(PRODUCT_IDS[plan]));
}

function isPurchased({ purchaseState }: PlayPurchase): boolean {
  return purchaseState === PlayPurchaseState.PURCHASED;
}

function createResponseError(methodName: string, { responseCode, debugMessage }: PlayResult): Error {
  return new Error(`BillingClient.${methodName} failed with responseCode ${responseCode}: ${debugMessage}`);
}

function assertResponseOk(methodName: string, result: PlayResult): void {
  if (result.responseCode !== PlayResponseCode.OK) throw createResponseError(methodName, result);
}

/** Resolves with the outcome of the purchase sheet, or with the failure to open it. */
async function runBillingFlow(
  nativeModule: PlayBillingModule,
  plan: Plan,
  offer: PlayOffer,
): Promise<PlayPurchasesResult> {
  let subscription: { remove(): void } | undefined;
  const flowResult = new Promise<PlayPurchasesResult>((resolve) => {
    subscription = nativeModule.addListener("onPurchasesUpdated", (update) => {
      const isForOtherPlan = update.purchases.length > 0 && findPurchase(update.purchases, plan) === undefined;
      if (!isForOtherPlan) resolve(update);
    });
  });
  try {
    const launchResult = await nativeModule.launchBillingFlowAsync(PRODUCT_IDS[plan], offer.offerToken);
    return launchResult.responseCode === PlayResponseCode.OK ? await flowResult : { ...launchResult, purchases: [] };
  } finally {
    subscription?.remove();
  }
}

export function createPlayClient(nativeModule: PlayBillingModule, clock: Clock, logger: Logger): StoreClient {
  async function queryOffer(plan: Plan): Promise<PlayOffer | null> {
    const result = await nativeModule.queryProductAsync(PRODUCT_IDS[plan], getProductType(plan));
    assertResponseOk("queryProductDetailsAsync", result);
    return result.product ? selectPlayOffer(plan, result.product) : null;
  }

  async function queryProduct(plan: Plan): Promise<Product | null> {
    const offer = await queryOffer(plan);
    return offer && { id: PRODUCT_IDS[plan], plan, displayPrice: offer.displayPrice, trialDays: offer.trialDays };
  }

  // Play refunds a purchase that stays unacknowledged for three days. The next query retries a failure.
  async function acknowledgePurchase(purchase: PlayPurchase): Promise<void> {
    if (!isPurchased(purchase) || purchase.isAcknowledged) return;
    try {
      assertResponseOk("acknowledgePurchase", await nativeModule.acknowledgePurchaseAsync(purchase.purchaseToken));
    } catch (error) {
      logger.logError("billing.acknowledgePurchase", error);
    }
  }

  async function queryPurchases(productType: PlayProductType): Promise<PlayPurchase[]> {
    const result = await nativeModule.queryPurchasesAsync(productType);
    assertResponseOk("queryPurchasesAsync", result);
    await Promise.all(result.purchases.map(acknowledgePurchase));
    return result.purchases;
  }

  function findActivePurchase(purchases: PlayPurchase[], plan: Plan): ActivePurchase | null {
    const purchase = findPurchase(purchases.filter(isPurchased), plan);
    if (purchase === undefined) return null;
    return { plan, expirationTimeMs: estimateRenewalTimeMs(plan, purchase.purchaseTimeMs, clock.getTimeMs()) };
  }

  function getPurchaseResult(purchases: PlayPurchase[], plan: Plan): StorePurchaseResult {
    const purchase = findActivePurchase(purchases, plan);
    if (purchase) return { status: "purchased", purchase };
    const isPending = findPurchase(purchases, plan)?.purchaseState === PlayPurchaseState.PENDING;
    return { status: isPending ? "pending" : "refused" };
  }

  return {
    async getProducts() {
      const products = await Promise.all(PLANS.map(queryProduct));
      return products.filter((product) => product !== null);
    },
    async queryActivePurchases() {
      const purchases = (await Promise.all([queryPurchases("subs"), queryPurchases("inapp")])).flat();
      return PLANS.flatMap((plan) => findActivePurchase(purchases, plan) ?? []);
    },
    async purchasePlan(plan) {
      // Stale ProductDetails make the flow fail, so the offer is queried again.
      const offer = await queryOffer(plan);
      if (offer === null) return { status: "refused" };
      const result = await runBillingFlow(nativeModule, plan, offer);
      switch (result.responseCode) {
        case PlayResponseCode.OK:
          await Promise.all(result.purchases.map(acknowledgePurchase));
          return getPurchaseResult(result.purchases, plan);
        case PlayResponseCode.ITEM_ALREADY_OWNED:
          return getPurchaseResult(await queryPurchases(getProductType(plan)), plan);
        case PlayResponseCode.USER_CANCELED:
          return { status: "cancelled" };
        // Play reports a declined payment as BILLING_UNAVAILABLE.
        case PlayResponseCode.BILLING_UNAVAILABLE:
        case PlayResponseCode.ITEM_UNAVAILABLE:
          logger.logError("billing.purchase", createResponseError("launchBillingFlow", result));
          return { status: "refused" };
        default:
          throw createResponseError("launchBillingFlow", result);
      }
    },
    async openSubscriptionManagement() {
      const [purchase] = await queryPurchases("subs");
      const query = purchase ? `?sku=${purchase.productIds[0]}&package=${purchase.packageName}` : "";
      await openURL(`${SUBSCRIPTIONS_URL}${query}`);
    },
    addChangeListener(listener) {
      const subscription = nativeModule.addListener("onPurchasesUpdated", ({ purchases }) => {
        if (purchases.some(isPurchased)) listener();
      });
      return () => subscription.remove();
    },
  };
}
