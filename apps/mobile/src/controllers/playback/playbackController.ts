import { formatSpeech, markSpoken, type UnsealedVerse } from "@lampway/core";

import type { Voice } from "../../services/speechEngine";
import { selectDay } from "../../stores/daySelectors";
import { putDay } from "../../stores/dayStore";
import { getCurrentLibrary } from "../../stores/storeQueries";
import type { PlayableVerse } from "../../stores/stores";
import { createSerialQueue } from "../async/serialQueue";
import { rejectOnTimeout } from "../async/timeout";
import type { ControllerContext } from "../context";
import type { PersistenceController } from "../persistenceController";
import type { AudioController } from "./audioController";
import { playReading, type ReadingOutcome } from "./playReading";

const SAMPLE_TEXT = "This is how your verses will sound as you walk.";
const VOICE_LIST_TIMEOUT_MS = 5_000;

/** `verse` is null for the voice sample. */
type ReadingRequest =
  { trigger: "tap"; verse: PlayableVerse | null } | { trigger: "automatic" | "walk"; verse: UnsealedVerse };

type QueueEntry = ReadingRequest & { abortController: AbortController };

/** The one playback queue. A reading starts only after the previous one is silent. */
export interface PlaybackController {
  enqueueVerse(verse: UnsealedVerse, trigger: "automatic" | "walk"): Promise<ReadingOutcome>;
  /** Reads `verse` as a tap does, then the other automatic readings that were playing or queued. */
  prioritizeVerse(verse: UnsealedVerse): void;
  /** Replaces whatever is playing or queued. */
  playVerse(verse: PlayableVerse): Promise<ReadingOutcome>;
  playSample(): Promise<ReadingOutcome>;
  stopPlayback(): void;
  dismissUnheard(): void;
  /** Resolves to an empty list when the engine does not answer. */
  listVoices(): Promise<Voice[]>;
}

export function createPlaybackController(
  { services, stores }: ControllerContext,
  { audio, persistence }: { audio: AudioController; persistence: PersistenceController },
): PlaybackController {
  const enqueueTask = createSerialQueue();
  const entries = new Set<QueueEntry>();

  function recordSpoken({ date, verseId }: PlayableVerse): void {
    const day = selectDay(stores.days.getState(), date);
    const updatedDay = day && markSpoken(day, verseId);
    if (updatedDay === null || updatedDay === day) return;
    putDay(stores.days, updatedDay);
    void persistence.saveNow();
  }

  function listAutomaticEntries(): QueueEntry[] {
    return [...entries].filter((entry) => entry.trigger === "automatic" && !entry.abortController.signal.aborted);
  }

  function recordOutcome(verse: PlayableVerse, outcome: ReadingOutcome): void {
    if (outcome === "completed") recordSpoken(verse);
    if (outcome === "muted" || outcome === "failed") {
      stores.playback.setState({ unheard: { verse, cause: outcome } });
      // They would fail too, and each would replace this verse on screen before it could be read.
      listAutomaticEntries().forEach((entry) => entry.abortController.abort());
    }
  }

  async function playEntry({ verse, trigger, abortController: { signal } }: QueueEntry): Promise<ReadingOutcome> {
    if (signal.aborted) return "stopped";
    stores.playback.setState({ activeVerse: verse, unheard: null });

    // Rendering the screen blocks the JavaScript thread, so it happens during the chime instead of before it.
    function showVerse(): void {
      if (trigger === "automatic") stores.navigation.setState({ request: { screen: "verse", milestone: verse } });
    }

    const { voiceId, speechRate } = stores.settings.getState();
    const text = verse === null ? SAMPLE_TEXT : formatSpeech(getCurrentLibrary(stores).getVerse(verse.verseId));
    const reading = { text, voiceId, rate: speechRate, trigger, onChimeStart: showVerse };
    const outcome = await playReading(services, audio, reading, signal);
    if (signal.aborted) return "stopped";
    if (outcome === "muted" || outcome === "failed") showVerse();
    if (verse !== null) recordOutcome(verse, outcome);
    return outcome;
  }

  function removeEntry(entry: QueueEntry): void {
    entries.delete(entry);
    if (entries.size > 0) return;
    stores.playback.setState({ activeVerse: null });
    audio.releaseAudio("playback");
  }

  function enqueueEntry(request: ReadingRequest): Promise<ReadingOutcome> {
    const entry = { ...request, abortController: new AbortController() };
    entries.add(entry);
    audio.retainAudio("playback");
    return enqueueTask(() => playEntry(entry).finally(() => removeEntry(entry)));
  }

  function stopPlayback(): void {
    entries.forEach((entry) => entry.abortController.abort());
    stores.playback.setState({ activeVerse: null });
  }

  function replaceQueue(verse: PlayableVerse | null): Promise<ReadingOutcome> {
    stopPlayback();
    return enqueueEntry({ trigger: "tap", verse });
  }

  function prioritizeVerse(verse: UnsealedVerse): void {
    const otherEntries = listAutomaticEntries().filter((entry) => entry.verse?.verseId !== verse.verseId);
    void replaceQueue(verse);
    otherEntries.forEach((entry) => void enqueueEntry(entry));
  }

  async function listVoices(): Promise<Voice[]> {
    try {
      return await rejectOnTimeout(services.speechEngine.getVoices(), VOICE_LIST_TIMEOUT_MS, services.clock);
    } catch (error) {
      services.logger.logError("speechEngine.getVoices", error);
      return [];
    }
  }

  return {
    enqueueVerse: (verse, trigger) => enqueueEntry({ trigger, verse }),
    prioritizeVerse,
    playVerse: replaceQueue,
    playSample: () => replaceQueue(null),
    stopPlayback,
    dismissUnheard: () => stores.playback.setState({ unheard: null }),
    listVoices,
  };
}
