import type { UnsealedVerse } from "@lampway/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { RoundButton, RoundButtonRow, XIcon } from "../ui";
import { KeepButton, PlaybackButton } from "../verse/VerseButtons";
import { DeckCardFace } from "./DeckCardFace";
import { SwipeCard, type CardPosition, type SwipeAction } from "./SwipeCard";

interface DeckStackProps {
  topVerse: UnsealedVerse;
  nextVerse: UnsealedVerse | undefined;
  /** The card that was swiped last. It stays mounted so that it can fly off. */
  lastSwipe: { verse: UnsealedVerse; action: SwipeAction } | undefined;
  onSwipe(action: SwipeAction): void;
}

export function DeckStack({ topVerse, nextVerse, lastSwipe, onSwipe }: DeckStackProps): ReactNode {
  function renderCard(verse: UnsealedVerse, position: CardPosition): ReactNode {
    return (
      <SwipeCard key={verse.verseId} position={position} onSwipe={onSwipe}>
        <DeckCardFace unsealedVerse={verse} isTop={position === "top"} />
      </SwipeCard>
    );
  }

  return (
    <>
      <View style={styles.stack}>
        {[
          nextVerse && renderCard(nextVerse, "next"),
          renderCard(topVerse, "top"),
          lastSwipe && renderCard(lastSwipe.verse, lastSwipe.action),
        ]}
      </View>
      <RoundButtonRow>
        <RoundButton icon={XIcon} label="Skip" onPress={() => onSwipe("skip")} />
        <PlaybackButton verse={topVerse} idleLabel="Listen" />
        <KeepButton verseId={topVerse.verseId} onPress={() => onSwipe("keep")} />
      </RoundButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, minHeight: 280, marginBottom: spacing.xs },
});
