import type { ReactNode } from "react";

import { useVersePlayback } from "../../hooks/useVersePlayback";
import { useKeptVerse } from "../../hooks/useVerses";
import { openShareSheet } from "../../navigation";
import type { PlayableVerse } from "../../stores/stores";
import {
  BookmarkCheckIcon,
  BookmarkIcon,
  PlayIcon,
  RotateCcwIcon,
  RoundButton,
  ShareIcon,
  SquareIcon,
  VolumeIcon,
} from "../ui";

const PLAYBACK_ICONS = { Listen: VolumeIcon, Play: PlayIcon, Replay: RotateCcwIcon, Stop: SquareIcon };

interface PlaybackButtonProps {
  verse: PlayableVerse;
  idleLabel: "Listen" | "Play" | "Replay";
}

export function PlaybackButton({ verse, idleLabel }: PlaybackButtonProps): ReactNode {
  const { isPlaying, togglePlayback } = useVersePlayback(verse);
  const label = isPlaying ? "Stop" : idleLabel;
  return <RoundButton icon={PLAYBACK_ICONS[label]} label={label} onPress={togglePlayback} />;
}

export function KeepButton({ verseId, onPress }: { verseId: string; onPress(): void }): ReactNode {
  const isKept = useKeptVerse(verseId) !== undefined;
  return (
    <RoundButton
      icon={isKept ? BookmarkCheckIcon : BookmarkIcon}
      label={isKept ? "Kept" : "Keep"}
      aria-label={isKept ? "Already kept" : "Keep"}
      isPrimary={!isKept}
      onPress={onPress}
    />
  );
}

export function ShareButton({ verseId, isPrimary }: { verseId: string; isPrimary?: boolean }): ReactNode {
  return <RoundButton icon={ShareIcon} label="Share" isPrimary={isPrimary} onPress={() => openShareSheet(verseId)} />;
}
