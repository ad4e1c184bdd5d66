import { useState } from "react";

import type { RestoreOutcome } from "../controllers/purchaseController";
import { useRuntime } from "../providers/RuntimeProvider";

const OUTCOME_MESSAGES: Record<RestoreOutcome, string> = {
  restored: "Lampway Plus is restored.",
  nothingToRestore: "There’s nothing to restore on this store account.",
  unreachable: "We couldn’t reach the store. Please try again.",
};

export function useRestorePurchases(showMessage: (message: string) => void): {
  isRestoring: boolean;
  restorePurchases(): Promise<void>;
} {
  const { purchases } = useRuntime();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases(): Promise<void> {
    setIsRestoring(true);
    showMessage(OUTCOME_MESSAGES[await purchases.restorePurchases()]);
    setIsRestoring(false);
  }

  return { isRestoring, restorePurchases };
}
