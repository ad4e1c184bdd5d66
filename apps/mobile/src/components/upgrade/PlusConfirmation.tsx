import type { Plan } from "@lampway/core";
import type { ReactNode } from "react";

import { PLUS_PLAN_LABELS } from "../../formatting/labels";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useManageSubscription } from "../../hooks/useSubscription";
import { LandscapeScreen } from "../artwork/LandscapeScreen";
import { QuarterRing } from "../artwork/QuarterRing";
import { Button, Icon, NavigationBar, SparklesIcon, Text } from "../ui";

export function PlusConfirmation({ plan }: { plan: Plan }): ReactNode {
  const closeScreen = useCloseScreen();
  const manageSubscription = useManageSubscription();

  return (
    <LandscapeScreen
      palette="sunrise"
      groundClearance={96}
      header={<NavigationBar action="close" title={`${PLUS_PLAN_LABELS[plan]} plan`} onPress={closeScreen} />}
      footer={
        <>
          <Button label="Done" onPress={closeScreen} />
          {plan !== "lifetime" && <Button label="Manage subscription" variant="plain" onPress={manageSubscription} />}
        </>
      }
    >
      <QuarterRing progress={1} size={104} strokeWidth={8}>
        <Icon glyph={SparklesIcon} color="accentText" size={40} />
      </QuarterRing>
      <Text variant="title" role="heading" align="center">
        You have Lampway Plus
      </Text>
      <Text color="textSecondary" align="center">
        All four verses each day and the guided walk are yours. Thank you for walking with us.
      </Text>
    </LandscapeScreen>
  );
}
