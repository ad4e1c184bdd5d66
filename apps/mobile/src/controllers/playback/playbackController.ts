import { formatSpeech, isSameMilestone, markSpoken, type UnsealedVerse } from "@lampway/core";

import type { PlaybackTrigger } from "../../services/audioSession";
import type { Voice } from "../../services/speechEngine";
import { selectDay } from "../../stores/daySelectors";
import { putDay } from "../../stores/dayStore";
import { getCurrentLibrary } from "../../stores/storeQueries";
import { createSerialQueue } from "../async/serialQueue";
import { rejectOnTimeout } from "../async/timeout";
import type { ControllerContext } from "../context";
import type { PersistenceController } from "../persistenceController";
import type { AudioController } from "./audioController";
import { playReading, type ReadingOutcome } from "./playReading";

const SAMPLE_TEXT = "This is how your verses will sound as you walk.";
const VOICE_LIST_TIMEOUT_MS = 5_000;

interface QueueEntry {
  /** Null for the voice sample. */
  verse: UnsealedVerse | null;
  trigger: PlaybackTrigger;
  abortController: AbortController;
}

/** The one playback queue. A reading starts only after the previous one is silent. */
export interface PlaybackController {
  enqueueVerse(verse: UnsealedVerse, trigger: PlaybackTrigger): Promise<ReadingOutcome>;
  /** Reads `verse` automatically before the other automatic readings, unless it is already being read. */
  prioritizeVerse(verse: UnsealedVerse): void;
  /** Replaces whatever is playing or queued. */
  playVerse(verse: UnsealedVerse): Promise<ReadingOutcome>;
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

  function recordSpoken({ date, index }: UnsealedVerse): void {
    const day = selectDay(stores.days.getState(), date);
    const updatedDay = day && markSpoken(day, index);
    if (updatedDay === null || updatedDay === day) return;
    putDay(stores.days, updatedDay);
    void persistence.saveNow();
  }

  function listAutomaticEntries(): QueueEntry[] {
    return [...entries].filter((entry) => entry.trigger === "automatic" && !entry.abortController.signal.aborted);
  }

  function recordOutcome(verse: UnsealedVerse, outcome: ReadingOutcome): void {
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
    if (verse !== null && trigger === "automatic") {
      stores.navigation.setState({ request: { screen: "verse", milestone: verse } });
    }

    const { voiceId, speechRate } = stores.settings.getState();
    const text = verse === null ? SAMPLE_TEXT : formatSpeech(getCurrentLibrary(stores).getVerse(verse.verseId));
    const outcome = await playReading(services, audio, { text, voiceId, rate: speechRate, trigger }, signal);
    if (signal.aborted) return "stopped";
    if (verse !== null) recordOutcome(verse, outcome);
    return outcome;
  }

  function removeEntry(entry: QueueEntry): void {
    entries.delete(entry);
    if (entries.size > 0) return;
    stores.playback.setState({ activeVerse: null });
    audio.releaseAudio("playback");
  }

  function enqueueEntry(verse: UnsealedVerse | null, trigger: PlaybackTrigger): Promise<ReadingOutcome> {
    const entry = { verse, trigger, abortController: new AbortController() };
    entries.add(entry);
    audio.retainAudio("playback");
    return enqueueTask(() => playEntry(entry).finally(() => removeEntry(entry)));
  }

  function stopPlayback(): void {
    entries.forEach((entry) => entry.abortController.abort());
    stores.playback.setState({ activeVerse: null });
  }

  function replaceQueue(verse: UnsealedVerse | null): Promise<ReadingOutcome> {
    stopPlayback();
    return enqueueEntry(verse, "tap");
  }

  function prioritizeVerse(verse: UnsealedVerse): void {
    const isThisVerse = (other: UnsealedVerse | null): boolean => other !== null && isSameMilestone(other, verse);
    if (isThisVerse(stores.playback.getState().activeVerse)) return;
    const otherEntries = listAutomaticEntries().filter((entry) => !isThisVerse(entry.verse));
    stopPlayback();
    void enqueueEntry(verse, "automatic");
    otherEntries.forEach((entry) => void enqueueEntry(entry.verse, "automatic"));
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
    enqueueVerse: enqueueEntry,
    prioritizeVerse,
    playVerse: replaceQueue,
    playSample: () => replaceQueue(null),
    stopPlayback,
    dismissUnheard: () => stores.playback.setState({ unheard: null }),
    listVoices,
  };
}
