import { getPaletteMood, getThresholdSteps, type UnsealedVerse } from "@lampway/core";
import type { ReactNode } from "react";

import { SEAL_LABELS } from "../../formatting/labels";
import { formatCount } from "../../formatting/numbers";
import { useBackButton } from "../../hooks/useBackButton";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useVerseLibrary } from "../../hooks/useVerses";
import { useRuntime } from "../../providers/RuntimeProvider";
import { selectIsWalkRunning } from "../../stores/storeQueries";
import { LandscapeScreen } from "../artwork/LandscapeScreen";
import { NavigationBar, RoundButtonRow } from "../ui";
import { UnsealAnimation } from "./UnsealAnimation";
import { KeepButton, PlaybackButton, ShareButton } from "./VerseButtons";

interface VerseRevealProps {
  unsealedVerse: UnsealedVerse;
  goalSteps: number;
  isSpoken: boolean;
}

export function VerseReveal({ unsealedVerse, goalSteps, isSpoken }: VerseRevealProps): ReactNode {
  const { kept, playback, stores } = useRuntime();
  const closeScreen = useCloseScreen();
  const { index, mood, verseId } = unsealedVerse;
  const verse = useVerseLibrary().getVerse(verseId);
  const title = `${SEAL_LABELS[index]} · ${formatCount(getThresholdSteps(goalSteps, index), "step")}`;

  function closeReveal(): void {
    // A running walk owns the queue, and its readings go on across screens.
    if (!selectIsWalkRunning(stores.walks.getState())) playback.stopPlayback();
    closeScreen();
  }
  useBackButton(closeReveal);

  return (
    <LandscapeScreen
      palette={getPaletteMood(verse, mood)}
      groundClearance={84}
      header={<NavigationBar action="close" title={title} onPress={closeReveal} />}
      footer={
        <RoundButtonRow>
          <PlaybackButton verse={unsealedVerse} idleLabel={isSpoken ? "Replay" : "Play"} />
          <KeepButton verseId={verseId} onPress={() => void kept.keepVerse(unsealedVerse, "reveal")} />
          <ShareButton verseId={verseId} />
        </RoundButtonRow>
      }
    >
      <UnsealAnimation key={verseId} verse={verse} />
    </LandscapeScreen>
  );
}
