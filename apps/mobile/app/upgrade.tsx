import type { ReactNode } from "react";

import { PlusConfirmation } from "../src/components/upgrade/PlusConfirmation";
import { UpgradeOffer } from "../src/components/upgrade/UpgradeOffer";
import { useActivePlan } from "../src/hooks/useSubscription";

export default function UpgradeRoute(): ReactNode {
  const plan = useActivePlan();
  return plan === null ? <UpgradeOffer /> : <PlusConfirmation plan={plan} />;
}
