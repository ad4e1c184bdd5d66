import { createAudioPlayer, type AudioPlayer } from "expo-audio";

interface SoundPlayer {
  play(): void;
  pause(): void;
  /** Stops the sound and frees the native player. The next `play` starts from the beginning. */
  release(): void;
}

/**
 * Holds a native player only while its sound is in use. On iOS, expo-audio resumes an idle player when a call ends.
 * On Android, an idle player's media session takes the headset's buttons from the user's music app.
 */
export function createSoundPlayer(assetId: number, { isLooping }: { isLooping: boolean }): SoundPlayer {
  let player: AudioPlayer | null = null;

  function releasePlayer(): void {
    player?.pause();
    // `remove` only unregisters the player from expo-audio; `release` frees it.
    player?.remove();
    player?.release();
    player = null;
  }

  function loadPlayer(): AudioPlayer {
    // By default, expo-audio deactivates the iOS session when a sound pauses or ends, which would cut off speech.
    const loadedPlayer = createAudioPlayer(assetId, { keepAudioSessionActive: true });
    loadedPlayer.loop = isLooping;
    loadedPlayer.addListener("playbackStatusUpdate", ({ didJustFinish }) => {
      if (didJustFinish && loadedPlayer === player) releasePlayer();
    });
    return loadedPlayer;
  }

  return {
    play() {
      player ??= loadPlayer();
      player.play();
    },
    pause: () => player?.pause(),
    release: releasePlayer,
  };
}
