import { router } from "expo-router";
import type { ReactNode } from "react";

import { CardFan } from "../../src/components/artwork/CardFan";
import { KeptList } from "../../src/components/kept/KeptList";
import { BookmarkIcon, CenteredMessage, PageTitle, ScrollScreen } from "../../src/components/ui";
import { useKeptVerses } from "../../src/hooks/useVerses";

export default function KeptRoute(): ReactNode {
  const keptVerses = useKeptVerses();
  if (keptVerses.length > 0) return <KeptList keptVerses={keptVerses} />;

  return (
    <ScrollScreen isAboveTabBar>
      <PageTitle overline="Verses to return to" title="Kept" />
      <CenteredMessage
        artwork={<CardFan icon={BookmarkIcon} />}
        title="Nothing kept yet"
        message="When a verse speaks to you, tap Keep and it will wait for you here."
        action={{ label: "Open the deck", onPress: () => router.navigate("/deck") }}
      />
    </ScrollScreen>
  );
}
