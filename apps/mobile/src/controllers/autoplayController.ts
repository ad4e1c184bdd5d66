import {
  clearAutoplayPending,
  getAutoplayPendingVerses,
  getYearMonth,
  isSameMilestone,
  type DayRecord,
} from "@lampway/core";

import { selectToday, selectUnsealedVerse } from "../stores/daySelectors";
import { putDay } from "../stores/dayStore";
import type { ControllerContext } from "./context";
import { parseMilestoneNotificationId, type NotificationController } from "./notificationController";
import type { PersistenceController } from "./persistenceController";
import type { PlaybackController } from "./playback/playbackController";
import type { DayCommit, TodayController } from "./todayController";

export interface AutoplayController {
  /** Opens and reads the notification's verse, or opens Today when it has none that is still unsealed. */
  openNotification(id: string): Promise<void>;
}

interface Dependencies {
  notifications: NotificationController;
  persistence: PersistenceController;
  playback: PlaybackController;
  today: TodayController;
}

/** Delivers the verses that walking unseals outside a guided walk: by speech in the foreground, else by notification. */
export function createAutoplayController(
  { services, stores }: ControllerContext,
  { notifications, persistence, playback, today }: Dependencies,
): AutoplayController {
  function readPendingVerses(day: DayRecord): void {
    putDay(stores.days, clearAutoplayPending(day));
    void persistence.saveNow();
    for (const verse of getAutoplayPendingVerses(day)) {
      void playback.enqueueVerse(verse, "automatic");
      void notifications.cancelUnsealed(verse);
    }
  }

  function deliverPendingVerses(commit: DayCommit): void {
    if (commit.hasDateChanged) playback.dismissUnheard();
    const pendingVerses = getAutoplayPendingVerses(commit.today);
    if (pendingVerses.length === 0) return;

    const { isInForeground, hasWriteFailed } = stores.status.getState();
    if (isInForeground) return readPendingVerses(commit.today);
    // An unseal that was not stored would happen again in the next headless run, with a second notification.
    if (hasWriteFailed) return;
    void notifications.notifyUnsealed(
      pendingVerses.filter((pending) => commit.newlyUnsealedVerses.some((verse) => isSameMilestone(verse, pending))),
    );
  }

  async function openNotification(id: string): Promise<void> {
    await today.updateToday();
    const milestone = parseMilestoneNotificationId(id);
    if (milestone !== null) {
      await persistence
        .loadMonths([getYearMonth(milestone.date)])
        .catch((error) => services.logger.logError("loadMonths", error));
    }
    const verse = milestone && selectUnsealedVerse(stores.days.getState(), milestone);
    if (verse === null) return stores.navigation.setState({ request: { screen: "today" } });

    // A tap can arrive before the foreground event, which would read a verse that is still pending a second time.
    const todayRecord = selectToday(stores.days.getState());
    if (todayRecord !== null) readPendingVerses(todayRecord);
    playback.prioritizeVerse(verse);
    stores.navigation.setState({ request: { screen: "verse", milestone: verse } });
  }

  today.addCommitListener(deliverPendingVerses);

  return { openNotification };
}
