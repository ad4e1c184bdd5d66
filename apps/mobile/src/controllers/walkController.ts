import {
  getRemainingSilenceMs,
  isRunningPhase,
  startWalk,
  transitionWalk,
  upsertRecord,
  type PauseCause,
  type UnsealedVerse,
  type Walk,
  type WalkEvent,
  type WalkSession,
} from "@lampway/core";

import { canCountSteps } from "../services/stepSource";
import { selectToday } from "../stores/daySelectors";
import { shareConcurrentCalls } from "./async/singleFlight";
import type { ControllerContext } from "./context";
import type { PersistenceController } from "./persistenceController";
import type { AudioController } from "./playback/audioController";
import type { PlaybackController } from "./playback/playbackController";
import type { StepController } from "./steps/stepController";
import type { TodayController } from "./todayController";

type WalkStartResult = "started" | "needsPlus" | "needsSteps";

export interface WalkController {
  /** Resolves to "started" too when a walk is already in progress. */
  beginWalk(): Promise<WalkStartResult>;
  pauseWalk(cause: PauseCause): void;
  resumeWalk(): Promise<void>;
  /** Returns the ended session, or null when no walk was in progress. */
  endWalk(): WalkSession | null;
}

interface Dependencies {
  audio: AudioController;
  persistence: PersistenceController;
  playback: PlaybackController;
  steps: StepController;
  today: TodayController;
}

type CancelEffect = () => void;

/** Drives the core walk state machine, and runs the audio and timers that each of its phases needs. */
export function createWalkController(
  { services, stores }: ControllerContext,
  { audio, persistence, playback, steps, today }: Dependencies,
): WalkController {
  const { clock } = services;
  let cancelPhaseEffect: CancelEffect | null = null;
  let isResumeRequested = false;

  function speakVerse(verse: UnsealedVerse): CancelEffect {
    let isCancelled = false;
    void playback.enqueueVerse(verse, "walk").then(() => {
      if (isCancelled) return;
      dispatchEvent({ type: "speechFinished", silenceMs: stores.settings.getState().silenceSec * 1000 });
    });
    return () => {
      isCancelled = true;
    };
  }

  function startPhaseEffect(walk: Walk): CancelEffect | null {
    switch (walk.phase.state) {
      case "speaking":
        audio.retainAudio("walk");
        return speakVerse(walk.phase.verse);
      case "silence":
        audio.retainAudio("walk");
        // Other audio is already ducked, unless this silence continues after a pause.
        audio.duckOtherAudio("walk").catch((error) => services.logger.logError("duckOtherAudio", error));
        return clock.startTimer(getRemainingSilenceMs(walk, clock.getTimeMs()), () =>
          dispatchEvent({ type: "silenceElapsed" }),
        );
      case "walking":
        audio.releaseAudio("walk");
        return null;
      case "paused":
      case "ended":
        playback.stopPlayback();
        playback.dismissUnheard();
        audio.releaseAudio("walk");
        audio.stopBackgroundSession();
        return null;
    }
  }

  function startBackgroundSession(): void {
    audio.startBackgroundSession().catch((error) => {
      services.logger.logError("startBackgroundSession", error);
      dispatchEvent({ type: "pause", cause: "audioFailure" });
    });
  }

  function applyWalk(walk: Walk): void {
    const { activeWalk: previousWalk, walksByMonth } = stores.walks.getState();
    stores.walks.setState({
      activeWalk: walk.phase.state === "ended" ? null : walk,
      walksByMonth: upsertRecord(walksByMonth, walk.session, "id"),
    });
    if (walk.phase === previousWalk?.phase) return persistence.scheduleSave();

    void persistence.saveNow();
    const wasRunning = previousWalk !== null && isRunningPhase(previousWalk.phase);
    if (isRunningPhase(walk.phase) && !wasRunning) {
      playback.stopPlayback();
      startBackgroundSession();
    }
    cancelPhaseEffect?.();
    cancelPhaseEffect = startPhaseEffect(walk);
  }

  function dispatchEvent(event: WalkEvent): Walk | null {
    const { activeWalk } = stores.walks.getState();
    if (activeWalk === null) return null;
    const walk = transitionWalk(activeWalk, event, clock.getTimeMs());
    applyWalk(walk);
    return walk;
  }

  async function beginWalk(): Promise<WalkStartResult> {
    await today.updateToday();
    if (stores.walks.getState().activeWalk !== null) return "started";
    if (stores.entitlement.getState().tier === "free") return "needsPlus";
    // Steps that history reports late were taken before the walk, and must not count toward it.
    await steps.refreshTodaySteps();
    const day = selectToday(stores.days.getState());
    if (day === null || !canCountSteps(stores.status.getState().stepSourceStatus)) return "needsSteps";
    applyWalk(startWalk(services.random.createUuid(), day, clock.getTimeMs()));
    return "started";
  }

  function pauseWalk(cause: PauseCause): void {
    isResumeRequested = false;
    dispatchEvent({ type: "pause", cause });
  }

  async function resumeWalk(): Promise<void> {
    isResumeRequested = true;
    await steps.refreshTodaySteps();
    if (isResumeRequested) dispatchEvent({ type: "resume" });
  }

  today.addCommitListener((commit) => dispatchEvent({ type: "dayUpdated", day: commit.today }));

  return {
    beginWalk: shareConcurrentCalls(beginWalk),
    pauseWalk,
    resumeWalk: shareConcurrentCalls(resumeWalk),
    endWalk: () => dispatchEvent({ type: "end" })?.session ?? null,
  };
}
