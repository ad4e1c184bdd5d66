import { formatReference, getPaletteMood, type KeepSource, type KeptVerse } from "@lampway/core";
import type { ReactNode } from "react";

import { formatRelativeDate } from "../../formatting/dates";
import { appendMood } from "../../formatting/labels";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useShowToast } from "../../hooks/useShowToast";
import { useTodayDate } from "../../hooks/useToday";
import { useVerseLibrary } from "../../hooks/useVerses";
import { useRuntime } from "../../providers/RuntimeProvider";
import { LandscapeScreen } from "../artwork/LandscapeScreen";
import { NavigationBar, RoundButton, RoundButtonRow, Text, TrashIcon } from "../ui";
import { PlaybackButton, ShareButton } from "../verse/VerseButtons";
import { VerseDisplay } from "../verse/VerseDisplay";

const SOURCE_LABELS: Record<KeepSource, string> = {
  reveal: "Kept from its seal",
  deck: "Kept from the deck",
  walk: "Kept from a guided walk",
};

export function KeptDetail({ keptVerse }: { keptVerse: KeptVerse }): ReactNode {
  const { kept } = useRuntime();
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const todayDate = useTodayDate();
  const { verseId, date, mood, source } = keptVerse;
  const verse = useVerseLibrary().getVerse(verseId);

  function removeVerse(): void {
    closeScreen();
    void kept.removeKeptVerse(keptVerse);
    showToast(`${formatReference(verse)} removed`, { label: "Undo", onPress: () => kept.restoreKeptVerse(keptVerse) });
  }

  return (
    <LandscapeScreen
      palette={getPaletteMood(verse, mood)}
      header={
        <NavigationBar
          action="close"
          title={appendMood(formatRelativeDate(date, todayDate), mood)}
          onPress={closeScreen}
        />
      }
      footer={
        <>
          <Text variant="small" color="textSecondary" align="center">
            {SOURCE_LABELS[source]}
          </Text>
          <RoundButtonRow>
            <PlaybackButton verse={keptVerse} idleLabel="Listen" />
            <ShareButton verseId={verseId} isPrimary />
            <RoundButton icon={TrashIcon} label="Remove" onPress={removeVerse} />
          </RoundButtonRow>
        </>
      }
    >
      <VerseDisplay verse={verse} />
    </LandscapeScreen>
  );
}
