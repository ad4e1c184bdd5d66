import { formatLocalDate, scheduleGoal, type Settings, type TimeOfDay } from "@lampway/core";

import { shareConcurrentCalls } from "./async/singleFlight";
import type { ControllerContext } from "./context";
import type { NotificationController } from "./notificationController";
import type { PersistenceController } from "./persistenceController";
import type { StepController } from "./steps/stepController";

type Preferences = Pick<Settings, "voiceId" | "speechRate" | "silenceSec" | "translation">;

export interface SettingsController {
  completeOnboarding(goalSteps: number): Promise<void>;
  savePreferences(preferences: Partial<Preferences>): Promise<void>;
  saveReminderTime(reminderTime: TimeOfDay | null): Promise<void>;
}

interface Dependencies {
  notifications: NotificationController;
  persistence: PersistenceController;
  steps: StepController;
}

export function createSettingsController(
  { services, stores }: ControllerContext,
  { notifications, persistence, steps }: Dependencies,
): SettingsController {
  async function completeOnboarding(goalSteps: number): Promise<void> {
    const todayDate = formatLocalDate(services.clock.getTimeMs());
    const settings = stores.settings.getState();
    // An imported backup brings its own onboarding date and earlier goals. The default goal was never in force.
    const schedule = settings.onboardedDate === null ? { goalSteps, previousGoals: [] } : settings;
    stores.settings.setState({
      ...scheduleGoal(schedule, goalSteps, todayDate),
      onboarded: true,
      onboardedDate: settings.onboardedDate ?? todayDate,
    });
    await steps.synchronizeInitialSteps();
    await notifications.synchronizeReminder();
  }

  async function savePreferences(preferences: Partial<Preferences>): Promise<void> {
    stores.settings.setState(preferences);
    await persistence.saveNow();
  }

  async function saveReminderTime(reminderTime: TimeOfDay | null): Promise<void> {
    stores.settings.setState({ reminderTime });
    await persistence.saveNow();
    if (reminderTime !== null) await notifications.requestPermission();
    await notifications.synchronizeReminder();
  }

  return { completeOnboarding: shareConcurrentCalls(completeOnboarding), savePreferences, saveReminderTime };
}
