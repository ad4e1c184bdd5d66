import { openURL } from "expo-linking";

import {
  createPlayMock,
  createPlayPurchase,
  PURCHASE_STATES,
  RESPONSE_CODES,
} from "../../../test/deviceMocks/playBilling";
import { createPlayClient } from "./playClient";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

const ANNUAL = "lampway.plus.annual";
const LIFETIME = "lampway.plus.lifetime";

function setUpClient() {
  const play = createPlayMock();
  const clock = { getTimeMs: () => Date.parse("2027-01-09T12:00:00Z"), startTimer: jest.fn() };
  const logger = { logError: jest.fn() };
  return { ...play, logger, client: createPlayClient(play.nativeModule, clock, logger) };
}

function createPendingPurchase() {
  return createPlayPurchase(LIFETIME, { purchaseState: PURCHASE_STATES.PENDING });
}

it("omits lifetime from the products once it is deactivated", async () => {
  const { client, state } = setUpClient();
  delete state.catalog[LIFETIME];

  expect(await client.getProducts()).toMatchObject([{ plan: "annual" }, { plan: "monthly" }]);
});

describe("queryActivePurchases", () => {
  it.each(["subs", "inapp"])("rejects when the %s query fails", async (productType) => {
    const { client, state } = setUpClient();
    state.responseCodes[productType] = RESPONSE_CODES.SERVICE_DISCONNECTED;

    await expect(client.queryActivePurchases()).rejects.toThrow("responseCode -1");
  });

  it("omits a pending purchase", async () => {
    const { client, state } = setUpClient();
    state.purchases = [createPendingPurchase()];

    expect(await client.queryActivePurchases()).toEqual([]);
  });
});

describe("acknowledgement", () => {
  it("follows a purchase", async () => {
    const { client, state } = setUpClient();

    await client.purchasePlan("monthly");

    expect(state.purchases).toMatchObject([{ isAcknowledged: true }]);
  });

  it("covers every purchase that a query finds", async () => {
    const { client, state } = setUpClient();
    state.purchases = [createPlayPurchase(ANNUAL), createPlayPurchase(LIFETIME)];

    await client.queryActivePurchases();

    expect(state.purchases).toMatchObject([{ isAcknowledged: true }, { isAcknowledged: true }]);
  });

  it.each([
    ["a pending", createPendingPurchase()],
    ["an acknowledged", createPlayPurchase(ANNUAL, { isAcknowledged: true })],
  ])("skips %s purchase", async (_description, purchase) => {
    const { client, state, nativeModule } = setUpClient();
    state.purchases = [purchase];

    await client.queryActivePurchases();

    expect(nativeModule.acknowledgePurchaseAsync).not.toHaveBeenCalled();
  });

  it("logs a failure without withholding the purchase", async () => {
    const { client, state, logger } = setUpClient();
    state.responseCodes.acknowledge = RESPONSE_CODES.NETWORK_ERROR;

    expect(await client.purchasePlan("monthly")).toMatchObject({ status: "purchased" });
    expect(logger.logError).toHaveBeenCalledWith("billing.acknowledgePurchase", expect.any(Error));
  });

  it("is retried by the next query", async () => {
    const { client, state } = setUpClient();
    state.responseCodes.acknowledge = RESPONSE_CODES.NETWORK_ERROR;
    await client.purchasePlan("monthly");
    state.responseCodes.acknowledge = RESPONSE_CODES.OK;

    await client.queryActivePurchases();

    expect(state.purchases).toMatchObject([{ isAcknowledged: true }]);
  });
});

describe("purchasePlan", () => {
  it.each([
    ["annual", ANNUAL, "annual-trial"],
    ["lifetime", LIFETIME, null],
  ] as const)("launches the %s flow with its offer token", async (plan, expectedProductId, expectedOfferToken) => {
    const { client, nativeModule } = setUpClient();

    await client.purchasePlan(plan);

    expect(nativeModule.launchBillingFlowAsync).toHaveBeenCalledWith(expectedProductId, expectedOfferToken);
  });

  it.each([
    ["USER_CANCELED", "cancelled"],
    ["BILLING_UNAVAILABLE", "refused"],
    ["ITEM_UNAVAILABLE", "refused"],
  ])("maps %s to %s", async (codeName, expectedStatus) => {
    const { client, state } = setUpClient();
    state.responseCodes.sheet = RESPONSE_CODES[codeName];

    expect(await client.purchasePlan("annual")).toEqual({ status: expectedStatus });
  });

  it.each([
    ["sheet", "NETWORK_ERROR"],
    ["sheet", "SERVICE_UNAVAILABLE"],
    ["sheet", "ERROR"],
    ["launch", "DEVELOPER_ERROR"],
  ])("rejects when the %s fails with %s", async (stage, codeName) => {
    const { client, state } = setUpClient();
    state.responseCodes[stage] = RESPONSE_CODES[codeName];

    await expect(client.purchasePlan("annual")).rejects.toThrow("launchBillingFlow failed");
  });

  it("reports a delayed payment as pending", async () => {
    const { client, state } = setUpClient();
    state.nextPurchaseState = PURCHASE_STATES.PENDING;

    expect(await client.purchasePlan("lifetime")).toEqual({ status: "pending" });
  });

  it.each([
    ["purchased", [createPlayPurchase(LIFETIME)]],
    ["pending", [createPendingPurchase()]],
    ["refused", []],
  ])("resolves ITEM_ALREADY_OWNED to %s by a new query", async (expectedStatus, purchases) => {
    const { client, state } = setUpClient();
    state.responseCodes.launch = RESPONSE_CODES.ITEM_ALREADY_OWNED;
    state.purchases = purchases;

    expect(await client.purchasePlan("lifetime")).toMatchObject({ status: expectedStatus });
  });

  it("refuses a plan that is no longer for sale", async () => {
    const { client, state } = setUpClient();
    delete state.catalog[LIFETIME];

    expect(await client.purchasePlan("lifetime")).toEqual({ status: "refused" });
  });

  it("ignores an update for another plan while the sheet is open", async () => {
    const { client, state, emitPurchasesUpdate } = setUpClient();
    state.onSheetOpen = () => emitPurchasesUpdate(RESPONSE_CODES.OK, [createPendingPurchase()]);

    expect(await client.purchasePlan("annual")).toMatchObject({ purchase: { plan: "annual" } });
  });

  it("removes its listener when the launch rejects", async () => {
    const { client, nativeModule, getListenerCount } = setUpClient();
    nativeModule.launchBillingFlowAsync.mockRejectedValue(new Error("MissingActivity"));

    await expect(client.purchasePlan("annual")).rejects.toThrow("MissingActivity");

    expect(getListenerCount()).toBe(0);
  });
});

describe("openSubscriptionManagement", () => {
  it("opens the page of the active subscription", async () => {
    const { client, state } = setUpClient();
    state.purchases = [createPlayPurchase(ANNUAL)];

    await client.openSubscriptionManagement();

    expect(openURL).toHaveBeenLastCalledWith(
      "https://play.google.com/store/account/subscriptions?sku=lampway.plus.annual&package=app.lampway.mobile",
    );
  });

  it("opens the list of subscriptions when none is active", async () => {
    await setUpClient().client.openSubscriptionManagement();

    expect(openURL).toHaveBeenLastCalledWith("https://play.google.com/store/account/subscriptions");
  });
});

describe("addChangeListener", () => {
  it.each([
    ["reports a completed purchase", RESPONSE_CODES.OK, [createPlayPurchase(LIFETIME)], 1],
    ["ignores a pending purchase", RESPONSE_CODES.OK, [createPendingPurchase()], 0],
    ["ignores a cancellation", RESPONSE_CODES.USER_CANCELED, [], 0],
  ])("%s", (_title, responseCode, purchases, expectedCallCount) => {
    const { client, emitPurchasesUpdate } = setUpClient();
    const listener = jest.fn();
    client.addChangeListener(listener);

    emitPurchasesUpdate(responseCode, purchases);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });
});
