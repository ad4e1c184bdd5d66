import type { ReactNode } from "react";

import { CardFan } from "../src/components/artwork/CardFan";
import { CenteredMessage, CompassIcon, ScrollScreen } from "../src/components/ui";
import { useCloseScreen } from "../src/hooks/useCloseScreen";

export default function NotFoundRoute(): ReactNode {
  return (
    <ScrollScreen>
      <CenteredMessage
        artwork={<CardFan icon={CompassIcon} />}
        title="We couldn’t find that page"
        message="The link may be old or mistyped."
        action={{ label: "Back to Lampway", onPress: useCloseScreen() }}
      />
    </ScrollScreen>
  );
}
