import type { LocalDate } from "../dates/localDate";
import type { MilestoneKey } from "../days/milestones";

/** What is stored of a walk. The state of a walk in progress is its `WalkPhase`. */
export interface WalkSession {
  id: string;
  /** The date on which the walk started. */
  date: LocalDate;
  startedAt: string;
  endedAt: string | null;
  /** The time of the latest event. */
  checkpointAt: string;
  /** Time not spent paused, up to `checkpointAt`. */
  durationMs: number;
  startSteps: number;
  sessionSteps: number;
  /** In the order in which their readings started. */
  playedMilestones: readonly MilestoneKey[];
  keptVerseId: string | null;
}

/** Ends at its last checkpoint a walk that has no end, such as one whose process was killed. */
export function closeWalkSession(session: WalkSession): WalkSession {
  return session.endedAt === null ? { ...session, endedAt: session.checkpointAt } : session;
}
