import type { Milestone } from "@lampway/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SEAL_LABELS } from "../../formatting/labels";
import { formatNumber } from "../../formatting/numbers";
import { FIXED_SHAPE_MAX_FONT_SCALE, spacing } from "../../theme";
import { SpringPressable, Text } from "../ui";
import { Seal } from "./Seal";

interface SealRowProps<T> {
  milestones: readonly T[];
  sealSize?: number;
  /** Without it the seals are pictures, not buttons. */
  onPress?(milestone: T): void;
}

export function SealRow<T extends Omit<Milestone, "date">>(props: SealRowProps<T>): ReactNode {
  const { milestones, sealSize = 54, onPress } = props;

  function renderSeal(milestone: T): ReactNode {
    const { index, state, thresholdSteps } = milestone;
    const label = `${SEAL_LABELS[index]}, ${formatNumber(thresholdSteps)} steps, ${state}`;
    const content = (
      <>
        <Seal state={state} size={sealSize} />
        <Text
          variant="smallStrong"
          color={state === "unsealed" ? "text" : "textSecondary"}
          maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
        >
          {formatNumber(thresholdSteps)}
        </Text>
      </>
    );

    return onPress ? (
      <SpringPressable
        key={index}
        testID={`seal-${index}`}
        aria-label={label}
        onPress={() => onPress(milestone)}
        style={styles.seal}
      >
        {content}
      </SpringPressable>
    ) : (
      <View key={index} accessible role="img" aria-label={label} style={styles.seal}>
        {content}
      </View>
    );
  }

  return <View style={styles.row}>{milestones.map(renderSeal)}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingHorizontal: spacing.gap, paddingBottom: spacing.gap },
  seal: { flex: 1, alignItems: "center", gap: spacing.xs },
});
