import type { UnsealedVerse } from "@lampway/core";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";

import { formatCount, formatNumber } from "../../formatting/numbers";
import { useNextMilestone } from "../../hooks/useToday";
import { useUnsealedVerses } from "../../hooks/useVerses";
import { useRuntime } from "../../providers/RuntimeProvider";
import { CardFan } from "../artwork/CardFan";
import { CenteredMessage, CheckIcon, PageTitle, ScrollScreen } from "../ui";
import { DeckStack } from "./DeckStack";
import type { SwipeAction } from "./SwipeCard";

function EmptyDeck(): ReactNode {
  const thresholdSteps = useNextMilestone()?.thresholdSteps ?? 0;
  return (
    <CenteredMessage
      artwork={<CardFan />}
      title="Walk to unseal your first verse."
      message={`Your first seal opens at ${formatCount(thresholdSteps, "step")}.`}
      action={{ label: "Go to Today", onPress: () => router.navigate("/") }}
    />
  );
}

export function Deck(): ReactNode {
  const { kept, playback, stores } = useRuntime();
  const verses = useUnsealedVerses();
  const [swipes, setSwipes] = useState<{ verse: UnsealedVerse; action: SwipeAction }[]>([]);
  const restartDeck = useCallback(() => setSwipes([]), []);
  // Skips last for one visit, so the deck restarts when the tab loses focus.
  useFocusEffect(useCallback(() => restartDeck, [restartDeck]));

  const swipedIds = new Set(swipes.map(({ verse }) => verse.verseId));
  const [topVerse, nextVerse] = verses.filter(({ verseId }) => !swipedIds.has(verseId));

  function swipeTopCard(action: SwipeAction): void {
    if (topVerse === undefined) return;
    if (action === "keep") void kept.keepVerse(topVerse, "deck");
    if (stores.playback.getState().activeVerse?.verseId === topVerse.verseId) playback.stopPlayback();
    setSwipes([...swipes, { verse: topVerse, action }]);
  }

  return (
    <ScrollScreen isAboveTabBar>
      <PageTitle
        overline={
          topVerse ? `${formatNumber(swipes.length + 1)} of ${formatNumber(verses.length)}` : "Your unsealed verses"
        }
        title="Deck"
      />
      {verses.length === 0 && <EmptyDeck />}
      {topVerse && (
        <DeckStack topVerse={topVerse} nextVerse={nextVerse} lastSwipe={swipes.at(-1)} onSwipe={swipeTopCard} />
      )}
      {verses.length > 0 && !topVerse && (
        <CenteredMessage
          artwork={<CardFan icon={CheckIcon} />}
          title="That’s every verse so far"
          message="Each seal you open adds another."
          action={{ label: "Start again", onPress: restartDeck }}
        />
      )}
    </ScrollScreen>
  );
}
