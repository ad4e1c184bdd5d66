import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FIXED_SHAPE_MAX_FONT_SCALE, radii, sizes, useColors } from "../../theme";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

const THUMB_INSET = 3;

interface SegmentedControlProps<T> {
  label: string;
  options: readonly T[];
  value: T;
  formatOption(option: T): string;
  onChange(value: T): void;
  isStretched?: boolean;
}

export function SegmentedControl<T extends number>(props: SegmentedControlProps<T>): ReactNode {
  const { label, options, value, formatOption, onChange, isStretched = false } = props;
  const colors = useColors();
  const checkedStyle = { backgroundColor: colors.accentTint, borderColor: colors.accent };

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.fill }]}>
      {options.map((option) => (
        <SpringPressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, isStretched && styles.stretchedSegment]}
        >
          <View style={[styles.thumb, option === value && checkedStyle]}>
            <Text
              variant="smallStrong"
              color={option === value ? "text" : "textSecondary"}
              maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
            >
              {formatOption(option)}
            </Text>
          </View>
        </SpringPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radii.control },
  segment: { width: sizes.touchTarget, height: sizes.touchTarget, padding: THUMB_INSET },
  stretchedSegment: { flexGrow: 1 },
  thumb: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control - THUMB_INSET,
    borderWidth: 1,
    borderColor: "transparent",
  },
});
