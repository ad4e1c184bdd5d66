import type { WidgetSnapshot } from "@lampway/core";
import type { Day } from "date-fns";
import type { ComponentType } from "react";

import type { AudioSession } from "./audioSession";
import type { Billing } from "./billing";
import type { Clock } from "./clock";
import type { FileTransfer } from "./fileTransfer";
import type { KeyValueStorage } from "./keyValueStorage";
import type { Notifier } from "./notifier";
import type { Sharing } from "./sharing";
import type { SpeechEngine } from "./speechEngine";
import type { StepSource } from "./stepSource";
import type { Unsubscribe } from "./subscription";
import type { TimePickerProps } from "./timePicker";

export interface AppLifecycle {
  /** False in a headless run. Behind a system prompt or purchase sheet, it is true on iOS and false on Android. */
  isInForeground(): boolean;
  /** Fires only when the value of `isInForeground` changes. */
  addChangeListener(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface Haptics {
  playSuccess(): void;
  playSelection(): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
}

export interface Logger {
  /** Writes to the device's own log. `operation` names what failed, and must hold no user text. */
  logError(operation: string, error: unknown): void;
}

export interface RandomSource {
  /** Returns a number in [0, 1). */
  getFraction(): number;
  createUuid(): string;
}

export interface SystemInfo {
  appVersion: string;
  /** Returns the locale's first day of the week, where 0 is Sunday. */
  getFirstWeekday(): Day;
  uses24HourClock(): boolean;
  /** Opens Lampway's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface WidgetPublisher {
  /** Null clears the widgets to their state before onboarding. */
  publishSnapshot(snapshot: WidgetSnapshot | null): Promise<void>;
}

/** Everything that the app needs of a device. An entry point chooses the implementations. */
export interface Services {
  appLifecycle: AppLifecycle;
  audioSession: AudioSession;
  billing: Billing;
  clock: Clock;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  keepAwake: KeepAwake;
  logger: Logger;
  notifier: Notifier;
  random: RandomSource;
  sharing: Sharing;
  speechEngine: SpeechEngine;
  stepSource: StepSource;
  storage: KeyValueStorage;
  system: SystemInfo;
  TimePicker: ComponentType<TimePickerProps>;
  widgetPublisher: WidgetPublisher;
}
