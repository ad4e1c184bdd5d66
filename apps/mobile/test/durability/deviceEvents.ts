import { vi } from "vitest";

import { moveToBackground } from "../runtimeActions";
import { advanceSimulation, applyStoreAnswer, type Simulation } from "./simulation";
import { addSteps, pauseWalk } from "./userEvents";

const HOUR_MS = 3_600_000;
/** The longest that a change waits to be written, and that a failed write waits to be retried. */
const WRITE_INTERVAL_MS = 30_000;
const TIME_ZONES = [
  "America/New_York",
  "America/Santiago",
  "Asia/Kathmandu",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];

/** The headless run applies the cached entitlement before the app asks the store. */
async function openAfterHeadlessRun(simulation: Simulation, openApp: () => unknown): Promise<void> {
  await simulation.app.runtime.synchronizeInBackground();
  await advanceSimulation(simulation);
  await openApp();
  applyStoreAnswer(simulation);
}

async function runInBackground(simulation: Simulation, changeDevice: () => void): Promise<void> {
  await moveToBackground(simulation.app);
  changeDevice();
  await openAfterHeadlessRun(simulation, () => simulation.app.appLifecycle.setInForeground(true));
}

function shiftClock(simulation: Simulation, minHours: number, maxHours: number): Promise<void> {
  // The model has no inactivity timeout.
  pauseWalk(simulation);
  return runInBackground(simulation, () => {
    vi.setSystemTime(Date.now() + simulation.getRandomInteger(minHours * HOUR_MS, maxHours * HOUR_MS));
    simulation.app.device.setState(({ stepSamples }) => ({
      stepSamples: stepSamples.filter((sample) => sample.timestampMs <= Date.now()),
    }));
  });
}

export function skipHours(simulation: Simulation): Promise<void> {
  return shiftClock(simulation, 1, 20);
}

export function skipDays(simulation: Simulation): Promise<void> {
  return shiftClock(simulation, 24, simulation.pickRandom([3, 40]) * 24);
}

export function setClockBack(simulation: Simulation): Promise<void> {
  return shiftClock(simulation, -simulation.pickRandom([2, 48, 60 * 24]), 0);
}

export function changeTimeZone(simulation: Simulation): Promise<void> {
  return runInBackground(simulation, () => vi.stubEnv("TZ", simulation.pickRandom(TIME_ZONES)));
}

export function addStepsInBackground(simulation: Simulation): Promise<void> {
  return runInBackground(simulation, () => addSteps(simulation));
}

export function waitInForeground(simulation: Simulation): Promise<void> {
  return advanceSimulation(simulation, WRITE_INTERVAL_MS);
}

export function setBillingMode({ app, pickRandom }: Simulation): void {
  app.device.setState({ billingMode: pickRandom(["succeed", "succeed", "offline", "offline", "refuse"] as const) });
}

export function refundPurchase(simulation: Simulation): void {
  simulation.app.billing.revokePurchase();
  applyStoreAnswer(simulation);
}

export async function disableWrites(simulation: Simulation): Promise<void> {
  await waitInForeground(simulation);
  simulation.app.storage.failWrites = true;
  simulation.storedModel ??= structuredClone(simulation.model);
}

export async function enableWrites(simulation: Simulation): Promise<void> {
  simulation.app.storage.failWrites = false;
  if (simulation.storedModel !== null) await waitInForeground(simulation);
  simulation.storedModel = null;
}

export function killProcess(simulation: Simulation): Promise<void> {
  simulation.app = simulation.app.killProcess();
  simulation.model = { ...(simulation.storedModel ?? simulation.model), walkState: "none" };
  simulation.storedModel = null;
  return openAfterHeadlessRun(simulation, simulation.app.runtime.startApp);
}
