import type { Entitlement } from "@lampway/core";

import type { Product, PurchaseResult } from "../services/billing";
import { shareConcurrentCalls } from "./async/singleFlight";
import { rejectOnTimeout } from "./async/timeout";
import type { ControllerContext } from "./context";
import type { HydrationController } from "./hydrationController";
import type { PersistenceController } from "./persistenceController";
import type { TodayController } from "./todayController";

const QUERY_TIMEOUT_MS = 15_000;
/** Leaves time to sign in or to add a card. */
const INTERACTIVE_TIMEOUT_MS = 180_000;

export type PurchaseOutcome = PurchaseResult["status"] | "unreachable";
export type RestoreOutcome = "restored" | "nothingToRestore" | "unreachable";

export interface PurchaseController {
  /** Resolves to an empty list when the store cannot be reached. */
  loadProducts(): Promise<Product[]>;
  buyProduct(productId: string): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<RestoreOutcome>;
  /** Keeps the cached entitlement when the store cannot be reached. */
  refreshEntitlement(): Promise<void>;
}

interface Dependencies {
  hydration: HydrationController;
  persistence: PersistenceController;
  today: TodayController;
}

export function createPurchaseController(
  { services, stores }: ControllerContext,
  { hydration, persistence, today }: Dependencies,
): PurchaseController {
  const { billing, clock, logger } = services;
  /** Incremented by every refresh and every applied answer, so that an older query cannot undo a purchase. */
  let revision = 0;

  async function waitForStore<T>(operation: string, call: Promise<T>, timeoutMs: number): Promise<T | null> {
    try {
      return await rejectOnTimeout(call, timeoutMs, clock);
    } catch (error) {
      logger.logError(`billing.${operation}`, error);
      return null;
    }
  }

  async function applyEntitlement(entitlement: Entitlement): Promise<void> {
    revision += 1;
    stores.entitlement.setState({ entitlement: entitlement.tier === "plus" ? entitlement : null });
    await today.updateToday();
    await persistence.saveNow();
  }

  async function refreshEntitlement(): Promise<void> {
    if (!(await hydration.ensureHydrated())) return;
    revision += 1;
    const queryRevision = revision;
    const entitlement = await waitForStore("currentEntitlement", billing.currentEntitlement(), QUERY_TIMEOUT_MS);
    if (entitlement !== null && queryRevision === revision) await applyEntitlement(entitlement);
  }

  async function completePurchase(productId: string): Promise<PurchaseOutcome> {
    const result = await billing.buy(productId);
    if (result.status === "purchased") await applyEntitlement(result.entitlement);
    return result.status;
  }

  /** The timeout ends only the wait: a purchase that completes after it still grants Plus. */
  async function buyProduct(productId: string): Promise<PurchaseOutcome> {
    return (await waitForStore("buy", completePurchase(productId), INTERACTIVE_TIMEOUT_MS)) ?? "unreachable";
  }

  async function restorePurchases(): Promise<RestoreOutcome> {
    const entitlement = await waitForStore("restore", billing.restore(), INTERACTIVE_TIMEOUT_MS);
    if (entitlement === null) return "unreachable";
    await applyEntitlement(entitlement);
    return entitlement.tier === "plus" ? "restored" : "nothingToRestore";
  }

  return {
    loadProducts: async () => (await waitForStore("getProducts", billing.getProducts(), QUERY_TIMEOUT_MS)) ?? [],
    buyProduct: shareConcurrentCalls(buyProduct),
    restorePurchases: shareConcurrentCalls(restorePurchases),
    refreshEntitlement,
  };
}
