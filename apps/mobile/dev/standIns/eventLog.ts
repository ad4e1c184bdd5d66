import type { Clock } from "../../src/services/clock";

export type DeviceEventType =
  "audioDuck" | "chime" | "speechStart" | "speechEnd" | "audioRestore" | "notify" | "share" | "widget" | "openSettings";

export interface DeviceEvent {
  timestampMs: number;
  type: DeviceEventType;
  text?: string;
}

/** What the stand-ins did that a user would hear or see outside the app. */
export interface EventLog {
  addEvent(type: DeviceEventType, text?: string): void;
  getEvents(): DeviceEvent[];
  clearEvents(): void;
}

export function createEventLog(clock: Clock): EventLog {
  let events: DeviceEvent[] = [];
  return {
    addEvent(type, text) {
      events.push({ timestampMs: clock.getTimeMs(), type, ...(text !== undefined && { text }) });
    },
    getEvents: () => [...events],
    clearEvents() {
      events = [];
    },
  };
}
