import { getGoalProgress, type PauseCause } from "@lampway/core";
import { use, type ReactNode } from "react";
import { View } from "react-native";

import { formatNumber } from "../../formatting/numbers";
import { useAppStore } from "../../hooks/useAppStore";
import { useNextMilestone, useToday } from "../../hooks/useToday";
import { canCountSteps } from "../../services/stepSource";
import { FIXED_SHAPE_MAX_FONT_SCALE } from "../../theme";
import { QuarterRing } from "../artwork/QuarterRing";
import { SkySizeContext } from "../artwork/SkyScrollView";
import { Text } from "../ui";

const MIN_RING_DIAMETER = 180;
const MAX_RING_DIAMETER = 280;
const CAPTION_HEIGHT = 88;
const MAX_FOUR_DIGIT_COUNT = 9_999;

const PAUSE_MESSAGES: Record<PauseCause, string> = {
  user: "Resume whenever you’re ready.",
  interruption: "A call or other audio interrupted the walk.",
  headphonesRemoved: "Your headphones were disconnected.",
  inactivity: "You’ve been resting for a while.",
  audioFailure: "The sound couldn’t start. Resume to try again.",
};

export function WalkRing({ pauseCause }: { pauseCause: PauseCause | null }): ReactNode {
  const today = useToday((day) => day);
  const sessionSteps = useAppStore("walks", (state) => state.activeWalk?.session.sessionSteps ?? 0);
  const isCounting = useAppStore("status", (state) => canCountSteps(state.stepSourceStatus));
  const nextMilestone = useNextMilestone();
  const size = Math.min(Math.max(use(SkySizeContext).height - CAPTION_HEIGHT, MIN_RING_DIAMETER), MAX_RING_DIAMETER);
  const countFontSize = size * (sessionSteps > MAX_FOUR_DIGIT_COUNT ? 0.2 : 0.243);
  const nextVerseLabel = nextMilestone
    ? `Next verse at ${formatNumber(nextMilestone.thresholdSteps)}`
    : "All four verses heard";
  const progressLabel = isCounting
    ? `${formatNumber(today.steps)} of ${formatNumber(today.goalSteps)} today`
    : "Steps unavailable — enable in Settings";

  return (
    <>
      <View accessible>
        <QuarterRing isAnimated progress={getGoalProgress(today)} size={size} strokeWidth={size / 20}>
          <Text
            testID="session-steps"
            variant="count"
            style={{ fontSize: countFontSize, lineHeight: countFontSize * 1.1 }}
          >
            {formatNumber(sessionSteps)}
          </Text>
          <Text color="textSecondary" maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
            steps this walk
          </Text>
        </QuarterRing>
      </View>
      <View accessible>
        <Text variant="heading" align="center">
          {pauseCause ? "Paused" : nextVerseLabel}
        </Text>
        <Text color="textSecondary" align="center">
          {pauseCause ? PAUSE_MESSAGES[pauseCause] : progressLabel}
        </Text>
      </View>
    </>
  );
}
