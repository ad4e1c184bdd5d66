import { useRuntime } from "../providers/RuntimeProvider";
import type { PlayableVerse } from "../stores/stores";
import { useAppStore } from "./useAppStore";

interface VersePlayback {
  isPlaying: boolean;
  togglePlayback(): void;
}

export function useVersePlayback(verse: PlayableVerse): VersePlayback {
  const { playback } = useRuntime();
  const isPlaying = useAppStore("playback", (state) => state.activeVerse?.verseId === verse.verseId);
  return { isPlaying, togglePlayback: () => (isPlaying ? playback.stopPlayback() : void playback.playVerse(verse)) };
}
