import type { Settings } from "@lampway/core";
import { createSeededRandom } from "@lampway/core/test";
import { createStore } from "zustand/vanilla";

import { createScenario, type ScenarioName } from "../dev/scenarios/scenarios";
import { seedStorage, type SeedData } from "../dev/scenarios/seedStorage";
import type { DeviceState, DeviceStore } from "../dev/standIns/deviceState";
import { createEventLog, type EventLog } from "../dev/standIns/eventLog";
import { createSilentSpeechEngine } from "../dev/standIns/fakeSpeechEngine";
import { createStandIns, type StandIns } from "../dev/standIns/standIns";
import { timeoutClock } from "../dev/standIns/timeoutClock";
import { createRuntime, type Runtime } from "../src/controllers/runtime";
import type { Clock } from "../src/services/clock";
import type { Services } from "../src/services/services";
import { createFakeFileTransfer, type FakeFileTransfer } from "./fakeFileTransfer";
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from "./fakeKeyValueStorage";

/** Saturday 2027-01-09 at 09:00 local time. Pass it to the test runner's fake timers. */
export const START_TIME = new Date(2027, 0, 9, 9);
export const SPEECH_DURATION_MS = 10_000;

/** One process of the app, with the stand-ins that it runs on. */
export interface TestProcess extends StandIns {
  runtime: Runtime;
  device: DeviceStore;
  log: EventLog;
  storage: FakeKeyValueStorage;
  fileTransfer: FakeFileTransfer;
  loggedErrors: { operation: string; error: unknown }[];
  /** Kills this process without saving, and returns a new one, not yet started, on the same phone. */
  killProcess(): TestProcess;
}

export interface TestOptions extends Omit<SeedData, "settings"> {
  /** Defaults to "free". The other options override its data. */
  scenario?: ScenarioName;
  settings?: Partial<Settings>;
  device?: Partial<DeviceState>;
  services?: Partial<Services>;
  seed?: number;
}

function createProcess(device: DeviceStore, storage: FakeKeyValueStorage, seed: number, overrides: Partial<Services>) {
  const baseClock = overrides.clock ?? timeoutClock;
  let isKilled = false;
  const clock: Clock = {
    getTimeMs: () => baseClock.getTimeMs(),
    startTimer: (delayMs, onElapsed) =>
      baseClock.startTimer(delayMs, () => {
        if (!isKilled) onElapsed();
      }),
  };
  const log = createEventLog(clock);
  const speechEngine = createSilentSpeechEngine(device, clock, () => SPEECH_DURATION_MS);
  const standIns = createStandIns({ device, log, clock, speechEngine });
  const fileTransfer = createFakeFileTransfer();
  const loggedErrors: TestProcess["loggedErrors"] = [];
  let uuidCount = 0;

  const runtime = createRuntime({
    ...standIns,
    fileTransfer,
    logger: { logError: (operation, error) => void loggedErrors.push({ operation, error }) },
    random: { getFraction: createSeededRandom(seed), createUuid: () => `uuid-${seed}-${(uuidCount += 1)}` },
    storage,
    system: {
      appVersion: "1.0.0",
      getFirstWeekday: () => 0,
      uses24HourClock: () => false,
      openSettings: async () => log.addEvent("openSettings"),
    },
    TimePicker: () => null,
    ...overrides,
    clock,
  });

  function killProcess(): TestProcess {
    isKilled = true;
    return createProcess(device, createFakeKeyValueStorage(storage.entries), seed + 1, overrides);
  }

  return { ...standIns, runtime, device, log, storage, fileTransfer, loggedErrors, killProcess };
}

/** Seeds a phone and returns a process that has not started, as at the beginning of a headless run. */
export async function createTestProcess(options: TestOptions = {}): Promise<TestProcess> {
  const { scenario = "free", settings, device, services = {}, seed = 1, ...records } = options;
  const clock = services.clock ?? timeoutClock;
  const { data, deviceState } = createScenario(scenario, clock.getTimeMs(), seed);
  const storage = createFakeKeyValueStorage();
  await seedStorage(
    { storage, clock },
    { ...data, ...records, settings: data.settings && { ...data.settings, ...settings } },
  );
  const deviceStore = createStore<DeviceState>(() => ({ ...deviceState, ...device }));
  return createProcess(deviceStore, createFakeKeyValueStorage(storage.entries), seed, services);
}

/** Returns a process that has launched in the foreground. */
export async function launchApp(options: TestOptions = {}): Promise<TestProcess> {
  const app = await createTestProcess(options);
  await app.runtime.startApp();
  return app;
}

/** Launches on a phone whose storage holds exactly `entries`. */
export async function launchWithEntries(
  entries: Iterable<[string, string]>,
  device?: Partial<DeviceState>,
): Promise<TestProcess> {
  const app = await createTestProcess({ device });
  app.storage.entries.clear();
  for (const [key, value] of entries) app.storage.entries.set(key, value);
  await app.runtime.startApp();
  return app;
}

export async function relaunchApp(previousApp: TestProcess): Promise<TestProcess> {
  const app = previousApp.killProcess();
  await app.runtime.startApp();
  return app;
}
