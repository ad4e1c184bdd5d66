import type { Clock } from "../../src/services/clock";
import type { Services } from "../../src/services/services";
import type { Sharing } from "../../src/services/sharing";
import type { SpeechEngine } from "../../src/services/speechEngine";
import { createFakeNotifier, type FakeNotifier } from "../../test/fakeNotifier";
import { createFakeBilling, type FakeBilling } from "../fakeBilling";
import type { DeviceStore } from "./deviceState";
import type { EventLog } from "./eventLog";
import { createFakeAppLifecycle, type FakeAppLifecycle } from "./fakeAppLifecycle";
import { createFakeAudioSession, type FakeAudioSession } from "./fakeAudioSession";
import { createFakeSpeechEngine } from "./fakeSpeechEngine";
import { createFakeStepSource, type FakeStepSource } from "./fakeStepSource";

/** The stand-ins that the browser preview and the tests have in common. */
export interface StandIns extends Pick<
  Services,
  "clock" | "haptics" | "keepAwake" | "sharing" | "speechEngine" | "widgetPublisher"
> {
  appLifecycle: FakeAppLifecycle;
  audioSession: FakeAudioSession;
  billing: FakeBilling;
  notifier: FakeNotifier;
  stepSource: FakeStepSource;
}

interface StandInOptions {
  device: DeviceStore;
  log: EventLog;
  clock: Clock;
  /** The engine that speaks when `speechMode` is "succeed". */
  speechEngine: SpeechEngine;
}

function createFakeSharing(device: DeviceStore, log: EventLog): Sharing {
  async function logShare(text: string): Promise<void> {
    if (!device.getState().isSharingAvailable) throw new Error("isSharingAvailable is false");
    log.addEvent("share", text);
  }
  return {
    shareText: logShare,
    shareViewImage: (_viewRef, { width, height }) => logShare(`image/png ${width}x${height}`),
    copyText: async () => {},
  };
}

export function createStandIns({ device, log, clock, speechEngine }: StandInOptions): StandIns {
  return {
    clock,
    appLifecycle: createFakeAppLifecycle(),
    audioSession: createFakeAudioSession(device, log, clock),
    billing: createFakeBilling(device, clock),
    haptics: { playSuccess() {}, playSelection() {} },
    keepAwake: { keepScreenAwake: () => () => {} },
    notifier: createFakeNotifier(device, log),
    sharing: createFakeSharing(device, log),
    speechEngine: createFakeSpeechEngine(device, log, speechEngine),
    stepSource: createFakeStepSource(device, clock),
    widgetPublisher: { publishSnapshot: async (snapshot) => log.addEvent("widget", JSON.stringify(snapshot)) },
  };
}
