import { getThresholdSteps, GOAL_INCREMENT, isMilestoneLocked, isValidGoal, MILESTONE_INDEXES } from "@lampway/core";
import type { ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { formatCount, formatNumber } from "../../formatting/numbers";
import { useAppStore } from "../../hooks/useAppStore";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useRuntime } from "../../providers/RuntimeProvider";
import { radii, spacing } from "../../theme";
import { Landscape } from "../artwork/Landscape";
import { SealRow } from "../artwork/SealRow";
import { Card, MinusIcon, PlusIcon, PressableCard, Text } from "../ui";
import { StepperButton } from "./StepperButton";

const PRESET_GOALS = [3_000, 5_000, 8_000, 10_000];

function SealPreview({ goalSteps }: { goalSteps: number }): ReactNode {
  const tier = useAppStore("entitlement", (state) => state.tier);
  const { isShort } = useScreenSize();
  const milestones = MILESTONE_INDEXES.map((index) => ({
    index,
    thresholdSteps: getThresholdSteps(goalSteps, index),
    state: isMilestoneLocked(index, tier) ? ("locked" as const) : ("sealed" as const),
  }));

  return (
    <Landscape
      palette="twilight"
      scale={isShort ? 0.4 : 0.8}
      sunRadius={0}
      skyClearance={60}
      groundClearance={8}
      footer={<SealRow milestones={milestones} sealSize={isShort ? 40 : 54} />}
    >
      <Text variant="label" color="textSecondary" align="center" style={styles.previewTitle}>
        Your four seals
      </Text>
    </Landscape>
  );
}

interface GoalEditorProps {
  value: number;
  onChange(goalSteps: number): void;
}

export function GoalEditor({ value, onChange }: GoalEditorProps): ReactNode {
  const { haptics } = useRuntime().services;
  const { isShort } = useScreenSize();
  const lowerGoal = value - GOAL_INCREMENT;
  const higherGoal = value + GOAL_INCREMENT;

  function selectGoal(goalSteps: number): void {
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(formatCount(goalSteps, "step"));
    onChange(goalSteps);
  }

  return (
    <View style={{ gap: isShort ? spacing.sm : spacing.md }}>
      <Card style={[styles.stepper, { paddingVertical: isShort ? spacing.sm : spacing.lg }]}>
        <StepperButton
          icon={MinusIcon}
          label="Decrease goal"
          disabled={!isValidGoal(lowerGoal)}
          onStep={() => selectGoal(lowerGoal)}
        />
        <View accessible>
          <Text variant="count" align="center">
            {formatNumber(value)}
          </Text>
          <Text variant="small" color="textSecondary" align="center">
            steps a day
          </Text>
        </View>
        <StepperButton
          icon={PlusIcon}
          label="Increase goal"
          disabled={!isValidGoal(higherGoal)}
          onStep={() => selectGoal(higherGoal)}
        />
      </Card>
      <View style={styles.presets}>
        {PRESET_GOALS.map((goalSteps) => (
          <PressableCard
            key={goalSteps}
            accessibilityState={{ selected: goalSteps === value }}
            isHighlighted={goalSteps === value}
            onPress={() => selectGoal(goalSteps)}
            style={styles.preset}
          >
            <Text variant="bodyStrong" align="center">
              {formatNumber(goalSteps)}
            </Text>
          </PressableCard>
        ))}
      </View>
      <SealPreview goalSteps={value} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.gap,
  },
  presets: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  preset: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingVertical: 11, borderRadius: radii.control },
  previewTitle: { marginTop: spacing.md },
});
