import { getYearMonth, isSameMilestone, parseMilestoneKey, type MilestoneKey } from "@lampway/core";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { FailureScreen } from "../../../src/components/shell/FailureScreen";
import { ReturnToToday } from "../../../src/components/shell/ReturnToToday";
import { VerseReveal } from "../../../src/components/verse/VerseReveal";
import { useAppStore } from "../../../src/hooks/useAppStore";
import { useLoadedMonth } from "../../../src/hooks/useLoadedMonth";
import { useMilestones } from "../../../src/hooks/useToday";
import { selectDay, selectUnsealedVerse } from "../../../src/stores/daySelectors";

function MilestoneScreen({ milestone }: { milestone: MilestoneKey }): ReactNode {
  const { status, retryLoad } = useLoadedMonth(getYearMonth(milestone.date));
  const verse = useAppStore("days", (state) => selectUnsealedVerse(state, milestone));
  const details = useAppStore("days", (state) => {
    const day = selectDay(state, milestone.date);
    return day && { goalSteps: day.goalSteps, isSpoken: day.milestones[milestone.index - 1]?.spoken === true };
  });
  const isLocked = useMilestones().some((other) => isSameMilestone(other, milestone) && other.state === "locked");

  if (status === "loading") return null;
  if (status === "failed") return <FailureScreen cause="readFailed" onRetry={retryLoad} />;
  if (verse && details) return <VerseReveal unsealedVerse={verse} {...details} />;
  return isLocked ? <Redirect href="/upgrade" /> : <ReturnToToday />;
}

export default function VerseRoute(): ReactNode {
  const milestone = parseMilestoneKey(useLocalSearchParams<{ date: string; index: string }>());
  return milestone ? <MilestoneScreen milestone={milestone} /> : <ReturnToToday />;
}
