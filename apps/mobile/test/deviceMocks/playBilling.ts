import type {
  PlayBillingModule,
  PlayPricingPhase,
  PlayProduct,
  PlayPurchase,
  PlayPurchasesResult,
} from "../../modules/store-billing";

/** `BillingClient.BillingResponseCode` */
export const RESPONSE_CODES = {
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  DEVELOPER_ERROR: 5,
  ERROR: 6,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
};

export const PURCHASE_STATES = { PURCHASED: 1, PENDING: 2 };

export const TRIAL_PHASE = { formattedPrice: "Free", priceAmountMicros: 0, billingPeriod: "P2W", recurrenceMode: 2 };

export function createPricingPhase(overrides: Partial<PlayPricingPhase> = {}): PlayPricingPhase {
  return {
    formattedPrice: "$29.99",
    priceAmountMicros: 29_990_000,
    billingPeriod: "P1Y",
    recurrenceMode: 1,
    ...overrides,
  };
}

export function createPlayPurchase(productId: string, overrides: Partial<PlayPurchase> = {}): PlayPurchase {
  return {
    productIds: [productId],
    packageName: "app.lampway.mobile",
    purchaseToken: `token-${productId}`,
    purchaseState: PURCHASE_STATES.PURCHASED,
    purchaseTimeMs: Date.parse("2027-01-09T12:00:00Z"),
    isAcknowledged: false,
    ...overrides,
  };
}

function createCatalog(): Record<string, PlayProduct> {
  const monthlyPhase = createPricingPhase({
    formattedPrice: "$4.99",
    priceAmountMicros: 4_990_000,
    billingPeriod: "P1M",
  });
  return {
    "lampway.plus.annual": {
      oneTimeFormattedPrice: null,
      subscriptionOffers: [
        { offerToken: "annual-base", pricingPhases: [createPricingPhase()] },
        { offerToken: "annual-trial", pricingPhases: [TRIAL_PHASE, createPricingPhase()] },
      ],
    },
    "lampway.plus.monthly": {
      oneTimeFormattedPrice: null,
      subscriptionOffers: [{ offerToken: "monthly-base", pricingPhases: [monthlyPhase] }],
    },
    "lampway.plus.lifetime": { oneTimeFormattedPrice: "$79.99", subscriptionOffers: [] },
  };
}

function hasProductType(productId: string, productType: string) {
  return productType === (productId === "lampway.plus.lifetime" ? "inapp" : "subs");
}

/** A mock of the Android store-billing module. As on a device, a failed query resolves with an empty result. */
export function createPlayMock() {
  const listeners = new Set<(update: PlayPurchasesResult) => void>();
  const { OK } = RESPONSE_CODES;
  const state = {
    catalog: createCatalog(),
    purchases: [] as PlayPurchase[],
    /** `subs` and `inapp` answer the purchase queries, and `sheet` is how the purchase sheet ends. */
    responseCodes: { product: OK, subs: OK, inapp: OK, launch: OK, sheet: OK, acknowledge: OK },
    nextPurchaseState: PURCHASE_STATES.PURCHASED,
    onSheetOpen: () => {},
  };

  function emitPurchasesUpdate(responseCode: number, purchases: PlayPurchase[] = []) {
    listeners.forEach((listener) => listener({ responseCode, debugMessage: "", purchases }));
  }

  function closeSheet(productId: string) {
    if (state.responseCodes.sheet !== OK) return emitPurchasesUpdate(state.responseCodes.sheet);
    const purchase = createPlayPurchase(productId, { purchaseState: state.nextPurchaseState });
    state.purchases.push(purchase);
    emitPurchasesUpdate(OK, [purchase]);
  }

  const nativeModule = {
    async queryProductAsync(productId, productType) {
      const responseCode = state.responseCodes.product;
      const isFetched = responseCode === OK && hasProductType(productId, productType);
      return { responseCode, debugMessage: "", product: isFetched ? (state.catalog[productId] ?? null) : null };
    },
    async queryPurchasesAsync(productType) {
      const responseCode = state.responseCodes[productType];
      const purchases = state.purchases.filter(({ productIds }) => hasProductType(productIds[0], productType));
      return { responseCode, debugMessage: "", purchases: responseCode === OK ? purchases : [] };
    },
    launchBillingFlowAsync: jest.fn(async (productId: string) => {
      const responseCode = state.responseCodes.launch;
      if (responseCode === OK) {
        state.onSheetOpen();
        setImmediate(() => closeSheet(productId));
      }
      return { responseCode, debugMessage: "" };
    }),
    acknowledgePurchaseAsync: jest.fn(async (purchaseToken: string) => {
      const responseCode = state.responseCodes.acknowledge;
      state.purchases.find((purchase) => purchase.purchaseToken === purchaseToken).isAcknowledged = responseCode === OK;
      return { responseCode, debugMessage: "" };
    }),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  } satisfies PlayBillingModule;

  return { state, nativeModule, emitPurchasesUpdate, getListenerCount: () => listeners.size };
}
