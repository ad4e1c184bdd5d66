import { createSeededRandom } from "@lampway/core/test";

import { advanceTime } from "../fakeTime";
import { launchApp, type TestProcess } from "../testRuntime";
import { createModel, synchronizeModel, type Model } from "./referenceModel";

export interface Simulation {
  app: TestProcess;
  model: Model;
  /** What storage holds while writes fail, and otherwise null. */
  storedModel: Model | null;
  getRandomInteger(min: number, max: number): number;
  pickRandom<T>(values: readonly T[]): T;
}

export async function startSimulation(seed: number): Promise<Simulation> {
  const getRandomFraction = createSeededRandom(seed);
  const getRandomInteger = (min: number, max: number): number =>
    min + Math.floor(getRandomFraction() * (max - min + 1));
  return {
    app: await launchApp({ scenario: "free", seed }),
    model: createModel(8000),
    storedModel: null,
    getRandomInteger,
    pickRandom: (values) => values[getRandomInteger(0, values.length - 1)]!,
  };
}

/** Runs the app for `durationMs`, then brings the model to the same time. */
export async function advanceSimulation({ app, model }: Simulation, durationMs = 0): Promise<void> {
  await advanceTime(durationMs);
  synchronizeModel(model, app.device.getState().stepSamples);
}

/** Call it wherever the app asks the store. */
export function applyStoreAnswer({ app, model }: Simulation): void {
  const { billingMode, purchase } = app.device.getState();
  if (billingMode === "offline") return;
  const expiryMs = purchase === null ? -Infinity : (purchase.expiresAtMs ?? Infinity);
  model.plusExpiryMs = Date.now() < expiryMs ? expiryMs : -Infinity;
}
