import { formatTimestamp } from "../dates/localDate";
import type { DayRecord } from "../days/dayRecord";
import { getUnsealedVerses, isSameMilestone, type UnsealedVerse } from "../days/milestones";
import { closeWalkSession, type WalkSession } from "./walkSession";

const INACTIVITY_TIMEOUT_MS = 30 * 60 * 1000;
/** A paused walk suppresses automatic readings, so a forgotten one ends after this long without a step. */
const ABANDONMENT_TIMEOUT_MS = 3 * 60 * 60 * 1000;

export type PauseCause = "user" | "interruption" | "headphonesRemoved" | "inactivity" | "audioFailure";

type RunningPhase =
  | { state: "walking" }
  | { state: "speaking"; verse: UnsealedVerse }
  /** `endsAtDurationMs` is on the walk's duration, which stops during a pause. */
  | { state: "silence"; verse: UnsealedVerse; endsAtDurationMs: number };

/** A transition that leaves the phase unchanged keeps its object identity. With no `Walk`, the state is idle. */
export type WalkPhase =
  RunningPhase | { state: "paused"; cause: PauseCause; suspendedPhase: RunningPhase } | { state: "ended" };

export interface Walk {
  session: WalkSession;
  phase: WalkPhase;
  /** Today's record as of the latest `dayUpdated` event. */
  day: DayRecord;
  lastStepAtMs: number;
}

export type WalkEvent =
  | { type: "dayUpdated"; day: DayRecord }
  | { type: "speechFinished"; silenceMs: number }
  | { type: "silenceElapsed" }
  | { type: "pause"; cause: PauseCause }
  | { type: "resume" }
  | { type: "end" };

export function isRunningPhase(phase: WalkPhase): phase is RunningPhase {
  return phase.state !== "paused" && phase.state !== "ended";
}

export function getWalkDurationMs({ session, phase }: Walk, nowMs: number): number {
  if (!isRunningPhase(phase)) return session.durationMs;
  return session.durationMs + Math.max(nowMs - Date.parse(session.checkpointAt), 0);
}

/** Returns 0 unless the walk is in a silence or was paused during one. */
export function getRemainingSilenceMs(walk: Walk, nowMs: number): number {
  const phase = walk.phase.state === "paused" ? walk.phase.suspendedPhase : walk.phase;
  return phase.state === "silence" ? Math.max(phase.endsAtDurationMs - getWalkDurationMs(walk, nowMs), 0) : 0;
}

/** In the walking phase, starts the day's first unsealed verse that this walk has not played. */
function playNextVerse(walk: Walk): Walk {
  if (walk.phase.state !== "walking") return walk;
  const { session } = walk;
  const verse = getUnsealedVerses(walk.day).find(
    (candidate) => !session.playedMilestones.some((played) => isSameMilestone(played, candidate)),
  );
  if (verse === undefined) return walk;

  const playedMilestones = [...session.playedMilestones, { date: verse.date, index: verse.index }];
  return { ...walk, session: { ...session, playedMilestones }, phase: { state: "speaking", verse } };
}

function pauseWalk(walk: Walk, cause: PauseCause): Walk {
  if (!isRunningPhase(walk.phase)) return walk;
  return { ...walk, phase: { state: "paused", cause, suspendedPhase: walk.phase } };
}

function endWalk(walk: Walk): Walk {
  return { ...walk, session: closeWalkSession(walk.session), phase: { state: "ended" } };
}

function applyDayUpdate(walk: Walk, day: DayRecord, nowMs: number): Walk {
  const stepDelta = day.date === walk.day.date ? day.steps - walk.day.steps : 0;
  if (stepDelta > 0 && isRunningPhase(walk.phase)) {
    const session = { ...walk.session, sessionSteps: walk.session.sessionSteps + stepDelta };
    return { ...walk, day, session, lastStepAtMs: nowMs };
  }
  const inactiveMs = nowMs - walk.lastStepAtMs;
  if (inactiveMs >= ABANDONMENT_TIMEOUT_MS) return endWalk(walk);
  return inactiveMs >= INACTIVITY_TIMEOUT_MS ? pauseWalk({ ...walk, day }, "inactivity") : { ...walk, day };
}

function applyEvent(walk: Walk, event: WalkEvent, nowMs: number): Walk {
  const { phase, session } = walk;
  switch (event.type) {
    case "dayUpdated":
      return applyDayUpdate(walk, event.day, nowMs);
    case "speechFinished": {
      if (phase.state !== "speaking") return walk;
      const endsAtDurationMs = session.durationMs + event.silenceMs;
      return { ...walk, phase: { state: "silence", verse: phase.verse, endsAtDurationMs } };
    }
    case "silenceElapsed":
      return phase.state === "silence" ? { ...walk, phase: { state: "walking" } } : walk;
    case "pause":
      return pauseWalk(walk, event.cause);
    case "resume":
      return phase.state === "paused" ? { ...walk, phase: phase.suspendedPhase, lastStepAtMs: nowMs } : walk;
    case "end":
      return endWalk(walk);
  }
}

export function startWalk(id: string, day: DayRecord, nowMs: number): Walk {
  const startedAt = formatTimestamp(nowMs);
  const session: WalkSession = {
    id,
    date: day.date,
    startedAt,
    endedAt: null,
    checkpointAt: startedAt,
    durationMs: 0,
    startSteps: day.steps,
    sessionSteps: 0,
    playedMilestones: [],
    keptVerseId: null,
  };
  return playNextVerse({ session, phase: { state: "walking" }, day, lastStepAtMs: nowMs });
}

/** An event that does not apply to the current phase only moves the checkpoint. */
export function transitionWalk(walk: Walk, event: WalkEvent, nowMs: number): Walk {
  if (walk.phase.state === "ended") return walk;
  const session = { ...walk.session, durationMs: getWalkDurationMs(walk, nowMs), checkpointAt: formatTimestamp(nowMs) };
  return playNextVerse(applyEvent({ ...walk, session }, event, nowMs));
}
