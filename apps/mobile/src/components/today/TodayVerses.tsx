import { formatReference, getUnsealedVerses, selectVerseForNow, type UnsealedVerse } from "@lampway/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useNextMilestone, useToday } from "../../hooks/useToday";
import { useVersePlayback } from "../../hooks/useVersePlayback";
import { useKeptVerses, useUnsealedVerses, useVerseLibrary } from "../../hooks/useVerses";
import { getVersePath } from "../../navigation";
import { sizes, spacing } from "../../theme";
import { Card, HeartIcon, Icon, IconButton, PlayIcon, SpringPressable, SquareIcon, Text } from "../ui";
import { VerseQuote } from "../verse/VerseQuote";

function VerseCard({ verse, isForNow }: { verse: UnsealedVerse; isForNow: boolean }): ReactNode {
  const { isPlaying, togglePlayback } = useVersePlayback(verse);
  const reference = formatReference(useVerseLibrary().getVerse(verse.verseId));

  return (
    <Card style={styles.card}>
      {isForNow && (
        <View style={styles.row}>
          <Icon glyph={HeartIcon} color="accentText" size={sizes.smallIcon} />
          <Text variant="smallStrong" role="heading" style={styles.text}>
            A verse for now
          </Text>
        </View>
      )}
      <View style={styles.row}>
        <SpringPressable onPress={() => router.navigate(getVersePath(verse))} style={styles.text}>
          <VerseQuote verseId={verse.verseId} numberOfLines={isForNow ? undefined : 4} />
        </SpringPressable>
        <IconButton
          isFilled
          icon={isPlaying ? SquareIcon : PlayIcon}
          label={isPlaying ? "Stop reading" : `Listen to ${reference}`}
          onPress={togglePlayback}
        />
      </View>
    </Card>
  );
}

function getHint(hasMood: boolean, hasSealedVerse: boolean): string {
  if (!hasMood) return "Say how you feel, and today’s verses will be chosen to suit.";
  if (hasSealedVerse) return "Your verses are chosen. Each is read aloud as its seal opens.";
  return "None of your verses fits this mood yet. Check in before tomorrow’s walk, and the next ones will.";
}

function HintCard({ hasMood }: { hasMood: boolean }): ReactNode {
  const hasSealedVerse = useNextMilestone() !== undefined;
  return (
    <Card style={styles.hintCard}>
      <Text variant="label" color="accentText">
        Along today’s way
      </Text>
      <Text color="textSecondary">{getHint(hasMood, hasSealedVerse)}</Text>
    </Card>
  );
}

/** Today's latest verse and, after a check-in, an already unsealed one for the mood. */
export function TodayVerses(): ReactNode {
  const today = useToday(({ date, mood, milestones }) => ({ date, mood, milestones }));
  const verseForNow = selectVerseForNow(today, {
    unsealedVerses: useUnsealedVerses(),
    keptVerseIds: new Set(useKeptVerses().map((keptVerse) => keptVerse.verseId)),
    library: useVerseLibrary(),
  });
  const latestVerse = getUnsealedVerses(today).at(-1);
  const hasMood = today.mood !== null;

  return (
    <>
      {!verseForNow && (hasMood || !latestVerse) && <HintCard hasMood={hasMood} />}
      {verseForNow && <VerseCard verse={verseForNow} isForNow />}
      {latestVerse && latestVerse.verseId !== verseForNow?.verseId && (
        <VerseCard verse={latestVerse} isForNow={false} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  hintCard: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
});
