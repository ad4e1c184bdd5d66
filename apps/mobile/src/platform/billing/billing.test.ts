import { Platform } from "react-native";

import { createAppStoreMock } from "../../../test/deviceMocks/appStoreBilling";
import { createPlayMock, createPlayPurchase, RESPONSE_CODES } from "../../../test/deviceMocks/playBilling";
import type { Billing } from "../../services/billing";

const NOW = "2027-01-09T12:00:00.000Z";
const ANNUAL = "lampway.plus.annual";
const MONTHLY = "lampway.plus.monthly";
const LIFETIME = "lampway.plus.lifetime";
const EXPIRATION_TIMES_MS = {
  [ANNUAL]: Date.parse("2027-01-23T12:00:00Z"),
  [MONTHLY]: Date.parse("2027-02-09T12:00:00Z"),
};

let mockNativeModules = {};

jest.mock("expo", () => ({ requireOptionalNativeModule: (name) => mockNativeModules[name] ?? null }));
jest.mock("expo-linking", () => ({}));

function loadBilling(nativeModules): Billing {
  mockNativeModules = nativeModules;
  let createBilling;
  jest.isolateModules(() => ({ createBilling } = require("./billing")));
  return createBilling({ getTimeMs: () => Date.parse(NOW) }, { logError: jest.fn() });
}

function setUpAppStore() {
  const { state, nativeModule } = createAppStoreMock();
  const createTransaction = (productId) => ({ productId, expirationTimeMs: EXPIRATION_TIMES_MS[productId] });
  nativeModule.purchaseAsync.mockImplementation(async (id) => ({
    outcome: "success",
    transaction: createTransaction(id),
  }));
  return {
    billing: loadBilling({ AppStoreBilling: nativeModule }),
    openPurchaseSheet: nativeModule.purchaseAsync,
    addPurchase: (productId) => state.cachedTransactions.push(createTransaction(productId)),
    disconnectNetwork: () => (state.isOnline = false),
  };
}

function setUpPlayStore() {
  const { state, nativeModule } = createPlayMock();
  return {
    billing: loadBilling({ PlayBilling: nativeModule }),
    openPurchaseSheet: nativeModule.launchBillingFlowAsync,
    addPurchase: (productId) => state.purchases.push(createPlayPurchase(productId)),
    disconnectNetwork: () => (state.responseCodes.product = RESPONSE_CODES.NETWORK_ERROR),
  };
}

const setUpStore = Platform.OS === "ios" ? setUpAppStore : setUpPlayStore;

describe("getProducts", () => {
  it("lists the plans at the store's prices", async () => {
    const { billing } = setUpStore();

    expect(await billing.getProducts()).toEqual([
      { id: ANNUAL, plan: "annual", displayPrice: "$29.99", trialDays: 14 },
      { id: MONTHLY, plan: "monthly", displayPrice: "$4.99", trialDays: null },
      { id: LIFETIME, plan: "lifetime", displayPrice: "$79.99", trialDays: null },
    ]);
  });

  it("rejects offline", async () => {
    const { billing, disconnectNetwork } = setUpStore();
    disconnectNetwork();

    await expect(billing.getProducts()).rejects.toThrow(/networkError|responseCode 12/);
  });
});

describe("currentEntitlement", () => {
  it("is free when a reachable store lists no purchase", async () => {
    const { billing } = setUpStore();

    expect(await billing.currentEntitlement()).toEqual({
      tier: "free",
      productId: null,
      expiresAt: null,
      lifetime: false,
      lastCheckedAt: NOW,
    });
  });

  it("rejects when an unreachable store lists no purchase", async () => {
    const { billing, disconnectNetwork } = setUpStore();
    disconnectNetwork();

    await expect(billing.currentEntitlement()).rejects.toThrow(/networkError|responseCode 12/);
  });

  it("reads a subscription from the store's cache offline", async () => {
    const { billing, addPurchase, disconnectNetwork } = setUpStore();
    addPurchase(MONTHLY);
    disconnectNetwork();

    expect(await billing.currentEntitlement()).toEqual({
      tier: "plus",
      productId: MONTHLY,
      expiresAt: "2027-02-09T12:00:00.000Z",
      lifetime: false,
      lastCheckedAt: NOW,
    });
  });

  it("prefers lifetime to a subscription", async () => {
    const { billing, addPurchase } = setUpStore();
    addPurchase(MONTHLY);
    addPurchase(LIFETIME);

    expect(await billing.currentEntitlement()).toMatchObject({ productId: LIFETIME, expiresAt: null, lifetime: true });
  });

  it("prefers the subscription that expires last", async () => {
    const { billing, addPurchase } = setUpStore();
    addPurchase(MONTHLY);
    addPurchase(ANNUAL);

    expect(await billing.currentEntitlement()).toMatchObject({ expiresAt: "2027-02-09T12:00:00.000Z" });
  });

  it("ignores a purchase of an unknown product", async () => {
    const { billing, addPurchase } = setUpStore();
    addPurchase("lampway.other");

    expect(await billing.currentEntitlement()).toMatchObject({ tier: "free" });
  });

  it("includes a purchase that arrives during the product query", async () => {
    const { state, nativeModule } = createAppStoreMock();
    nativeModule.getProductsAsync.mockImplementation(async () => {
      state.cachedTransactions = [{ productId: LIFETIME }];
      return state.products;
    });

    expect(await loadBilling({ AppStoreBilling: nativeModule }).currentEntitlement()).toMatchObject({ tier: "plus" });
  });

  it("never shows the App Store's sign-in prompt", async () => {
    const { nativeModule } = createAppStoreMock();

    await loadBilling({ AppStoreBilling: nativeModule }).currentEntitlement();

    expect(nativeModule.syncAsync).not.toHaveBeenCalled();
  });
});

describe("buy", () => {
  it("grants Plus until the end of the annual trial", async () => {
    const { billing } = setUpStore();

    expect(await billing.buy(ANNUAL)).toEqual({
      status: "purchased",
      entitlement: {
        tier: "plus",
        productId: ANNUAL,
        expiresAt: "2027-01-23T12:00:00.000Z",
        lifetime: false,
        lastCheckedAt: NOW,
      },
    });
  });

  it("grants lifetime without an expiry", async () => {
    const { billing } = setUpStore();

    expect(await billing.buy(LIFETIME)).toMatchObject({ entitlement: { expiresAt: null, lifetime: true } });
  });

  it("does not sell a second plan to a subscriber", async () => {
    const { billing, addPurchase, openPurchaseSheet } = setUpStore();
    addPurchase(MONTHLY);

    expect(await billing.buy(ANNUAL)).toMatchObject({ status: "purchased", entitlement: { productId: MONTHLY } });
    expect(openPurchaseSheet).not.toHaveBeenCalled();
  });

  it("rejects an unknown productId", async () => {
    const { billing } = setUpStore();

    await expect(billing.buy("lampway.other")).rejects.toThrow("received lampway.other");
  });
});

describe("restore", () => {
  it("finds a purchase that is missing from StoreKit's cache", async () => {
    const { state, nativeModule } = createAppStoreMock();
    state.accountTransactions = [{ productId: LIFETIME }];

    expect(await loadBilling({ AppStoreBilling: nativeModule }).restore()).toMatchObject({ lifetime: true });
  });

  it("rejects when the App Store's sign-in prompt is dismissed", async () => {
    const { nativeModule } = createAppStoreMock();
    nativeModule.syncAsync.mockRejectedValue(new Error("StoreKitError.userCancelled"));

    await expect(loadBilling({ AppStoreBilling: nativeModule }).restore()).rejects.toThrow("userCancelled");
  });

  it("finds a Google Play purchase", async () => {
    const { billing, addPurchase } = setUpPlayStore();
    addPurchase(LIFETIME);

    expect(await billing.restore()).toMatchObject({ lifetime: true });
  });
});

describe("without the native module", () => {
  it.each(["getProducts", "buy", "restore", "currentEntitlement", "openSubscriptionManagement"])(
    "rejects %s",
    async (methodName) => {
      await expect(loadBilling({})[methodName](ANNUAL)).rejects.toThrow("native module is not linked");
    },
  );

  it("accepts a change listener", () => {
    const unsubscribe = loadBilling({}).addChangeListener(jest.fn());

    expect(unsubscribe).not.toThrow();
  });
});
