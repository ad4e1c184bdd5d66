import type { AppStoreBillingModule, AppStoreProduct, AppStoreTransaction } from "../../modules/store-billing";

/** A mock of the iOS store-billing module. A test sets each purchase's result on `nativeModule.purchaseAsync`. */
export function createAppStoreMock() {
  const listeners = new Set<() => void>();
  const state = {
    isOnline: true,
    products: [
      { id: "lampway.plus.lifetime", displayPrice: "$79.99" },
      { id: "lampway.plus.monthly", displayPrice: "$4.99" },
      {
        id: "lampway.plus.annual",
        displayPrice: "$29.99",
        introductoryOffer: { isEligible: true, isFreeTrial: true, period: "P2W" },
      },
    ] as AppStoreProduct[],
    cachedTransactions: [] as AppStoreTransaction[],
    /** Reaches the device's cache only through `syncAsync`. */
    accountTransactions: [] as AppStoreTransaction[],
  };

  function assertOnline() {
    if (!state.isOnline) throw new Error("StoreKitError.networkError");
  }

  const nativeModule = {
    getProductsAsync: jest.fn(async (productIds: string[]) => {
      assertOnline();
      return state.products.filter(({ id }) => productIds.includes(id));
    }),
    getCurrentEntitlementsAsync: async () => state.cachedTransactions,
    purchaseAsync: jest.fn(),
    syncAsync: jest.fn(async () => {
      assertOnline();
      state.cachedTransactions = state.accountTransactions;
    }),
    showManageSubscriptionsAsync: jest.fn(async () => {}),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  } satisfies AppStoreBillingModule;

  return { state, nativeModule, emitTransactionUpdate: () => listeners.forEach((listener) => listener()) };
}
