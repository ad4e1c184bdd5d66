import { useState, type ReactNode } from "react";

import { DayDetail } from "../src/components/history/DayDetail";
import { HistoryMetrics } from "../src/components/history/HistoryMetrics";
import { MonthCalendar } from "../src/components/history/MonthCalendar";
import { NavigationBar, ScrollScreen } from "../src/components/ui";
import { useCloseScreen } from "../src/hooks/useCloseScreen";
import { useTodayDate } from "../src/hooks/useToday";

export default function HistoryRoute(): ReactNode {
  const [selectedDate, setSelectedDate] = useState(useTodayDate());
  return (
    <ScrollScreen header={<NavigationBar action="back" title="History" onPress={useCloseScreen()} />}>
      <HistoryMetrics />
      <MonthCalendar selectedDate={selectedDate} onSelect={setSelectedDate} />
      <DayDetail date={selectedDate} />
    </ScrollScreen>
  );
}
