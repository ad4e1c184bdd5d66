import { getGoalProgress, type LocalDate } from "@lampway/core";
import type { ReactNode } from "react";

import { useAppStore } from "../../hooks/useAppStore";
import { useScreenSize } from "../../hooks/useScreenSize";
import { selectDay } from "../../stores/daySelectors";
import { QuarterRing } from "../artwork/QuarterRing";
import { Circle, Text } from "../ui";

const STROKE_WIDTH = 3.5;

interface DayRingProps {
  date: LocalDate;
  label: string;
  isSelected: boolean;
}

export function DayRing({ date, label, isSelected }: DayRingProps): ReactNode {
  const day = useAppStore("days", (state) => selectDay(state, date));
  const size = useScreenSize().isNarrow ? 33 : 38;
  return (
    <QuarterRing progress={day === null ? 0 : getGoalProgress(day)} size={size} strokeWidth={STROKE_WIDTH}>
      <Circle size={size - 3 * STROKE_WIDTH - 1} color={isSelected ? "text" : "surface"}>
        <Text variant="caption" color={isSelected ? "surface" : "text"}>
          {label}
        </Text>
      </Circle>
    </QuarterRing>
  );
}
