import type { DeviceStore } from "../dev/standIns/deviceState";
import { createEmitter } from "../dev/standIns/emitter";
import type { EventLog } from "../dev/standIns/eventLog";
import type { NotificationTime, Notifier } from "../src/services/notifier";

interface ScheduledNotification {
  id: string;
  time: NotificationTime;
  body: string;
}

export interface FakeNotifier extends Notifier {
  /** Every `schedule` call, oldest first. */
  scheduleCalls: ScheduledNotification[];
  /** The notifications that are scheduled or delivered, and not cancelled. */
  listActive(): ScheduledNotification[];
  /** A tap before the app listens is delivered when it does, as on a cold start. */
  tapNotification(id: string): void;
}

export function createFakeNotifier(device: DeviceStore, log: EventLog): FakeNotifier {
  const scheduleCalls: ScheduledNotification[] = [];
  const activeById = new Map<string, ScheduledNotification>();
  const taps = createEmitter<string>();
  const launchTapIds: string[] = [];

  return {
    scheduleCalls,
    async schedule(id, time, body) {
      scheduleCalls.push({ id, time, body });
      activeById.set(id, { id, time, body });
      if (time.type === "immediate") log.addEvent("notify", body);
    },
    cancel: async (id) => void activeById.delete(id),
    cancelAll: async () => activeById.clear(),
    getPermission: async () => device.getState().notificationPermission,
    async requestPermission() {
      const { notificationPermission, notificationPromptResult } = device.getState();
      if (notificationPermission !== "undetermined") return notificationPermission;
      device.setState({ notificationPermission: notificationPromptResult });
      return notificationPromptResult;
    },
    addTapListener(listener) {
      launchTapIds.splice(0).forEach(listener);
      return taps.addListener(listener);
    },
    listActive: () => [...activeById.values()],
    tapNotification(id) {
      if (taps.hasListeners()) taps.emit(id);
      else launchTapIds.push(id);
    },
  };
}
