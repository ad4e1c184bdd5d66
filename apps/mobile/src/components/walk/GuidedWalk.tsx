import { getPaletteMood, getWalkDurationMs, type WalkPhase } from "@lampway/core";
import { useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatTimer } from "../../formatting/numbers";
import { useAppStore } from "../../hooks/useAppStore";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useMilestones, useProgressPalette } from "../../hooks/useToday";
import { useVerseLibrary } from "../../hooks/useVerses";
import { useWalkSeconds } from "../../hooks/useWalkSeconds";
import { useRuntime } from "../../providers/RuntimeProvider";
import { spacing } from "../../theme";
import { LandscapeScreen } from "../artwork/LandscapeScreen";
import { SealRow } from "../artwork/SealRow";
import { Button, NavigationBar, PauseIcon, PlayIcon, RoundButton, RoundButtonRow, Sheet, SquareIcon } from "../ui";
import { WalkRing } from "./WalkRing";
import { WalkVerse } from "./WalkVerse";

function useKeepScreenAwake(isWalkRunning: boolean): void {
  const { keepAwake } = useRuntime().services;
  const shouldStayAwake = useAppStore("status", (state) => state.isInForeground) && isWalkRunning;
  useFocusEffect(
    useCallback(() => (shouldStayAwake ? keepAwake.keepScreenAwake() : undefined), [shouldStayAwake, keepAwake]),
  );
}

function WalkNavigationBar(): ReactNode {
  const elapsedSeconds = useWalkSeconds(getWalkDurationMs);
  return (
    <NavigationBar
      action="minimize"
      title={`Guided walk · ${formatTimer(elapsedSeconds)}`}
      onPress={useCloseScreen()}
    />
  );
}

function WalkSeals(): ReactNode {
  return (
    <View style={styles.seals}>
      <SealRow milestones={useMilestones()} sealSize={40} />
    </View>
  );
}

export function GuidedWalk({ phase, onEnd }: { phase: WalkPhase; onEnd(): void }): ReactNode {
  const { walk } = useRuntime();
  const library = useVerseLibrary();
  const progressPalette = useProgressPalette();
  const { isShort } = useScreenSize();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const isPaused = phase.state === "paused";
  useKeepScreenAwake(!isPaused);

  const unsealedVerse = phase.state === "speaking" || phase.state === "silence" ? phase.verse : null;
  const verse = unsealedVerse && library.getVerse(unsealedVerse.verseId);

  const controls = (
    <>
      {!verse && !isShort && <WalkSeals />}
      <RoundButtonRow>
        <RoundButton
          isPrimary
          icon={isPaused ? PlayIcon : PauseIcon}
          label={isPaused ? "Resume" : "Pause"}
          onPress={isPaused ? walk.resumeWalk : () => walk.pauseWalk("user")}
        />
        <RoundButton icon={SquareIcon} label="End" onPress={() => setIsConfirmingEnd(true)} />
      </RoundButtonRow>
    </>
  );

  return (
    <>
      <View aria-hidden={isConfirmingEnd} style={styles.screen}>
        <LandscapeScreen
          palette={verse ? getPaletteMood(verse, unsealedVerse.mood) : progressPalette}
          groundClearance={56}
          header={<WalkNavigationBar />}
          footer={controls}
        >
          {verse ? (
            <WalkVerse verse={verse} isSilent={phase.state === "silence"} />
          ) : (
            <WalkRing pauseCause={isPaused ? phase.cause : null} />
          )}
        </LandscapeScreen>
      </View>
      {isConfirmingEnd && (
        <Sheet
          title="End this walk?"
          subtitle="Your steps and verses are saved."
          onClose={() => setIsConfirmingEnd(false)}
        >
          <Button label="End walk" onPress={onEnd} />
          <Button label="Keep walking" variant="secondary" onPress={() => setIsConfirmingEnd(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  seals: { marginHorizontal: spacing.sm, marginBottom: -spacing.sm },
});
