import type { WalkSession } from "@lampway/core";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDateWithWeekday } from "../../formatting/dates";
import { formatWalkDuration, formatNumber } from "../../formatting/numbers";
import { useBackButton } from "../../hooks/useBackButton";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useShowToast } from "../../hooks/useShowToast";
import { useNextMilestone } from "../../hooks/useToday";
import { openShareSheet } from "../../navigation";
import { useRuntime } from "../../providers/RuntimeProvider";
import { selectUnsealedVerse } from "../../stores/daySelectors";
import { spacing } from "../../theme";
import { LandscapeHeader } from "../artwork/LandscapeHeader";
import { Seal } from "../artwork/Seal";
import { Button, CenteredMessage, MetricRow, RadioCard, RadioGroup, ScrollScreen, ShareIcon, Text } from "../ui";
import { VerseQuote } from "../verse/VerseQuote";

function NoVerseHeard(): ReactNode {
  const nextMilestone = useNextMilestone();
  return (
    <CenteredMessage
      artwork={<Seal state="sealed" size={64} />}
      title="Every step counts"
      message={
        nextMilestone
          ? `Your next verse is waiting at ${formatNumber(nextMilestone.thresholdSteps)} steps.`
          : "Today’s verses are waiting for you on Today."
      }
    />
  );
}

export function WalkSummary({ session }: { session: WalkSession }): ReactNode {
  const { kept, stores } = useRuntime();
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  // An unsealed verse never changes, so it needs no subscription.
  const verses = session.playedMilestones.flatMap((key) => selectUnsealedVerse(stores.days.getState(), key) ?? []);
  const selectedVerse = selectedIndex === null ? undefined : verses[selectedIndex];

  function finishSummary(): void {
    if (selectedVerse) {
      void kept.keepWalkVerse(selectedVerse, session);
      showToast("Added to your kept verses.");
    }
    closeScreen();
  }
  useBackButton(finishSummary);

  const buttons = (
    <View style={styles.buttons}>
      {verses.length > 0 && (
        <Button
          label="Share"
          variant="secondary"
          icon={ShareIcon}
          disabled={!selectedVerse}
          onPress={() => selectedVerse && openShareSheet(selectedVerse.verseId)}
        />
      )}
      <Button label="Done" onPress={finishSummary} style={styles.doneButton} />
    </View>
  );

  return (
    <ScrollScreen footer={buttons}>
      <LandscapeHeader overline={formatDateWithWeekday(session.date)} title="Walk complete" />
      <MetricRow
        metrics={[
          { label: "Time", value: formatWalkDuration(session.durationMs) },
          { label: "Steps", value: formatNumber(session.sessionSteps) },
          { label: "Verses", value: formatNumber(verses.length) },
        ]}
      />
      {verses.length === 0 ? (
        <NoVerseHeard />
      ) : (
        <>
          <View style={styles.question}>
            <Text variant="heading" role="heading">
              Which verse meant most?
            </Text>
            <Text variant="small" color="textSecondary">
              Choose one to keep, if you like.
            </Text>
          </View>
          <RadioGroup label="Verse to keep">
            {verses.map(({ verseId }, index) => (
              <RadioCard
                key={index}
                isChecked={index === selectedIndex}
                onPress={() => setSelectedIndex(index === selectedIndex ? null : index)}
              >
                <VerseQuote verseId={verseId} numberOfLines={index === selectedIndex ? undefined : 3} />
              </RadioCard>
            ))}
          </RadioGroup>
        </>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  doneButton: { flexGrow: 1 },
  question: { marginTop: spacing.sm },
});
