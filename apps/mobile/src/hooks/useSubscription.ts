import { getPlan, type Plan } from "@lampway/core";

import { useRuntime } from "../providers/RuntimeProvider";
import { useAppStore } from "./useAppStore";
import { useShowToast } from "./useShowToast";

/** Returns null on the free tier. */
export function useActivePlan(): Plan | null {
  return useAppStore("entitlement", ({ tier, entitlement }) =>
    tier === "plus" && entitlement !== null ? getPlan(entitlement.productId) : null,
  );
}

export function useManageSubscription(): () => void {
  const { billing, logger } = useRuntime().services;
  const showToast = useShowToast();
  return () => {
    billing.openSubscriptionManagement().catch((error) => {
      logger.logError("openSubscriptionManagement", error);
      showToast("Open your phone’s app store and choose Subscriptions.");
    });
  };
}
