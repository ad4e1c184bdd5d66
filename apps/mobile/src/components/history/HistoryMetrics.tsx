import { getUnsealedVerses } from "@lampway/core";
import type { ReactNode } from "react";

import { formatCount, formatNumber } from "../../formatting/numbers";
import { useAppStore } from "../../hooks/useAppStore";
import { useToday } from "../../hooks/useToday";
import { selectStreak } from "../../stores/daySelectors";
import { MetricRow } from "../ui";

export function HistoryMetrics(): ReactNode {
  const streak = useAppStore("days", selectStreak);
  const pastUnsealedCount = useAppStore("days", (state) => state.pastSummary.unsealedCount);
  const todayUnsealedCount = useToday((today) => getUnsealedVerses(today).length);
  return (
    <MetricRow
      metrics={[
        { label: "Streak", value: formatCount(streak.current, "day") },
        { label: "Best", value: formatCount(streak.best, "day") },
        { label: "Verses", value: formatNumber(pastUnsealedCount + todayUnsealedCount) },
      ]}
    />
  );
}
