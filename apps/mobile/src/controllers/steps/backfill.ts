import { applyStepCount, parseLocalDate, shiftDate, type LocalDate } from "@lampway/core";

import { putDay } from "../../stores/dayStore";
import type { CalendarController } from "../calendarController";
import type { ControllerContext } from "../context";
import { queryStepHistory } from "./stepHistory";

/** Raises each past day that step history still holds, back to onboarding, to history's count. It unseals nothing. */
export async function backfillPastDays(
  { services, stores }: ControllerContext,
  calendar: CalendarController,
): Promise<void> {
  const { todayDate } = stores.days.getState();
  const { onboardedDate } = stores.settings.getState();
  if (onboardedDate === null || stores.status.getState().stepSourceStatus !== "available") return;

  async function backfillDay(date: LocalDate): Promise<void> {
    const endMs = parseLocalDate(shiftDate(date, 1)).getTime() - 1;
    const stepCount = await queryStepHistory(services, parseLocalDate(date).getTime(), endMs);
    const isStale =
      stores.days.getState().todayDate !== todayDate || stores.settings.getState().onboardedDate !== onboardedDate;
    if (stepCount === null || stepCount === 0 || isStale) return;

    const day = calendar.getOrCreateDay(date);
    const updatedDay = applyStepCount(day, stepCount);
    if (updatedDay !== day) putDay(stores.days, updatedDay);
  }

  const { historyDayCount } = services.stepSource;
  const dates = Array.from({ length: historyDayCount }, (_, index) => shiftDate(todayDate, index - historyDayCount));
  await Promise.all(dates.filter((date) => date >= onboardedDate).map(backfillDay));
}
