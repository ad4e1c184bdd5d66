import { createAutoplayController, type AutoplayController } from "./autoplayController";
import { createBackupController, type BackupController } from "./backupController";
import { createCalendarController } from "./calendarController";
import type { ControllerContext } from "./context";
import { createHydrationController, type HydrationController } from "./hydrationController";
import { createKeptController, type KeptController } from "./keptController";
import { createNotificationController, type NotificationController } from "./notificationController";
import { createPersistenceController, type PersistenceController } from "./persistenceController";
import { createAudioController } from "./playback/audioController";
import { createPlaybackController, type PlaybackController } from "./playback/playbackController";
import { createPurchaseController, type PurchaseController } from "./purchaseController";
import { createSettingsController, type SettingsController } from "./settingsController";
import { createStepController, type StepController } from "./steps/stepController";
import { createTodayController, type TodayController } from "./todayController";
import { createWalkController, type WalkController } from "./walkController";
import { createWidgetController, type WidgetController } from "./widgetController";

export interface Controllers {
  autoplay: AutoplayController;
  backup: BackupController;
  hydration: HydrationController;
  kept: KeptController;
  notifications: NotificationController;
  persistence: PersistenceController;
  playback: PlaybackController;
  purchases: PurchaseController;
  settings: SettingsController;
  steps: StepController;
  today: TodayController;
  walk: WalkController;
  widgets: WidgetController;
}

/** Each controller is created after those that it depends on. None calls a service until it is used. */
export function createControllers(context: ControllerContext): Controllers {
  const audio = createAudioController(context.services);
  const notifications = createNotificationController(context);
  const persistence = createPersistenceController(context);
  const calendar = createCalendarController(context, persistence);
  const hydration = createHydrationController(context, { calendar, persistence });
  const today = createTodayController(context, { calendar, hydration, persistence });
  const steps = createStepController(context, { calendar, persistence, today });
  const playback = createPlaybackController(context, { audio, persistence });
  return {
    hydration,
    notifications,
    persistence,
    playback,
    steps,
    today,
    autoplay: createAutoplayController(context, { notifications, persistence, playback, today }),
    backup: createBackupController(context, { persistence, today }),
    kept: createKeptController(context, persistence),
    purchases: createPurchaseController(context, { hydration, persistence, today }),
    settings: createSettingsController(context, { notifications, persistence, steps }),
    walk: createWalkController(context, { audio, persistence, playback, steps, today }),
    widgets: createWidgetController(context, today),
  };
}
