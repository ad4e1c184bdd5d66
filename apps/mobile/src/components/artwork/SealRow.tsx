import type { Milestone, MilestoneIndex } from "@lampway/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SEAL_LABELS } from "../../formatting/labels";
import { formatNumber } from "../../formatting/numbers";
import { FIXED_SHAPE_MAX_FONT_SCALE, spacing } from "../../theme";
import { Circle, Icon, PlayIcon, SpringPressable, Text } from "../ui";
import { Seal } from "./Seal";

function PlayBadge(): ReactNode {
  return (
    <View style={styles.badge}>
      <Circle size={18} color="text">
        <Icon glyph={PlayIcon} color="onAccent" size={9} isFilled />
      </Circle>
    </View>
  );
}

interface SealRowProps<T> {
  milestones: readonly T[];
  sealSize?: number;
  /** These seals get a play badge. */
  unheardIndexes?: readonly MilestoneIndex[];
  /** Without it the seals are pictures, not buttons. */
  onPress?(milestone: T): void;
}

export function SealRow<T extends Omit<Milestone, "date">>(props: SealRowProps<T>): ReactNode {
  const { milestones, sealSize = 54, unheardIndexes = [], onPress } = props;

  function renderSeal(milestone: T): ReactNode {
    const { index, state, thresholdSteps } = milestone;
    const label = `${SEAL_LABELS[index]}, ${formatNumber(thresholdSteps)} steps, ${state}`;
    const isUnheard = unheardIndexes.includes(index);
    const content = (
      <>
        <View>
          <Seal state={state} size={sealSize} />
          {isUnheard && <PlayBadge />}
        </View>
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
        accessibilityHint={isUnheard ? "Not heard yet" : undefined}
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
  badge: { position: "absolute", right: -2, bottom: 0 },
  seal: { flex: 1, alignItems: "center", gap: spacing.xs },
});
