import { shiftDate, type LocalDate } from "../dates/localDate";
import { hasUnsealedMilestone, type DayRecord } from "./dayRecord";

const MIN_GOAL_STEPS = 1_000;
const MAX_GOAL_STEPS = 50_000;
export const GOAL_INCREMENT = 500;
export const DEFAULT_GOAL_STEPS = 10_000;

export interface GoalSchedule {
  goalSteps: number;
  /** Replaced goals, oldest first, so that a day counted late is scored by the goal of its own date. */
  previousGoals: readonly { lastDate: LocalDate; goalSteps: number }[];
}

export function isValidGoal(goalSteps: number): boolean {
  return goalSteps >= MIN_GOAL_STEPS && goalSteps <= MAX_GOAL_STEPS && goalSteps % GOAL_INCREMENT === 0;
}

export function getGoalOnDate(schedule: GoalSchedule, date: LocalDate): number {
  return schedule.previousGoals.find((goal) => date <= goal.lastDate)?.goalSteps ?? schedule.goalSteps;
}

/** Returns the first date to which a goal saved now would apply. */
export function getGoalEffectiveDate(today: DayRecord): LocalDate {
  return hasUnsealedMilestone(today) ? shiftDate(today.date, 1) : today.date;
}

export function scheduleGoal(schedule: GoalSchedule, goalSteps: number, effectiveDate: LocalDate): GoalSchedule {
  if (!isValidGoal(goalSteps)) {
    throw new RangeError(
      `goalSteps must be a multiple of ${GOAL_INCREMENT} from ${MIN_GOAL_STEPS} to ${MAX_GOAL_STEPS}, received ${goalSteps}`,
    );
  }
  const lastDate = shiftDate(effectiveDate, -1);
  const earlierGoals = schedule.previousGoals.filter((goal) => goal.lastDate < lastDate);
  return { goalSteps, previousGoals: [...earlierGoals, { lastDate, goalSteps: getGoalOnDate(schedule, lastDate) }] };
}
