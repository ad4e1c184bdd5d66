import { router } from "expo-router";
import type { ReactNode } from "react";

import { PLUS_PLAN_LABELS } from "../../formatting/labels";
import { useRestorePurchases } from "../../hooks/useRestorePurchases";
import { useShowToast } from "../../hooks/useShowToast";
import { useActivePlan, useManageSubscription } from "../../hooks/useSubscription";
import { RefreshCwIcon, SparklesIcon } from "../ui";
import { LinkRow, ListGroup } from "./GroupedList";

export function PlusGroup(): ReactNode {
  const plan = useActivePlan();
  const manageSubscription = useManageSubscription();
  const { isRestoring, restorePurchases } = useRestorePurchases(useShowToast());
  const hasSubscription = plan === "annual" || plan === "monthly";

  return (
    <ListGroup title="Lampway Plus">
      <LinkRow
        icon={SparklesIcon}
        label="Manage subscription"
        value={plan === null ? "Free" : PLUS_PLAN_LABELS[plan]}
        onPress={hasSubscription ? manageSubscription : () => router.navigate("/upgrade")}
      />
      <LinkRow
        icon={RefreshCwIcon}
        label="Restore purchases"
        value={isRestoring ? "Checking…" : undefined}
        onPress={restorePurchases}
      />
    </ListGroup>
  );
}
