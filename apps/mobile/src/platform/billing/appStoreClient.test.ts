import { createAppStoreMock } from "../../../test/deviceMocks/appStoreBilling";
import { createAppStoreClient } from "./appStoreClient";

const NOW_MS = 5000;
const EXPIRED_TRANSACTION = { productId: "lampway.plus.monthly", expirationTimeMs: 4000 };
const UNVERIFIED_TRANSACTION = { productId: "lampway.plus.lifetime", verificationError: "invalidSignature" };

function setUpClient() {
  const appStore = createAppStoreMock();
  const clock = { getTimeMs: () => NOW_MS, startTimer: jest.fn() };
  return { ...appStore, client: createAppStoreClient(appStore.nativeModule, clock, { logError: jest.fn() }) };
}

describe("getProducts", () => {
  it("omits lifetime once it is removed from sale", async () => {
    const { client, state } = setUpClient();
    state.products = state.products.filter(({ id }) => id !== "lampway.plus.lifetime");

    expect(await client.getProducts()).toMatchObject([{ plan: "annual" }, { plan: "monthly" }]);
  });

  it.each([
    ["an ineligible user", { isEligible: false, isFreeTrial: true, period: "P2W" }],
    ["a paid introductory offer", { isEligible: true, isFreeTrial: false, period: "P2W" }],
  ])("reports no trial for %s", async (_description, introductoryOffer) => {
    const { client, state } = setUpClient();
    state.products = [{ id: "lampway.plus.annual", displayPrice: "$29.99", introductoryOffer }];

    expect(await client.getProducts()).toMatchObject([{ trialDays: null }]);
  });
});

describe("queryActivePurchases", () => {
  it("keeps a listed subscription whose expiration date has passed", async () => {
    const { client, state } = setUpClient();
    state.cachedTransactions = [EXPIRED_TRANSACTION];

    expect(await client.queryActivePurchases()).toEqual([{ plan: "monthly", expirationTimeMs: 4000 }]);
  });

  it("rejects when the only transaction is unverified", async () => {
    const { client, state } = setUpClient();
    state.cachedTransactions = [UNVERIFIED_TRANSACTION];

    await expect(client.queryActivePurchases()).rejects.toThrow("invalidSignature");
  });

  it("omits an unverified transaction beside a verified one", async () => {
    const { client, state } = setUpClient();
    state.cachedTransactions = [UNVERIFIED_TRANSACTION, { productId: "lampway.plus.annual", expirationTimeMs: 9000 }];

    expect(await client.queryActivePurchases()).toEqual([{ plan: "annual", expirationTimeMs: 9000 }]);
  });
});

describe("purchasePlan", () => {
  it.each([
    [{ outcome: "pending" }, "pending"],
    [{ outcome: "userCancelled" }, "cancelled"],
    [{ outcome: "purchaseError", errorName: "purchaseNotAllowed" }, "refused"],
  ])("maps %j to %s", async (nativeResult, expectedStatus) => {
    const { client, nativeModule } = setUpClient();
    nativeModule.purchaseAsync.mockResolvedValue(nativeResult);

    expect(await client.purchasePlan("annual")).toEqual({ status: expectedStatus });
  });

  it("rejects an unverified transaction", async () => {
    const { client, nativeModule } = setUpClient();
    nativeModule.purchaseAsync.mockResolvedValue({ outcome: "success", transaction: UNVERIFIED_TRANSACTION });

    await expect(client.purchasePlan("lifetime")).rejects.toThrow("invalidSignature");
  });

  it("refuses a replayed, expired transaction", async () => {
    const { client, nativeModule } = setUpClient();
    nativeModule.purchaseAsync.mockResolvedValue({ outcome: "success", transaction: EXPIRED_TRANSACTION });

    expect(await client.purchasePlan("monthly")).toEqual({ status: "refused" });
  });

  it("accepts a listed transaction that is expired only by the device clock", async () => {
    const { client, nativeModule, state } = setUpClient();
    nativeModule.purchaseAsync.mockResolvedValue({ outcome: "success", transaction: EXPIRED_TRANSACTION });
    state.cachedTransactions = [EXPIRED_TRANSACTION];

    expect(await client.purchasePlan("monthly")).toMatchObject({ status: "purchased" });
  });
});

it("opens the App Store's subscription sheet", async () => {
  const { client, nativeModule } = setUpClient();

  await client.openSubscriptionManagement();

  expect(nativeModule.showManageSubscriptionsAsync).toHaveBeenCalledTimes(1);
});

it("reports transaction updates until the listener is removed", () => {
  const { client, emitTransactionUpdate } = setUpClient();
  const listener = jest.fn();
  const unsubscribe = client.addChangeListener(listener);

  emitTransactionUpdate();
  unsubscribe();
  emitTransactionUpdate();

  expect(listener).toHaveBeenCalledTimes(1);
});
