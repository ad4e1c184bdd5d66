import type { ControllerContext } from "./context";
import type { Controllers } from "./controllers";

export interface LifecycleController {
  /** Connects the app to the device's events when the UI first mounts. The listeners last as long as the process. */
  startApp(): Promise<void>;
  /** The work of a headless task. Resolves to false when storage could not be read. It never rejects. */
  synchronizeInBackground(): Promise<boolean>;
}

export function createLifecycleController(
  { services, stores }: ControllerContext,
  controllers: Controllers,
): LifecycleController {
  const { autoplay, hydration, notifications, persistence, playback, purchases, steps, walk, widgets } = controllers;
  let hasListeners = false;

  async function enterForeground(): Promise<void> {
    void purchases.refreshEntitlement();
    // Rescheduling moves the reminder to the current time zone.
    void notifications.synchronizeReminder();
    // The first call starts Android's speech engine, which would otherwise delay the first verse.
    void playback.listVoices();
    await steps.synchronizeSteps();
    // The date can have changed since the last snapshot, and the streak is right only after the backfill.
    void widgets.publishSnapshot();
  }

  async function enterBackground(): Promise<void> {
    await persistence.saveNow();
    await widgets.publishSnapshot();
  }

  async function applyAppState(isInForeground: boolean): Promise<void> {
    stores.status.setState({ isInForeground });
    if (!(await hydration.ensureHydrated())) return;
    await (isInForeground ? enterForeground() : enterBackground());
  }

  function addListeners(): void {
    services.appLifecycle.addChangeListener((isInForeground) => void applyAppState(isInForeground));
    services.billing.addChangeListener(() => void purchases.refreshEntitlement());
    services.notifier.addTapListener((id) => void autoplay.openNotification(id));
    services.audioSession.addInterruptionListener((cause) => {
      walk.pauseWalk(cause);
      playback.stopPlayback();
    });
  }

  function startApp(): Promise<void> {
    if (!hasListeners) addListeners();
    hasListeners = true;
    return applyAppState(services.appLifecycle.isInForeground());
  }

  async function synchronizeInBackground(): Promise<boolean> {
    if (!(await hydration.ensureHydrated())) return false;
    await steps.synchronizeSteps();
    await widgets.publishSnapshot();
    await notifications.waitUntilIdle();
    return true;
  }

  return { startApp, synchronizeInBackground };
}
