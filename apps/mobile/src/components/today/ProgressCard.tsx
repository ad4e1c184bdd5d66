import { getGoalProgress, type DayRecord, type Milestone } from "@lampway/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatCount, formatNumber } from "../../formatting/numbers";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useShowToast } from "../../hooks/useShowToast";
import { useMilestones, useNextMilestone, useProgressPalette, useToday } from "../../hooks/useToday";
import { getVersePath } from "../../navigation";
import { useRuntime } from "../../providers/RuntimeProvider";
import { selectToday } from "../../stores/daySelectors";
import { FIXED_SHAPE_MAX_FONT_SCALE, spacing } from "../../theme";
import { Landscape } from "../artwork/Landscape";
import { QuarterRing } from "../artwork/QuarterRing";
import { SealRow } from "../artwork/SealRow";
import { Text } from "../ui";
import { GoalSparkles } from "./GoalSparkles";

function getProgressCaption(today: DayRecord, nextMilestone: Milestone | undefined): string {
  if (today.goalMet) return "Goal reached";
  if (nextMilestone === undefined) return `${formatNumber(today.goalSteps - today.steps)} to your goal`;
  const remainingSteps = Math.max(nextMilestone.thresholdSteps - today.steps, 0);
  return `${formatNumber(remainingSteps)} to ${nextMilestone.index === 1 ? "first" : "next"} verse`;
}

function StepRing(): ReactNode {
  const today = useToday((day) => day);
  const nextMilestone = useNextMilestone();
  const { isShort } = useScreenSize();

  return (
    <View accessible style={styles.ring}>
      <QuarterRing
        isAnimated
        progress={getGoalProgress(today)}
        size={isShort ? 196 : 216}
        strokeWidth={isShort ? 12 : 14}
      >
        <Text testID="step-count" variant="count">
          {formatNumber(today.steps)}
        </Text>
        <Text variant="small" color="textSecondary" maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
          of {formatCount(today.goalSteps, "step")}
        </Text>
        <Text variant="smallStrong" color="accentText" maxFontSizeMultiplier={1} style={styles.caption}>
          {getProgressCaption(today, nextMilestone)}
        </Text>
      </QuarterRing>
      {today.goalMet && <GoalSparkles />}
    </View>
  );
}

function TodaySeals(): ReactNode {
  const { stores } = useRuntime();
  const milestones = useMilestones();
  const unheardIndexes = useToday((today) =>
    today.milestones.filter((record) => record.unsealedAt !== null && !record.spoken).map((record) => record.index),
  );
  const showToast = useShowToast();
  const { isShort } = useScreenSize();

  function openMilestone(milestone: Milestone): void {
    if (milestone.state === "unsealed") return router.navigate(getVersePath(milestone));
    if (milestone.state === "locked") return router.navigate("/upgrade");
    // Read on demand, so that a step reading does not re-render the seals.
    const remainingSteps = milestone.thresholdSteps - (selectToday(stores.days.getState())?.steps ?? 0);
    showToast(
      remainingSteps > 0
        ? `${formatCount(remainingSteps, "more step")} to open this seal.`
        : "This seal opens once steps are available again.",
    );
  }

  return (
    <SealRow
      milestones={milestones}
      unheardIndexes={unheardIndexes}
      sealSize={isShort ? 44 : 54}
      onPress={openMilestone}
    />
  );
}

export function ProgressCard(): ReactNode {
  const palette = useProgressPalette();
  const { isShort } = useScreenSize();
  return (
    <Landscape
      palette={palette}
      scale={isShort ? 0.5 : 0.85}
      sunRadius={0}
      skyClearance={16}
      groundClearance={42}
      footer={<TodaySeals />}
    >
      <StepRing />
    </Landscape>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: "center", marginTop: spacing.gutter },
  caption: { marginTop: 6 },
});
