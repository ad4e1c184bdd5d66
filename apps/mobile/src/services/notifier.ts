import type { TimeOfDay } from "@lampway/core";

import type { Unsubscribe } from "./subscription";

export type NotificationPermission = "granted" | "denied" | "undetermined";

export type NotificationTime = { type: "immediate" } | { type: "daily"; timeOfDay: TimeOfDay };

export interface Notifier {
  /** Replaces any notification that has the same `id`. */
  schedule(id: string, time: NotificationTime, body: string): Promise<void>;
  /** Removes the notification, whether it is scheduled or already delivered. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports each tapped notification once, including the one that launched the app. */
  addTapListener(listener: (id: string) => void): Unsubscribe;
}
