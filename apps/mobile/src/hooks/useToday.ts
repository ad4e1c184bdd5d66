import {
  getGoalProgress,
  getMilestones,
  shiftDate,
  type DayRecord,
  type LocalDate,
  type Milestone,
  type Mood,
} from "@lampway/core";

import { selectDay, selectToday } from "../stores/daySelectors";
import { getMilestoneTier, selectIsWalkRunning } from "../stores/storeQueries";
import { getProgressPaletteName, type PaletteName } from "../theme";
import { useAppStore } from "./useAppStore";

export function useIsOnboarded(): boolean {
  return useAppStore("days", (state) => selectToday(state) !== null);
}

/** For the screens after Onboarding, which are mounted only while today's record exists. */
export function useToday<Selected>(selector: (today: DayRecord) => Selected): Selected {
  return useAppStore("days", (state) => {
    const today = selectToday(state);
    if (today === null) throw new Error(`No day record exists for todayDate ${state.todayDate}`);
    return selector(today);
  });
}

export function useTodayDate(): LocalDate {
  return useAppStore("days", (state) => state.todayDate);
}

export function useYesterdayMood(): Mood | null {
  return useAppStore("days", (state) => selectDay(state, shiftDate(state.todayDate, -1))?.mood ?? null);
}

export function useMilestones(): Milestone[] {
  const day = useToday(({ date, goalSteps, milestones }) => ({ date, goalSteps, milestones }));
  const tier = useAppStore("entitlement", (state) => state.tier);
  const isWalkRunning = useAppStore("walks", selectIsWalkRunning);
  return getMilestones(day, getMilestoneTier(tier, isWalkRunning));
}

export function useNextMilestone(): Milestone | undefined {
  return useMilestones().find((milestone) => milestone.state === "sealed");
}

export function useProgressPalette(): PaletteName {
  return useToday((today) => getProgressPaletteName(getGoalProgress(today)));
}
