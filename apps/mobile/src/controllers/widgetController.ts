import { createWidgetSnapshot, type WidgetSnapshot } from "@lampway/core";

import { selectToday } from "../stores/daySelectors";
import { getCurrentLibrary } from "../stores/storeQueries";
import { createSerialQueue } from "./async/serialQueue";
import type { ControllerContext } from "./context";
import type { TodayController } from "./todayController";

export interface WidgetController {
  /** Null before hydration and before onboarding. */
  getSnapshot(): WidgetSnapshot | null;
  /** Publishes the state as it is when the call runs. It never rejects. */
  publishSnapshot(): Promise<void>;
}

export function createWidgetController(
  { services, stores }: ControllerContext,
  todayController: TodayController,
): WidgetController {
  const enqueueTask = createSerialQueue();

  function getSnapshot(): WidgetSnapshot | null {
    const dayState = stores.days.getState();
    const today = selectToday(dayState);
    if (today === null) return null;
    return createWidgetSnapshot({
      today,
      pastSummary: dayState.pastSummary,
      nextGoalSteps: stores.settings.getState().goalSteps,
      library: getCurrentLibrary(stores),
    });
  }

  function publishSnapshot(): Promise<void> {
    return enqueueTask(() => services.widgetPublisher.publishSnapshot(getSnapshot())).catch((error) =>
      services.logger.logError("publishSnapshot", error),
    );
  }

  todayController.addCommitListener(({ newlyUnsealedVerses, hasDateChanged }) => {
    if (hasDateChanged || newlyUnsealedVerses.length > 0) void publishSnapshot();
  });

  return { getSnapshot, publishSnapshot };
}
