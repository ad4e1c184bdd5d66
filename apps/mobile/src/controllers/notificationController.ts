import { parseMilestoneKey, type MilestoneKey, type UnsealedVerse } from "@lampway/core";

import { createSerialQueue } from "./async/serialQueue";
import type { ControllerContext } from "./context";

const REMINDER_ID = "daily-reminder";
const REMINDER_BODY = "A good time for a walk. Today’s verses are along the way.";

function getMilestoneNotificationId({ date, index }: MilestoneKey): string {
  return `milestone_${date}_${index}`;
}

/** Returns null for any other notification, such as the daily reminder. */
export function parseMilestoneNotificationId(id: string): MilestoneKey | null {
  const [, date, index] = id.split("_");
  return parseMilestoneKey({ date, index });
}

/** Calls run in order and never reject. Without permission, nothing is scheduled. */
export interface NotificationController {
  requestPermission(): Promise<void>;
  /** Schedules or cancels the daily reminder to match the settings. */
  synchronizeReminder(): Promise<void>;
  /** Sends one notification for all of `verses`. It holds no verse text. */
  notifyUnsealed(verses: readonly UnsealedVerse[]): Promise<void>;
  cancelUnsealed(verse: UnsealedVerse): Promise<void>;
  cancelAll(): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

export function createNotificationController({ services, stores }: ControllerContext): NotificationController {
  const { notifier, logger } = services;
  const enqueueTask = createSerialQueue();

  function enqueueCall(operation: string, call: () => Promise<void>): Promise<void> {
    return enqueueTask(call).catch((error) => logger.logError(operation, error));
  }

  async function checkPermission(): Promise<boolean> {
    const notificationPermission = await notifier.getPermission();
    stores.status.setState({ notificationPermission });
    return notificationPermission === "granted";
  }

  async function requestPermission(): Promise<void> {
    stores.status.setState({ notificationPermission: await notifier.requestPermission() });
  }

  async function synchronizeReminder(): Promise<void> {
    const isPermitted = await checkPermission();
    const { reminderTime } = stores.settings.getState();
    if (!isPermitted || reminderTime === null) return notifier.cancel(REMINDER_ID);
    await notifier.schedule(REMINDER_ID, { type: "daily", timeOfDay: reminderTime }, REMINDER_BODY);
  }

  async function notifyUnsealed(verses: readonly UnsealedVerse[]): Promise<void> {
    const [firstVerse] = verses;
    if (firstVerse === undefined || !(await checkPermission())) return;
    const body =
      verses.length === 1
        ? "You’ve unsealed a verse. Tap to hear it."
        : `You’ve unsealed ${verses.length} verses. Tap to hear them.`;
    await notifier.schedule(getMilestoneNotificationId(firstVerse), { type: "immediate" }, body);
  }

  return {
    requestPermission: () => enqueueCall("notifier.requestPermission", requestPermission),
    synchronizeReminder: () => enqueueCall("synchronizeReminder", synchronizeReminder),
    notifyUnsealed: (verses) => enqueueCall("notifyUnsealed", () => notifyUnsealed(verses)),
    cancelUnsealed: (verse) => enqueueCall("notifier.cancel", () => notifier.cancel(getMilestoneNotificationId(verse))),
    cancelAll: () => enqueueCall("notifier.cancelAll", () => notifier.cancelAll()),
    waitUntilIdle: () => enqueueTask(() => Promise.resolve()),
  };
}
